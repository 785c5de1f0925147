// Strict lines, older lots, unfit scales and other products.
import { expect, test } from "../../drivers/fixtures.js";
import { PASSWORD } from "../../support/plant.js";
import { blendOf } from "../../support/weighing.js";
import { inBins, openBlend, printRecord, scale, usesOf, weigh } from "./steps.js";

async function approveAs(worker, { email }, password = PASSWORD) {
	await worker.fill("Supervisor's e-mail", email);
	await worker.fill("Password", password);
	await worker.tap("Approve");
}

test("a supervisor who is there approves a strict line's excess on the operator's device", async ({
	worker,
	plant,
}) => {
	const salt = await inBins(plant, "Salt", { N1: 100 });
	const order = await openBlend({ worker, plant }, [[salt, 2, { strict: true }]]);
	await weigh(worker, ["BIN-N1", scale(2.1)], "An excess needs a supervisor's approval.");
	await worker.seesNoControl(/^Book/);
	await worker.tap("Supervisor approves");
	await approveAs(worker, plant, "not the password");
	await worker.seesError("Wrong e-mail or password");
	await approveAs(worker, await plant.operator());
	await worker.seesError("This needs the supervisor role");
	expect(await usesOf(plant, order)()).toEqual([]);

	await approveAs(worker, plant);
	await worker.sees(/^Approved by [^:]*: outside the tolerance/);
	expect(await usesOf(plant, order)()).toMatchObject([{ qtyBase: 2.1, approvedBy: plant.userId }]);
	expect(await printRecord(worker)).toMatch(
		/2\.1 kg, lot N1\. Approved by .*outside the tolerance/,
	);
});

test("a typed weight on a strict line goes to the supervisor's list", async ({ worker, plant }) => {
	const salt = await inBins(plant, "Salt", { N1: 100 });
	await openBlend({ worker, plant }, [[salt, 2, { strict: true }]]);
	await worker.scan("BIN-N1");
	await worker.tap(/^Gross/);
	await worker.keyIn(2);
	await worker.tapEach("Use weight", "Confirm", "Send to supervisor");
	await worker.sees("Sent 2 kg Salt to a supervisor");
	await expect
		.poll(() => plant.list("/refused-actions"))
		.toMatchObject([{ code: "typed_needs_approval", status: "open" }]);
	expect(await plant.balance(salt)).toBe(100);
});

test("a scale's code that was typed by hand counts as a typed weight", async ({
	worker,
	plant,
}) => {
	const salt = await inBins(plant, "Salt", { N1: 100 });
	await openBlend({ worker, plant }, [[salt, 2, { strict: true }]]);
	await worker.scan("BIN-N1");
	await worker.tap("Type a code");
	await worker.fill("Code", scale(2));
	await worker.tap("Use code");
	await weigh(worker, [], "An amount that was typed needs a supervisor's approval.");
});

test("a strict line that is left short says so in the record until it is approved", async ({
	worker,
	plant,
}) => {
	const salt = await inBins(plant, "Salt", { N1: 100 });
	await openBlend({ worker, plant }, [[salt, 2, { strict: true }]]);
	await weigh(worker, ["BIN-N1", scale(1.9)], "Deducted 1.9 kg Salt");
	await worker.tap("Close");
	expect(await printRecord(worker)).toContain("strict, and not approved");
	await worker.scan("BIN-N1");
	await worker.tapEach("Stop short", "Supervisor approves");
	await approveAs(worker, plant);
	await worker.sees(/^Approved by [^:]*: under the tolerance/);
	expect(await printRecord(worker)).not.toContain("not approved");
});

test("a newer lot asks once while an older one is at hand", async ({ worker, plant }) => {
	const oats = await inBins(plant, "Oats", { NEW: [100, "2999-01-01"], OLD: [100, "2998-01-01"] });
	await openBlend({ worker, plant }, [[oats, 50]]);
	await worker.scan("BIN-NEW");
	await worker.sees("Lot OLD is older");
	await worker.tap("Fetch OLD");
	await worker.sees("Scan the source");
	await worker.scanEach("BIN-NEW", scale(20));
	await worker.tap("Use NEW anyway");
	await weigh(worker, [], "Deducted 20 kg Oats");
	await worker.tap("Close");
	await weigh(worker, ["BIN-NEW", scale(30)], "50 of 50 kg");
	await expect.poll(() => plant.balance(oats, "NEW")).toBe(50);
});

