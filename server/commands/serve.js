// The `serve` command. Messages for a person go to standard output, and the log to standard error.
import { readFileSync } from "node:fs";
import path from "node:path";
import { createSecureContext } from "node:tls";
import { buildApp } from "../app.js";
import { beginEpochs } from "../companies/epochs.js";
import { openDatabase, withDatabase } from "../db/open.js";

function readTls({ tlsCert, tlsKey }) {
	if (!tlsCert && !tlsKey) return undefined;
	if (!tlsCert || !tlsKey) throw new Error("Give both --tls-cert and --tls-key");
	try {
		const https = { cert: readFileSync(tlsCert), key: readFileSync(tlsKey) };
		createSecureContext(https);
		return https;
	} catch (cause) {
		throw new Error(`Cannot use the TLS certificate and key: ${cause.message}`, { cause });
	}
}

// The listeners stay, since npm passes on a Ctrl-C that the terminal has already delivered.
const stopSignal = () =>
	new Promise((resolve) => {
		for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, resolve);
	});

export async function serve({ port, host, demo, trustProxy, logLevel, ...options }) {
	const https = readTls(options);
	const { data, databaseUrl, backupDir } = options;
	if (databaseUrl && backupDir) throw new Error("--backup-dir is for the embedded database");
	const backups = databaseUrl ? null : { data, folder: backupDir ?? path.join(data, "backups") };
	await withDatabase(openDatabase(options, console.log), async (db) => {
		await beginEpochs(db);
		const logger = { level: logLevel, stream: process.stderr };
		const app = await buildApp({ db, databaseUrl, demo, backups, https, trustProxy, logger });
		try {
			const address = await app.listen({ port, host });
			const stopping = stopSignal();
			console.log(`Warehouse Scanning is at ${address}`);
			if (app.setUpToken) {
				console.log(`Set up your company, once: ${address}/app/set-up?token=${app.setUpToken}`);
			}
			app.log.info({ signal: await stopping }, "shutting down");
		} finally {
			await app.close();
		}
	});
}
