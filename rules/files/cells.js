// Turns the cells of a row into checked values.
import { LEFTOVERS, unguarded } from "../csv.js";
import { fileRefusals } from "../refusals/files.js";
import { fold } from "../text.js";
import { conventionsOf } from "./conventions.js";

const SHIFTED = Symbol("shifted");

const isFilled = (cell) => cell.trim() !== "";

function readText(cell) {
	if (LEFTOVERS.error.test(cell)) throw fileRefusals.formulaFailed(cell);
	return unguarded(cell);
}

function readCode(cell) {
	if (LEFTOVERS.number.test(cell)) throw fileRefusals.digitsLost(cell);
	return readText(cell);
}

/** A code cannot hold a semicolon, so that parts a list of them. */
const readCodes = (cell) =>
	readCode(cell)
		.split(";")
		.filter((code) => code.trim());

/** A row with more cells than the header has had one cut in two, and the rest have shifted. */
function isShifted(cells, { cells: titles, columns, delimiter }) {
	if (cells.length <= titles.length) return false;
	const isCutNumber = ({ type, position }) =>
		type === "number" && /^\d+$/.test(cells[position + 1]);
	return (
		cells.slice(titles.length).some(isFilled) || (delimiter === "," && columns.some(isCutNumber))
	);
}

/** "Total" as the key, with nothing but numbers beside it. */
const isTotal = ([key, ...others], columns) =>
	LEFTOVERS.total.test(key) && others.every((cell, i) => !cell || columns[i + 1].type === "number");

/** A reader for the rows under `header`: `take` all of them, then `read` what it gave for each. */
export function rowReader(header, options, faults) {
	const { columns, delimiter } = header;
	const conventions = conventionsOf({ ...options, delimiter });
	const readers = {
		code: readCode,
		codes: readCodes,
		text: readText,
		choice: fold,
		number: conventions.number.read,
		date: conventions.date.read,
	};
	const indexOf = Object.fromEntries(columns.map(({ name }, index) => [name, index]));
	const isTitle = (cell, index) => cell === header.cells[columns[index].position];

	function valueOf({ name, type, rule, required, unless }, cells) {
		const cell = cells[indexOf[name]];
		if (!cell && (!required || cells[indexOf[unless]])) return undefined;
		const { data, error } = rule.safeParse(cell ? readers[type](cell) : undefined);
		if (error) throw fileRefusals.cellInvalid({ name, cause: error.issues[0].message });
		return data;
	}

	return {
		/** The cells that matter, or null for an empty row or a repeat of the header. */
		take(all) {
			if (!all.some(isFilled)) return null;
			if (isShifted(all, header)) return SHIFTED;
			const cells = columns.map(({ position }) => all[position]?.trim() ?? "");
			if (cells.every(isTitle)) return null;
			columns.forEach(({ type }, index) => cells[index] && conventions[type]?.learn(cells[index]));
			return cells;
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
