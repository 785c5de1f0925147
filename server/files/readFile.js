// From the bytes of a CSV file or a workbook to rows of checked values.
//
// Each format gives a table: its `header`, and `eachRow(onRow)`, which calls `onRow(row, cells)` with
// the cells of the header's columns for each row that is not empty.
import { rowReader } from "../../rules/files/cells.js";
import { LIMITS } from "../../rules/limits.js";
import { fileRefusals } from "../../rules/refusals/files.js";
import { csvTable } from "./csvTable.js";
import { inParts } from "./inParts.js";
import { isWorkbook, workbookTable } from "./workbookTable.js";

/**
 * Gives `rows` as `{row, values}`, what was `leftOut`, and in `readAs` how cells with two meanings
 * were read. A faulty row goes to `faults`, and a file that cannot be read is refused.
 */
export async function readFile(bytes, columns, options, faults) {
	const openTable = isWorkbook(bytes) ? workbookTable : csvTable;
	const { header, eachRow, ignoredSheets } = await openTable(bytes, columns, faults);
	const reader = rowReader(header, options, faults);
	const rows = [];
	await eachRow((row, cells) => {
		if (!reader.take(cells)) return;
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
		leftOut: { ignoredColumns: header.ignored, ...(ignoredSheets && { ignoredSheets }) },
		readAs: reader.examples(),
	};
}
