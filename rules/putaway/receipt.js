// A receipt's lines: a supervisor's changes to them, and storing them.
import { lineOf, traceLines } from "../documents.js";
import { checkAboveZero, toBaseQty } from "../quantities.js";
import { refusalOf } from "../refusal.js";
import { stockRefusals } from "../refusals/stock.js";
import { warehouseRefusals } from "../refusals/warehouse.js";
import { hasRole } from "../roles.js";
import { checkTracking } from "../stock/lines.js";

const NOT_STORED = { status: "pending", storedLocationId: null, storedAt: null, storedBy: null };

export const isPending = ({ status }) => status === "pending";

export const receiptStatus = (lines) => (lines.some(isPending) ? "pending" : "stored");

export function plannedLine(given, product) {
	const line = {
		productId: product.id,
		qtyBase: checkAboveZero(toBaseQty(product, given.qtyBase)),
		lot: given.lot || null,
		serial: given.serial || null,
		expiry: given.expiry ?? null,
		targetLocationId: given.targetLocationId,
	};
	checkTracking(product, line, line.qtyBase);
	if (line.expiry && !line.lot) throw stockRefusals.expiryNeedsLot(product);
	return { id: given.id, ...line };
}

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

function storedLine(line, locationId, context) {
	const { productOf, locationOf, serialInStock, roles, userId, sentBy, at } = context;
	if (!isPending(line)) throw warehouseRefusals.alreadyStored({ product: productOf(line), line });
	if (locationId !== line.targetLocationId && !hasRole(roles, "supervisor")) {
		const [given, wanted] = [locationId, line.targetLocationId].map((id) => locationOf(id).code);
		throw warehouseRefusals.offTarget({ given, wanted });
	}
	checkTracking(productOf(line), line, line.qtyBase);
	if (line.serial && serialInStock(line)) throw stockRefusals.serialInStock(line.serial);
	return {
		...line,
		status: "stored",
		storedLocationId: locationId,
		storedAt: at,
		storedBy: userId,
		...(sentBy && { sentBy }),
	};
}

/**
 * Stores each of the lines that may go to the location. `context` adds `productOf(line)`,
 * `locationOf(id)` and `serialInStock(line)`.
 * Gives the `receipt`, the `stored` lines, and the others as `refused: [{id, refusal}]`.
 */
export function storeLines(receipt, lineIds, locationId, context) {
	const [stored, refused] = [new Map(), []];
	for (const id of new Set(lineIds)) {
		const refusal = refusalOf(() =>
			stored.set(id, storedLine(lineOf(receipt, id), locationId, context)),
		);
		if (refusal) refused.push({ id, refusal });
	}
	const lines = receipt.lines.map((line) => stored.get(line.id) ?? line);
	return {
		receipt: { ...receipt, lines, status: receiptStatus(lines) },
		stored: [...stored.values()],
		refused,
	};
}

/** What a stored line brings into stock, and where. */
export function arrivalOf({ productId, storedLocationId, lot, serial, qtyBase, expiry }) {
	return { qtyBase, expiry, to: { productId, locationId: storedLocationId, lot, serial } };
}
