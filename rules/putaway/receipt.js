// A receipt's lines: a supervisor's changes to them, and storing them.
import { checkSameProduct, knownLine, lineOf, linesWith, traceLines } from "../documents.js";
import { checkAboveZero, toBaseQty } from "../quantities.js";

import { stockRefusals } from "../refusals/stock.js";
import { warehouseRefusals } from "../refusals/warehouse.js";
import { hasRole } from "../roles.js";
import { checkTracking } from "../stock/lines.js";
import { sameText } from "../text.js";

const NOT_STORED = { status: "pending", storedLocationId: null, storedAt: null, storedBy: null };

export const isPending = ({ status }) => status === "pending";

export const receiptStatus = (lines) => (lines.some(isPending) ? "pending" : "stored");

/** Goods as they can enter stock: `{productId, qtyBase, lot, serial, expiry}`. */
export function checkGoods(given, product) {
	const goods = {
		productId: product.id,
		qtyBase: checkAboveZero(toBaseQty(product, given.qtyBase)),
		lot: given.lot || null,
		serial: given.serial || null,
		expiry: given.expiry ?? null,
	};
	checkTracking(product, goods, goods.qtyBase);
	if (goods.expiry && !goods.lot) throw stockRefusals.expiryNeedsLot(product);
	return goods;
}

export const plannedLine = (given, product) => ({
	id: given.id,
	...checkGoods(given, product),
	targetLocationId: given.targetLocationId,
});

const samePlan = (line, old) =>
	Object.keys(line).every((name) => name === "id" || line[name] === old[name]);

/** The lines after an edit. A stored line is in stock, so it stays as it is. */
export function reviseReceiptLines(before, edited, { productOf, newId }) {
	const planned = edited.map((given) => plannedLine(given, productOf(given)));
	const { earlier, dropped } = traceLines(before, planned, samePlan);
	const changed = earlier.filter((old, index) => old && !samePlan(planned[index], old));
	const fixed = [...dropped, ...changed].find((line) => !isPending(line));
	if (fixed) throw warehouseRefusals.storedLineFixed({ product: productOf(fixed), line: fixed });
	return planned.map(({ id, ...line }, index) => ({
		...(earlier[index] ?? { id: newId(), ...NOT_STORED }),
		...line,
	}));
}

/** What came: what the handler confirmed, and for the rest what the line says. */
export function confirmedGoods(line = {}, confirmed) {
	const lot = confirmed.lot || line.lot || null;
	return {
		productId: confirmed.productId ?? line.productId,
		qtyBase: confirmed.qtyBase ?? line.qtyBase,
		lot,
		serial: confirmed.serial || line.serial || null,
		// The line's date is that of the line's lot.
		expiry: confirmed.expiry ?? (sameText(lot, line.lot) ? (line.expiry ?? null) : null),
	};
}

/** What a stored line brought into stock. A pending one gives what is expected. */
export const goodsOf = (line) =>
	line.storedQty == null
		? confirmedGoods(line, {})
		: {
				productId: line.productId,
				qtyBase: line.storedQty,
				lot: line.storedLot,
				serial: line.storedSerial,
				expiry: line.storedExpiry,
			};

/** The fields in which these goods are not what their line expects. */
export const differences = (line, goods) =>
	["qtyBase", "lot", "serial", "expiry"].filter(
		(name) => !sameText(String(line[name] ?? ""), String(goods[name] ?? "")),
	);

function lineToStore(receipt, lineId, { productOf }) {
	const line = lineOf(receipt, lineId);
	if (isPending(line)) return line;
	throw warehouseRefusals.alreadyStored({ product: productOf(line), line: goodsOf(line) });
}

/** A line that is stored already may hold these very goods, and `reading` has to say. */
function checkMoreCame(line, goods, { productOf, reading }) {
	const stored = goodsOf(line);
	const isAlike = sameText(stored.lot, goods.lot) && sameText(stored.serial, goods.serial);
	if (!isAlike || reading === "add") return;
	const facts = { product: productOf(line), line: stored, qtyBase: goods.qtyBase };
	throw reading === "same"
		? warehouseRefusals.alreadyStored(facts, { moot: true })
		: warehouseRefusals.storedSince(facts);
}

/** Goods whose line is gone, or that came on top of a stored one, get an `unplanned` line. */
function lineToBook(receipt, lineId, planned, context) {
	const line = receipt.lines.find(({ id }) => id === lineId);
	if (line && isPending(line)) return line;
	if (line) checkMoreCame(line, planned, context);
	const { entryId } = context;
	return { ...planned, id: `${lineId}-${entryId}`.toLowerCase(), unplanned: true };
}

/**
 * Stores a line at the body's location. `context` adds `productOf(line)`, `locationOf(id)` and
 * `serialInStock(goods)`. Gives the `receipt`, and the `goods` that enter stock.
 */
export function storeGoods(receipt, lineId, body, context) {
	const { productOf, locationOf, serialInStock, roles, userId, sentBy, at, approved } = context;
	const { locationId } = body;
	const known = knownLine(receipt, lineId);
	const isSpelledOut = approved && body.productId && body.qtyBase;
	const expected =
		approved && (known || isSpelledOut) ? known : lineToStore(receipt, lineId, context);
	const confirmed = confirmedGoods(expected, body);
	const product = productOf(confirmed);
	if (expected) checkSameProduct(expected, product, productOf);
	const goods = checkGoods(confirmed, product);
	const line = approved
		? lineToBook(receipt, lineId, { ...goods, targetLocationId: locationId }, context)
		: expected;
	if (locationId !== line.targetLocationId && !hasRole(roles, "supervisor")) {
		const [given, wanted] = [locationId, line.targetLocationId].map((id) => locationOf(id).code);
		throw warehouseRefusals.offTarget({ given, wanted });
	}
	// Booked late, it may be in stock because a count has found it since. The ledger can tell.
	if (goods.serial && !approved && serialInStock(goods))
		throw stockRefusals.serialInStock(goods.serial);

	const lines = linesWith(receipt, {
		...line,
		status: "stored",
		storedLocationId: locationId,
		storedQty: goods.qtyBase,
		storedLot: goods.lot,
		storedSerial: goods.serial,
		storedExpiry: goods.expiry,
		storedAt: at,
		storedBy: userId,
		...(sentBy && { sentBy }),
	});
	return { receipt: { ...receipt, lines, status: receiptStatus(lines) }, goods };
}
