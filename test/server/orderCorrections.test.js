// What is booked after the fact leaves the right stock, lot and expiry.
import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";
import { deduct } from "../../rules/actions/components.js";
import { lineAt } from "../../rules/facts/stock.js";
import { locationsMovedTo } from "../../rules/production/storing.js";
import { componentProgress } from "../../rules/production/targets.js";
import { handheldOf } from "../support/handheld.js";
import { orderAtWork } from "../support/orders.js";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { inDays } from "../support/warehouse.js";
import { scale } from "../support/weighing.js";

const server = await serverForSuite();
const plant = await createPlant(server);
const operator = await plant.operator();
const locationId = plant.shelf.id;
const reason = "Checked again";
const REPACK = { tracking: "batch", shelfLifeDays: 365, expiryFromComponents: true };

async function ingredient(qty, lot) {
	const product = await plant.product({ baseUnit: "kg", ...(lot && { tracking: "batch" }) });
	await plant.stock(product, qty, lot);
	return product;
}

/** A running order for 100, which takes 100 of any `part`. */
function orderTaking(part, fields, line) {
	const components = part && [{ productId: part.id, qtyBase: 100, ...line }];
	const recipe = part ? { perQty: 100, components } : null;
	return orderAtWork(plant, operator, { ...fields, recipe }, { plannedQty: 100 });
}

/** A time that is plainly between what came before and what follows. */
async function momentBetween() {
	await sleep(5);
	const at = new Date().toISOString();
	await sleep(5);
	return at;
}

test("stored output takes the expiry of a component that is used as planned afterwards", async () => {
	const part = await ingredient(200, { lot: "A", expiry: inDays(10) });
	const { does, expiries } = await orderTaking(part, REPACK);
	await does("output", { addQty: 50, store: true, lot: "ONE" });
	await does("output", { addQty: 50, store: true, lot: "TWO" });
	const { expiry } = await does("complete", { useAsPlanned: true });
	assert.deepEqual([expiry, ...(await expiries())], Array(3).fill(inDays(10)));
});

test("stored output takes the expiry of a deduction that syncs late", async () => {
	const part = await ingredient(200, { lot: "A", expiry: inDays(10) });
	const { does, uses, expiries } = await orderTaking(part, { ...REPACK, tracking: "serial" });
	const at = await momentBetween();
	await does("complete", { producedQty: 2, serials: ["S1", "S2"] });
	const { expiry } = await uses(part, { qty: 2, at });
	assert.deepEqual([expiry, ...(await expiries())], Array(3).fill(inDays(10)));
});

test("an undone pallet leaves neither its expiry nor its lot behind", async () => {
	const { does, expiries } = await orderTaking(null, { tracking: "batch" });
	async function storeAndUndo(fields) {
		const { outputs } = await does("output", { addQty: 10, store: true, ...fields });
		await does(`output/${outputs.at(-1).id}/reverse`);
	}
	await storeAndUndo({ lot: "GOOD", expiry: inDays(-300) });
	await does("output", { addQty: 10, store: true, lot: "GOOD", expiry: inDays(400) });
	assert.deepEqual(await expiries(), [inDays(400)]);
	await storeAndUndo({ lot: "GOOD", expiry: inDays(4) });
	await storeAndUndo({ lot: "TYPO" });
	const { lot, expiry } = await does("complete");
	assert.deepEqual([lot, expiry, await expiries()], ["GOOD", inDays(400), [inDays(400)]]);
});

test("pallets that only took over a mistyped expiry lose it when it is undone", async () => {
	const { does, expiries } = await orderTaking(null, { tracking: "batch", shelfLifeDays: 365 });
	const store = (id, expiry) => does("output", { id, addQty: 10, store: true, expiry });
	await store("pallet-1", inDays(3));
	await store("pallet-2");
	await store("pallet-3", inDays(4));
	const first = await does("output/pallet-1/reverse");
	assert.deepEqual(
		[...first.outputs.slice(1).map(({ expiry }) => expiry), ...(await expiries())],
		[inDays(365), inDays(4), inDays(4)],
	);
	await store("pallet-4");
	const { expiry } = await does("output/pallet-3/reverse");
	assert.deepEqual([expiry, ...(await expiries())], [inDays(365), inDays(365)]);
});

test("an undo never makes other stock of the lot keep longer", async () => {
	const { product: made, does, expiries } = await orderTaking(null, { tracking: "batch" });
	const lot = { lot: "OLD", expiry: inDays(5) };
	await plant.stock(made, 7, lot);
	const { outputs } = await does("output", { addQty: 10, store: true, ...lot });
	await does(`output/${outputs[0].id}/reverse`);
	assert.deepEqual(await expiries(), [inDays(5)]);
});

test("a corrected quantity leaves a corrected component as it is", async () => {
	const part = await ingredient(200);
	const { does } = await orderTaking(part);
	const { uses } = await does("complete", { producedQty: 100, useAsPlanned: true });
	await does(`component-uses/${uses[0].id}/return`, { qty: 30, reason }, plant);
	await does("corrections", { producedQty: 99, reason }, plant);
	assert.equal(await plant.balance(part), 130);
	await does("corrections", { producedQty: 109, reason }, plant);
	assert.equal(await plant.balance(part), 120);
});

