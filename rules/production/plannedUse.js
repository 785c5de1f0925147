// Material that is booked as planned, with nobody scanning it: an automatic line whenever output is
// stored, and any line when the worker says so at Complete. Such a use is marked `assumed`.
import { locationIdOf, putMovements } from "../facts/stock.js";
import { draftOf, productsIn } from "../facts/view.js";
import { minus, total } from "../quantities.js";
import { outcomeOf } from "../refusal.js";
import { orderRefusals } from "../refusals/orders.js";
import { spreadOver } from "../stock/draws.js";
import { isSuggestable, placeKey, placeOf } from "../stock/lines.js";
import { ascending, fold } from "../text.js";
import { findUse, returnPart, withUseChanged } from "./corrections.js";
import { inEffect, madeQtyOf } from "./order.js";
import { lineIdOf } from "./recipe.js";
import { unusedQty } from "./targets.js";
import { makeUse } from "./uses.js";

export const unusedForOutput = (facts, order, line) =>
	unusedQty(order, line, productsIn(facts), madeQtyOf(order));

/** Further under its share than the line's tolerance allows. */
export function isShortForOutput(facts, order, line) {
	const shareQty = unusedForOutput(facts, { ...order, uses: [] }, line);
	return unusedForOutput(facts, order, line) > (shareQty * line.tolerancePct) / 100;
}

const isOfLine = (line) => (use) => (use.lineId ?? use.productId) === lineIdOf(line);

/** A correction also follows the lines that were used as planned at Complete. */
export const plannedLines = (order, { useAsPlanned, reason }) =>
	order.components.filter(
		(line) =>
			line.automatic ||
			useAsPlanned ||
			(reason && order.uses.some((use) => use.assumed && isOfLine(line)(use))),
	);

const loosePackedOldest = (a, b) =>
	Boolean(a.containerId) - Boolean(b.containerId) ||
	ascending(a.receivedAt, b.receivedAt) ||
	ascending(placeKey(a), placeKey(b));

/** The stock lines of one lot at one location: the supply location, or else the product's only one. */
function sourceLines(facts, order, product, actor) {
	const supplyId = facts.workCenters.get(order.workCenterId)?.supplyLocationId;
	const usable = facts.stockLines
		.by("product", product.id)
		.filter((line) => isSuggestable(line, actor))
		.filter((line) => !supplyId || locationIdOf(facts, line) === supplyId)
		.sort(loosePackedOldest);
	const keyOf = (line) =>
		`${locationIdOf(facts, line)};${fold(line.serial ?? line.lot)}`.slice(0, 200);
	const sources = new Map(usable.map((line) => [keyOf(line), line]));
	if (sources.size <= 1) return usable;
	if (product.tracking === "serial") throw orderRefusals.plannedNeedsSerials(product);
	if (sources.has(actor.reading)) return usable.filter((line) => keyOf(line) === actor.reading);
	const choices = [...sources].map(([key, line]) => {
		const place = facts.locations.get(locationIdOf(facts, line))?.code;
		return { key, lot: line.lot, place };
	});
	throw orderRefusals.plannedNeedsChoice({ product, choices });
}

/** Where stock that the books lack is booked as found: beside the rest, or where the order last took it. */
function placeForMissing(facts, order, product, lines) {
	const known = lines[0] ?? order.uses.findLast(({ productId }) => productId === product.id);
	const locationId = facts.workCenters.get(order.workCenterId)?.supplyLocationId;
	if (product.tracking === "serial") return null;
	if (known) return placeOf(known);
	return locationId && product.tracking === "none" ? { productId: product.id, locationId } : null;
}

/**
 * Takes what is unused of one line, as far as it is there. Gives the `order`, the `movements`, and a
 * `refusal` for what it could not take. With `findsMissing`, the books need not have it.
 * What was unused at a produced quantity of `settledQty` stays so.
 */
