// Input at each stated limit works and input past it is refused, with the server's heap capped.
import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { request } from "node:http";
import { json } from "node:stream/consumers";
import { after, test } from "node:test";
import { servedPlant } from "../support/processes.js";

const MEGABYTE = 1024 * 1024;

const env = { NODE_OPTIONS: "--max-old-space-size=384" };
const { served, plant } = await servedPlant({ after }, { env });

/** Posts `text`. With a `length` beyond it, an answer shows that the body was not waited for. */
async function postText(path, type, text, length = Buffer.byteLength(text), token = plant.token) {
	const headers = {
		authorization: `Bearer ${token}`,
		"content-type": type,
		"content-length": length,
	};
	const sending = request(served.url + path, { method: "POST", headers, agent: false });
	sending.write(text);
	const [response] = await once(sending, "response");
	const body = await json(response);
	sending.destroy();
	return { status: response.statusCode, ...body };
}

const postJson = (path, ...sent) => postText(path, "application/json", ...sent);
const importFile = (kind, ...sent) =>
	postText(`/imports/${kind}?clientOpId=${randomUUID()}`, "text/csv", ...sent);
const fileOf = (header, length, rowOf) =>
	[header, ...Array.from({ length }, (_, i) => rowOf(i))].join("\n");

test("a JSON body may be 1 MB", async () => {
	const text = JSON.stringify({ clientOpId: randomUUID(), code: "PADDED" }).padEnd(MEGABYTE);
	assert.equal((await postJson("/locations", text)).status, 201);
	const { status, message } = await postJson("/locations", "{", MEGABYTE + 1);
	assert.deepEqual([status, message], [413, "Too large: the limit is 1 MB"]);
});

test("a name may be 200 characters, and a note 2,000", async () => {
	const product = await plant.product({ name: "n".repeat(200) });
	await plant.stock(product, 1, { note: "n".repeat(2000) });
	await assert.rejects(plant.product({ name: "n".repeat(201) }), /400 name is longer than 200/);
	await assert.rejects(plant.stock(product, 2, { note: "n".repeat(2001) }), /400 note is longer/);
});

test("a bulk action may take 1,000 records", async () => {
	const { sku } = await plant.product();
	const orderRow = (i) => `BULK-${i},${plant.workCenter.code},${sku},1`;
	await importFile("production-orders", fileOf("number,workCenter,sku,plannedQty", 1000, orderRow));
	await plant.post("/registrations", { workCenterId: plant.workCenter.id });
	const ids = (await plant.list("/production-orders")).map(({ id }) => id);
	const accept = (orderIds) =>
		plant.post("/production-orders/bulk", { action: "accept", orderIds });
	await assert.rejects(accept([...ids, randomUUID()]), /400 orderIds holds more than 1000/);
	assert.equal((await accept(ids)).done.length, 1000);
});

test("an overlong list is refused by its length, before its items are judged", async () => {
	const sent = { number: "LONG", lines: Array(300_000).fill({}) };
	const refusals = await Promise.all([1, 2, 3].map(() => plant.refusal("/receipts", sent)));
	assert.deepEqual(refusals, Array(3).fill([400, "lines holds more than 1000"]));
});

test("containers may nest 8 deep", async () => {
	const inside = ({ id }) => plant.container({ locationId: null, parentId: id });
	let innermost = await plant.container();
	for (let depth = 2; depth <= 8; depth++) innermost = await inside(innermost);
	await assert.rejects(inside(innermost), /422 .*8/);
});

test("a CSV file may be 20 MB and 100,000 rows", async () => {
	const header = "sku,name,baseUnit";
	const full = fileOf(header, 100_000, (i) => `S${i},${"Part".padEnd(197, "x")},pcs`);
	assert.ok(full.length > 19.9 * MEGABYTE);
	assert.equal((await importFile("products", full)).created, 100_000);

	const tooLong = await importFile(
		"products",
		fileOf(header, 100_001, (i) => `T${i},Part,pcs`),
	);
	assert.equal(tooLong.status, 413);
	assert.match(tooLong.message, /100,000/);
	const { status, message } = await importFile("products", header, 20 * MEGABYTE + 1);
	assert.deepEqual([status, message], [413, "Too large: the limit is 20 MB"]);
});

test("a stranger's upload is refused before it is read", async () => {
	assert.equal((await importFile("products", "sku", MEGABYTE, "made-up")).status, 401);
});
