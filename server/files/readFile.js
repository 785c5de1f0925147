// From the bytes of a CSV file to rows of checked values.
import { Readable } from "node:stream";
import Papa from "papaparse";
import { LIMITS } from "../../rules/limits.js";
import { fileRefusals } from "../../rules/refusals/files.js";
import { rowReader } from "../../rules/files/cells.js";
import { findHeader } from "../../rules/files/header.js";
import { inParts } from "./inParts.js";

const PART_CHARACTERS = 65_536;

function decode(bytes, faults) {
	try {
		return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
	} catch {
		faults.add(null, null, fileRefusals.notUtf8());
		return faults.check();
	}
}

/** Calls `onRow(row, cells)` for each row. After a broken quote the rest cannot be trusted. */
function splitRows(text, { delimiter, newline }, faults, onRow) {
	const parts = Readable.from(inParts(text, PART_CHARACTERS));
	let [row, received] = [0, 0];
	function chunk({ data, errors, meta }) {
		// The parser also reports on a row that the part's end has cut, and which it reads again.
		const broken = errors.find((error) => error.row < data.length);
		received += PART_CHARACTERS;
		if (broken) faults.add(row + broken.row + 1, null, fileRefusals.quoteBroken());
		else if (Math.min(received, text.length) - meta.cursor > PART_CHARACTERS) {
			faults.add(row + data.length + 1, null, fileRefusals.rowTooLong());
		}
		faults.check();
		for (const cells of data) onRow(++row, cells);
	}
	return new Promise((complete, error) => {
		Papa.parse(parts, { delimiter, newline, chunk, complete, error });
	}).finally(() => parts.destroy());
}

/**
 * Gives `rows` as `{row, values}`, the `ignoredColumns`, and in `readAs` how cells with two
 * meanings were read. A faulty row goes to `faults`, and a file that cannot be read is refused.
 */
export async function readFile(bytes, columns, options, faults) {
	const text = decode(bytes, faults);
	const header = findHeader(text, columns, faults);
	faults.check();

	const reader = rowReader(header, options, faults);
	const rows = [];
	await splitRows(text, header, faults, (row, all) => {
		const cells = row > header.row && reader.take(all);
		if (!cells) return;
		if (rows.length === LIMITS.csvRows) throw fileRefusals.tooManyRows();
		rows.push({ row, cells, values: null });
	});
	for await (const part of inParts(rows)) {
		for (const line of part) {
			line.values = faults.isFull() ? null : reader.read(line.row, line.cells);
			line.cells = null;
		}
	}
	return {
		rows: rows.filter(({ values }) => values),
		ignoredColumns: header.ignored,
		readAs: reader.examples(),
	};
}
