// Weighing components and output from a scale's QR code.

import { expect, test } from "../../drivers/fixtures.js";
import { openBlend, printRecord, scale, weigh } from "./steps.js";

const BY_WEIGHT = { baseUnit: "kg", tracking: "batch" };

/** A running order for 100 kg of a blend. Oats lie in two lots, and cocoa in a box on a pallet. */
async function openMuesli({ worker, plant }) {
	const oats = await plant.product({ sku: "OATS", name: "Oats", ...BY_WEIGHT });
	const sugar = await plant.product({
		name: "Sugar <b>",
		barcodes: ["9520123456788"],
		...BY_WEIGHT,
	});
	const cocoa = await plant.product({ name: "Cocoa", ...BY_WEIGHT });

	const pallet = await plant.container({ code: "PALLET" });
	await plant.container({ code: "TUB", tareKg: 1.2 });
	const bins = [
		[oats, 50, "O1"],
		[oats, 100, "O2"],
		[sugar, 100, "S1"],
		[cocoa, 20, "C1", pallet.id],
	];
	for (const [product, qty, lot, parentId] of bins) {
		const { id } = await plant.container({ code: `BIN-${lot}`, tareKg: 9, parentId });
		await plant.stock(product, qty, { containerId: id, lot });
	}
	const components = [
		[oats, 62.4],
		[sugar, 25],
		[cocoa, 12.6],
	];
	const order = await openBlend({ worker, plant }, components, null, BY_WEIGHT);
	return { oats, sugar, cocoa, blend: { id: order.productId }, order };
}

/** Short of the target, the dialog stays open for the next weighing. */
async function weighPart(worker, codes, soFar) {
	await worker.scanEach(...codes);
	await worker.tap("Confirm");
	await worker.seesIn(/^So far/, soFar);
}

test(
	"a three-ingredient batch is weighed with tare, an undo and no Wi-Fi, right to the gram",
	{ tag: "@ios" },
	async ({ worker, plant }) => {
		const { oats, sugar, cocoa, blend } = await openMuesli({ worker, plant });
		worker.resetSteps();
		await weigh(worker, ["BIN-S1", scale(25013, "g")], "25.013 of 25 kg");
		expect(worker.steps).toEqual({ scans: 2, taps: 1 });

		await worker.scan("BIN-O1");
		await worker.tap(/^Tare/);
		await weighPart(worker, ["TUB", scale(26.2)], "25");
		await worker.goOffline();
		await weighPart(worker, [scale(26.2)], "50");
		await weigh(worker, ["BIN-O2", scale(13.6)], "62.4 of 62.4 kg");
		await weigh(worker, ["PALLET", scale(12.5)], "12.5 of 12.6 kg");
		await worker.tap("Undo 12.5 kg, lot C1");
		await worker.tap("Undo");
		await worker.sees("0 of 12.6 kg");
		await weigh(worker, ["PALLET", scale(12.601)], "12.601 of 12.6 kg");
		await worker.goOnline();
		expect(worker.steps).toEqual({ scans: 12, taps: 9 });

		await worker.tap("Weigh output");
		await weigh(worker, [scale(98.5)], "Weighed 98.5 kg of output");
		await worker.tap("Close");
		await worker.sees("98.5%");
		await worker.tapEach("Complete", "Complete");
		const record = await printRecord(worker);
		for (const text of [
			"Sugar &lt;b&gt;",
			"BIN-O2O212.4 kg13.6 kg1.2 kg12.4 kgS1operator",
			"deviation +13 g (+0.1%)",
			"Undone by",
			"Output lot: MO-",
		]) {
			expect(record).toContain(text);
		}

		await worker.seesUnsynced(0);
		const balances = [[oats, "O1"], [oats, "O2"], [sugar], [cocoa], [blend]].map((of) =>
			plant.balance(...of),
		);
		expect(await Promise.all(balances)).toEqual([0, 87.6, 74.987, 7.399, 98.5]);
	},
);

test("the wrong material and an expired lot are stopped at their scan", async ({
	worker,
	plant,
}) => {
	const { oats } = await openMuesli({ worker, plant });
	const sand = await plant.product({ name: "Sand" });
	await plant.stock(sand, 5, { containerId: (await plant.container({ code: "BIN-SAND" })).id });
	await plant.stock(oats, 5, { lot: "OLD", expiry: "2020-01-01" });
	await worker.scan("BIN-SAND");
	await worker.seesError("This order does not need Sand");
	await worker.scan("PR:OATS;L:OLD");
	await worker.seesError("Lot OLD expired on 2020-01-01");
	await worker.seesNoControl("Confirm");
});

test("a new reading replaces the last, and an excess is acknowledged once", async ({
	worker,
	plant,
}) => {
	const { sugar } = await openMuesli({ worker, plant });
	await weigh(worker, ["BIN-S1", scale(25000)], "Is the scale set to g or kg?");
	await worker.tap("Weigh again");
	await worker.scan(scale(24));
	await worker.scan(scale(26));
	await worker.sees("26 kg");
	await weigh(worker, [], "1 kg over target");
	await worker.tap("Book 26 kg");
	await expect.poll(() => plant.balance(sugar)).toBe(74);
});

test("a bin that was just used up is not taken for the weighing vessel", async ({
	worker,
	plant,
}) => {
	await openMuesli({ worker, plant });
	await weighPart(worker, ["BIN-O1", scale(50)], "50");
	await worker.scan("BIN-O1");
	await worker.seesError("is empty");
	await weigh(worker, ["BIN-O2", scale(12.4)], "62.4 of 62.4 kg");
});

test("a batch record says when the server has not booked all of it", async ({ worker, plant }) => {
	await openMuesli({ worker, plant });
	await worker.goOffline();
	await weigh(worker, ["BIN-S1", scale(25)], "25 of 25 kg");
	expect(await printRecord(worker)).toContain("Not final: 1 action on this order");
});

test("a weight may come first, from a label or from the keypad", async ({ worker, plant }) => {
	const { oats, order } = await openMuesli({ worker, plant });
	await plant.stock(oats, 30, { lot: "LOOSE" });
	await worker.scan(scale(12.6));
	await worker.sees("What did you weigh?");
	await weigh(worker, ["BIN-C1"], "12.6 of 12.6 kg");
	await weigh(worker, ["(01)09520123456788(3103)025040(10)S1"], "25.04 of 25 kg");

	await worker.scan("PR:OATS");
	await worker.sees("Lot LOOSE");
	await worker.scan("LC:A-01");
	await worker.tap("Use LOOSE anyway");
	await worker.tap(/^Tare/);
	await worker.scan(scale(500, "g"));
	await worker.tap(/^Gross/);
	await worker.keyIn(10.5);
	await worker.tap("Use weight");
	await weighPart(worker, [], "10");
	await expect
		.poll(async () => (await plant.get(order.path)).uses)
		.toMatchObject([
			{ weightKg: 12.6, scaleId: "S1", typed: false },
			{ weightKg: 25.04, scaleId: null, typed: false },
			{ weightKg: 10, tareKg: 0.5, lot: "LOOSE", typed: true },
		]);
});
