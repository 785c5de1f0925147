// The `backup` and `restore` commands. A file gets its final name only once it is whole.
import { existsSync, statSync } from "node:fs";
import { chmod, copyFile, mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import path from "node:path";
import { sql } from "kysely";

import { databaseFile, openExisting, withDatabase } from "../db/open.js";

const holdsData = (file) => statSync(file, { throwIfNoEntry: false })?.size > 0;

function checkEmbedded({ databaseUrl }, tool) {
	if (databaseUrl)
		throw new Error(`This is for the embedded database. For PostgreSQL, use ${tool}`);
}

/** Has `build(data)` make a database in a folder beside `target`, and then moves it there. */
async function buildAside(target, build) {
	const data = await mkdtemp(`${target}.unfinished-`);
	try {
		await build(data);
		await rename(databaseFile(data), target);
	} finally {
		await rm(data, { recursive: true, force: true });
	}
}

export async function backup(file, options) {
	checkEmbedded(options, "pg_dump");
	if (holdsData(file)) throw new Error(`${file} already exists. Choose a new name`);
	if (!existsSync(path.dirname(file))) throw new Error(`There is no folder ${path.dirname(file)}`);
	await withDatabase(openExisting(options, { anyRelease: true }), (db) =>
		buildAside(file, async (data) => {
			await sql`vacuum into ${databaseFile(data)}`.execute(db);
			await chmod(databaseFile(data), 0o600);
		}),
	);
	console.log(`Saved a backup as ${file}`);
}

async function checkWhole(db) {
	const { rows } = await sql`pragma integrity_check(1)`.execute(db);
	if (rows[0].integrity_check !== "ok") throw new Error(rows[0].integrity_check);
}

export async function restore(file, options) {
	checkEmbedded(options, "pg_restore");
	const target = databaseFile(options.data);
	if (!existsSync(file)) throw new Error(`There is no file ${file}`);
	if ([target, `${target}-wal`].some(holdsData)) {
		throw new Error(`${options.data} already holds a database. Restore into a new folder`);
	}
	await mkdir(options.data, { recursive: true, mode: 0o700 });
	await buildAside(target, async (data) => {
		await copyFile(file, databaseFile(data));
		await chmod(databaseFile(data), 0o600);
		await withDatabase(openExisting({ data }, { anyRelease: true }), checkWhole).catch((cause) => {
			throw new Error(`${file} is damaged, or is not a Warehouse Scanning backup`, { cause });
		});
	});
	console.log(`Restored ${file} into ${options.data}`);
}
