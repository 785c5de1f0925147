// Finds the header row of a table, and which column is where.
import { fileRefusals } from "../refusals/files.js";
import { fold } from "../text.js";

/** The header is among this many rows at the top. */
export const HEADER_ROWS = 100;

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

/** The first of several headers that has `found` the most columns. */
export const bestHeader = (headers) =>
	headers.reduce((best, next) => (next.found > best.found ? next : best), { found: 0 });

/** The row near the top that names the most `columns`, as `{found, row, titles, positions}`. */
export const likeliestHeader = (rows, columns) =>
	bestHeader(
		rows.slice(0, HEADER_ROWS).map((cells, index) => {
			const titles = cells.map((cell) => String(cell ?? "").trim());
			const keys = titles.map(headerKey);
			const positions = columns.map((column) => positionsOf(column, keys));
			const found = positions.filter((places) => places.length > 0).length;
			return { found, row: index + 1, titles, positions };
		}),
	);

/**
 * Adds to a likeliest header the `columns` that the file has, each with its `position`, and the
 * titles that mean nothing here as `ignored`. A header that is at fault refuses the file.
 */
export function checkHeader({ found, positions, ...header }, columns, faults) {
	if (found === 0) {
		const needed = columns.filter((column) => column.required).map(({ name }) => name);
		faults.add(1, null, fileRefusals.headerMissing(needed));
		faults.check();
	}
	columns.forEach(({ name, required }, index) => {
		const titles = positions[index].map((position) => header.titles[position]);
		if (titles.length > 1) {
			faults.add(header.row, name, fileRefusals.columnTwice({ name, titles }));
		} else if (titles.length === 0 && required) {
			faults.add(header.row, name, fileRefusals.columnMissing(name));
		}
	});
	faults.check();
	const taken = new Set(positions.flat());
	return {
		...header,
		columns: columns.flatMap((column, i) =>
			positions[i].map((position) => ({ ...column, position })),
		),
		ignored: header.titles.filter((title, position) => title && !taken.has(position)),
	};
}
