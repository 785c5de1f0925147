// Late orders, shortages and expiring lots, worked by hand.
import assert from "node:assert/strict";
import { test } from "node:test";
import { expiringLots, lateOrders, shortages } from "./outlook.js";

// In Auckland it is already 11 January.
const NOW = { at: "2027-01-10T12:00:00.000Z", timeZone: "Pacific/Auckland" };

const tableOf = (rows) => ({
	all: () => rows,
	by: (_index, productId) => rows.filter((row) => row.productId === productId),
});
const viewOf = ({ orders = [], stock = [] }) => ({
	products: { get: (id) => ({ id, name: id, baseUnit: "kg", units: [] }) },
	orders: tableOf(orders),
	stockLines: tableOf(stock.map((line) => ({ productId: "flour", serial: null, ...line }))),
});

const order = (number, dueDate, flourQty, more) => ({
	...{ number, dueDate, status: "released", workCenterId: "mixer", plannedQty: 1, uses: [] },
	components: [{ productId: "flour", qtyBase: flourQty, tolerancePct: 2 }],
	...more,
});
const numbers = (orders) => orders.map(({ number }) => number);

test("an open order is late from the company's midnight", () => {
	const orders = [
		order("MO-10", "2027-01-10", 1),
		order("MO-9", "2027-01-10", 1, { workCenterId: "oven" }),
		order("MO-11", "2027-01-02", 1),
		order("TODAY", "2027-01-11", 1),
		order("UNDATED", null, 1),
		order("DONE", "2027-01-02", 1, { status: "completed", statusAt: NOW.at }),
	];
	assert.deepEqual(numbers(lateOrders(viewOf({ orders }), NOW)), ["MO-11", "MO-9", "MO-10"]);
	assert.deepEqual(numbers(lateOrders(viewOf({ orders }), NOW, "oven")), ["MO-9"]);
});

test("orders share the usable stock, started ones first and then by due date", () => {
	const uses = [{ productId: "flour", qtyBase: 15, weightKg: null }];
	const orders = [
		order("UNDATED", null, 5, { workCenterId: "oven" }),
		order("LATER", "2027-01-13", 30),
		order("SOON", "2027-01-12", 30),
		order("STARTED", "2027-01-20", 35, { status: "running", uses }),
		order("CANCELLED", "2027-01-01", 500, { status: "cancelled" }),
	];
	const stock = [
		{ lot: "GOOD", qtyBase: 50, expiry: "2027-01-11" },
		{ lot: "EXPIRED", qtyBase: 100, expiry: "2027-01-10" },
		{ lot: "HELD", qtyBase: 100, hold: { reason: "Metal found" } },
	];
	const view = viewOf({ orders, stock });
	const [{ neededQty, stockQty, lacking }] = shortages(view, NOW);
	assert.deepEqual([neededQty, stockQty, numbers(lacking)], [85, 50, ["LATER", "UNDATED"]]);
	assert.deepEqual(numbers(shortages(view, NOW, "oven")[0].lacking), ["UNDATED"]);
});

test("a substitute covers a line, and tenths add up exactly", () => {
	const line = (qtyBase) => ({
		productId: "flour",
		qtyBase,
		tolerancePct: 0,
		substitutes: ["rye"],
	});
	const orders = [0.1, 0.2].map((qty) => order("MO", null, qty, { components: [line(qty)] }));
	const withRye = (qtyBase) => viewOf({ orders, stock: [{ productId: "rye", qtyBase }] });
	assert.deepEqual(shortages(withRye(0.3), NOW), []);
	assert.equal(shortages(withRye(0.299), NOW).length, 1);
});

test("a lot's places add up, from two weeks before its expiry until it is gone", () => {
	const stock = [
		{ lot: "L1", qtyBase: 0.1, expiry: "2027-01-25" },
		{ lot: "L1", qtyBase: 0.2, expiry: "2027-01-25" },
		{ lot: "L2", qtyBase: 9, expiry: "2027-01-26" },
		{ lot: "L3", qtyBase: 4, expiry: "2027-01-10", hold: { reason: "Damp" } },
		{ lot: "L4", qtyBase: 7, expiry: null },
	];
	const lots = expiringLots(viewOf({ stock }), NOW);
	assert.deepEqual(
		lots.map(({ lot, qtyBase, daysLeft, hold }) => [lot, qtyBase, daysLeft, hold?.reason]),
		[
			["L3", 4, -1, "Damp"],
			["L1", 0.3, 14, undefined],
		],
	);
});
