// Finds a file's header row, its delimiter, and which column is where.
import Papa from "papaparse";
import { fileRefusals } from "../refusals/files.js";
import { fold } from "../text.js";

const DELIMITERS = [",", ";", "\t", "|"];
const SEARCHED = { characters: 65_536, rows: 100 };

/** `Base Unit`, `base_unit` and `baseUnit` are one header. */
const headerKey = (text) => fold(text).replace(/[^\p{L}\p{N}]/gu, "");

/** Where a column stands among the `keys`. Its own name wins over its aliases. */
function positionsOf({ name, aliases }, keys) {
	const named = (names) => {
		const wanted = names.map(headerKey);
		return keys.flatMap((key, position) => (wanted.includes(key) ? position : []));
	};
	const exact = named([name]);
	return exact.length > 0 ? exact : named(aliases);
}

/** The row near the top that names the most columns, under any delimiter. */
function likeliestHeader(text, columns, newline) {
	let best = { found: 0 };
	for (const delimiter of DELIMITERS) {
		const { data } = Papa.parse(text, { delimiter, newline, preview: SEARCHED.rows });
		data.forEach((cells, index) => {
			const keys = cells.map(headerKey);
			const positions = columns.map((column) => positionsOf(column, keys));
			const found = positions.filter((places) => places.length > 0).length;
			if (found > best.found) best = { found, delimiter, row: index + 1, cells, positions };
		});
	}
	return best;
}

/**
 * Gives `{delimiter, newline, row, cells, columns, ignored}`: the `columns` that the file has, each
 * with its `position`, and the headers that mean nothing here. What is wrong goes to `faults`.
 */
export function findHeader(text, columns, faults) {
	const top = text.slice(0, SEARCHED.characters);
	const newline = /\r{0,2}\n|\r/.exec(top)?.[0] === "\r" ? "\r" : "\n";
	const { found, positions, ...header } = likeliestHeader(top, columns, newline);
	if (found === 0) {
		const needed = columns.filter((column) => column.required).map(({ name }) => name);
		faults.add(1, null, fileRefusals.headerMissing(needed));
		return null;
	}
	columns.forEach(({ name, required }, index) => {
		const titles = positions[index].map((position) => header.cells[position].trim());
		if (titles.length > 1) {
			faults.add(header.row, name, fileRefusals.columnTwice({ name, titles }));
		} else if (titles.length === 0 && required) {
			faults.add(header.row, name, fileRefusals.columnMissing(name));
		}
	});
	const cells = header.cells.map((cell) => cell.trim());
	const taken = new Set(positions.flat());
	return {
		...header,
		newline,
		cells,
		columns: columns.flatMap((column, i) =>
			positions[i].map((position) => ({ ...column, position })),
		),
		ignored: cells.filter((cell, position) => cell && !taken.has(position)),
	};
}
