// The results that an ERP takes out: exports by date, and the movement feed.
import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { isoTime, startOfDay } from "../../rules/time.js";
import { exportText } from "../../server/files/exports.js";
import { csvApi } from "../support/csvApi.js";
import { feedReader } from "../support/feed.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { inDays, minutesAgo } from "../support/warehouse.js";

const ZONE = "Asia/Tokyo";
const DAY = inDays(-3);

const server = await serverForSuite();

/** A moment so many minutes after that day began in Tokyo. */
const minute = (count) => isoTime(Date.parse(startOfDay(DAY, ZONE)) + count * 60_000);

test("the orders export gives results by the company's days, and imports again", async () => {
	const plant = await createPlant(server, { timeZone: ZONE });
	const csv = csvApi(server, plant);
	const sauce = await plant.product({ sku: "SAUCE", baseUnit: "kg", tracking: "batch" });
	await plant.post("/registrations", { workCenterId: plant.workCenter.id, at: minute(-200) });
	async function make(number, finish) {
		const { path } = await plant.order({ number, productId: sauce.id, at: minute(-100) });
		const step = (name, at, body) => plant.post(`${path}/${name}`, { at: minute(at), ...body });
		await step("accept", -90);
		await step("start", -60);
		await step("pause", -50, { reason: "Break" });
		await step("start", -35);
		await step("scrap", -20, { qty: 1.5, reason: "Burnt" });
		await step("complete", finish, { producedQty: 8.5, outputLocationId: plant.shelf.id });
		return path;
	}
	await make("MO-1", -1);
	await plant.patch(await make("MO-10", 1439), { archived: true });
	await make("MO-2", 0);
	await make("MO-3", 1440);

	const ofDay = await csv.exportedRows(`production-orders?from=${DAY}&to=${DAY}`);
	assert.deepEqual(
		ofDay.map(({ number }) => number),
		["MO-2", "MO-10"],
	);
	assert.deepEqual(ofDay[0], {
		...ofDay[0],
		sku: "SAUCE",
		plannedQty: "10",
		status: "completed",
		producedQty: "8.5",
		scrappedQty: "1.5",
		unit: "kg",
		lot: "MO-2",
		startedAt: minute(-60),
		finishedAt: minute(0),
		runMinutes: "45",
		pausedMinutes: "15",
	});

	const file = await (await csv.download("/exports/production-orders")).text();
	const { unchanged, changes, ignoredColumns } = await csv.imports("production-orders", file, {
		dryRun: true,
	});
	assert.deepEqual(
		[unchanged, changes, ignoredColumns.slice(0, 2)],
		[3, [], ["status", "producedQty"]],
	);

	const produced = async (days) =>
		(await csv.exportedRows(`movements?${days}`)).map(({ order }) => order);
	assert.deepEqual(await produced(`from=${DAY}&to=${DAY}`), ["MO-2", "MO-10"]);
	assert.deepEqual(await produced(`from=${DAY}`), ["MO-2", "MO-10", "MO-3"]);
	assert.deepEqual(await produced(`to=${DAY}`), ["MO-1", "MO-2", "MO-10"]);
	assert.equal((await produced("from=0000-01-01&to=9999-12-31")).length, 4);
});

test("dates that an export cannot keep to are refused", async () => {
	const plant = await createPlant(server);
	for (const [query, message] of [
		["movements?from=2027-02-01&to=2027-01-31", "to is before the first day"],
		["movements?from=01.02.2027", "from must be a date as YYYY-MM-DD"],
		["stock?to=2027-01-31", "The stock export shows what is now, and takes no dates"],
	]) {
		const { status, body } = await plant.send("GET", `/exports/${query}`);
		assert.deepEqual([status, body.message], [400, message]);
	}
});

