// Checks and comparisons that every kind of import makes.
import { isDeepStrictEqual } from "node:util";
import { fileRefusals } from "../../rules/refusals/files.js";
import { fold } from "../../rules/text.js";
import { findByKeys } from "../records/store.js";

const COLUMN_AT_FAULT = {
	container_elsewhere: "location",
	lot_needed: "lot",
	lot_ambiguous: "lot",
	lot_not_tracked: "lot",
	serial_needed: "serial",
	serial_not_tracked: "serial",
	expiry_needs_lot: "expiry",
	unknown_unit: "unit",
	own_component: "component",
};

/** The column to mend when a rule refuses a row that gives a quantity of a product. */
export const columnAtFault = ({ code }) => COLUMN_AT_FAULT[code] ?? "qty";

/**
 * Loads the records that `rows` name in `columns`, which is a layout's `named`. Gives a function
 * from a row to its records by column, or to null, with a fault, when one is unknown.
 */
export async function loadNamed(scope, columns, rows, faults) {
	const loaded = [];
	for (const [column, [, kind]] of Object.entries(columns)) {
		const named = rows.flatMap(({ values }) => values[column] ?? []);
		loaded.push({ column, noun: kind.noun, records: await findByKeys(scope, kind, named) });
	}
	return ({ row, values }) => {
		const named = {};
		for (const { column, noun, records } of loaded) {
			const value = values[column];
			if (!value) continue;
			named[column] = records.get(fold(value));
			if (!named[column]) faults.add(row, column, fileRefusals.noSuchRecord({ noun, value }));
		}
		return Object.values(named).every(Boolean) ? named : null;
	};
}

export const changing = (entries) => entries.filter(({ changes }) => changes);

/** The `{column, from, to}` in which a row's `values` differ from the `current` ones, if any. */
export const differences = (values, current) =>
	Object.keys(values)
		.filter((column) => !isDeepStrictEqual(values[column], current?.[column]))
		.map((column) => ({ column, from: current?.[column] ?? null, to: values[column] }));

/** Two rows with one key would have the second undo the first. Gives the entries by key. */
export function checkKeysOnce(entries, column, titleOf, faults) {
	const firsts = new Map();
	for (const entry of entries) {
		const first = firsts.get(entry.key);
		if (!first) firsts.set(entry.key, entry);
		else if (!faults.isFull()) {
			const facts = { what: titleOf(entry), row: first.row };
			faults.add(entry.row, column, fileRefusals.rowRepeated(facts));
		}
	}
	return firsts;
}

/** A code as a spreadsheet saves it after taking it for a number: 00123 as 123. */
export const withoutZeros = (code) => code?.replace(/^0+(?=\d+$)/, "");
