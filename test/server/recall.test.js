// Recalls through the API, on a bakery with worked figures.
import assert from "node:assert/strict";
import { test } from "node:test";
import { createPlant } from "../support/plant.js";
import { serverForSuite } from "../support/suite.js";
import { pickOrderOf, receiptOf } from "../support/warehouse.js";

const server = await serverForSuite();

async function workshop() {
	const plant = await createPlant(server);
	await plant.post("/registrations", { workCenterId: plant.workCenter.id });
	const here = { locationId: plant.shelf.id };
	const goods = (product, tracked) => ({ ...here, productId: product.id, ...tracked });
	const deduct = (order, product, qty, tracked) =>
		plant.post(`${order.path}/component-uses`, { ...goods(product, tracked), qty });
	return {
		plant,
		here,
		batched: (name) => plant.product({ name, baseUnit: "kg", tracking: "batch" }),
		recall: (product, named) =>
			plant.get(
				`/recall?${new URLSearchParams({ ...(product && { productId: product.id }), ...named })}`,
			),

		/** `inputs` are `[product, qty, {lot} or {serial}]`. */
		async make(number, product, output, inputs) {
			const order = await plant.runningOrder(plant, { number, productId: product.id });
			for (const input of inputs) await deduct(order, ...input);
			if (output)
				await plant.post(`${order.path}/complete`, { outputLocationId: plant.shelf.id, ...output });
			return order;
		},
		async receive(partner, product, qty, tracked) {
			const receipt = await receiptOf(plant, [[product, qty, tracked]]);
			await plant.patch(receipt.path, { partner });
			await plant.post(`${receipt.lines[0].path}/store`, here);
			return receipt;
		},
		async ship(partner, product, qty, tracked) {
			const order = await pickOrderOf(plant, [[product, qty]]);
			await plant.patch(order.path, { partner });
			await plant.post(`${order.lines[0].path}/pick`, { ...here, ...tracked, qty });
			return order;
		},
	};
}

/** 100 kg of flour F1: 40 went into dough D1, which went into the breads B1 and B2. F2 only into B2. */
async function bakery() {
	const shop = await workshop();
	const { plant, batched, receive, make, ship } = shop;
	const flour = await batched("Flour");
	const dough = await batched("Dough");
	const bread = await batched("Bread");
	const receipt = await receive("Mill", flour, 100, { lot: "F1" });
	await receive("Mill", flour, 10, { lot: "F2" });
	await make("MO-1", dough, { producedQty: 60, lot: "D1" }, [[flour, 40, { lot: "F1" }]]);
	await make("MO-2", bread, { producedQty: 25, lot: "B1" }, [[dough, 30, { lot: "D1" }]]);
	await make("MO-3", bread, { producedQty: 20, lot: "B2" }, [
		[dough, 20, { lot: "D1" }],
		[flour, 1.5, { lot: "F1" }],
		[flour, 2, { lot: "F2" }],
	]);
	const picks = [
		await ship("Corner shop", bread, 25, { lot: "B1" }),
		await ship("Hotel", bread, 8, { lot: "B2" }),
		await ship("School", flour, 5, { lot: "F1" }),
	];
	await plant.stock(flour, 50, { lot: "F1" });
	const bin = await plant.container();
	await plant.post(`/containers/${bin.id}/add`, { productId: flour.id, lot: "F1", qty: 20 });
	return { ...shop, flour, dough, bread, receipt, picks, bin };
}

const figuresOf = ({ lot, level, received, made, used, shipped, adjusted, onHand }) => [
	lot,
	level,
	received + made,
	used,
	shipped,
	adjusted,
	onHand,
];
const sorted = (lots) => lots.map(figuresOf).sort();

test("a lot leads to all that was made from it and who got it, and each lot adds up", async () => {
	const { plant, recall, flour, receipt, picks, bin } = await bakery();
	const { lots, sources } = await recall(flour, { lot: " f1 " });
	assert.deepEqual(sorted(lots), [
		["B1", 2, 25, 0, 25, 0, 0],
		["B2", 1, 20, 0, 8, 0, 12],
		["D1", 1, 60, 50, 0, 0, 10],
		["F1", 0, 100, 41.5, 5, -3.5, 50],
	]);
	assert.deepEqual(sources, []);
	assert.deepEqual(
		lots
			.flatMap((lot) => lot.picks.map(({ number, partner, qtyBase }) => [number, partner, qtyBase]))
			.sort(),
		[
			[picks[0].number, "Corner shop", 25],
			[picks[1].number, "Hotel", 8],
			[picks[2].number, "School", 5],
		].sort(),
	);
	const [{ receipts, usedBy, stock }] = lots;
	assert.deepEqual(receipts, [
		{ id: receipt.id, number: receipt.number, partner: "Mill", qtyBase: 100 },
	]);
	assert.deepEqual(
		usedBy.map(({ number, qtyBase, outputs }) => [number, qtyBase, outputs[0].lot]),
		[
			["MO-1", 40, "D1"],
			["MO-3", 1.5, "B2"],
		],
	);
	assert.deepEqual(
		Object.fromEntries(stock.map((line) => [line.containerId ?? line.locationId, line.qtyBase])),
		{ [plant.shelf.id]: 30, [bin.id]: 20 },
	);
});

