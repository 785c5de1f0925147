// Codes that arrive in another form than the catalogue or the label has.
import assert from "node:assert/strict";
import { test } from "node:test";
import { viewOf } from "../../rules/facts/view.js";
import { resolveScan } from "../../rules/resolveScan.js";
import { unknownCodeRefusal } from "../../rules/unknownCode.js";

const catalogueOf = (...barcodes) =>
	viewOf({ products: barcodes.map((id) => ({ id, sku: `SKU ${id}`, barcodes: [id], units: [] })) });
const productsFor = (view, text) => resolveScan(view, text).map(({ product }) => product.id);

test("a UPC-E and its UPC-A find each other, whichever the catalogue holds", () => {
	for (const [short, long] of [
		["04252614", "042100005264"],
		["01234505", "012000003455"],
		["01234531", "012300000451"],
		["01234543", "012340000053"],
		["01234565", "012345000065"],
	]) {
		assert.deepEqual(productsFor(catalogueOf(long), short), [long]);
		assert.deepEqual(productsFor(catalogueOf(`0${long}`), `]E0${short}`), [`0${long}`]);
		assert.deepEqual(productsFor(catalogueOf(short), long), [short]);
		assert.deepEqual(productsFor(catalogueOf(short), `0100${long}`), [short]);
	}
});

test("eight digits that are a product's own barcode, or no UPC-E, are not expanded", () => {
	assert.deepEqual(productsFor(catalogueOf("01234565", "012345000065"), "01234565"), ["01234565"]);
	assert.deepEqual(productsFor(catalogueOf("012345000066"), "01234566"), []);
});

const PLANT = viewOf({
	locations: [{ id: "shelf", code: "Z-01" }],
	products: [{ id: "flour", sku: "FLOUR", barcodes: ["4006381333931"], units: [] }],
});
const SCALE = "SC:S1;W:1500;U:g";

for (const [scanner, device, arrived, meant] of [
	["US", "German", "SCÖS1öWÖ1500öUÖg", SCALE],
	["US", "German", "LCÖYß01", "LC:Z-01"],
	["US", "German", "Yß01", "Z-01"],
	["US", "French", "SCMS&mZM&(ààmUMg", SCALE],
	["US", "French", '\'àà-"_&"""ç"&', "4006381333931"],
	["US", "Swedish", "LCÖZ+01", "LC:Z-01"],
	["US", "Danish", "SCÆS1æWÆ1500æUÆg", SCALE],
	["US", "Norwegian", "PRØFLOUR", "PR:FLOUR"],
	["US", "Spanish", "LCÑZ'01", "LC:Z-01"],
	["US", "Italian", "SCçS1òWç1500òUçg", SCALE],
	["US", "Czech", 'SC"S+ůW"+řééůU"g', SCALE],
	["US", "Russian", "ЗКЖАДЩГК", "PR:FLOUR"],
	["German", "US", "SC>S1<W>1500<U>g", SCALE],
	["German", "US", "LC>Y/01", "LC:Z-01"],
	["French", "US", "SC.S!,Z.!%)),U.g", SCALE],
	["Czech", "US", "LC>Y/)!", "LC:Z-01"],
	["Spanish", "French", "PR/FLOUR", "PR:FLOUR"],
]) {
	test(`a ${scanner} scanner on a ${device} device is told apart from an unknown code: ${arrived}`, () => {
		const { message, details } = unknownCodeRefusal(PLANT, arrived);
		assert.match(message, /^Code not recognised: .*keyboard layout/);
		assert.equal(details.detail, `${meant} arrived as ${arrived}. Set both to the same layout`);
	});
}

test("a code that no layout explains is simply not recognised", () => {
	for (const text of ["LC:Z-02", "LCÖYß02", "KB.123", "US.A", "5012345678900", "hello"]) {
		const { message, details } = unknownCodeRefusal(PLANT, text);
		assert.deepEqual([message, details.detail], ["Code not recognised", text]);
	}
});

test("an archived record says so, unless it still has stock to be taken out", () => {
	const archived = true;
	const records = {
		locations: [{ id: "old", code: "OLD-1", archived }],
		containers: [{ id: "bin", code: "BIN", locationId: "old", archived }],
		products: [{ id: "rye", sku: "RYE", barcodes: ["4006381333931"], units: [], archived }],
	};
	const stockLines = [{ productId: "rye", containerId: "bin", qtyBase: 2 }];
	for (const [text, name] of [
		["LC:OLD-1", "OLD-1"],
		["old-1", "OLD-1"],
		["CT:bin", "BIN"],
		["PR:RYE;L:1", "RYE"],
		["4006381333931", "RYE"],
		["010400638133393110L1", "RYE"],
	]) {
		assert.deepEqual(resolveScan(viewOf(records), text), []);
		assert.equal(unknownCodeRefusal(viewOf(records), text).message, `${name} is archived`);
		assert.equal(resolveScan(viewOf({ ...records, stockLines }), text).length, 1, text);
	}
});
