// A use: what an order took from one stock line, and the movements that it stands for.
//
// It is `{id, productId, locationId, containerId, lot, serial, qtyBase, weightKg}`, and may add:
// - `lineId`, unless that is its product's id, and `batch`;
// - its weighing's `grossKg`, `tareKg`, `scaleId`, `scaleCode` and `typed`, and any `scaleDoubts`;
// - the lot's `expiry`, and `expired`;
// - `draws`, where nested packages shared it, and the `writeOffs` of a bin that turned out empty;
// - `replaces`, the use that it corrects, or `returnOf`, the use that its negative amount goes back to;
// - `keyed`, where its quantity was entered beside its weight, and `assumed` (plannedUse.js);
// - `closesShort`, where it ends a strict line under its target;
// - `takenAt`, where the material left before the entry was made;
// - `approvedBy` with `approvedFor`, a `reason`, and `late` when the order was already finished;
// - `referred`, the amounts that wait for a supervisor. Until then its own are 0.
import { earliest } from "../time.js";
import { linesAt, needPlace } from "../facts/stock.js";
import { minus, roundQty, total } from "../quantities.js";
import { planDraws, spreadOver } from "../stock/draws.js";
import {
	checkUsable,
	chooseLine,
	isExpired,
	matchingLines,
	placeKey,
	placeOf,
} from "../stock/lines.js";
import { stockRefusals } from "../refusals/stock.js";
import { measure, totalKgOf, weighingOf } from "../weights.js";
import { inEffect, withEntry } from "./order.js";
import { judgedKgPerUnit } from "./targets.js";

const MOST_ROUNDING = 0.002;

/** 0.1.0 did not mark a `keyed` use, but one is further from its weight than rounding explains. */
function wentByWeight({ id, keyed, weightKg, qtyBase }, perUnit) {
	const isTotal = !id;
	return weightKg && !keyed && (isTotal || Math.abs(weightKg / perUnit - qtyBase) < MOST_ROUNDING);
}

/** Whether what these entries booked is their weight, but for rounding. */
export const isRoundingOf = (entries, perUnit) =>
	totalKgOf(entries).div(perUnit).minus(total(entries)).abs().lt(MOST_ROUNDING);

/** What `weightKg` adds to the rounded total of the `weighed` entries, less what they booked. */
export const addedByWeight = (weighed, weightKg, perUnit) =>
	minus(roundQty(totalKgOf(weighed).plus(weightKg).div(perUnit).prec(14)), total(weighed));

function usesOfStockLine(order, place) {
	const key = placeKey(place);
	const isOfLine = (use) => use.productId === place.productId && placeKey(use) === key;
	return inEffect(order.uses).filter(isOfLine);
}

/**
 * The `{qtyBase, weighing}` that a body takes from a stock line, or with `sign` -1 gives back.
 * A weighing books the rounded total of its order and stock line, less what is booked, so that
 * three times 1.4 g make 4 g. It may book 0.
 */
export function measureUse(order, product, place, body, sign = 1) {
	const perUnit = judgedKgPerUnit(product);
	const weighing = perUnit && body.qty == null && weighingOf(body);
	if (!weighing) return measure(product, body);
	const weighed = usesOfStockLine(order, place).filter((use) => wentByWeight(use, perUnit));
	const change = addedByWeight(weighed, sign * weighing.weightKg, perUnit);
	return { qtyBase: Math.max(0, sign * change), weighing };
}

const portionOf = ({ line, qtyBase }) => ({ ...placeOf(line), qtyBase });

/** What the books still have after the draws, but no more than the worker saw: it may be refilled since. */
function writeOffsAfter(draws, lines, mostQty) {
	const left = lines.map((line) => {
		const drawn = draws.find((draw) => draw.line === line)?.qtyBase ?? 0;
		return { ...line, qtyBase: minus(line.qtyBase, drawn) };
	});
	return spreadOver(left, Math.max(0, Math.min(total(left), mostQty))).map(portionOf);
}

const hasAmount = ({ qty, scaleCode, weightKg }) => (qty ?? scaleCode ?? weightKg) != null;

/** Gives the `use` that a body makes, and the `shortfall()` refusal if the books cannot cover it. */
export function planUse(facts, order, body, actor) {
	const { product } = needPlace(facts, body);
	const lines = linesAt(facts, body);
	const stock = chooseLine(product, lines, body);
	const takes = hasAmount(body) || !(body.emptied || body.closesShort);
	const { qtyBase, weighing } = takes ? measureUse(order, product, stock, body) : { qtyBase: 0 };
	const { draws, shortfall } = planDraws(product, lines, body, qtyBase);
	const isUnknown = stock.qtyBase === 0 && usesOfStockLine(order, stock).length === 0;
	if (takes && qtyBase === 0 && isUnknown && !actor.approved) {
		throw stockRefusals.noneThere({ product, line: stock });
	}
	const expiry = earliest(stock.expiry, body.expiry);
	if (takes) checkUsable({ ...stock, expiry }, actor);
	const mostQty = body.seenQty == null ? Infinity : minus(body.seenQty, qtyBase);
	const empties = body.emptied && !shortfall;
	const writeOffs = empties ? writeOffsAfter(draws, matchingLines(lines, stock), mostQty) : [];

	const use = {
		id: actor.entryId,
		...placeOf(stock),
		...(body.lineId && body.lineId !== product.id && { lineId: body.lineId }),
		...(body.batch && { batch: body.batch }),
		qtyBase,
		weightKg: null,
		...weighing,
		...(takes && expiry && { expiry }),
		...(takes && isExpired({ expiry }, actor.at, actor.timeZone) && { expired: true }),
		...(draws.length > 1 && { draws: draws.map(portionOf) }),
		...(body.emptied && { writeOffs }),
		...(weighing && body.qty != null && { keyed: true }),
		...(body.closesShort && { closesShort: true }),
		reversed: false,
	};
	return { use, shortfall };
}

/** A weighing that books 0 still gets a movement, since the lot trace follows those. */
export function movementsOf(order, use, product) {
	const about = { product, orderId: order.id, entryId: use.id, at: use.takenAt ?? use.at };
	const consumes = use.qtyBase !== 0 || use.weightKg > 0;
	const consumption = (draw) => ({
		...about,
		type: "consume",
		qtyBase: draw.qtyBase,
		from: placeOf(draw),
		ref: order.id,
	});
	const writeOff = (loss) => ({
		...about,
		type: "adjust",
		reason: "emptied",
		qtyBase: -loss.qtyBase,
		to: placeOf(loss),
	});
	return [
		...(consumes ? (use.draws ?? [use]).map(consumption) : []),
		...(use.writeOffs ?? []).map(writeOff),
	];
}

/**
 * Uses `{productId, place…, qty, lineId?}` for an order, whatever its state and its guards.
 * Gives the `order` and the `movements`.
 */
export function makeUse(facts, before, body, actor) {
	const { use, shortfall } = planUse(facts, before, body, actor);
	const order = withEntry(before, "uses", use, actor);
	const movements = movementsOf(order, order.uses.at(-1), facts.products.get(use.productId));
	return { order, movements: movements.map((movement) => ({ ...movement, shortfall })) };
}
