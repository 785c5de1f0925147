// One server for a file of node tests. When the file ends, its books must balance.
import assert from "node:assert/strict";
import { after } from "node:test";
import { findImbalances } from "../../server/stock/verify.js";
import { startServer } from "./server.js";

export async function serverForSuite(options) {
	const server = await startServer(options);
	after(async () => {
		const imbalances = await findImbalances(server.db);
		await server.close();
		assert.deepEqual(imbalances, []);
	});
	return server;
}
