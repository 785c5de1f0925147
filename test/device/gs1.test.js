// GS1 labels as suppliers print them.
import assert from "node:assert/strict";
import { test } from "node:test";
import { viewOf } from "../../rules/facts/view.js";
import { resolveScan } from "../../rules/resolveScan.js";
import { measure } from "../../rules/weights.js";

const GS = "\x1d";
const RESIN = "0109506000134352";
const product = (id, barcode, tracking = "batch") => ({
	id,
	sku: id,
	baseUnit: "kg",
	barcodes: [barcode],
	units: [],
	tracking,
});
const products = [
	product("ham", "94028887034023"),
	product("beef", "90614141000015"),
	product("resin", "9506000134352"),
	product("lid", "711719814153", "none"),
];
const containers = [{ id: "pallet", code: "106141411234567897" }];

function scan(text, lots = []) {
	const stockLines = lots.map((lot) => ({ productId: "resin", locationId: "a", lot, qtyBase: 1 }));
	return resolveScan(viewOf({ products, containers, stockLines }), text);
}

function factsOf(text, lots) {
	const [{ product: found, kind, scaleCode, ...facts }] = scan(text, lots);
	return JSON.parse(JSON.stringify({ id: found.id, ...facts }));
}

test("a best-before date is the expiry, unless the label has a use-by date", () => {
	assert.deepEqual(factsOf("019402888703402331030012241526020510160126"), {
		id: "ham",
		weightKg: 1.224,
		expiry: "2026-02-05",
		lot: "160126",
	});
	assert.equal(factsOf(`${RESIN}1527010117270301`).expiry, "2027-03-01");
});

test("pounds and ounces are converted", () => {
	const [{ product: beef, scaleCode }] = scan("01906141410000153202005000");
	assert.equal(measure(beef, { scaleCode }).qtyBase, 22.68);
	assert.equal(factsOf(`${RESIN}3570000016`).weightKg, 0.453592);
	assert.equal(factsOf(`${RESIN}32000000553100000025`).weightKg, 25);
});

test("a Digital Link reads the same on any host", () => {
	for (const start of ["https://id.gs1.org", "http://brand.example/shop/01", "HTTPS://A.EXAMPLE"]) {
		assert.deepEqual(factsOf(`${start}/01/09506000134352/10/ABC?17=271231`), {
			id: "resin",
			lot: "ABC",
			expiry: "2027-12-31",
		});
	}
	assert.deepEqual(factsOf("https://a.example/01/9506000134352/10/A%2F17/?utm=1&3103=000500"), {
		id: "resin",
		lot: "A/17",
		weightKg: 0.5,
	});
	assert.throws(() => scan("https://a.example/01/09506000134353"), /check digit/);
	for (const other of ["https://a.example/", "https://a.example/01/09506000134352/10/%", "http://"])
		assert.deepEqual(scan(other), []);
});

test("an SSCC is a container's code", () => {
	const idsOf = (text) => scan(text).map((match) => match[match.kind].id);
	for (const text of [
		"00106141411234567897",
		"]C100106141411234567897",
		"(00)106141411234567897",
		"https://a.example/00/106141411234567897",
	]) {
		assert.deepEqual(idsOf(text), ["pallet"], text);
	}
	assert.deepEqual(idsOf(`0010614141123456789702095060001343523712${GS}10L1`), ["pallet", "resin"]);
	assert.throws(() => scan("00106141411234567890"), /check digit/);
});

test("with the separator dropped, no later field joins the lot or the count", () => {
	for (const follower of ["16270101", "240ITEM-7", "3202005000", "12270101", "3302001000"]) {
		assert.equal(factsOf(`${RESIN}10ABC${follower}`, ["ABC"]).lot, "ABC", follower);
		assert.deepEqual(factsOf(`${RESIN}10ABC${follower}`), { id: "resin", unclear: true });
	}
	assert.equal(factsOf(`${RESIN}10ABC3202005000`, ["ABC"]).weightKg, 22.679619);
	assert.deepEqual(factsOf(`${RESIN}371410X`), { id: "resin", count: 14, lot: "X" });
	assert.deepEqual(factsOf("01007117198141533712"), { id: "lid", count: 12 });
	assert.deepEqual(factsOf("0100711719814153371210123"), { id: "lid" });
});
