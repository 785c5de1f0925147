// What depends on a record, and so keeps it from being archived or from changing its meaning.
//
// Each feature declares its uses, and server/uses.js joins them. A use has `find(scope, kind, ids)`,
// which gives `{id, by, isPast}` for each time that it names one of these records. `by` says where,
// in a supervisor's words. What `isPast` fixes a product's unit, but lets it be archived.
import { generalRefusals } from "../../rules/refusals/general.js";
import { groupBy } from "../db/batches.js";
import { requireInUse, requireRecord, rowsOf, toRecord } from "./store.js";

const idsIn = (record, names, wanted) =>
	names.flatMap(([kind, idsOf]) => (kind === wanted && idsOf(record)) || []).filter(Boolean);

/**
 * The use that the records of `owner` make of others. `names` has a line `[kind, (record) => id or
 * ids]` for each field that refers to one. A kind of work lists the statuses in which it is `open`.
 * `only(query)` passes over records that name nothing, and `by(record)` replaces noun and code.
 */
export function usesBy(owner, { names, open, only = (query) => query, by }) {
	const describe = by ?? ((record) => `${owner.noun} ${record[owner.keyField]}`);
	return {
		owner,
		names,
		isOpen: ({ archived, status }) => !archived && (!open || open.includes(status)),
		async find(scope, kind, ids) {
			if (!names.some(([named]) => named === kind)) return [];
			const all = only(rowsOf(scope, owner), kind, ids);
			const rows = await (open ? all.where("status", "in", open) : all).execute();
			return rows.flatMap((row) => {
				const record = toRecord(owner, row);
				// An archived record can be restored, and must then mean what it meant.
				return idsIn(record, names, kind)
					.filter((id) => ids.has(id))
					.map((id) => ({ id, by: describe(record), isPast: record.archived }));
			});
		},
	};
}

/** Gives `{record, refusal}` for each change `{record, before}` that a use forbids. */
export async function forbiddenChanges(scope, uses, kind, changes) {
	const risky = changes.flatMap(({ record, before }) => {
		const field = before && kind.fixedFieldChanged?.(record, before);
		const isArchived = before && record.archived && !before.archived;
		return field || isArchived ? { record, field } : [];
	});
	if (risky.length === 0) return [];
	const ids = new Set(risky.map(({ record }) => record.id));
	const found = [];
	for (const use of uses) found.push(await use.find(scope, kind, ids));
	const usesOf = groupBy(found.flat(), ({ id }) => id);

	return risky.flatMap(({ record, field }) => {
		const counting = (usesOf.get(record.id) ?? []).filter(({ isPast }) => field || !isPast);
		if (counting.length === 0) return [];
		const facts = { name: record[kind.keyField], uses: [...new Set(counting.map(({ by }) => by))] };
		const refusal = field
			? generalRefusals.fixedByUse(facts, { field })
			: generalRefusals.archiveInUse(facts);
		return { record, refusal };
	});
}

/** A record that is restored or reopened must not bring work for one that was archived meanwhile. */
async function checkReopened(write, uses, kind, saved, before) {
	for (const { owner, names, isOpen } of uses) {
		if (owner !== kind || isOpen(before) || !isOpen(saved)) continue;
		const record = await requireRecord(write, kind, saved.id);
		for (const [named] of names) await requireInUse(write, named, idsIn(record, names, named));
	}
}

/** Refuses an edit, which the transaction already holds, if it would corrupt other work. */
export async function checkUses(write, uses, kind, record, before) {
	const [forbidden] = await forbiddenChanges(write, uses, kind, [{ record, before }]);
	if (forbidden) throw forbidden.refusal;
	await checkReopened(write, uses, kind, record, before);
}
