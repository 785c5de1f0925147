// The morning meeting's figures, worked by hand, in a plant whose clocks change.
import assert from "node:assert/strict";
import { test } from "node:test";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";

const server = await serverForSuite();
const MINUTE_MS = 60_000;

// Berlin is one hour ahead of UTC until Sunday 29 March 2026, which has 23 hours, and then two.
const FRIDAY = "2026-03-27";
const SATURDAY = "2026-03-28";
const SUNDAY = "2026-03-29";
const MONDAY = "2026-03-30";
const at = (day, time) => ({
	at: `${day}T${time}:00${day + time < `${SUNDAY}03` ? "+01" : "+02"}:00`,
});

/** It is Tuesday noon. `started` gives an order that has run since Friday morning. */
async function berlin(t) {
	t.mock.timers.enable({ apis: ["Date"], now: Date.parse("2026-03-31T10:00:00Z") });
	const plant = await createPlant(server, { timeZone: "Europe/Berlin" });
	const dough = await plant.product({ baseUnit: "kg" });
	const read = (path, from, to, more) =>
		plant.get(`${path}?${new URLSearchParams({ from, to, ...more })}`);
	return {
		plant,
		dough,
		report: (from, to = from, more = {}) => read("/reports/production", from, to, more),
		behind: async (figure, more, from = FRIDAY, to = MONDAY) =>
			(await read("/reports/production/orders", from, to, { figure, ...more })).items,
		async started({ workCenterId = plant.workCenter.id, ...fields } = {}) {
			const plan = { productId: dough.id, plannedQty: 100, outputLocationId: plant.shelf.id };
			const order = await plant.order({ ...plan, workCenterId, ...fields });
			const post = (step, when, body) => plant.post(`${order.path}/${step}`, { ...body, ...when });
			await plant.post("/registrations", { workCenterId, ...at(FRIDAY, "05:00") });
			await post("accept", at(FRIDAY, "06:00"));
			await post("start", at(FRIDAY, "06:00"));
			return { ...order, post };
		},
	};
}

const madeByDay = ({ days }) => days.map(({ output }) => output[0]?.madeQty ?? 0);
const minutesByDay = ({ days }) => days.map(({ pausedMs }) => pausedMs / MINUTE_MS);
const numbers = (items) => items.map(({ number }) => number);

test("output counts on the company's day, and units are never added to each other", async (t) => {
	const { plant, started, report, behind } = await berlin(t);
	const mix = await started({ number: "MIX", dueDate: SUNDAY });
	await mix.post("output", at(SATURDAY, "23:59"), { addQty: 10.1 });
	await mix.post("output", at(SUNDAY, "00:00"), { addQty: 20.2 });
	await mix.post("output", at(SUNDAY, "23:59"), { addQty: 30 });
	await mix.post("output", at(MONDAY, "00:00"), { addQty: 5 });
	for (const [number, baseUnit, addQty] of [
		["SAUCE", "KGM", 1.5],
		["TRAYS", "pcs", 7],
	]) {
		const product = await plant.product({ baseUnit });
		const order = await started({ number, productId: product.id, plannedQty: 8, dueDate: MONDAY });
		await order.post("output", at(MONDAY, "08:00"), { addQty });
	}

	const week = await report(FRIDAY, MONDAY);
	assert.deepEqual(madeByDay(week), [0, 10.1, 50.2, 6.5]);
	assert.deepEqual(week.total.output, [
		{ unit: "kg", plannedQty: 108, madeQty: 66.8 },
		{ unit: "pcs", plannedQty: 8, madeQty: 7 },
	]);
	assert.equal(week.products.length, 3);
	const sunday = await report(SUNDAY);
	assert.deepEqual(sunday.total.output, [{ unit: "kg", plannedQty: 100, madeQty: 50.2 }]);
	assert.deepEqual(numbers(await behind("output")), ["SAUCE", "MIX", "TRAYS"]);
	assert.deepEqual(numbers(await behind("output", { unit: "kg" })), ["SAUCE", "MIX"]);
	assert.deepEqual(numbers(await behind("output", { productId: mix.productId })), ["MIX"]);
});

