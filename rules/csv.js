// Writes CSV that a spreadsheet opens as text and numbers, never as formulas, and reads it back.
import Papa from "papaparse";

const BYTE_ORDER_MARK = "\uFEFF";

/** What spreadsheets leave where a code should be. An import refuses these, unless guarded. */
export const LEFTOVERS = {
	// 7.11E+11, 711719814153.00 and 711,719,814,153.
	number: /^(\d([.,]\d+)?E\+\d+|\d{8,}[.,]0+|\d{1,3}(,\d{3}){3,})$/i,
	error: /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|NULL!)$/,
	total: /^((grand |sub)?totals?|sum):?$/i,
};

/** Text that is written behind an apostrophe, the spreadsheets' own mark for "this is text". */
const GUARDED = new RegExp(
	[/^['=+\-@\t\r]/, ...Object.values(LEFTOVERS)].map(({ source }) => source).join("|"),
	"i",
);

const WRITING = {
	header: false,
	escapeFormulae: GUARDED,
	// Some spreadsheets also split at these.
	quotes: (value) => /[;\t]/.test(value),
};

const linesOf = (table) => (table.length > 0 ? `${Papa.unparse(table, WRITING)}\r\n` : "");

/** The start of a file. The mark makes Excel read UTF-8. */
export const csvHeader = (columns) => BYTE_ORDER_MARK + linesOf([columns]);

/** `rows` are objects with the keys in `columns`. */
export const csvRows = (columns, rows) =>
	linesOf(rows.map((row) => columns.map((column) => row[column])));

export const toCsv = (columns, rows) => csvHeader(columns) + csvRows(columns, rows);

/** A cell's text without its guard: our apostrophe, or the `="00123"` that other programs write. */
export function unguarded(cell) {
	if (cell[0] === "'" && GUARDED.test(cell.slice(1))) return cell.slice(1);
	return cell[0] === "=" ? cell.replace(/^="([^"]*)"$/, "$1") : cell;
}
