// Picking part or all of a line, and closing one short.
import { checkSameProduct, knownLine, lineOf, linesWith } from "../documents.js";
import { planDraws } from "../stock/draws.js";
import { checkAboveZero, plus, toBaseQty } from "../quantities.js";
import { warehouseRefusals } from "../refusals/warehouse.js";
import { checkUsable } from "../stock/lines.js";
import { sameText } from "../text.js";
import { leftToPick, pickStatus } from "./order.js";

function withLine(order, changed) {
	const lines = linesWith(order, changed);
	return { ...order, lines, status: pickStatus(lines) };
}

/** What taking `stock` would replace, as "lot L1" or "serial S1". Null if it is what was suggested. */
export function replacedBy(stock, { suggestedLot, suggestedSerial }) {
	const [kind, suggested] = stock.serial ? ["serial", suggestedSerial] : ["lot", suggestedLot];
	return suggested && !sameText(stock[kind], suggested) ? `${kind} ${suggested}` : null;
}

export function checkNotPicked(order, { productId, serial }) {
	const holdsIt = (line) =>
		line.productId === productId && line.picks.some((pick) => sameText(pick.serial, serial));
	if (serial && order.lines.some(holdsIt)) throw warehouseRefusals.serialPicked(serial);
}

/** A line that names its location, `planned`, is picked nowhere else. */
export function checkPickLocation(location, planned) {
	if (!planned || planned.id === location.id) return;
	throw warehouseRefusals.wrongLocation({ given: location.code, wanted: planned.code });
}

export function checkStandsAt(container, location) {
	if (container.locationId === location.id) return;
	throw warehouseRefusals.notThere({ what: container.code, where: location.code });
}

/** What the order asked for binds a picker. Goods that have left all the same are a supervisor's to book. */
function checkAsOrdered(line, { location, container, qtyBase }, { product, locationOf, at }) {
	const left = leftToPick(line);
	if (left === 0) throw warehouseRefusals.linePicked(product);
	// Goods that were taken before someone else closed the line have left the shelf all the same.
	if (line.closedAt && at >= line.closedAt) throw warehouseRefusals.lineClosed(product);
	checkPickLocation(location, locationOf(line.locationId));
	if (container) checkStandsAt(container, location);
	if (qtyBase > left) throw warehouseRefusals.beyondLine({ product, left });
}

/** A removed line comes back for what was picked on it, and asks for no more. */
function lineToBook(order, id, { product, qtyBase }) {
	const line = order.lines.find((other) => other.id === id);
	const unpicked = { productId: product.id, locationId: null, pickedQty: 0, picks: [] };
	return line ?? { id, ...unpicked, ...knownLine(order, id), qtyBase };
}

function pickPart(order, lineId, body, context) {
	const { product, productOf, locationOf, holderOf, userId, sentBy, at, approved } = context;
	const { container, lines } = holderOf(body);
	const location = locationOf(body.locationId);
	const qtyBase = checkAboveZero(toBaseQty(product, body.qty));
	const line = approved ? lineToBook(order, lineId, { product, qtyBase }) : lineOf(order, lineId);
	const wanted = { ...body, productId: product.id };
	checkSameProduct(line, product, productOf);
	checkNotPicked(order, wanted);
	if (!approved) checkAsOrdered(line, { location, container, qtyBase }, context);
	const { line: stock, draws, shortfall } = planDraws(product, lines, wanted, qtyBase);
	checkUsable(stock, context);

	const pick = {
		locationId: location.id,
		containerId: stock.containerId,
		lot: stock.lot,
		serial: stock.serial,
		qtyBase,
		suggestedLot: body.suggestedLot || null,
		suggestedSerial: body.suggestedSerial || null,
		substituted: replacedBy(stock, body) !== null,
		userId,
		...(sentBy && { sentBy }),
		at,
	};
	const picked = {
		...line,
		pickedQty: plus(line.pickedQty, qtyBase),
		picks: [...line.picks, pick],
	};
	return { order: withLine(order, picked), pick, draws, shortfall };
}

/**
 * Judges a pick in `parts`, each of one lot or serial. `context` adds the `product`, `productOf(line)`,
 * `locationOf(id)`, and `holderOf(part)`: its `container` as it stood, and the stock `lines` there.
 * Gives the order, and for each part its `pick` with the `draws` and `shortfall` for the ledger.
 */
export function pickLine(before, lineId, parts, context) {
	let order = before;
	const taken = parts.map((part) => {
		const { order: next, ...outcome } = pickPart(order, lineId, part, context);
		order = next;
		return outcome;
	});
	return { order, taken };
}

/** Ends a line with less than its quantity. No stock moves. `locationId` is where it fell short. */
export function closeShort(order, lineId, { locationId = null }, { product, userId, at }) {
	const line = lineOf(order, lineId);
	if (leftToPick(line) === 0) throw warehouseRefusals.linePicked(product, { moot: true });
	if (line.closedAt) throw warehouseRefusals.lineClosed(product, { moot: true });
	return withLine(order, { ...line, closedAt: at, closedBy: userId, closedLocationId: locationId });
}
