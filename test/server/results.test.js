// The results that an ERP takes out: exports by date, and the movement feed.
import assert from "node:assert/strict";
import { test } from "node:test";
import { isoTime, startOfDay } from "../../rules/time.js";
import { csvApi } from "../support/csvApi.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { inDays } from "../support/warehouse.js";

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
