// A count line is a tally: the entries since the last one that set it, oldest first.
import { LIMITS } from "../limits.js";
import { checkLargest, findUnit, plus, total } from "../quantities.js";
import { countRefusals } from "../refusals/counts.js";
import { stockRefusals } from "../refusals/stock.js";
import {
	checkTracking,
	chooseLine,
	holderKey,
	matchingLines,
	placeKey,
	placeOf,
} from "../stock/lines.js";
import { fold, sameText } from "../text.js";
import { isKeptByWeight, measure, weighingOf } from "../weights.js";
import { isAfter, momentOf, oldestFirst } from "../stock/moments.js";

const MOST_REPLACED = 10;

export const isCounted = (line) => line.countedQty !== null;

/** The entry whose moment is the line's. */
export const lastEntry = (line) => line.entries.at(-1);

/** An entry is never dated before its count was created, whatever a device's clock says. */
export const momentIn = ({ openedAt }, moment) =>
	momentOf({ ...moment, at: moment.at < openedAt ? openedAt : moment.at });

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

/**
 * The stock line that a body means, among the `known` stock and count lines of its product.
 * A serial keeps its lot wherever it turns up.
 */
export function countedPlace(product, known, body) {
	const named = placeOf(body);
	const here = known.filter((line) => holderKey(line) === holderKey(named));
	const distinct = new Map(here.map((line) => [placeKey(line), line]));
	const place = placeOf(chooseLine(product, [...distinct.values()], named));
	const [same] = place.lot || place.serial ? matchingLines(known, place) : [];
	checkTracking(product, place, 0);
	if (body.expiry && !(same ?? place).lot) throw stockRefusals.expiryNeedsLot(product);
	return same ? { ...place, lot: same.lot, serial: same.serial, expiry: same.expiry } : place;
}

/**
 * The entry that a body makes. `context` has its `entryId`, `userId`, `sentBy` and moment, and the
 * `locationId` at which the counter stood.
 */
export function entryOf(count, product, body, { entryId, userId, sentBy, locationId, ...moment }) {
	const weighed = weighingOf(body) !== null;
	const qty = body.qty ?? (body.serial && !weighed ? 1 : null);
	const { qtyBase, weighing } = qty === 0 ? { qtyBase: 0 } : measure(product, { ...body, qty });
	const estimated = qty === null && !isKeptByWeight(product);
	const given = ["missing", "unmarked", "note", "expiry", "tallyId", "carrierId"];
	return {
		id: entryId,
		mode: body.mode,
		qty: qty ?? qtyBase,
		unitCode: findUnit(product, qty === null ? null : body.unitCode).code,
		qtyBase,
		...weighing,
		...(estimated && { estimated, unitWeightKg: body.unitWeightKg ?? product.unitWeightKg }),
		...Object.fromEntries(given.filter((name) => body[name]).map((name) => [name, body[name]])),
		locationId,
		userId,
		...(sentBy && { sentBy }),
		...momentIn(count, moment),
	};
}

/** Marking places missing sets each to 0, by an entry whose id follows from the action's. */
export const missingBodies = (places, id) =>
	places.map((place, index) => ({
		...place,
		id: `${id}-${index}`,
		mode: "set",
		qty: 0,
		missing: true,
	}));

function summed(line, entries) {
	const notes = new Set(entries.flatMap(({ note }) => note ?? []));
	return {
		...line,
		entries,
		countedQty: entries.length > 0 ? checkLargest(total(entries)) : null,
		locationId: entries.at(-1)?.locationId ?? line.locationId,
		unitCode: entries.at(-1)?.unitCode ?? line.unitCode,
		unmarked: entries.some(({ unmarked }) => unmarked),
		missing: entries.length > 0 && entries.every(({ missing }) => missing),
		estimated: entries.some(({ estimated }) => estimated),
		note: [...notes].join("; "),
	};
}

/** What each counter had found before, so that two who disagree can be seen to. */
function withReplaced(line, entries) {
	const sums = new Map();
	for (const { userId, qtyBase, at } of entries) {
		sums.set(userId, { userId, qtyBase: plus(sums.get(userId)?.qtyBase ?? 0, qtyBase), at });
	}
	return { ...line, replaced: [...line.replaced, ...sums.values()].slice(-MOST_REPLACED) };
}

/** The line with one more entry. Entries give the same tally in whatever order they arrive. */
export function withCountEntry(line, entry) {
	// A container that was found at one location is bound to be missing at another.
	const elsewhere = isCounted(line) && line.locationId !== entry.locationId;
	if (elsewhere && entry.missing && !line.missing) return line;
	if (elsewhere && line.missing && !entry.missing) {
		return withCountEntry(summed({ ...line, tally: null }, []), entry);
	}
	if (line.tally && isAfter(line.tally, entry)) return withReplaced(line, [entry]);

	const entries = [...line.entries, entry].sort(oldestFirst);
	const replaced = entry.mode === "set" ? entries.splice(0, entries.indexOf(entry)) : [];
	const tally = entry.mode === "set" ? { id: entry.id, ...momentOf(entry) } : line.tally;
	if (entries.length > LIMITS.bulkRecords) throw countRefusals.tallyFull();
	if (line.serial && total(entries) > entry.qtyBase && entry.qtyBase > 0) {
		throw countRefusals.serialCounted(line.serial);
	}
	if (line.serial && ![0, 1].includes(entry.qtyBase)) throw stockRefusals.serialQuantity();
	return summed(withReplaced({ ...line, tally }, replaced), entries);
}

export function withoutEntries(line, ids) {
	const gone = new Set(ids.map(fold));
	const kept = line.entries.filter(({ id }) => !gone.has(fold(id)));
	if (kept.length === line.entries.length) throw countRefusals.entryGone(null, { moot: true });
	return summed(line, kept);
}

/** Someone added to a tally that, unknown to them, someone else had already replaced. */
export const isCrossed = ({ entries, tally }) =>
	entries.some(({ mode, tallyId }) => mode === "add" && tallyId && !sameText(tallyId, tally?.id));