export function takeLine(facts, before, line, actor, { findsMissing = false, settledQty } = {}) {
	const leftQty =
		settledQty == null ? 0 : unusedForOutput(facts, { ...before, producedQty: settledQty }, line);
	const qty = minus(unusedForOutput(facts, before, line), leftQty);
	const product = productsIn(facts)(line.productId);
	const taken = { order: before, movements: [] };
	if (qty <= 0) return taken;
	if (line.strict && !findsMissing) {
		const isShort = isShortForOutput(facts, before, line);
		return { ...taken, refusal: isShort && orderRefusals.plannedNeedsWeighing(product) };
	}
	const { value: lines, refusal } = outcomeOf(() => sourceLines(facts, before, product, actor));
	if (refusal) return { ...taken, refusal };

	const draws = spreadOver(lines, qty);
	const missingQty = minus(qty, total(draws));
	const elsewhere =
		findsMissing && missingQty > 0 && placeForMissing(facts, before, product, lines);
	if (elsewhere) draws.push({ line: elsewhere, qtyBase: missingQty });
	for (const [index, draw] of draws.entries()) {
		const body = { ...placeOf(draw.line), qty: draw.qtyBase, lineId: lineIdOf(line) };
		const entryId = `${actor.entryId}-${index}`;
		const { order, movements } = makeUse(facts, taken.order, body, { ...actor, entryId });
		taken.order = withUseChanged(order, { ...order.uses.at(-1), assumed: true });
		taken.movements.push(...movements);
	}
	if (missingQty === 0 || elsewhere) return taken;
	return { ...taken, refusal: orderRefusals.plannedShort({ product, missingQty }) };
}

/** It never blocks the output: what it could not take is `referred`, as `{id, lineId, refusal}`. */
export function takeAsPlanned(facts, before, body, actor) {
	const all = { order: before, movements: [], referred: [] };
	const draft = draftOf(facts);
	for (const line of plannedLines(before, body)) {
		const id = `${actor.entryId}-${before.components.indexOf(line)}`;
		const own = { ...actor, entryId: id, reading: null };
		const { order, movements, refusal } = takeLine(draft, all.order, line, own, {
			settledQty: body.settledQty,
		});
		// A product can stand on several lines.
		putMovements(draft, movements);
		all.order = order;
		all.movements.push(...movements);
		if (refusal) all.referred.push({ id: `${id}-rest`, lineId: lineIdOf(line), refusal });
	}
	return all;
}

/** What is left of each assumed use of a line, newest first. */
function assumedUses(order, line) {
	const uses = inEffect(order.uses).filter(isOfLine(line));
	const returned = (use) => uses.filter(({ returnOf }) => returnOf === use.id);
	return uses
		.filter(({ assumed, id }) => assumed && id)
		.map((use) => ({ use, qtyBase: total([use, ...returned(use)]) }))
		.reverse();
}

/** When output turns out to be less, what was assumed for the difference never left its place. */
export function returnAssumed(facts, before, { reason }, actor, lines = before.components) {
	const all = { order: before, movements: [] };
	for (const line of lines) {
		const assumed = assumedUses(all.order, line);
		if (assumed.length === 0) continue;
		const ids = new Set(assumed.map(({ use }) => use.id));
		const scanned = all.order.uses.filter(({ id, returnOf }) => !ids.has(returnOf ?? id));
		const dueQty = unusedForOutput(facts, { ...all.order, uses: scanned }, line);
		for (const draw of spreadOver(assumed, Math.max(0, minus(total(assumed), dueQty)))) {
			const { id, at } = draw.line.use;
			const own = { ...actor, entryId: `${actor.entryId}-return-${all.movements.length}` };
			const back = returnPart(facts, all.order, id, { qty: draw.qtyBase, reason }, own);
			all.order = back.order;
			all.movements.push(...back.movements.map((one) => ({ ...one, at, datedLike: id })));
		}
	}
	return all;
}

/** A deduction that syncs late was already part of what a colleague has since used as planned. */
export function withLateUse(facts, { order, movements }, actor) {
	const use = findUse(order, actor.entryId);
	const line = use && order.components.find((one) => isOfLine(one)(use));
	const assumedSince = line && assumedUses(order, line).some((one) => one.use.at > use.at);
	if (!assumedSince) return { order, movements };
	const back = returnAssumed(facts, order, {}, actor, [line]);
	return { order: back.order, movements: [...back.movements, ...movements] };
}
