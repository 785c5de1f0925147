// Ordinary slips at the scale, none of which may book a wrong weight or lot.
import { expect, test } from "../../drivers/fixtures.js";
import { inBins, openBlend, scale, usesOf, weigh } from "./steps.js";

const GTIN = "09506000134352";
const label = (fields) => `(01)${GTIN}${fields}`;
const cannotConfirm = (worker) => worker.seesControl("Confirm", { disabled: true });

test("an empty bin is no tare unless one was asked for, and an output's tare stays its own", async ({
	worker,
	plant,
}) => {
	const oats = await inBins(plant, "Oats", { O1: 100 });
	await plant.container({ code: "EMPTY", tareKg: 9 });
	const order = await openBlend({ worker, plant }, []);
	const { id } = await plant.container({ code: "REWORK" });
	await plant.stock({ id: order.productId }, 50, { containerId: id });

	await worker.scanEach("BIN-O1", "EMPTY");
	await worker.seesError("EMPTY at A-01 is empty");
	await weigh(worker, ["BIN-O1", scale(25)], "Deducted 25 kg Oats");
	await worker.tap("Weigh output");
	await worker.scan("EMPTY");
	await worker.seesError("To weigh in EMPTY, tap Tare");
	await worker.tap(/^Tare/);
	await weigh(worker, ["EMPTY", scale(29)], "Weighed 20 kg of output");
	await worker.tap("Close");
	const next = await plant.runningOrder(await plant.operator());
	await worker.scan(next.kanbanCode);
	await worker.sees(next.number);
	await weigh(worker, ["REWORK", scale(10)], "Deducted 10 kg Blend");
	await expect.poll(() => plant.balance(oats)).toBe(75);
});

test("a refused bin drops the source, and a refused reading the weight", async ({
	worker,
	plant,
}) => {
	const oats = await inBins(plant, "Oats", { O1: 100, OLD: [100, "2020-01-01"] });
	await inBins(plant, "Sand", { S1: 100 });
	await openBlend({ worker, plant }, [[oats, 20]]);
	for (const [code, error] of [
		["BIN-OLD", "expired"],
		["BIN-S1", "does not need Sand"],
	]) {
		await worker.scanEach("BIN-O1", code);
		await worker.seesError(error);
		await worker.scan(scale(20));
		await worker.seesControl("Gross: 20 kg");
		await worker.sees("Scan the source");
		await cannotConfirm(worker);
	}
	await worker.scan("BIN-O1");
	await worker.sees("On target");
	await worker.scan(scale("20,5"));
	await worker.sees("Waiting for the scale");
	await cannotConfirm(worker);
	await weigh(worker, [scale(20.1)], "20.1 of 20 kg");
	await expect.poll(() => plant.balance(oats, "O1")).toBe(79.9);
});

test("a keyed excess is questioned, and half a bag is refused", async ({ worker, plant }) => {
	const oats = await inBins(plant, "Oats", { O1: 1000 }, { units: [{ code: "sack", factor: 25 }] });
	const bags = await inBins(plant, "Bag", { B1: 1000 }, { baseUnit: "ea" });
	await openBlend({ worker, plant }, [
		[oats, 25],
		[bags, 20],
	]);
	await worker.scan("BIN-O1");
	await worker.tap("By quantity");
	await worker.choose("Unit", /^sack/);
	await worker.keyIn(25);
	await weigh(worker, [], "600 kg over target");
	await worker.tap("Go back");

	await worker.scan("BIN-B1");
	await worker.keyIn(2.5);
	await worker.tap("Confirm");
	await worker.seesError("Bag comes in whole pieces");
	await worker.tapEach("Delete digit", "Delete digit");
	await worker.keyIn("00");
	await weigh(worker, [], "180 ea over target");
	await worker.tap("Book 200 ea");
	await expect.poll(() => plant.balance(bags)).toBe(800);
	expect(await plant.balance(oats)).toBe(1000);
});

test("a pinch is weighed and shown in grams, and pounds are converted", async ({
	worker,
	plant,
}) => {
	const saffron = await inBins(plant, "Saffron", { F1: 1 });
	const lard = await inBins(plant, "Lard", { L1: 100 }, { baseUnit: "LBR" });
	await openBlend({ worker, plant }, [
		[saffron, 0.0004],
		[lard, 50],
	]);
	await worker.scanEach("BIN-F1", scale(1.4, "g"));
	await worker.seesIn("Target, g: 0.4", "0.4");
	await weigh(worker, [], "1 g over target");
	await worker.scan(scale(0.4, "g"));
	await worker.sees("On target");
	await weigh(worker, [], "0.4 of 0.4 g");
	await weigh(worker, ["BIN-L1", scale(22.68)], "50.001 of 50 LBR");
	await expect.poll(() => plant.balance(lard)).toBe(49.999);
});

test("a liquid with no density asks for its litres", async ({ worker, plant }) => {
	const oil = await inBins(plant, "Oil", { D1: 200 }, { baseUnit: "l" });
	const order = await openBlend({ worker, plant }, [[oil, 30]]);
	await worker.scanEach("BIN-D1", scale(15));
	await worker.sees("Oil has no density on record.");
	await cannotConfirm(worker);
	await worker.keyIn(16.3);
	await weigh(worker, [], "16.3 of 30 l");
	await expect.poll(usesOf(plant, order)).toMatchObject([{ qtyBase: 16.3, weightKg: 15 }]);
});

test("a label's weight stays with its lot, and its dates and pounds are used", async ({
	worker,
	plant,
}) => {
	const lots = { L1: [100, "2999-01-01"], L2: [100, "2999-01-01"] };
	const ham = await inBins(plant, "Ham", lots, { barcodes: [GTIN] });
	const order = await openBlend({ worker, plant }, [[ham, 100]]);
	await worker.scanEach(label("(3103)025000(10)L1"), "BIN-L2");
	await worker.sees(/^Lot L2/);
	await cannotConfirm(worker);
	for (const date of ["(17)200101", "(15)200101"]) {
		await worker.scanEach("BIN-L2", label(`${date}(3103)025000(10)L1`));
		await worker.seesError("Lot L1 expired on 2020-01-01");
		await cannotConfirm(worker);
	}
	await weigh(worker, [`01${GTIN}10L13202005000`], "Deducted 22.68 kg Ham");
	await expect.poll(usesOf(plant, order)).toMatchObject([{ lot: "L1", qtyBase: 22.68 }]);
});

test("a label's count is the quantity offered", async ({ worker, plant }) => {
	const jars = await inBins(plant, "Jar", { J1: 100 }, { baseUnit: "pcs", barcodes: [GTIN] });
	await openBlend({ worker, plant }, [[jars, 48]]);
	await weigh(worker, [`https://a.example/01/${GTIN}/10/J1?30=12`], "12 of 48 pcs");
});