test("a long export has each movement once, though all share one moment", async () => {
	const plant = await createPlant(server);
	const csv = csvApi(server, plant);
	await plant.product({ sku: "FLOUR", tracking: "batch" });
	const rows = Array.from({ length: 1100 }, (_, i) => `FLOUR,A-01,L${i},1`);
	await csv.imports("stock", ["sku,location,lot,qty", ...rows]);
	for (const kind of ["movements", "stock"]) {
		const lots = (await csv.exportedRows(kind)).map(({ lot }) => lot);
		assert.deepEqual([lots.length, new Set(lots).size], [1100, 1100]);
	}
});

test("stock that moves during an export is in it once", async () => {
	const plant = await createPlant(server);
	const flour = await plant.product({ sku: "FLOUR", tracking: "batch" });
	const rows = Array.from({ length: 600 }, (_, i) => `FLOUR,A-01,L${i},1`);
	await csvApi(server, plant).imports("stock", ["sku,location,lot,qty", ...rows]);
	const pieces = exportText({ db: server.db, companyId: plant.company.id }, "stock");
	await pieces.next();
	let { value: text } = await pieces.next();
	const [lot] = /L\d+/.exec(text);
	const { id: toLocationId } = await plant.location();
	await plant.post("/stock-moves", {
		productId: flour.id,
		lot,
		qty: 1,
		locationId: plant.shelf.id,
		toLocationId,
	});
	for await (const piece of pieces) text += piece;
	assert.equal(text.match(/FLOUR/g).length, 600);
});

test("the feed gives late work after what was booked before it, with its sender and reason", async () => {
	const plant = await createPlant(server);
	const feed = feedReader(plant, 1);
	assert.deepEqual(await feed.catchUp(), []);
	const bolt = await plant.product({ sku: "BOLT" });
	await plant.stock(bolt, 100, { at: minutesAgo(60) });
	const operator = await plant.operator();
	const order = await plant.runningOrder(operator, { number: "MO-1" });
	const takenAt = isoTime();
	await sleep(5);
	await plant.stock(bolt, 70);
	assert.deepEqual(
		(await feed.catchUp()).map(({ qtyBase }) => qtyBase),
		[100, -30],
	);

	// From before that correction, and handed in by the supervisor.
	const use = { productId: bolt.id, locationId: plant.shelf.id, qty: 30, at: takenAt };
	await plant.post(`${order.path}/component-uses`, { ...use, originalUserId: operator.userId });
	const [used, offset, ...more] = await feed.catchUp();
	assert.deepEqual(used, {
		...used,
		type: "consume",
		sku: "BOLT",
		qtyBase: 30,
		unit: "pcs",
		fromName: "A-01",
		orderNumber: "MO-1",
		at: takenAt,
		userEmail: operator.email,
		sentBy: plant.userId,
		sentByEmail: plant.email,
	});
	assert.deepEqual([offset.qtyBase, offset.reason, more], [30, "alreadyCounted", []]);

	const rows = await csvApi(server, plant).exportedRows("movements");
	const exported = (id) => rows.find((row) => row.id === id);
	assert.deepEqual(
		[exported(used.id).user, exported(used.id).sentBy],
		[operator.email, plant.email],
	);
	assert.equal(exported(offset.id).reason, "alreadyCounted");
});

test("the feed misses nothing from a process whose clock, and so whose ids, are behind", async () => {
	const plant = await createPlant(server);
	const bolt = await plant.product();
	const feed = feedReader(plant);
	await plant.stock(bolt, 1);
	await feed.catchUp();
	await plant.stock(bolt, 3);
	const [, { id }] = await plant.list("/movements");
	const early = `00000000${id.slice(8)}`;
	await server.db.updateTable("movements").set({ id: early }).where("id", "=", id).execute();
	assert.deepEqual(
		(await feed.catchUp()).map((movement) => movement.id),
		[early],
	);
});

test("a place that the feed does not have, as after a restore, is refused", async () => {
	const plant = await createPlant(server);
	await plant.stock(await plant.product(), 1);
	const { after } = await plant.get("/movement-feed");
	const { status, body } = await (
		await createPlant(server)
	).send("GET", `/movement-feed?after=${after}`);
	assert.deepEqual([status, body.code], [409, "feed_place_unknown"]);
});
