// What a route suggests when lines compete for the same stock.
import assert from "node:assert/strict";
import { test } from "node:test";
import { planRoute } from "./route.js";

/** Each line's suggestion as "location lot", in the order given. */
function suggestions(lines, stock, timeZone = "UTC") {
	const ofOneProduct = (rows) => rows.map((row) => ({ productId: "p", qtyBase: 1, ...row }));
	const order = {
		lines: ofOneProduct(lines).map((line, id) => ({ id, pickedQty: 0, picks: [], ...line })),
	};
	return planRoute(order, {
		stockOf: () => ofOneProduct(stock),
		locationOf: (id) => ({ id, code: id, sequence: 0 }),
		bySequence: false,
		at: "2027-03-02T03:00:00.000Z",
		timeZone,
	}).map((line) => line.inStock && `${line.locationId} ${line.suggestedLot}`);
}

const STOCK = [
	{ locationId: "A", lot: "L1" },
	{ locationId: "B", lot: "L2" },
];

test("two lines are never sent to the same goods", () => {
	assert.deepEqual(suggestions([{}, {}, {}], STOCK), ["A L1", "B L2", false]);
});

test("a line that names its location is served before one that can go anywhere", () => {
	assert.deepEqual(suggestions([{}, { locationId: "A" }], STOCK), ["B L2", "A L1"]);
});

test("stock in a container at no location is not suggested", () => {
	assert.deepEqual(suggestions([{}], [{ containerId: "c", locationId: null }]), [false]);
});

test("a lot is suggested until its expiry day ends on the company's calendar", () => {
	const stock = [{ ...STOCK[0], expiry: "2027-03-01" }];
	assert.deepEqual(suggestions([{}], stock, "America/Chicago"), ["A L1"]);
	assert.deepEqual(suggestions([{}], stock, "Europe/Berlin"), [false]);
});
