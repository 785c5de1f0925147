// Units in a file: a product's other units in one cell, and the unit beside a line's quantity.
import Big from "big.js";
import { unitsOf } from "../quantities.js";
import { fileRefusals } from "../refusals/files.js";
import { stockRefusals } from "../refusals/stock.js";
import { knownUnit, sameUnit } from "../units/table.js";

/** A unit with a semicolon in its name cannot stand in a list. The cell stays blank, and so keeps it. */
export function unitsCell(units) {
	if (units.some(({ code }) => code.includes(";"))) return "";
	return units.map(({ code, factor }) => `${code}=${factor}`).join(";");
}

/** "box=12;pallet=1200" as `{code, factor}`, each factor still as text. Null if it is no such list. */
export function splitUnits(cell) {
	const entries = cell.split(";").filter((entry) => entry.trim());
	if (!entries.every((entry) => entry.includes("="))) return null;
	return entries.map((entry) => {
		const at = entry.lastIndexOf("=");
		return { code: entry.slice(0, at), factor: entry.slice(at + 1).trim() };
	});
}

export function readUnits(cell, readNumber) {
	const units = splitUnits(cell);
	if (!units) throw fileRefusals.notUnits(cell);
	return units.map(({ code, factor }) => ({ code, factor: readNumber(factor) }));
}

/** A line's quantity in the base unit, unrounded. An ERP may give grams of what is kept in kg. */
export function inBaseUnit(product, qty, unitCode) {
	if (!unitCode) return qty;
	const own = unitsOf(product).find(({ code }) => sameUnit(code, unitCode));
	if (own) return new Big(qty).times(own.factor).toNumber();
	const given = knownUnit(unitCode);
	const base = knownUnit(product.baseUnit);
	if (!given || given.kind !== base?.kind) throw stockRefusals.unknownUnit({ product, unitCode });
	return new Big(qty).times(given.size).div(base.size).toNumber();
}
