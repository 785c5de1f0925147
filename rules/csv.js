// Writes CSV that a spreadsheet opens as text and numbers, never as formulas.
import Papa from "papaparse";

const BYTE_ORDER_MARK = "\uFEFF";

/** `rows` are objects with the keys in `columns`. The mark makes Excel read UTF-8. */
export const toCsv = (columns, rows) =>
	`${BYTE_ORDER_MARK}${Papa.unparse({ fields: columns, data: rows }, { escapeFormulae: /^['=+\-@\t\r]/ })}\r\n`;
