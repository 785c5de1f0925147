// A count line is worked out from all of its entries that have not been removed.
//
// Its `entries` are those that make up the quantity, oldest first. Those that a later one took the
// place of are `replaced`. Its `remarks` carry no quantity: flags, notes and requests for a recount.
import { LIMITS } from "../limits.js";
import { checkLargest, total } from "../quantities.js";
import { countRefusals } from "../refusals/counts.js";
import { stockRefusals } from "../refusals/stock.js";
import { placeKey } from "../stock/lines.js";
import { oldestFirst } from "../stock/moments.js";
import { ascending, fold, sameText } from "../text.js";

export const isCounted = (line) => line.countedQty !== null;

/** Someone has left something on the line, if only a note. */
export const isTouched = (line) => isCounted(line) || line.remarks?.length > 0;

/** The entry whose moment is the line's. */
export const lastEntry = (line) => line.entries.at(-1);

const isRemark = ({ mode }) => mode === "remark" || mode === "recount";

/** 0.1.0 kept only each counter's sum of what was replaced. Those have no id, and are only shown. */
export const allEntries = ({ replaced, entries, remarks = [] }) =>
	[...replaced, ...entries, ...remarks].filter(({ id }) => id);

/** The uncounted line for a stock line that lies, loose or in a container, at `locationId`. */
export const blankLine = (count, { baseUnit }, stock, locationId) => ({
	id: placeKey(stock),
	countId: count.id,
	productId: stock.productId,
	locationId,
	containerId: stock.containerId,
	lot: stock.lot,
	serial: stock.serial,
	expiry: stock.expiry ?? null,
	expectedQty: stock.qtyBase ?? 0,
	countedQty: null,
	unitCode: baseUnit,
	unmarked: false,
	missing: false,
	estimated: false,
	note: "",
	entries: [],
	tally: null,
	replaced: [],
});

/** A container that was counted at one location is bound to be missing at another. */
const isFindElsewhere = (last, locationId) => last?.qtyBase > 0 && last.locationId !== locationId;

/** Goes through the entries as they were made. Gives those that stand, and an open recount request. */
function standing(line, inOrder) {
	let entries = [];
	let sentBack;
	for (const entry of inOrder) {
		const last = entries.at(-1);
		if (entry.mode === "recount") {
			entries = [];
			sentBack = entry;
		} else if (!isRemark(entry) && !(entry.missing && isFindElsewhere(last, entry.locationId))) {
			if (entry.mode === "set" || last?.missing || line.serial) entries = [];
			entries.push(entry);
			sentBack = undefined;
		}
	}
	return { entries, sentBack };
}

function tallied(line, all) {
	const inOrder = all
		.sort((a, b) => ascending(a.at, b.at) || ascending(a.id, b.id))
		.sort(oldestFirst);
	const { entries, sentBack } = standing(line, inOrder);
	const stands = new Set(entries);
	const remarks = inOrder.filter(isRemark);
	const plusMinus = total(entries, (entry) => entry.plusMinus ?? 0);
	return {
		...line,
		entries,
		replaced: [
			...line.replaced.filter(({ id }) => !id),
			...inOrder.filter((entry) => !stands.has(entry) && !isRemark(entry)),
		],
		remarks: remarks.length > 0 ? remarks : undefined,
		sentBack,
		tally: entries[0]?.mode === "set" ? { id: entries[0].id } : null,
		countedQty: entries.length > 0 ? checkLargest(total(entries)) : null,
		plusMinus: plusMinus || undefined,
		locationId: (entries.at(-1) ?? inOrder.at(-1) ?? line).locationId,
		unitCode: (entries.at(-1) ?? line).unitCode,
		unmarked: inOrder.findLast((entry) => "unmarked" in entry)?.unmarked ?? false,
		missing: Boolean(entries.at(-1)?.missing),
		estimated: entries.some(({ estimated }) => estimated),
		note: [...new Set(inOrder.flatMap(({ note }) => note ?? []))].join("; "),
	};
}

export function withCountEntry(line, entry) {
	if (line.serial && entry.mode === "add" && line.countedQty > 0) {
		throw countRefusals.serialCounted(line.serial);
	}
	if (line.serial && entry.qtyBase && entry.qtyBase !== 1) throw stockRefusals.serialQuantity();
	const all = [...allEntries(line), entry];
	if (all.length > 2 * LIMITS.bulkRecords) throw countRefusals.lineFull();
	const next = tallied(line, all);
	if (next.entries.length > LIMITS.bulkRecords) throw countRefusals.tallyFull();
	return next;
}

/** `ids` is a set of folded ids. */
export const withoutEntries = (line, ids) =>
	tallied(
		line,
		allEntries(line).filter(({ id }) => !ids.has(fold(id))),
	);

/** An entry now lies on top of another tally than the one that its counter added it to. */
export const isCrossed = ({ entries, tally }) =>
	Boolean(tally) &&
	entries.some(({ mode, tallyId }) => mode === "add" && tallyId && !sameText(tallyId, tally.id));
