// The table in a CSV file. readFile.js says what a table is.
import { Readable } from "node:stream";
import Papa from "papaparse";
import { NUMBER_TYPES, SHIFTED } from "../../rules/files/cells.js";
import { bestHeader, checkHeader, HEADER_ROWS, likeliestHeader } from "../../rules/files/header.js";
import { fileRefusals } from "../../rules/refusals/files.js";
import { inParts } from "./inParts.js";

const DELIMITERS = [",", ";", "\t", "|"];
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
	let row = 0;
	let received = 0;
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

/** The delimiter is the one under which a row near the top names the most columns. */
function findHeader(text, columns) {
	const top = text.slice(0, PART_CHARACTERS);
	const newline = /\r{0,2}\n|\r/.exec(top)?.[0] === "\r" ? "\r" : "\n";
	return bestHeader(
		DELIMITERS.map((delimiter) => {
			const { data } = Papa.parse(top, { delimiter, newline, preview: HEADER_ROWS });
			return { ...likeliestHeader(data, columns), delimiter, newline };
		}),
	);
}

const isFilled = (cell) => cell.trim() !== "";

/** A row with more cells than the header has had one cut in two, and the rest have shifted. */
function isShifted(cells, { titles, columns, delimiter }) {
	if (cells.length <= titles.length) return false;
	const isCutNumber = ({ type, position }) =>
		[...NUMBER_TYPES, "units"].includes(type) && /^\d+$/.test(cells[position + 1]);
	return (
		cells.slice(titles.length).some(isFilled) || (delimiter === "," && columns.some(isCutNumber))
	);
}

export function csvTable(bytes, columns, faults) {
	const text = decode(bytes, faults);
	const header = checkHeader(findHeader(text, columns), columns, faults);
	const cellsOf = (all) =>
		isShifted(all, header)
			? SHIFTED
			: header.columns.map(({ position }) => all[position]?.trim() ?? "");
	return {
		header,
		eachRow: (onRow) =>
			splitRows(text, header, faults, (row, all) => {
				if (row > header.row && all.some(isFilled)) onRow(row, cellsOf(all));
			}),
	};
}