test("a supervisor uses an expired lot by its pallet's SSCC, and the record names both", async ({
	worker,
	plant,
}) => {
	const oats = await inBins(plant, "Oats", {});
	const pallet = await plant.container({ code: "106141411234567897" });
	await plant.stock(oats, 100, { containerId: pallet.id, lot: "OLD", expiry: "2020-01-01" });
	const order = await plant.runningOrder(
		await plant.operator(),
		await blendOf(plant, [[oats, 20]]),
	);
	await worker.signIn(plant);
	await worker.sees("Admin");
	await worker.scan(order.kanbanCode);
	await worker.sees("Running");
	await worker.scan("]C100106141411234567897");
	await worker.sees("This lot expired on 2020-01-01");
	await weigh(worker, [scale(20)], "20 of 20 kg");
	const record = await printRecord(worker);
	expect(record).toMatch(/20 kg, lot OLD\. Approved by [^.]*\. The lot had expired on 2020-01-01/);
	expect(record).toContain(`${pallet.code}OLD20 kg`);
	await expect.poll(() => plant.balance(oats)).toBe(80);
});

test("a scale that is too coarse, overloaded or overdue is questioned", async ({
	worker,
	plant,
}) => {
	const salt = await inBins(plant, "Salt", { N1: 100 });
	const fit = { capacityKg: 30, readabilityKg: 0.001 };
	await plant.post("/scales", { ...fit, code: "FLOOR", readabilityKg: 0.5 });
	await plant.post("/scales", { ...fit, code: "LAB", capacityKg: 0.6 });
	await plant.post("/scales", { ...fit, code: "BENCH", checkDueOn: "2020-01-01" });
	await openBlend({ worker, plant }, [[salt, 2]]);
	await weigh(worker, ["BIN-N1", scale(2, "kg", "FLOOR")], /steps of 0.5 kg/);
	await weigh(worker, [scale(2, "kg", "LAB")], /weighs up to 0.6 kg/);
	await weigh(worker, [scale(2, "kg", "BENCH")], /due on 2020-01-01/);
	await worker.tap("Book 2 kg");
	await worker.sees("2 of 2 kg");
	expect(await printRecord(worker)).toContain("Scale BENCH was overdue for its check");

	await worker.tap("Weigh output");
	await weigh(worker, [scale(50, "kg", "FLOOR")], /weighs up to 30 kg/);
	await weigh(worker, [scale(25, "kg", "FLOOR")], "Weighed 25 kg of output");
});

test("a listed substitute counts, and another one needs a supervisor and a reason", async ({
	worker,
	plant,
}) => {
	const sugar = await inBins(plant, "Sugar", {});
	const syrup = await inBins(plant, "Syrup", { Y1: 10 });
	const honey = await inBins(plant, "Honey", { H1: 50 });
	const { id: containerId } = await plant.container({ code: "MIXED" });
	for (const one of [await plant.product(), await plant.product()])
		await plant.stock(one, 1, { containerId });
	await openBlend({ worker, plant }, [[sugar, 25, { substitutes: [syrup.id] }]]);
	await worker.goOffline();
	await worker.scan("BIN-Y1");
	await worker.sees("In place of Sugar");
	await weigh(worker, [scale(10)], "Deducted 10 kg Syrup");

	await worker.goOnline();
	await expect.poll(() => plant.balance(syrup)).toBe(0);
	await worker.tap("Close");
	await worker.tap("Sugar, 10 of 25 kg");
	await worker.sees("None in stock");
	await worker.tap("Another product");
	await worker.scan("MIXED");
	await worker.seesError("MIXED at A-01 holds several products");
	await weigh(worker, ["BIN-H1", scale(15)], "Honey is not in the recipe");
	await worker.seesControl("Supervisor approves", { disabled: true });
	await worker.fill("Reason", "No sugar left");
	await worker.tap("Supervisor approves");
	await approveAs(worker, plant);
	await worker.sees(/not in the recipe\s+Reason: No sugar left/);
	await worker.sees("25 of 25 kg");
	expect(await plant.balance(honey)).toBe(35);
});

test("a supervisor lists a scale, and sets a recipe's guards", async ({ worker, plant }) => {
	const salt = await inBins(plant, "Salt", {});
	const recipe = { perQty: 100, components: [{ productId: salt.id, qtyBase: 0.0004 }] };
	const { id } = await plant.product({ name: "Crackers", recipe });
	await worker.signIn(plant);
	await worker.tapEach("Admin", /^Scales/, "New scale");
	await worker.fill("Code", "BENCH");
	await worker.fill("Capacity (kg)", "30");
	await worker.fill("Readability (kg)", "0.005");
	await worker.tap("Save");
	await worker.sees(/Up to 30 kg in steps of 5 g/);

	await worker.restart();
	await worker.tapEach("Admin", /^Products/, /^Crackers/, "Divisible", "Strict");
	await worker.fill("Batch size", "25");
	await worker.tap("Save");
	await expect
		.poll(() => plant.get(`/products/${id}`))
		.toMatchObject({
			divisible: true,
			recipe: { batchQty: 25, components: [{ qtyBase: 0.0004, strict: true }] },
		});
});
