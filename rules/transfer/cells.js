// Turns the cells of a row into checked values.
import { SHORTENED_NUMBER, unguarded } from "../csv.js";
import { transferRefusals } from "../refusals/transfer.js";
import { fold } from "../text.js";
import { conventionsOf } from "./conventions.js";

const SPREADSHEET_ERROR = /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!)$/;

function readCode(cell) {
	if (SHORTENED_NUMBER.test(cell)) throw transferRefusals.digitsLost(cell);
	if (SPREADSHEET_ERROR.test(cell)) throw transferRefusals.formulaFailed(cell);
	return unguarded(cell);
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
		cells.slice(titles.length).some(Boolean) || (delimiter === "," && columns.some(isCutNumber))
	);
}

/** A reader for the rows under `header`: `learn` from all of them, then `read` each. */
export function rowReader(header, options, faults) {
	const conventions = conventionsOf({ ...options, delimiter: header.delimiter });
	const readers = {
		code: readCode,
		codes: readCodes,
		text: unguarded,
		choice: fold,
		number: conventions.number.read,
		date: conventions.date.read,
	};
	const positions = Object.fromEntries(
		header.columns.map(({ name, position }) => [name, position]),
	);

	function valueOf({ name, type, rule, required, unless, position }, cells) {
		const cell = cells[position];
		if (!cell && (!required || cells[positions[unless]])) return undefined;
		const { data, error } = rule.safeParse(cell ? readers[type](cell) : undefined);
		if (error) throw transferRefusals.cellInvalid({ name, cause: error.issues[0].message });
		return data;
	}

	return {
		learn(cells) {
			for (const { type, position } of header.columns) {
				if (cells[position]) conventions[type]?.learn(cells[position]);
			}
		},

		/** The row's values by column, without the blank ones, or null if any is at fault. */
		read(row, cells) {
			if (isShifted(cells, header)) {
				faults.add(row, null, transferRefusals.tooManyCells(header.delimiter));
				return null;
			}
			const values = {};
			let sound = true;
			for (const column of header.columns) {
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
