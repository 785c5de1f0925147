// The steps of an order: released → accepted → running ↔ paused → completed, or cancelled.
import { orderRefusals } from "../refusals/orders.js";
import { isAfter, isOrderUnknown, momentOf } from "../stock/moments.js";
import { isFinished, withEntry } from "./order.js";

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
		return orderRefusals.alreadyThere(status, { moot: true });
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

const lastStepMoment = (order) => order.statusMoment ?? { at: order.statusAt };
const momentOfActor = ({ moment, at }) => moment ?? { at };

/** Work that was done before the order was finished is ordinary work, however late it syncs. */
export const isAfterFinish = (order, actor) =>
	isFinished(order) && !isAfter(lastStepMoment(order), momentOfActor(actor));

/** Whether the order has been started, paused or finished since this step was taken. */
export function isOvertaken(order, actor) {
	if (order.status === "released" || order.status === "accepted") return false;
	const last = lastStepMoment(order);
	const own = momentOfActor(actor);
	// Whatever a device's clock did, one worker's steps arrive in their order.
	if (isOrderUnknown(last, own, actor.now)) return order.operatorId !== actor.userId;
	return isAfter(last, own);
}

/** A step that came too late to change the state still shows in the timeline. */
export const withLateStep = (order, step, details, actor) =>
	withEntry(order, "events", { step, reason: null, ...details, late: true }, actor);

/** The order in the state that a step leads to. The step that ends a pause says how long it was. */
export function withStep(order, step, { reason = null, ...details }, actor) {
	const times = timesAt(order, actor.at);
	const pause = order.status === "paused" && {
		pausedMs: times.pausedMs - order.pausedMs,
		pauseReason: order.pauseReason,
	};
	const next = {
		...order,
		...times,
		status: STEPS[step].to,
		// A wrong clock must not turn the order's own clock back.
		statusAt: actor.at > order.statusAt || step === "accept" ? actor.at : order.statusAt,
		statusMoment: momentOf(momentOfActor(actor)),
		operatorId: step === "cancel" ? order.operatorId : actor.userId,
		pauseReason: step === "pause" ? reason : null,
	};
	return withEntry(next, "events", { step, reason, ...details, ...pause }, actor);
}

/** Accepts, starts or pauses. `actor.registeredAt` is the work center that they were registered at. */
export function takeStep(order, step, body, actor) {
	const details = { reason: body.reason || null };
	if (step !== "accept" && isOvertaken(order, actor)) {
		return withLateStep(order, step, details, actor);
	}
	const refusal = stepRefusal(order, step);
	if (refusal) throw refusal;
	if (step === "accept" && actor.registeredAt !== order.workCenterId) {
		throw actor.registeredAt ? orderRefusals.notAtWorkCenter() : orderRefusals.notRegistered();
	}
	return withStep(order, step, details, actor);
}
