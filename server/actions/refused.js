// The supervisor's list: work that was done on the floor and refused. Its tries are one item.
import { createHash } from "node:crypto";
import { pathOf } from "../../rules/actions/define.js";
import { keptRefusal } from "../../rules/refusal.js";
import { hasRole } from "../../rules/roles.js";
import { momentOf } from "../../rules/stock/moments.js";
import { fold, searchable } from "../../rules/text.js";
import { insertAll, rowsBy, updateRows } from "../db/batches.js";

/** A Retry keeps the id of the entry that its action creates, or else its fields and its `stamp`. */
export function refusedIdOf(userId, { definition, params, body }, stamp) {
	const identity = JSON.stringify([userId, pathOf(definition, params), body.id ?? [stamp, body]]);
	return createHash("sha256").update(identity).digest("hex").slice(0, 32);
}

async function itemsBy({ db, companyId }, column, values) {
	const rows = await rowsBy(db, "refusedActions", column, values);
	const own = rows.filter((row) => row.companyId === companyId);
	return own.map((row) => ({ ...row, moment: JSON.parse(row.moment) }));
}

export const findRefused = (scope, ids) => itemsBy(scope, "id", ids);

/** Supervisors watch the list, and a worker's device its own cards. */
function tell({ topics }, items) {
	for (const { userId } of items) topics.add("refused").add(`refused:${userId}`);
}

export async function changeRefused(write, items, changes) {
	if (items.length === 0) return;
	await updateRows(
		write.db,
		"refusedActions",
		{ ...changes, rev: write.rev },
		items.map(({ id }) => id),
	);
	tell(write, items);
}

export const settleRefused = (write, items, status, note = null) =>
	changeRefused(write, items, {
		status,
		note,
		settledBy: write.sentBy ?? write.userId,
		settledAt: write.now,
	});

export const refusalColumns = (refusal) => ({
	refusal: keptRefusal(refusal),
	search: searchable(refusal.message).replaceAll("\0", ""),
});

function changesBooks(action) {
	const { definition } = action;
	if (!definition.partOf || action.isMalformed) return definition.changesBooks;
	return definition.partIds(action).some((id) => changesBooks(definition.partOf(action, id)));
}

async function addItem(write, id, { definition, params, body }, refusal) {
	const { companyId, clientOpId, userId, sentBy, moment, rev } = write;
	const item = {
		id,
		companyId,
		position: moment.at + id,
		path: pathOf(definition, params),
		body: JSON.stringify(body),
		documentId: params.id ?? null,
		entryId: fold(write.entryId),
		clientOpId,
		userId,
		sentBy,
		moment: JSON.stringify(momentOf(moment)),
		...refusalColumns(refusal),
		status: "open",
		rev,
	};
	await insertAll(write.db, "refusedActions", [item]);
	tell(write, [item]);
	return item;
}

/**
 * Puts a refused action on the list as `id`, or brings its item up to date. The refusal then names
 * the item as `refusedId`, by which the device learns when it is settled.
 */
export async function keepRefused(write, id, action, refusal) {
	const isDiscard = refusal.code === "discarded";
	const isMoot = refusal.details.moot && !isDiscard;
	let [item] = await findRefused(write, [id]);
	if (!item && (isMoot || !(changesBooks(action) || refusal.code === "too_old"))) return;
	item ??= await addItem(write, id, action, refusal);
	refusal.details.refusedId = id;
	if (item.status !== "open") return;

	if (isDiscard) await changeRefused(write, [item], { discardedAt: write.now });
	else if (!isMoot && !action.isMalformed && item.rev !== write.rev) {
		const body = JSON.stringify(action.body);
		await changeRefused(write, [item], { body, ...refusalColumns(refusal) });
	}
	// A worker's Discard does not say that the material never moved, whoever sends it.
	if (isMoot || (refusal.details.dismissed && hasRole(write.roles, "supervisor")))
		await settleRefused(write, [item], "dismissed");
}

/** An undo of what was refused settles both. Gives whether that leaves it nothing else to undo. */
export async function withdrawRefused(write, { params }, entryIds) {
	const items = (await itemsBy(write, "entryId", entryIds.map(fold))).filter(
		({ documentId, status }) => documentId === params.id && status !== "booked",
	);
	const open = items.filter(({ status }) => status === "open");
	await settleRefused(write, open, "dismissed");
	return new Set(items.map(({ entryId }) => entryId)).size === new Set(entryIds).size;
}
