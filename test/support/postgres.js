// A throwaway PostgreSQL cluster on loopback.
import { execFileSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import pg from "pg";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";
const NOBODY = { uid: 65_534, gid: 65_534 };
// As in most installations, text does not sort by its bytes.
const LOCALE = ["--encoding=UTF8", "--locale=C", "--locale-provider=icu", "--icu-locale=en-US"];

/** Debian keeps the server's programs off the PATH. */
function programPath(name) {
	if (!existsSync(DEBIAN_VERSIONS)) return name;
	const newest = Math.max(...readdirSync(DEBIAN_VERSIONS).map(Number));
	return path.join(DEBIAN_VERSIONS, String(newest), "bin", name);
}

async function freePort() {
	const listener = createServer().listen(0, "127.0.0.1");
	await once(listener, "listening");
	const { port } = listener.address();
	await once(listener.close(), "close");
	return port;
}

/** Gives `{url, stop()}`. It needs the programs of PostgreSQL 15 or later. */
export async function startCluster() {
	const folder = mkdtempSync(path.join(tmpdir(), "warehouse-postgres-"));
	const remove = () => rmSync(folder, { recursive: true, force: true });
	// PostgreSQL refuses to run as root.
	const owner = process.getuid?.() === 0 ? NOBODY : null;
	if (owner) chownSync(folder, owner.uid, owner.gid);
	const run = (name, ...args) =>
		execFileSync(programPath(name), ["--pgdata=cluster", ...args], { cwd: folder, ...owner });

	const port = await freePort();
	const password = randomUUID();
	const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c max_connections=300`;
	try {
		writeFileSync(path.join(folder, "password"), password, { mode: 0o644 });
		run(
			"initdb",
			"--username=tester",
			"--auth=scram-sha-256",
			"--pwfile=password",
			"--no-sync",
			...LOCALE,
		);
		run("pg_ctl", "--log=log", `--options=${settings}`, "--wait", "start");
	} catch (cause) {
		remove();
		throw new Error("Could not start PostgreSQL. Is version 15 or later installed?", { cause });
	}
	return {
		url: `postgres://tester:${password}@127.0.0.1:${port}/postgres`,
		stop() {
			run("pg_ctl", "--mode=immediate", "--wait", "stop");
			remove();
		},
	};
}

export async function runSql(connectionString, text) {
	const client = new pg.Client({ connectionString });
	await client.connect();
	try {
		return await client.query(text);
	} finally {
		await client.end();
	}
}
