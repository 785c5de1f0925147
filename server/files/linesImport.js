// Imports records whose lines are a row each. The rows with one key replace that record's lines.
import { inBaseUnit } from "../../rules/files/units.js";
import { LIMITS } from "../../rules/limits.js";
import { fileRefusals } from "../../rules/refusals/files.js";
import { fold } from "../../rules/text.js";
import { dotted } from "../../rules/wording.js";
import { groupBy } from "../db/batches.js";
import { products } from "../records/products.js";
import { findByKeys, findRecords } from "../records/store.js";
import { columnAtFault, differences, loadNamed } from "./checks.js";
import { draftEntry, recordImport } from "./recordImport.js";
import { loadRows } from "./values.js";

const RECORDS_A_PART = 50;
const MOST_LINES_PREVIEWED = 20;

/** A no-break space looks like any other. */
const lookAlike = (a, b) => String(a).normalize("NFKC") === String(b).normalize("NFKC");

/** A column that holds for the whole record may be filled in once, or alike in every row. */
function sharedValues(columns, rows, faults) {
	return columns.flatMap((column) => {
		const [first, ...others] = rows.filter(({ values }) => column in values);
		const facts = first && { column, value: first.values[column], row: first.row };
		for (const { row, values } of others) {
			if (!lookAlike(values[column], facts.value))
				faults.add(row, column, fileRefusals.rowsDiffer(facts));
		}
		return first ? [[column, facts.value]] : [];
	});
}

function lineText(line) {
	const { qty, unit, tolerancePct, stage, location, lot, serial, expiry } = line;
	const tolerance = tolerancePct != null && `±${tolerancePct}%`;
	const flags = ["strict", "automatic"].filter((flag) => line[flag]);
	return dotted(`${qty} ${unit}`, tolerance, stage, ...flags, location, lot, serial, expiry);
}

/** An importer (see plan.js) for a layout from lineLayouts.js. */
export function linesImport(layout) {
	const { kind, named, shared, linesOf, needsRecord } = layout;
	const { keyField } = kind;
	const references = Object.entries(named);
	const productColumn = references.find(([, [, other]]) => other === products)[0];
	const asRecords = recordImport(layout);

	function judgeLine({ values }, others, before) {
		const { qty, unit, ...line } = values;
		for (const column of [keyField, ...shared, ...Object.keys(named)]) delete line[column];
		for (const [column, [field]] of references) if (others[column]) line[field] = others[column].id;
		const product = others[productColumn];
		return layout.toLine({ ...line, qtyBase: inBaseUnit(product, qty, unit) }, product, before);
	}

	/** The lines of the rows, or null if any is at fault. */
	function judgeLines(rows, othersOf, before, faults) {
		const lines = rows.map((row) => {
			const others = othersOf(row);
			try {
				return others && judgeLine(row, others, before);
			} catch (error) {
				return faults.caught(row.row, columnAtFault, error);
			}
		});
		return lines.every(Boolean) ? lines : null;
	}

	async function judgeRecord(scope, item, lines, before) {
		const { rows, ...values } = item.values;
		const earlier = before ? linesOf(before) : [];
		const fields = layout.toFields(values, lines, before);
		const isKept = (line, index) => differences(line, earlier[index]).length === 0;
		// A saved line also holds the work on it, so it never equals the file's as a whole.
		if (fields.lines?.length === earlier.length && lines.every(isKept)) fields.lines = earlier;
		const entry = await draftEntry(scope, kind, item, fields, before);
		return { ...entry, isNew: earlier.length === 0 };
	}

	/** A refusal of the whole record goes to the line that names its cause, if one does. */
	function blame({ row, values }, lines, { details }) {
		for (const [column, [field]] of details?.id ? references : []) {
			const index = lines.findIndex((line) => line[field] === details.id);
			if (index >= 0) return [values.rows[index].row, column];
		}
		return [row, details?.field ?? keyField];
	}

	return {
		...asRecords,
		partSize: RECORDS_A_PART,
		...(needsRecord && { judgeTogether() {} }),

		gather(all, faults) {
			const groups = groupBy(all, ({ values }) => fold(values[keyField]));
			return [...groups.values()].flatMap((rows) => {
				const [{ row, values }] = rows;
				if (rows.length > LIMITS.bulkRecords) {
					faults.add(row, keyField, fileRefusals.tooManyLines(values[keyField]));
					return [];
				}
				const whole = Object.fromEntries(sharedValues(shared, rows, faults));
				return { row, values: { [keyField]: values[keyField], ...whole, rows } };
			});
		},

		async judge(scope, items, faults) {
			const keys = items.map(({ values }) => values[keyField]);
			const existing = await findByKeys(scope, kind, keys);
			const rows = items.flatMap(({ values }) => values.rows);
			const othersOf = await loadNamed(scope, named, rows, faults);
			const entries = [];
			for (const item of items) {
				const value = item.values[keyField];
				const before = existing.get(fold(value)) ?? null;
				if (needsRecord && !before) {
					faults.add(item.row, keyField, fileRefusals.noSuchRecord({ noun: kind.noun, value }));
					continue;
				}
				const lines = judgeLines(item.values.rows, othersOf, before, faults);
				try {
					if (lines) entries.push(await judgeRecord(scope, item, lines, before));
				} catch (error) {
					faults.caught(...blame(item, lines, error), error);
				}
			}
			return entries;
		},

		async describe(scope, entries) {
			const ids = entries.map(({ id }) => id);
			const befores = await findRecords(scope, kind, ids);
			const afters = entries.map(({ draft }) => kind.fromRow(draft));
			const rowsOf = await loadRows(scope, layout, [...befores.values(), ...afters]);

			/** The shared columns, and the lines of each product under its SKU. */
			function summaryOf(record) {
				const rows = record ? rowsOf(record) : [];
				const byProduct = [...groupBy(rows, (row) => row[productColumn])];
				return new Map([
					...shared.map((column) => [column, rows[0]?.[column]]),
					...byProduct.map(([sku, lines]) => [sku, lines.map(lineText).join("; ")]),
				]);
			}
			return afters.map((after, index) => {
				const was = summaryOf(befores.get(ids[index]));
				const is = summaryOf(after);
				const cells = [...new Set([...is.keys(), ...was.keys()])]
					.map((column) => ({ column, from: was.get(column) ?? null, to: is.get(column) ?? null }))
					.filter(({ from, to }) => from !== to);
				const moreCells = Math.max(0, cells.length - MOST_LINES_PREVIEWED);
				return { title: after[keyField], cells: cells.slice(0, MOST_LINES_PREVIEWED), moreCells };
			});
		},
	};
}
