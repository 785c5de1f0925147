// Keeps a database of this version, made from the demo's data, which every later one must open.
// Run it once for each release, and commit the two files that it writes.
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { gzipSync } from "node:zlib";
import * as prettier from "prettier";
import { version } from "../server/app.js";
import { databaseFile } from "../server/db/open.js";
import { apiClient } from "../test/support/api.js";
import { PASSWORD } from "../test/support/plant.js";
import { readContent, RELEASES } from "../test/support/releaseDatabase.js";
import { startServer } from "../test/support/server.js";
import { scratchFolder } from "../test/support/storage.js";

const data = scratchFolder();
const server = await startServer({ storage: { data } });
const open = apiClient(server.url);
const demo = await open.post("/demo-requests");
// As a demo it would be purged in a week.
await server.db.updateTable("companies").set({ expiresAt: null }).execute();
const api = apiClient(server.url, (await open.post("/auth/sign-in", demo)).token);
await api.post("/auth/password", { currentPassword: demo.password, newPassword: PASSWORD });

// An action whose answer a device never got, and which it sends again after the upgrade.
const [order] = await api.list("/production-orders?status=running");
const [{ productId, locationId, containerId, lot }] = await api.list(
	`/stock-lines?productId=${order.components[0].productId}`,
);
const resend = {
	path: `/production-orders/${order.id}/component-uses`,
	body: { clientOpId: "sent-before-the-upgrade", productId, locationId, containerId, lot, qty: 1 },
};
await api.post(resend.path, resend.body);

const facts = { account: { ...demo, password: PASSWORD }, resend, content: await readContent(api) };
await server.close();

const name = path.join(RELEASES, version);
const style = { ...(await prettier.resolveConfig(name)), parser: "json" };
mkdirSync(RELEASES, { recursive: true });
writeFileSync(`${name}.sqlite.gz`, gzipSync(readFileSync(databaseFile(data))));
writeFileSync(`${name}.json`, await prettier.format(JSON.stringify(facts), style));
console.log(`Wrote ${name}.sqlite.gz and ${name}.json`);
