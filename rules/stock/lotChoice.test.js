// The order in which lots are taken.
import assert from "node:assert/strict";
import { test } from "node:test";
import { LOT_ORDERS } from "./lotChoice.js";

const LINES = [
	{ lot: "undated, new", expiry: null, receivedAt: "2027-01-04" },
	{ lot: "late", expiry: "2027-09-01", receivedAt: "2027-01-02" },
	{ lot: "undated, old", expiry: null, receivedAt: "2027-01-01" },
	{ lot: "soon", expiry: "2027-02-01", receivedAt: "2027-01-03" },
];
const lotsBy = (rule) => LINES.toSorted(LOT_ORDERS[rule]).map(({ lot }) => lot);

test("FEFO takes the earliest expiry first, and then undated lots, oldest first", () => {
	assert.deepEqual(lotsBy("fefo"), ["soon", "late", "undated, old", "undated, new"]);
});

test("FIFO takes what was received first, whatever its expiry", () => {
	assert.deepEqual(lotsBy("fifo"), ["undated, old", "late", "soon", "undated, new"]);
});

test("serials of one delivery go in the order of their numbers", () => {
	assert.ok(LOT_ORDERS.fefo({ serial: "S9" }, { serial: "S10" }) < 0);
});
