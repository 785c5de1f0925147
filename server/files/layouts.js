// How the columns of a file stand for the fields of a record, in both directions.
//
// A layout has its `kind`, and `named`: `{column: [field, kind]}` for the columns that name another
// record. `toValues(record)` gives the record's cells, and `toFields(values, before)` reads them.
// `columnOf(refusal)` names the column at fault where the refusal's field does not.
import { unitsCell } from "../../rules/files/units.js";
import { barcodeKey } from "../../rules/gtin.js";
import { sameUnit } from "../../rules/units/table.js";
import { orders } from "../production/orders.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { workCenters } from "../records/workCenters.js";
import { withoutZeros } from "./checks.js";

/** A cell that names no new barcode takes none away, and a known one keeps its leading zeros. */
function barcodesAfter(listed, held = []) {
	const known = new Map(held.map((barcode) => [withoutZeros(barcodeKey(barcode)), barcode]));
	const spelt = listed.map((barcode) => known.get(withoutZeros(barcodeKey(barcode))) ?? barcode);
	return spelt.every((barcode) => held.includes(barcode)) ? held : spelt;
}

/** A known unit keeps its spelling, and whatever else the product's form has given it. */
const unitsAfter = (listed, held = []) =>
	listed.map(({ code, factor }) => ({
		...(held.find((unit) => sameUnit(unit.code, code)) ?? { code }),
		factor,
	}));

export const productLayout = {
	kind: products,
	toValues: (product) => ({
		...product,
		barcode: product.barcodes.join(";") || null,
		units: unitsCell(product.units) || null,
		divisible: product.divisible ? "yes" : null,
	}),
	toFields: ({ barcode = [], baseUnit, units, ...fields }, before) => ({
		...fields,
		baseUnit: before && sameUnit(baseUnit, before.baseUnit) ? before.baseUnit : baseUnit,
		barcodes: barcodesAfter(barcode, before?.barcodes),
		...(units && { units: unitsAfter(units, before?.units) }),
	}),
	columnOf: ({ code, details }) => details.field ?? (code === "listed_twice" ? "units" : "sku"),
};

export const locationLayout = { kind: locations };

export const orderLayout = {
	kind: orders,
	named: { workCenter: ["workCenterId", workCenters], sku: ["productId", products] },
	// These are about a component in the product's recipe.
	columnOf: ({ code }) => (["archived", "own_component"].includes(code) ? "sku" : "plannedQty"),
};