test("an undo, a lower total and a correction mend the days that were wrong", async (t) => {
	const { plant, started, report } = await berlin(t);
	const order = await started();
	await order.post("output", at(FRIDAY, "10:00"), { addQty: 40 });
	const { outputs } = await order.post("output", at(FRIDAY, "11:00"), { addQty: 400 });
	await order.post("output", at(SATURDAY, "10:00"), { addQty: 5 });
	await order.post(`output/${outputs[1].id}/reverse`, at(SATURDAY, "11:00"));
	await order.post("output", at(SUNDAY, "08:00"), { producedQty: 37 });
	await order.post("output", at(SUNDAY, "09:00"), { addQty: 50 });
	await order.post("complete", at(MONDAY, "09:00"));
	assert.deepEqual(madeByDay(await report(FRIDAY, MONDAY)), [37, 0, 50, 0]);
	assert.deepEqual(madeByDay(await report(FRIDAY)), [37]);

	await plant.post(`${order.path}/corrections`, { producedQty: 80, reason: "Counted again" });
	assert.deepEqual(madeByDay(await report(FRIDAY, "2026-03-31")), [37, 0, 43, 0, 0]);
	await plant.post(`${order.path}/corrections`, { producedQty: 82, reason: "Never recorded" });
	assert.deepEqual(madeByDay(await report(FRIDAY, "2026-03-31")), [37, 0, 43, 2, 0]);
});

test("the plan is what is due, less cancelled orders and the orders for remainders", async (t) => {
	const { plant, dough, started, report } = await berlin(t);
	const early = await started({ dueDate: MONDAY });
	await early.post("complete", at(FRIDAY, "12:00"), { producedQty: 80, remainder: true });
	const undated = await started({ plannedQty: 30 });
	await undated.post("complete", at(MONDAY, "12:00"), { producedQty: 31 });
	await plant.order({ productId: dough.id, plannedQty: 7, dueDate: MONDAY });
	const dropped = await started({ dueDate: MONDAY });
	await dropped.post("output", at(MONDAY, "10:00"), { addQty: 2 });
	await dropped.post("cancel", at(MONDAY, "11:00"));

	const { total } = await report(MONDAY);
	assert.deepEqual(total.output, [{ unit: "kg", plannedQty: 137, madeQty: 33 }]);
});

test("a pause is split at midnight, and one that goes on counts until now", async (t) => {
	const { started, report, behind } = await berlin(t);
	const broken = await started({ number: "BROKEN" });
	await broken.post("pause", at(SATURDAY, "22:30"), { reason: "Machine fault" });
	await broken.post("start", at(MONDAY, "00:45"));
	await broken.post("pause", at(MONDAY, "10:00"));
	await broken.post("complete", at(MONDAY, "10:20"), { producedQty: 1 });
	const waiting = await started({ number: "WAITING" });
	await waiting.post("pause", at(MONDAY, "23:00"), { reason: "machine fault" });

	const week = await report(FRIDAY, "2026-04-01");
	assert.deepEqual(minutesByDay(week), [0, 90, 23 * 60, 45 + 20 + 60, 12 * 60, 0]);
	assert.deepEqual(minutesByDay(await report(SUNDAY)), [23 * 60]);
	const { pauseReasons } = await report(MONDAY);
	const reasons = pauseReasons.map((one) => [one.reason.toLowerCase(), one.pausedMs / MINUTE_MS]);
	assert.deepEqual(Object.fromEntries(reasons), { "machine fault": 105, "": 20 });
	const faults = await behind("paused", { reason: "Machine fault" }, MONDAY);
	assert.deepEqual(numbers(faults), ["WAITING", "BROKEN"]);
	assert.deepEqual(numbers(await behind("paused", { reason: "" })), ["BROKEN"]);
});

test("scrap goes by reason and unit, without what was undone", async (t) => {
	const { plant, started, report, behind } = await berlin(t);
	const mix = await started({ number: "MIX" });
	const trays = await started({ number: "TRAYS", productId: (await plant.product()).id });
	await mix.post("scrap", at(SATURDAY, "08:00"), { qty: 9, reason: "Spilled" });
	await mix.post("scrap", at(MONDAY, "08:00"), { qty: 0.1, reason: "Damaged" });
	await mix.post("scrap", at(MONDAY, "09:00"), { qty: 0.2, reason: "Damaged" });
	await trays.post("scrap", at(MONDAY, "09:00"), { qty: 3, reason: "Damaged" });
	const { scraps } = await trays.post("scrap", at(MONDAY, "10:00"), { qty: 50, reason: "Spilled" });
	await trays.post(`scrap/${scraps[1].id}/reverse`);

	const { scrapReasons } = await report(SUNDAY, MONDAY);
	const damaged = [
		{ unit: "kg", qty: 0.3 },
		{ unit: "pcs", qty: 3 },
	];
	assert.deepEqual(
		scrapReasons.map(({ reason, scrap }) => [reason, scrap]),
		[["Damaged", damaged]],
	);
	assert.deepEqual(numbers(await behind("scrap", { reason: "Spilled" })), ["MIX"]);
	assert.deepEqual(numbers(await behind("scrap", { unit: "pcs" })), ["TRAYS"]);
});