test("an order that is closed short is on target in the lines that follow its output", async () => {
	const part = await ingredient(500);
	const standings = [];
	for (const [line, body] of [
		[{ automatic: true }, {}],
		[{}, { useAsPlanned: true }],
		[{}, {}],
	]) {
		const { does } = await orderTaking(part, {}, line);
		await does("scrap", { qty: 5, reason });
		const order = await does("complete", { producedQty: 60, ...body });
		const [{ target, standing }] = componentProgress(order, () => part);
		standings.push([target.qtyBase, standing]);
	}
	assert.deepEqual(standings, [
		[65, "within"],
		[65, "within"],
		[100, "under"],
	]);
});

test("a late substitute takes the place of what was used as planned", async () => {
	const part = await ingredient(200);
	const other = await ingredient(200);
	const { does, uses } = await orderTaking(part, {}, { substitutes: [other.id] });
	const at = await momentBetween();
	await does("complete", { producedQty: 100, useAsPlanned: true });
	await uses(other, { qty: 40, at });
	assert.deepEqual([await plant.balance(part), await plant.balance(other)], [140, 160]);
});

test("a return on a finished order is already in a count since", async () => {
	const part = await ingredient(100);
	const { does, uses } = await orderTaking(part);
	const [use] = (await uses(part, { qty: 20 })).uses;
	await does("complete", { producedQty: 100 });
	await plant.stock(part, 88);
	await does(`component-uses/${use.id}/return`, { qty: 8, reason }, plant);
	assert.equal(await plant.balance(part), 88);
});

test("a device shows a counted balance as it is after a Correct, even of more than that", async (t) => {
	const part = await ingredient(17);
	const { id, uses } = await orderTaking(part);
	const [mistake] = (await uses(part, { qty: 2 })).uses;
	await plant.stock(part, 5, { at: await momentBetween() });
	const handheld = await handheldOf(t, { server, plant, member: operator });
	handheld.fateOf = () => "lost";
	const place = { productId: part.id, locationId };
	await handheld.sync.perform(deduct, { id }, { ...place, qty: 12, replaces: mistake.id });
	assert.equal(lineAt(handheld.view, place).qtyBase, 5);
	await handheld.settle();
	assert.deepEqual([handheld.unsynced, await plant.balance(part)], [[], 5]);
});

test("correcting the last of a bin does not write off its refill", async () => {
	const part = await ingredient(10);
	const { uses } = await orderTaking(part);
	const { id: elsewhere } = await plant.location();
	await plant.stock(part, 50, { locationId: elsewhere });
	const [mistake] = (await uses(part, { qty: 7, emptied: true })).uses;
	const refill = { productId: part.id, locationId: elsewhere, toLocationId: locationId, qty: 50 };
	await plant.post("/stock-moves", refill);
	const order = await uses(part, { qty: 9, emptied: true, seenQty: 60, replaces: mistake.id });
	assert.deepEqual([order.uses[1].writeOffs[0].qtyBase, await plant.balance(part)], [1, 50]);
});

test("a correction takes the excess from the location that it was moved to", async (t) => {
	const { product: made, does } = await orderTaking(null, { baseUnit: "kg" });
	const order = await does("complete", { producedQty: 3960 });
	const { id } = await plant.location();
	await plant.post("/stock-moves", { productId: made.id, locationId, toLocationId: id, qty: 3960 });
	const { view } = await handheldOf(t, { server, plant, member: operator });
	assert.deepEqual(
		locationsMovedTo(view, order).map((one) => one.id),
		[id],
	);
	await does("corrections", { producedQty: 396, outputLocationId: id, reason }, plant);
	assert.equal(await plant.balance(made), 396);
});

test("the rounding of weighed output never adds up", async () => {
	const { does } = await orderTaking(null, { baseUnit: "kg" });
	await does("output", { addQty: 1, scaleCode: scale(3) });
	const totals = [];
	for (const grams of [0.4, 1.4, 1.4, 1.4]) {
		totals.push((await does("output", { scaleCode: scale(grams, "g") })).producedQty);
	}
	assert.deepEqual(totals, [1, 1.002, 1.003, 1.005]);
});

test("a Cancel that meets a completed order is on the supervisor's list", async () => {
	const { does, waiting } = await orderTaking();
	const at = await momentBetween();
	await does("complete", { producedQty: 100 });
	await assert.rejects(does("cancel", { at }, plant), /already completed/);
	assert.equal((await waiting()).length, 1);
});

test("a strict line that is short at Complete waits for a supervisor's approval", async () => {
	const salt = await ingredient(50, { lot: "L1" });
	const { does, uses, waiting } = await orderTaking(salt, {}, { strict: true });
	await uses(salt, { scaleCode: scale(50) });
	assert.equal((await does("complete", { producedQty: 100 })).status, "completed");
	const [{ id, documentId, message }] = await waiting();
	assert.match(message, /50 of 100 kg is outside/);
	const { skipped } = await plant.post("/refused-actions/settle", { ids: [id], decision: "book" });
	const last = (await plant.get(`/production-orders/${documentId}`)).uses.at(-1);
	assert.deepEqual([skipped, last.approvedBy, last.approvedFor], [[], plant.userId, ["under"]]);
});

for (const [name, kg, producedQty, by, count] of [
	["a supervisor completes it", 50, 100, plant, 0],
	["it is right for the output", 50, 50, operator, 0],
	["it was never weighed", 0, 100, operator, 1],
]) {
	test(`a strict line leaves ${count} on the list when ${name}`, async () => {
		const salt = await ingredient(100);
		const { does, uses, waiting } = await orderTaking(salt, {}, { strict: true });
		if (kg > 0) await uses(salt, { scaleCode: scale(kg) });
		await does("complete", { producedQty }, by);
		assert.equal((await waiting()).length, count);
	});
}
