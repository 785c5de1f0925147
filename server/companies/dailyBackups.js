// A backup of the embedded database for each day, of which the last seven are kept.
import { execFile } from "node:child_process";
import { mkdir, readdir, rm, stat } from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { dayAt } from "../../rules/time.js";

const CLI = fileURLToPath(new URL("../cli.js", import.meta.url));
const MOST_KEPT = 7;
const BACKUP = /^warehouse-\d{4}-\d\d-\d\d\.sqlite$/;
const UNFINISHED = /^warehouse-\d{4}-\d\d-\d\d\.sqlite\.unfinished-/;

async function namesIn(folder, pattern) {
	await mkdir(folder, { recursive: true, mode: 0o700 });
	return (await readdir(folder)).filter((name) => pattern.test(name)).sort();
}

export async function lastBackupAt({ folder }) {
	const name = (await namesIn(folder, BACKUP)).at(-1);
	return name ? (await stat(path.join(folder, name))).mtime.toISOString() : null;
}

/** Another process copies the database, so that this one goes on booking. `signal` ends it. */
export async function backUpToday({ data, folder }, signal) {
	const today = `warehouse-${dayAt(Date.now(), Intl.DateTimeFormat().resolvedOptions().timeZone)}.sqlite`;
	const remove = (names) =>
		Promise.all(names.map((name) => rm(path.join(folder, name), { recursive: true })));
	if ((await namesIn(folder, BACKUP)).includes(today)) return;
	await remove(await namesIn(folder, UNFINISHED));
	await promisify(execFile)(
		process.execPath,
		[CLI, "backup", path.resolve(folder, today), "--data", data],
		{ signal },
	);
	await remove(
		(await namesIn(folder, BACKUP)).filter((name) => name !== today).slice(0, 1 - MOST_KEPT),
	);
}