test("yield is the mass out of completed orders, by-products too, over their mass in", async (t) => {
	const { plant, started, report, behind } = await berlin(t);
	const milk = await plant.product({ baseUnit: "g" });
	const whey = await plant.product({ baseUnit: "kg" });
	const components = [{ productId: milk.id, qtyBase: 1000 }];
	const recipe = { perQty: 1, components, byProducts: [{ productId: whey.id, qtyBase: 0.1 }] };
	const cheese = await plant.product({ baseUnit: "kg", recipe });
	await plant.stock(milk, 900_000, at(FRIDAY, "04:00"));
	const from = { productId: milk.id, locationId: plant.shelf.id };
	async function using(number, weightKg) {
		const order = await started({ number, productId: cheese.id });
		const { uses } = await order.post("component-uses", at(FRIDAY, "07:00"), { ...from, weightKg });
		return { ...order, useId: uses[0].id };
	}
	const large = await using("LARGE", 110);
	await large.post(`component-uses/${large.useId}/return`, at(FRIDAY, "08:00"), { weightKg: 10 });
	await large.post("output", at(MONDAY, "08:00"), { productId: whey.id, addQty: 8 });
	await large.post("complete", at(MONDAY, "09:00"), { producedQty: 90 });
	const small = await using("SMALL", 70);
	await small.post(`component-uses/${small.useId}/reverse`, at(FRIDAY, "07:10"));
	await small.post("component-uses", at(FRIDAY, "07:20"), { ...from, weightKg: 20 });
	await small.post("complete", at(MONDAY, "09:00"), { producedQty: 16 });
	await using("RUNNING", 100);
	await (await started()).post("complete", at(FRIDAY, "09:00"), { producedQty: 55 });

	const { total } = await report(FRIDAY, MONDAY);
	assert.deepEqual([total.inKg, total.outKg, total.yieldPct], [120, 114, 95]);
	assert.deepEqual(madeByDay(await report(MONDAY)), [106]);
	assert.equal((await report(FRIDAY)).total.yieldPct, null);
	const yields = (await behind("yield")).map(({ number, yieldPct }) => [number, yieldPct]);
	assert.deepEqual(yields, [
		["SMALL", 80],
		["LARGE", 98],
	]);
});

test("an order is late from the company's midnight, and work centers stand apart", async (t) => {
	const { plant, started, report, behind } = await berlin(t);
	const oven = await plant.post("/work-centers", { code: "OVEN", name: "Oven" });
	const inTime = await started({ number: "IN-TIME", dueDate: SUNDAY });
	await inTime.post("complete", at(SUNDAY, "23:59"), { producedQty: 100 });
	const late = await started({ number: "LATE", dueDate: SUNDAY, workCenterId: oven.id });
	await late.post("complete", at(MONDAY, "00:01"), { producedQty: 60 });

	const { total, workCenters } = await report(FRIDAY, MONDAY);
	assert.deepEqual([total.completed, total.completedLate], [2, 1]);
	const [first] = await behind("completed");
	assert.deepEqual([first.number, first.daysLate], ["LATE", 1]);
	const { workCenterId, ...atOven } = workCenters.find((one) => one.workCenterId === oven.id);
	assert.deepEqual(atOven.output, [{ unit: "kg", plannedQty: 100, madeQty: 60 }]);
	assert.deepEqual((await report(FRIDAY, MONDAY, { workCenterId })).total, atOven);
});

test("days that make no period are refused", async (t) => {
	const { report } = await berlin(t);
	assert.equal((await report("2026-01-01", "2026-04-02")).days.length, 92);
	await assert.rejects(report("2026-01-01", "2026-04-03"), /400 .*at most 92 days/);
	await assert.rejects(report(MONDAY, FRIDAY), /400 .*before the first day/);
	await assert.rejects(report("9999-12-31"), /400 .*years 2000 to 2999/);
	await assert.rejects(report("2026-02-30"), /400 .*YYYY-MM-DD/);
});
