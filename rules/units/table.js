// The units of mass, volume and pieces, as people and ERP exports spell them.
import { sameText, searchable } from "../text.js";

/**
 * `symbol: [size, spellings]`, with sizes in kg or litres. The spellings are those of Odoo, ERPNext,
 * SAP and UN/ECE Recommendation 20. "ton" and "mt" are left out: each names two different units.
 */
const UNITS = {
	mass: {
		mg: ["0.000001", "mgm, milligram, milligramm, milligramme"],
		g: ["0.001", "gm, gr, grm, gram, gramm, gramme"],
		kg: ["1", "kgm, kilo, kilogram, kilogramm, kilogramme"],
		t: ["1000", "to, tne, tonne, metric ton, metric tonne"],
		oz: ["0.028349523125", "onz, ounce"],
		lb: ["0.45359237", "lbr, pound"],
	},
	volume: {
		ml: ["0.001", "mlt, ccm, cm3, milliliter, millilitre"],
		cl: ["0.01", "clt, centiliter, centilitre"],
		dl: ["0.1", "dlt, deciliter, decilitre"],
		l: ["1", "ltr, liter, litre"],
		hl: ["100", "hlt, hectoliter, hectolitre"],
		m3: ["1000", "mtq, cbm, cubic meter, cubic metre"],
		"fl oz": ["0.0295735295625", "oza, foz, fl oz (us), fluid ounce (us)"],
		qt: ["0.946352946", "qtl, qt (us), quart liquid (us)"],
		gal: ["3.785411784", "gll, gal (us), gallon (us), gallon liquid (us)"],
		"gal (uk)": ["4.54609", "gli, gallon (uk)"],
	},
	pieces: {
		pc: ["1", "pce, piece, ea, each, unit, nos, st, stk, stuck, c62, h87, nar"],
	},
};

const BY_SPELLING = new Map();
for (const [kind, units] of Object.entries(UNITS)) {
	for (const [symbol, [size, others]] of Object.entries(units)) {
		const unit = { kind, symbol, size };
		for (const spelling of [symbol, ...others.split(", ")]) {
			for (const plural of ["", "s", "(s)"]) BY_SPELLING.set(spelling + plural, unit);
		}
	}
}

const plainSpelling = (code) => searchable(code).replace("³", "3").replace(/\.$/, "");

/** `{kind, symbol, size}` for a code such as "KGM" or "lb(s)". Null for a plant's own, like "sack". */
export const knownUnit = (code) =>
	BY_SPELLING.get(code) ?? BY_SPELLING.get(plainSpelling(code)) ?? null;

/** What one of this unit weighs in kg, as a decimal string. Null unless it is a unit of mass. */
export function kgIn(code) {
	const unit = knownUnit(code);
	return unit?.kind === "mass" ? unit.size : null;
}

export const isKeptByWeight = ({ baseUnit }) => kgIn(baseUnit) !== null;

export const isKeptInPieces = ({ baseUnit }) => knownUnit(baseUnit)?.kind === "pieces";

export const takesWholeNumbers = (product) => !product.divisible && isKeptInPieces(product);

/** Whether two codes spell one unit, as "kg", "KG" and "KGM" do. */
export const sameUnit = (a, b) =>
	sameText(a, b) || (knownUnit(a) !== null && knownUnit(a) === knownUnit(b));
