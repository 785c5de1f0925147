import assert from "node:assert/strict";
import { test } from "node:test";
import { withAnotherCase } from "./labels.js";

const product = { id: "juice", baseUnit: "pcs", tracking: "batch", units: [] };
const counted = { productId: "juice", qtyBase: 12, lot: "J1", serial: null, expiry: null };
const oneCase = { product, unit: { code: "pack", factor: 6 }, packs: 1, count: 6 };

test("another case adds what it holds, unless it is of another lot", () => {
	assert.deepEqual(withAnotherCase(counted, { ...oneCase, lot: "j1", expiry: "2049-12-31" }), {
		...counted,
		qtyBase: 18,
		lot: "j1",
		expiry: "2049-12-31",
	});
	assert.throws(() => withAnotherCase(counted, { ...oneCase, lot: "J2" }), {
		message: "That case is of lot J2, not J1. It needs a line of its own",
	});
});
