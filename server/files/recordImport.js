// Imports rows as records of one kind, by the rules that its form obeys.
import { fileRefusals } from "../../rules/refusals/files.js";
import { fold } from "../../rules/text.js";
import {
	changedRecord,
	draftRow,
	findByKeys,
	findRecords,
	noteChange,
	saveRows,
} from "../records/store.js";
import { changing, checkKeysOnce, differences, loadNamed, withoutZeros } from "./checks.js";
import { inParts, SAVED_ROWS } from "./inParts.js";
import { loadRows } from "./values.js";

/** A new record 123 beside an old 00123 that the file lacks is that old one, mangled. */
async function checkZerosKept({ db, companyId }, kind, entries, faults) {
	const padded = await db
		.selectFrom(kind.table)
		.select("key")
		.where("companyId", "=", companyId)
		.where("key", "like", "0%")
		.execute();
	for (const { key } of padded) {
		const entry = !entries.has(key) && entries.get(withoutZeros(key));
		if (!entry?.isNew || faults.isFull()) continue;
		faults.add(entry.row, kind.keyField, fileRefusals.zerosLost({ text: entry.key, known: key }));
	}
}

/** The row to save, or null if the record would stay as it is, as it may after rounding. */
async function changedRow(scope, kind, record, fields, before) {
	if (before && differences(fields, before).length === 0) return null;
	const draft = await draftRow(scope, kind, record, before);
	if (!before) return draft;
	const saved = kind.fromRow(draft);
	return differences(saved, before).some(({ column }) => column in fields) ? draft : null;
}

/** The entry (see plan.js) for a row that gives a record these fields. */
export async function draftEntry(scope, kind, { row, values }, given, before) {
	const { keyField } = kind;
	// The key only finds a record, and leaves its spelling as it is.
	const fields = { ...given, [keyField]: (before ?? values)[keyField] };
	const record = changedRecord(fields, before);
	const draft = await changedRow(scope, kind, record, fields, before);
	if (draft) noteChange(scope, kind, record, before);
	const changesFixed = before && kind.fixedFieldChanged?.(record, before);
	return {
		row,
		values,
		id: record.id,
		key: fold(values[keyField]),
		isNew: !before,
		changes: Boolean(draft),
		archived: Boolean(before?.archived),
		fixedChange: changesFixed ? { record: { ...record, row }, before } : null,
		draft,
	};
}

/** An importer (see plan.js) for a layout from layouts.js. */
export function recordImport(layout) {
	const { kind, named = {}, toFields = (values) => values, columnOf } = layout;
	const references = Object.entries(named);
	const { keyField } = kind;

	function blame(refusal, others) {
		const { field, id } = refusal.details;
		const isMeant = ([column, [own]]) => own === field || others[column].id === id;
		return references.find(isMeant)?.[0] ?? columnOf?.(refusal) ?? field ?? keyField;
	}

	function judgeRow(scope, line, before, others) {
		const fields = { ...toFields(line.values, before) };
		for (const [column, [field]] of references) {
			delete fields[column];
			fields[field] = others[column].id;
		}
		return draftEntry(scope, kind, line, fields, before);
	}

	return {
		dependsOn: references.map(([, [, other]]) => other),

		async judge(scope, rows, faults) {
			const keys = rows.map(({ values }) => values[keyField]);
			const existing = await findByKeys(scope, kind, keys);
			const othersOf = await loadNamed(scope, named, rows, faults);
			const entries = [];
			for (const line of rows) {
				const others = othersOf(line);
				const before = existing.get(fold(line.values[keyField])) ?? null;
				try {
					if (others) entries.push(await judgeRow(scope, line, before, others));
				} catch (error) {
					faults.caught(line.row, (refusal) => blame(refusal, others), error);
				}
			}
			return entries;
		},

		async judgeTogether(scope, entries, faults) {
			const byKey = checkKeysOnce(entries, keyField, ({ values }) => values[keyField], faults);
			await checkZerosKept(scope, kind, byKey, faults);
		},

		async describe(scope, entries) {
			const ids = entries.map(({ id }) => id);
			const befores = await findRecords(scope, kind, ids);
			const afters = entries.map(({ draft }) => kind.fromRow(draft));
			const rowsOf = await loadRows(scope, layout, [...befores.values(), ...afters]);
			const valuesOf = (record) => record && rowsOf(record)[0];
			return entries.map(({ id, values }, index) => ({
				title: afters[index][keyField],
				cells: differences(valuesOf(afters[index]), valuesOf(befores.get(id))).filter(
					({ column, from, to }) => column in values && column !== keyField && from !== to,
				),
			}));
		},

		async touchedSince({ db, companyId }, rev) {
			const touched = await db
				.selectFrom(kind.table)
				.select(["id", "key"])
				.where("companyId", "=", companyId)
				.where("rev", ">", rev)
				.execute();
			const marks = new Set(touched.flatMap(({ id, key }) => [id, key]));
			return ({ id, key }) => marks.has(id) || marks.has(key);
		},

		async save(write, entries) {
			const drafts = changing(entries).map(({ draft }) => draft);
			for await (const part of inParts(drafts, SAVED_ROWS)) await saveRows(write, kind, part);
		},
	};
}
