// A picking order's lines and state, and a supervisor's changes to them.
import { traceLines } from "../documents.js";
import { checkAboveZero, minus, toBaseQty } from "../quantities.js";
import { stockRefusals } from "../refusals/stock.js";
import { warehouseRefusals } from "../refusals/warehouse.js";

/** A supervisor may have booked more than the line asked for. */
export const leftToPick = (line) => Math.max(0, minus(line.qtyBase, line.pickedQty));

export const isOpenLine = (line) => !line.closedAt && line.pickedQty < line.qtyBase;

/** What a line that was closed short did not get. */
export const shortQty = (line) => (line.closedAt ? leftToPick(line) : 0);

export function pickStatus(lines) {
	if (!lines.some(isOpenLine)) return "done";
	return lines.some((line) => line.pickedQty > 0 || line.closedAt) ? "in_progress" : "open";
}

/** The lines after an edit. What was picked stays, and a new quantity reopens a closed line. */
export function revisePickLines(before, edited, { productOf, newId }) {
	const { earlier, dropped } = traceLines(
		before,
		edited,
		(line, old) => line.qtyBase === old.qtyBase && (line.locationId ?? null) === old.locationId,
	);
	function checkCovers(line, qtyBase) {
		if (qtyBase >= Math.min(line.pickedQty, line.qtyBase ?? 0)) return;
		throw warehouseRefusals.pickedLineFixed({ product: productOf(line), line });
	}
	for (const line of dropped) checkCovers(line, 0);

	return edited.map((given, index) => {
		const old = earlier[index] ?? { id: newId(), pickedQty: 0, picks: [] };
		const qtyBase = checkAboveZero(toBaseQty(productOf(given), given.qtyBase));
		if (productOf(given).tracking === "serial" && !Number.isInteger(qtyBase)) {
			throw stockRefusals.serialQuantity();
		}
		checkCovers(old, qtyBase);
		return {
			...old,
			productId: given.productId,
			qtyBase,
			locationId: given.locationId ?? null,
			...(qtyBase !== old.qtyBase && { closedAt: null, closedBy: null, closedLocationId: null }),
		};
	});
}
