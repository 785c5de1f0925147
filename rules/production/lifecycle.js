// The steps of an order: released → accepted → running ↔ paused → completed, or cancelled.
import { linesOfSerial } from "../facts/stock.js";
import { toBaseQty } from "../quantities.js";
import { generalRefusals } from "../refusals/general.js";
import { orderRefusals } from "../refusals/orders.js";
import { stockRefusals } from "../refusals/stock.js";
import { fold } from "../text.js";
import { addDays, dayAt } from "../time.js";
import { isFinished, withEntry } from "./order.js";
import { checkSeenQty } from "./output.js";

export const STEPS = {
	accept: { from: ["released"], to: "accepted" },
	start: { from: ["accepted", "paused"], to: "running" },
	pause: { from: ["running"], to: "paused" },
	complete: { from: ["running", "paused"], to: "completed" },
	cancel: { from: ["released", "accepted", "running", "paused"], to: "cancelled" },
};

/** Why the order's state does not allow a step, or null when it does. */
export function stepRefusal({ status }, step) {
	const { from, to } = STEPS[step];
	if (from.includes(status)) return null;
	if (status === to || step === "accept" || isFinished({ status })) {
		return orderRefusals.alreadyThere(status);
	}
	return status === "released" ? orderRefusals.acceptFirst() : orderRefusals.startFirst();
}

/** Run time and paused time up to the moment `at`. */
export function timesAt(order, at) {
	const since = Math.max(0, Date.parse(at) - Date.parse(order.statusAt));
	return {
		runMs: order.runMs + (order.status === "running" ? since : 0),
		pausedMs: order.pausedMs + (order.status === "paused" ? since : 0),
	};
}

function completion(order, body, { product, workCenter, at, timeZone }) {
	checkSeenQty(order, body.seenQty, product);
	const producedQty =
		body.producedQty == null ? order.producedQty : toBaseQty(product, body.producedQty);
	if (producedQty <= 0) throw orderRefusals.nothingProduced();

	const outputLocationId =
		body.outputLocationId ?? order.outputLocationId ?? workCenter.outputLocationId;
	if (!outputLocationId) throw orderRefusals.outputLocationMissing();

	const serials = body.serials ?? [];
	if (product.tracking !== "serial" && serials.length > 0) {
		throw stockRefusals.serialNotTracked(product);
	}
	if (product.tracking === "serial" && serials.length !== producedQty) {
		throw orderRefusals.serialsMismatch({ producedQty, given: serials.length });
	}
	if (new Set(serials.map(fold)).size < serials.length) {
		throw generalRefusals.listedTwice("A serial");
	}

	const lot = body.lot || order.number;
	const keeps = product.tracking !== "none" && product.shelfLifeDays != null;
	const expiry = keeps ? addDays(dayAt(at, timeZone), product.shelfLifeDays) : null;
	return { producedQty, outputLocationId, lot, serials, expiry };
}

/** A Complete with a quantity, a lot or serials of its own says more than that the order is done. */
const bringsOutput = ({ producedQty, seenQty, lot, serials }) =>
	(producedQty != null && producedQty !== seenQty) || Boolean(lot) || serials?.length > 0;

/**
 * The order after one step. `context` has the actor (`userId`, `at`, `timeZone`), the work center
 * that they were registered at (`registeredAt`), and for Complete the `product` and `workCenter`.
 */
export function takeStep(order, step, body, context) {
	const refusal = stepRefusal(order, step);
	if (refusal?.code === "already_there" && !bringsOutput(body)) refusal.details.moot = true;
	if (refusal) throw refusal;
	if (step === "accept" && context.registeredAt !== order.workCenterId) {
		throw context.registeredAt ? orderRefusals.notAtWorkCenter() : orderRefusals.notRegistered();
	}
	const reason = body.reason || null;
	const next = {
		...order,
		...timesAt(order, context.at),
		...(step === "complete" && completion(order, body, context)),
		status: STEPS[step].to,
		// A late step must not turn the order's clock back.
		statusAt: context.at > order.statusAt || step === "accept" ? context.at : order.statusAt,
		operatorId: step === "cancel" ? order.operatorId : context.userId,
		pauseReason: step === "pause" ? reason : null,
	};
	return withEntry(next, "events", { step, reason }, context);
}

export function checkSerialsAreNew(facts, productId, serials) {
	const twice = serials.find((serial) => linesOfSerial(facts, { productId, serial }).length > 0);
	if (twice) throw stockRefusals.serialInStock(twice);
}

/** The stock that a completed order puts at its output location: a line, or a line a serial. */
export function producedStock(order, product) {
	const stock = {
		productId: order.productId,
		locationId: order.outputLocationId,
		containerId: null,
		lot: product.tracking === "none" ? null : order.lot,
		expiry: order.expiry,
	};
	if (product.tracking !== "serial")
		return [{ ...stock, serial: null, qtyBase: order.producedQty }];
	return order.serials.map((serial) => ({ ...stock, serial, qtyBase: 1 }));
}
