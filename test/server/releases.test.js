// The database of every release opens. scripts/saveReleaseDatabase.js makes them.
import assert from "node:assert/strict";
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import { version } from "../../server/app.js";
import { databaseFile, openDatabase, withDatabase } from "../../server/db/open.js";
import { findImbalances } from "../../server/stock/verify.js";
import { apiClient } from "../support/api.js";
import { readContent, RELEASES } from "../support/releaseDatabase.js";
import { startServer } from "../support/server.js";
import { scratchFolder } from "../support/storage.js";

const kept = readdirSync(RELEASES).filter((file) => file.endsWith(".json"));
const releases = new Set([version, ...kept.map((file) => path.basename(file, ".json"))]);

async function layoutOf(db) {
	const columns = (await db.introspection.getTables()).flatMap((table) =>
		table.columns.map(({ name, dataType }) => `${table.name}.${name} ${dataType}`),
	);
	const indexes = await db
		.selectFrom("sqlite_master")
		.select("name")
		.where("type", "=", "index")
		.execute();
	return [...columns, ...indexes.map(({ name }) => name)].sort();
}

for (const release of releases) {
	test(`the database of ${release} opens with all of its content, and work goes on`, async (t) => {
		const read = (ending) => readFileSync(path.join(RELEASES, release + ending));
		const { account, resend, content } = JSON.parse(read(".json"));
		const data = scratchFolder();
		writeFileSync(databaseFile(data), gunzipSync(read(".sqlite.gz")));
		const server = await startServer({ storage: { data } });
		t.after(server.close);
		// These differ when a released migration was edited, instead of a new one being added.
		assert.deepEqual(await layoutOf(server.db), await withDatabase(openDatabase(), layoutOf));

		const { token } = await apiClient(server.url).post("/auth/sign-in", account);
		const api = apiClient(server.url, token);
		await api.post(resend.path, resend.body);
		assert.deepEqual(await readContent(api), content);

		await api.post(resend.path, { ...resend.body, clientOpId: "sent-after-the-upgrade" });
		assert.equal((await api.list("/movements")).length, content["/movements"].length + 1);
		assert.deepEqual(await findImbalances(server.db), []);
	});
}