test("a lot that was wholly picked leads back to its receipts", async () => {
	const { recall } = await bakery();
	const { lots, sources } = await recall(null, { lot: "B1" });
	assert.deepEqual(
		lots.map(({ picks }) => picks[0].partner),
		["Corner shop"],
	);
	assert.deepEqual(sorted(sources), [
		["D1", 1, 60, 50, 0, 0, 10],
		["F1", 2, 100, 41.5, 5, -3.5, 50],
	]);
	assert.equal(sources[1].receipts[0].partner, "Mill");
});

test("one action holds everything downstream, and nothing beside or before it", async () => {
	const { plant, recall, dough, bread } = await bakery();
	await plant.post("/lot-holds", { productId: bread.id, lot: "B1", reason: "Burnt" });
	const { holds, alreadyHeld } = await plant.post("/recall/hold", {
		productId: dough.id,
		lot: "D1",
		reason: "Glass",
	});
	assert.deepEqual([holds.map(({ lot }) => lot), alreadyHeld], [["D1", "B2"], 1]);
	const held = (await plant.list("/stock-lines")).filter(({ hold }) => hold);
	assert.deepEqual(held.map(({ lot }) => lot).sort(), ["B2", "D1"]);
	assert.deepEqual(
		(await recall(dough, { lot: "D1" })).lots.map(({ hold }) => hold.reason),
		["Glass", "Burnt", "Glass"],
	);
});

test("a serial is followed both ways, apart from the others of its delivery", async () => {
	const { plant, recall, receive, make, ship } = await workshop();
	const motor = await plant.product({ tracking: "serial" });
	const drive = await plant.product({ tracking: "serial" });
	for (const serial of ["M1", "M2"]) await receive("Motor works", motor, 1, { serial });
	await make("MO-1", drive, { producedQty: 2, serials: ["D1", "D2"] }, [
		[motor, 1, { serial: "M1" }],
	]);
	await ship("Quarry", drive, 1, { serial: "D2" });

	const { lots } = await recall(null, { lot: "m1" });
	assert.deepEqual(sorted(lots), [
		[null, 0, 1, 1, 0, 0, 0],
		["MO-1", 1, 2, 0, 1, 0, 1],
	]);
	assert.deepEqual([lots[1].picks[0].serials, lots[1].stock[0].serial], [["D2"], "D1"]);
	const back = await recall(drive, { serial: "D2" });
	assert.deepEqual(
		[back.lots[0].shipped, back.lots[0].picks[0].partner, back.sources.map(({ serial }) => serial)],
		[1, "Quarry", ["M1"]],
	);
	await plant.post("/recall/hold", { productId: motor.id, serial: "M1", reason: "Cracked" });
	const held = (await plant.list("/stock-lines")).filter(({ hold }) => hold);
	assert.deepEqual(
		held.map(({ serial }) => serial),
		["D1"],
	);
});

test("an undone use is no link, a lot reworked into itself ends, and an open order shows", async () => {
	const { plant, here, recall, batched, make } = await workshop();
	const paint = await batched("Paint");
	const base = await batched("Base");
	await plant.stock(base, 10, { lot: "X" });
	await make("MO-1", paint, { producedQty: 4, lot: "P" }, [[base, 2, { lot: "X" }]]);
	await make("MO-2", paint, { producedQty: 3, lot: "P" }, [[paint, 1, { lot: "P" }]]);
	await make("MO-3", paint, null, [[paint, 1, { lot: "P" }]]);
	const uses = `${(await make("MO-4", paint, null, [])).path}/component-uses`;
	await plant.post(uses, { ...here, productId: base.id, lot: "X", qty: 1, id: "a-mistake" });
	await plant.post(`${uses}/a-mistake/reverse`);

	const { lots } = await recall(base, { lot: "X" });
	assert.deepEqual(sorted(lots), [
		["P", 1, 7, 2, 0, 0, 5],
		["X", 0, 0, 2, 0, 10, 8],
	]);
	assert.deepEqual(
		lots.map(({ usedBy }) => usedBy.map(({ number, status }) => `${number} ${status}`)),
		[["MO-1 completed"], ["MO-2 completed", "MO-3 running"]],
	);
});

