// What a counter entered, as an entry of a line: on which stock line, how much, and when.
import { findUnit } from "../quantities.js";
import { stockRefusals } from "../refusals/stock.js";
import {
	checkTracking,
	chooseLine,
	holderKey,
	matchingLines,
	placeKey,
	placeOf,
} from "../stock/lines.js";
import { momentOf } from "../stock/moments.js";
import { isKeptByWeight, measure, weighingOf } from "../weights.js";

const KEPT_AS_GIVEN = [
	"missing",
	"unmarked",
	"note",
	"expiry",
	"tallyId",
	"carrierId",
	"tookMs",
	"noteId",
];

/** An entry is never dated before its count was created, whatever a device's clock says. */
export const momentIn = ({ openedAt }, moment) =>
	momentOf({ ...moment, at: moment.at < openedAt ? openedAt : moment.at });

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

/** The quantity that a body gives, typed or weighed. */
export function amountOf(product, body) {
	const weighed = weighingOf(body) !== null;
	const qty = body.qty ?? (body.serial && !weighed ? 1 : null);
	const { qtyBase, weighing } = qty === 0 ? { qtyBase: 0 } : measure(product, { ...body, qty });
	const estimated = qty === null && !isKeptByWeight(product);
	return {
		qty: qty ?? qtyBase,
		unitCode: findUnit(product, qty === null ? null : body.unitCode).code,
		qtyBase,
		...weighing,
		...(estimated && { estimated, unitWeightKg: body.unitWeightKg ?? product.unitWeightKg }),
	};
}

/** `body` has the entry's `id`, and the `locationId` at which the counter stood. */
export function entryOf(count, product, body, { userId, sentBy, moment }) {
	const { id, mode, locationId } = body;
	const given = KEPT_AS_GIVEN.filter((name) => body[name]).map((name) => [name, body[name]]);
	return {
		id,
		mode,
		...((mode === "set" || mode === "add") && amountOf(product, body)),
		...Object.fromEntries(given),
		// Only a remark takes the flag off again, so that a plain scan never does.
		...(mode === "remark" && body.unmarked === false && { unmarked: false }),
		locationId,
		userId,
		...(sentBy && { sentBy }),
		...momentIn(count, moment),
	};
}

/** An action on many lines makes one entry for each, with an id that follows from its own. */
export const entryIdsOf = (id, places) => places.map((_, index) => `${id}-${index}`);
