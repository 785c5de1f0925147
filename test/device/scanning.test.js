// From a scanner's keys or a camera's frames to the records that they mean.
// The GS1 values are from the public test data of gs1/gs1-syntax-engine and odoo/odoo.
import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { viewOf } from "../../rules/facts/view.js";
import { outcomeOf } from "../../rules/refusal.js";
import { resolveScan } from "../../rules/resolveScan.js";

const GS = "\x1d";
const product = (id, barcode, tracking = "batch") => ({
	id,
	sku: id,
	barcodes: [barcode],
	units: [],
	tracking,
});
const PRODUCTS = [
	product("game", "711719814153", "none"),
	product("meat", "94019097685457"),
	product("drug", "12345678901231"),
	product("resin", "9520123456788"),
];

function scan(text, stockLines = []) {
	const [{ product: found, ...facts }] = resolveScan(
		viewOf({ products: PRODUCTS, stockLines }),
		text,
	);
	return { id: found.id, ...facts };
}

test("leading zeros do not change a product's barcode", () => {
	for (const zeros of ["", "0", "00"]) assert.equal(scan(`${zeros}711719814153`).id, "game");
});

test("a GS1 label gives its product, lot, net weight and expiry", () => {
	for (const prefix of ["", "]C1"]) {
		const { id, lot, weightKg } = scan(
			`${prefix}${GS}01940190976854571033650100138${GS}310200200415131018`,
		);
		assert.deepEqual([id, lot, weightKg], ["meat", "33650100138", 20.04]);
	}
	assert.equal(scan("(01)12345678901231(17)200200").expiry, "2020-02-29");
});

test("a GS1 label with a wrong check digit or date is refused", () => {
	assert.throws(() => scan("0112345678901234"), /check digit/);
	assert.throws(() => scan("011234567890123117200230"), /date 200230/);
});

test("a label that may have lost its separator gives a known lot, or none", () => {
	const text = "010952012345678810ABC12112345";
	const held = (lot) => [{ productId: "resin", locationId: "a", lot, qtyBase: 1 }];
	assert.equal(scan(text, held("ABC1")).lot, "ABC1");
	assert.equal(scan(text, held("ABC12112345")).lot, "ABC12112345");
	assert.deepEqual(scan(text, held("OTHER")), { id: "resin", kind: "product", unclear: true });
});

test("whatever follows a GTIN, the resolver gives matches or a refusal", () => {
	const view = viewOf({ products: PRODUCTS });
	const piece = fc.constantFrom(
		"10",
		"17",
		"21",
		"30",
		"3103",
		"00",
		"991231",
		"A",
		"(",
		")",
		GS,
		"é",
	);
	const property = fc.property(fc.array(piece), (pieces) => {
		const { value, refusal } = outcomeOf(() =>
			resolveScan(view, `0109520123456788${pieces.join("")}`),
		);
		assert.ok(refusal || value.every(({ weightKg = 1, count = 1 }) => weightKg > 0 && count > 0));
	});
	fc.assert(property, { seed: 2, numRuns: 2000 });
});