test("by-products, returns, corrections and weighings too small to book all count", async () => {
	const { plant, here, recall, batched } = await workshop();
	const [milk, rennet, whey] = await Promise.all(["Milk", "Rennet", "Whey"].map(batched));
	await plant.stock(milk, 100, { lot: "M" });
	for (const lot of ["R1", "R2"]) await plant.stock(rennet, 1, { lot });
	const components = [milk, rennet].map(({ id }) => ({ productId: id, qtyBase: 1 }));
	const recipe = { perQty: 10, components, byProducts: [{ productId: whey.id, qtyBase: 40 }] };
	const cheese = await plant.product({ baseUnit: "kg", tracking: "batch", recipe });
	const { path } = await plant.runningOrder(plant, {
		productId: cheese.id,
		outputLocationId: plant.shelf.id,
	});
	const uses = `${path}/component-uses`;
	await plant.post(uses, { ...here, productId: milk.id, qty: 60, id: "all-the-milk" });
	await plant.post(`${uses}/all-the-milk/return`, { qty: 10 });
	for (const lot of ["R1", "R2"])
		await plant.post(uses, {
			...here,
			productId: rennet.id,
			lot,
			weightKg: 0.0001,
			id: `a-pinch-${lot}`,
		});
	await plant.post(`${uses}/a-pinch-R2/reverse`);
	await plant.post(`${path}/output`, { productId: whey.id, addQty: 40, store: true, lot: "W" });
	await plant.post(`${path}/complete`, { producedQty: 10, lot: "C" });
	await plant.post(`${path}/corrections`, { producedQty: 9, reason: "Miscounted" });

	assert.deepEqual(sorted((await recall(milk, { lot: "M" })).lots), [
		["C", 1, 9, 0, 0, 0, 9],
		["M", 0, 0, 50, 0, 100, 50],
		["W", 1, 40, 0, 0, 0, 40],
	]);
	assert.deepEqual((await recall(whey, { lot: "W" })).sources.map(({ lot }) => lot).sort(), [
		"M",
		"R1",
	]);
	const [{ usedBy }] = await plant.list("/lot-trace?lot=M");
	const outputs = usedBy[0].outputs.map(({ lot, qtyBase }) => [lot, qtyBase]);
	assert.deepEqual(Object.fromEntries(outputs), { C: 9, W: 40 });
	const [{ madeBy }] = await plant.list("/lot-trace?lot=W");
	assert.deepEqual(madeBy[0].inputs.map(({ lot }) => lot).sort(), ["M", "R1"]);
});

test("the output lot of an untracked product leads to its order, in the lot trace too", async () => {
	const { plant, recall, batched, make } = await workshop();
	const steel = await batched("Steel");
	const bracket = await plant.product();
	await plant.stock(steel, 10, { lot: "S1" });
	const order = await make("MO-1", bracket, { producedQty: 7 }, [[steel, 3, { lot: "S1" }]]);
	assert.equal((await recall(bracket, { lot: "mo-1" })).lots[0].made, 7);
	// 0.1.0 kept a typed lot for such an order, and printed it on the batch record.
	await server.db.updateTable("orders").set({ lot: "Week-2" }).where("id", "=", order.id).execute();

	const { lots, sources } = await recall(null, { lot: "week-2" });
	assert.deepEqual(
		[lots[0].madeBy[0].number, lots[0].made, lots[0].onHand, sources[0].lot],
		["MO-1", 7, null, "S1"],
	);
	assert.equal((await plant.list("/lot-trace?lot=Week-2"))[0].madeBy[0].number, "MO-1");
	assert.deepEqual(
		(await recall(steel, { lot: "S1" })).lots.map(({ usedBy }) => usedBy[0].outputs),
		[[{ productId: bracket.id, lot: null, serial: null, qtyBase: 7 }]],
	);
});

test("a name that two products share asks which, and another company's is not found", async () => {
	const { plant, recall, batched } = await workshop();
	const both = [await batched("Salt"), await batched("Sugar")];
	for (const product of both) await plant.stock(product, 1, { lot: "TWICE" });
	const { matches, lots } = await recall(null, { lot: "twice" });
	assert.deepEqual([matches.length, lots], [2, []]);
	assert.equal((await recall(both[1], { lot: "twice" })).lots[0].productId, both[1].id);
	assert.deepEqual(await (await workshop()).recall(null, { lot: "TWICE" }), {
		matches: [],
		lots: [],
		sources: [],
	});
});
