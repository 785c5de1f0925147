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

/**
 * Gives a function from one of `records` to its values by column. `named` is `{column: [field,
 * kind]}` for the columns that name another record.
 */
export async function loadValues(scope, { named = {}, toValues = (record) => record }, records) {
	const others = [];
	for (const [column, [field, kind]] of Object.entries(named)) {
		const found = await findRecords(scope, kind, new Set(records.map((record) => record[field])));
		others.push((record) => [column, found.get(record[field])[kind.keyField]]);
	}
	return (record) => ({
		...toValues(record),
		...Object.fromEntries(others.map((nameOf) => nameOf(record))),
	});
}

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

/**
 * An importer (see plan.js) for a `layout`: `{kind, named?, toValues?, toFields?, columnOf?}`.
 * `toFields(values, before)` turns a row into the record's fields, and `columnOf(refusal)` names the
 * column at fault where the refusal's field does not.
 */
export function recordImport(layout) {
	const { kind, named = {}, toFields = (values) => values, columnOf } = layout;
	const references = Object.entries(named);
	const namedKinds = Object.fromEntries(references.map(([column, [, other]]) => [column, other]));
	const { keyField } = kind;

	function blame(refusal, others) {
		const { field, id } = refusal.details;
		const isMeant = ([column, [own]]) => own === field || others[column].id === id;
		return references.find(isMeant)?.[0] ?? columnOf?.(refusal) ?? field ?? keyField;
	}

	async function judgeRow(scope, { row, values }, before, others) {
		// The key only finds a record, and leaves its spelling as it is.
		const fields = { ...toFields(values, before), [keyField]: (before ?? values)[keyField] };
		for (const [column, [field]] of references) {
			delete fields[column];
			fields[field] = others[column].id;
		}
		const record = changedRecord(fields, before);
		const changes = !before || differences(fields, before).length > 0;
		if (changes) noteChange(scope, kind, record, before);
		return {
			row,
			values,
			id: record.id,
			key: fold(values[keyField]),
			isNew: !before,
			changes,
			archived: Boolean(before?.archived),
			fixedChange:
				before && kind.fixedFieldChanged?.(record, before)
					? { record: { ...record, row }, before }
					: null,
			draft: changes ? await draftRow(scope, kind, record, before) : null,
		};
	}

	return {
		dependsOn: Object.values(namedKinds),

		async judge(scope, rows, faults) {
			const keys = rows.map(({ values }) => values[keyField]);
			const existing = await findByKeys(scope, kind, keys);
			const othersOf = await loadNamed(scope, namedKinds, rows, faults);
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
			const valuesOf = await loadValues(scope, layout, [...befores.values(), ...afters]);
			return entries.map(({ id, values }, index) => ({
				title: afters[index][keyField],
				cells: differences(
					valuesOf(afters[index]),
					befores.has(id) ? valuesOf(befores.get(id)) : null,
				).filter(({ column }) => column in values && column !== keyField),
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
