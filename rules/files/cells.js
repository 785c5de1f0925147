// Turns the cells of a row into checked values. A cell is text, or a workbook's number or Date.
import { LEFTOVERS, unguarded } from "../csv.js";
import { hasRightCheckDigit, looksLikeGtin } from "../gtin.js";
import { fileRefusals } from "../refusals/files.js";
import { fold } from "../text.js";
import { conventionsOf } from "./conventions.js";
import { readUnits, splitUnits } from "./units.js";

/** Stands for the cells of a row in which one was cut in two. */
export const SHIFTED = Symbol("shifted");

export const NUMBER_TYPES = ["number", "percent"];

/** A spreadsheet keeps this many digits of a number. What follows them is noise. */
const KEPT_DIGITS = 15;

const FLAGS = new Map([
	...["yes", "y", "true", "x", "1"].map((word) => [word, true]),
	...["no", "n", "false", "0"].map((word) => [word, false]),
]);

const withoutPercent = (cell) => cell.replace(/%$/, "").trim();

function readCode(cell) {
	if (LEFTOVERS.number.test(cell)) throw fileRefusals.digitsLost(cell);
	return unguarded(cell);
}

/** An EAN that a number format or a typist has put into groups would never match a scan. */
function ungrouped(barcode) {
	const digits = barcode.replace(/[\s.'’]/g, "");
	return looksLikeGtin(digits) && hasRightCheckDigit(digits) ? digits : barcode;
}

/** A code cannot hold a semicolon, so that parts a list of them. */
const readBarcodes = (cell) =>
	readCode(cell)
		.split(";")
		.filter((code) => code.trim())
		.map(ungrouped);

/** A number cell or a date cell has one meaning, if it stands in a column of its type. */
function readTyped(cell, type, readText) {
	if (cell instanceof Date) {
		const day = cell.toJSON()?.slice(0, 10);
		if (type !== "date") throw fileRefusals.turnedIntoDate(day);
		return day;
	}
	const number = Number(cell.toPrecision(KEPT_DIGITS));
	// The reader gives 0.02 for a cell that shows 2%, as it does for one that shows 0.02.
	if (type === "percent" && number > 0 && number < 1) throw fileRefusals.percentAmbiguous(number);
	if (NUMBER_TYPES.includes(type)) return number;
	if (number >= 10 ** KEPT_DIGITS) throw fileRefusals.digitsLost(String(number));
	return readText(String(number));
}

/** "Total" as the key, with nothing but numbers beside it. */
const isTotal = ([key, ...others], columns) =>
	LEFTOVERS.total.test(key) &&
	others.every((cell, i) => !cell || NUMBER_TYPES.includes(columns[i + 1].type));

/** A reader for the rows under `header`: let it `take` all of them, then `read` those that it took. */
export function rowReader({ columns, titles, delimiter }, options, faults) {
	const conventions = conventionsOf({ ...options, delimiter });
	const { number, date } = conventions;
	const readers = {
		code: readCode,
		barcodes: readBarcodes,
		text: unguarded,
		choice: fold,
		flag: (cell) => FLAGS.get(fold(cell)) ?? cell,
		number: number.read,
		percent: (cell) => number.read(withoutPercent(cell)),
		date: date.read,
		units: (cell) => readUnits(unguarded(cell), number.read),
	};
	const learners = {
		number: number.learn,
		percent: (cell) => number.learn(withoutPercent(cell)),
		date: date.learn,
		units: (cell) => splitUnits(cell)?.forEach(({ factor }) => number.learn(factor)),
	};
	const indexOf = Object.fromEntries(columns.map(({ name }, index) => [name, index]));
	const isTitle = (cell, index) => cell === titles[columns[index].position];

	function readCell(cell, type) {
		if (typeof cell !== "string") return readTyped(cell, type, readers[type]);
		if (LEFTOVERS.error.test(cell)) throw fileRefusals.formulaFailed(cell);
		// A Mac may save "ä" as two characters, which would make a second code that looks the same.
		return readers[type](cell.normalize());
	}

	function valueOf({ name, type, rule, required, unless }, cells) {
		const cell = cells[indexOf[name]];
		const isBlank = cell === "";
		if (isBlank && (!required || cells[indexOf[unless]])) return undefined;
		const { data, error } = rule.safeParse(isBlank ? undefined : readCell(cell, type));
		if (error) throw fileRefusals.cellInvalid({ name, cause: error.issues[0].message });
		return data;
	}

	return {
		/** `cells` are those of the header's columns. Gives false for a repeat of the header. */
		take(cells) {
			if (cells === SHIFTED) return true;
			if (cells.every(isTitle)) return false;
			cells.forEach((cell, index) => {
				if (cell && typeof cell === "string") learners[columns[index].type]?.(cell);
			});
			return true;
		},

		/** The row's values by column, without the blank ones, or null if any is at fault. */
		read(row, cells) {
			if (cells === SHIFTED) {
				faults.add(row, null, fileRefusals.tooManyCells(delimiter));
				return null;
			}
			if (isTotal(cells, columns)) {
				faults.add(row, columns[0].name, fileRefusals.totalRow(cells[0]));
				return null;
			}
			const values = {};
			let sound = true;
			for (const column of columns) {
				try {
					const value = valueOf(column, cells);
					if (value !== undefined) values[column.name] = value;
				} catch (error) {
					faults.caught(row, column.name, error);
					sound = false;
				}
			}
			return sound ? values : null;
		},

		/** How the cells that could mean two things were read, one example of each type. */
		examples: () => Object.values(conventions).flatMap(({ example }) => example() ?? []),
	};
}
