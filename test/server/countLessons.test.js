// What a count teaches the catalogue, and the barcode of a case.
import assert from "node:assert/strict";
import { test } from "node:test";
import { editFor, sampleOf, tareOf, taughtMatch } from "../../rules/counts/lessons.js";
import { isLarge } from "../../rules/counts/review.js";
import { viewOf } from "../../rules/facts/view.js";
import { resolveScan } from "../../rules/resolveScan.js";
import { openCount } from "../support/counting.js";
import { csvApi } from "../support/csvApi.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();
const BOTTLE = "4006381333931";
const PACK = "14006381333938";

const viewOn = async (plant) => viewOf((await plant.get("/working-set")).changes);

test("a sample and a tare are offered until a supervisor gives the record another figure", async () => {
	const plant = await createPlant(server);
	const bolt = await plant.product();
	const place = { productId: bolt.id, containerId: (await plant.container()).id };
	const count = await openCount(plant);
	await plant.post(`${count.path}/samples`, { productId: bolt.id, qty: 20, weightKg: 0.24 });
	await count.enter(bolt, null, { ...place, weightKg: 6.26, tareKg: 0.5, unitWeightKg: 0.012 });
	await count.post();

	const view = await viewOn(plant);
	assert.deepEqual([sampleOf(view, bolt).weightKg, tareOf(view, place).tareKg], [0.24, 0.5]);
	const edits = view.countLessons.all().map((lesson) => editFor(view, lesson).fields);
	assert.deepEqual(Object.assign({}, ...edits), { unitWeightKg: 0.012, tareKg: 0.5 });

	assert.equal(sampleOf(view, { ...bolt, unitWeightKg: 0.012 }).qty, 20);
	assert.equal(sampleOf(view, { ...bolt, unitWeightKg: 0.013 }), null);
});

test("an estimate says how sure it is, and a difference within that is not flagged", async () => {
	const plant = await createPlant(server);
	await plant.post("/scales", { code: "COARSE", capacityKg: 60, readabilityKg: 0.02 });
	const bolt = await plant.product();
	await plant.stock(bolt, 510);
	const count = await openCount(plant);
	const weighed = { scaleCode: "SC:COARSE;W:5.76;U:kg", unitWeightKg: 0.012, sampleKg: 0.24 };
	for (const [sampleScale, plusMinus, isFlagged] of [
		["FINE", 4, true],
		["coarse", 42, false],
	]) {
		await count.enter(bolt, null, { ...weighed, sampleScale });
		const line = await count.lineOf(bolt);
		assert.deepEqual([line.countedQty, line.plusMinus, isLarge(line)], [480, plusMinus, isFlagged]);
	}
});

test("a tied barcode counts its unit, means nothing elsewhere, and can be forgotten", async () => {
	const plant = await createPlant(server);
	const water = await plant.product({ units: [{ code: "pack", factor: 6 }] });
	const { path } = await openCount(plant);
	const tie = { productId: water.id, barcode: PACK, unitCode: "pack" };
	const { id: lesson } = await plant.post(`${path}/barcodes`, tie);
	const view = await viewOn(plant);
	assert.deepEqual([taughtMatch(view, PACK).count, resolveScan(view, PACK)], [6, []]);
	await plant.post(`${path}/forget`, { lesson });
	assert.equal(taughtMatch(await viewOn(plant), PACK), null);
});

test("a pack's barcode stands for 6, a bottle's for the bottle, and each has one owner", async () => {
	const plant = await createPlant(server);
	const units = [{ code: "pack", factor: 6, barcode: PACK }];
	await plant.product({ sku: "WATER", barcodes: [BOTTLE], units });
	await csvApi(server, plant).imports("products", ["sku,name,baseUnit", "WATER,Still water,pcs"]);
	const view = await viewOn(plant);
	assert.deepEqual(
		[BOTTLE, PACK, `(01)${PACK}(30)4`].map((code) => resolveScan(view, code)[0].count),
		[undefined, 6, 24],
	);
	const other = { sku: "JUICE", name: "Juice", baseUnit: "pcs", barcodes: [PACK] };
	assert.match((await plant.refusal("/products", other))[1], /WATER/);
});
