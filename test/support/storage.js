// Where a test keeps its data. With TEST_DATABASE_URL, databases are made in that cluster.
import { randomBytes } from "node:crypto";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { runSql } from "./postgres.js";

export const CLUSTER_URL = process.env.TEST_DATABASE_URL;

const folders = [];
process.once("exit", () => {
	for (const folder of folders) rmSync(folder, { recursive: true, force: true });
});

/** A new folder that is removed when this process ends. */
export function scratchFolder() {
	folders.push(mkdtempSync(path.join(tmpdir(), "warehouse-test-")));
	return folders.at(-1);
}

/** A place for a new database that several processes can open: `{data}` or `{databaseUrl}`. */
export async function newStorage() {
	if (!CLUSTER_URL) return { data: scratchFolder() };
	const name = `test_${randomBytes(8).toString("hex")}`;
	await runSql(CLUSTER_URL, `create database ${name}`);
	return { databaseUrl: new URL(`/${name}`, CLUSTER_URL).href };
}

export const storageArgs = ({ data, databaseUrl }) =>
	databaseUrl ? ["--database-url", databaseUrl] : ["--data", data];
