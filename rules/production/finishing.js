// Complete and Cancel. Both store whatever output is left.
import { orderRefusals } from "../refusals/orders.js";
import { sameText } from "../text.js";
import { approverOf } from "./components.js";
import { isAfterFinish, isOvertaken, stepRefusal, withLateStep, withStep } from "./lifecycle.js";
import { isFinished } from "./order.js";
import { bookOutput, entryForTotal, productMadeBy } from "./output.js";
import { unusedForOutput } from "./plannedUse.js";
import { remainderOf } from "./remainder.js";
import { strictLinesLeftShort } from "./strictLines.js";

/** The place of the rest becomes the order's, so that late output follows it there. */
function storeTheRest(facts, before, entry, body, actor) {
	const outcome = bookOutput(facts, before, { entry, storeQty: "all" }, body, actor);
	if (isFinished(before)) return outcome;
	const rest = outcome.order.storedQty > before.storedQty && outcome.order.outputs.at(-1);
	const outputLocationId = rest?.locationId ?? body.outputLocationId ?? before.outputLocationId;
	return { ...outcome, order: { ...outcome.order, outputLocationId } };
}

const typesTotal = (order, { producedQty, seenQty }) =>
	producedQty != null && producedQty !== (seenQty ?? order.producedQty);

/** Output that the worker saw may itself still wait for a supervisor. */
const hasUnused = (facts, order, { seenQty }) =>
	seenQty > order.producedQty ||
	order.components.some((line) => unusedForOutput(facts, order, line) > 0);

/** Whether a Complete says more than that the order is done. */
const bringsWork = (facts, order, body, actor) =>
	typesTotal(order, body) ||
	body.serials?.some((serial) => !order.serials.some((own) => sameText(own, serial))) ||
	(body.useAsPlanned && hasUnused(facts, order, body)) ||
	(body.remainder && remainderOf(facts, order, actor) !== null);

/** A colleague finished it first. That is no failure, unless the two disagree about the goods. */
function checkSecondComplete(facts, order, body, actor) {
	if (bringsWork(facts, order, body, actor)) {
		if (actor.approved || !isAfterFinish(order, actor)) return;
		throw orderRefusals.alreadyThere(order.status);
	}
	const differs = (name) => body[name] && order[name] && !sameText(body[name], order[name]);
	const moot = Boolean(actor.approved) || !["lot", "outputLocationId"].some(differs);
	throw orderRefusals.alreadyThere(order.status, { moot });
}

/**
 * Gives `{order, movements, referred}` and any `remainder`. A Complete that later steps have
 * overtaken still books its output, and leaves the state alone.
 */
export function complete(facts, before, body, actor) {
	const wasFinished = isFinished(before);
	if (wasFinished) checkSecondComplete(facts, before, body, actor);
	const refusal = !wasFinished && !actor.approved && stepRefusal(before, "complete");
	if (refusal) throw refusal;

	const total = wasFinished && !typesTotal(before, body) ? {} : body;
	const entry = entryForTotal(before, productMadeBy(facts, before), total, actor);
	if (!wasFinished && (entry.totalQty ?? before.producedQty) <= 0) {
		throw orderRefusals.nothingProduced(null, { moot: Boolean(actor.approved) });
	}
	const outcome = storeTheRest(facts, before, entry, body, actor);
	const staysOpen = !wasFinished && !actor.approved && isOvertaken(before, actor);
	const remainder = body.remainder && !staysOpen && remainderOf(facts, outcome.order, actor);
	const details = remainder ? { remainder: remainder.number } : {};
	const step = wasFinished || staysOpen ? withLateStep : withStep;
	const endsUnapproved = step === withStep && !approverOf(actor);
	const short = endsUnapproved ? strictLinesLeftShort(facts, outcome, actor) : [];
	const order = step(outcome.order, "complete", details, actor);
	return { ...outcome, order, referred: [...outcome.referred, ...short], remainder };
}

/** A supervisor has to hear that their Cancel came too late, so it is refused. */
export function cancel(facts, before, { reason, ...body }, actor) {
	if (before.status === "completed" && !actor.approved)
		throw orderRefusals.alreadyThere(before.status);
	const refusal = stepRefusal(before, "cancel");
	if (refusal) throw refusal;
	if (!actor.approved && isOvertaken(before, actor)) throw orderRefusals.workWentOn();
	const outcome = storeTheRest(facts, before, { qtyBase: 0 }, body, actor);
	return {
		...outcome,
		order: withStep(outcome.order, "cancel", { reason: reason || null }, actor),
	};
}
