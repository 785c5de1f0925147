// Steps on one order, as a tap or a scan takes them. Each gives the message to show.
import { ORDER_STEPS } from "../../../rules/actions/orders";
import { output } from "../../../rules/actions/output";
import { STEPS_TAKEN } from "../../../rules/production/wording";
import { amountText } from "../../../rules/wording";
import { notTakenIn } from "../../services/production/material";
import { currentView, perform } from "../../src/stores/workStore";

export async function stepOrder(order, step, body) {
	await perform(ORDER_STEPS[step], { id: order.id }, body);
	return `${STEPS_TAKEN[step]} ${order.number}`;
}

/** A released order is accepted on the way, and both steps are recorded. */
export async function acceptAndStart(order) {
	if (order.status === "released") await stepOrder(order, "accept");
	return stepOrder(order, "start");
}

export async function placeOutput(order, location) {
	await perform(output, { id: order.id }, { outputLocationId: location.id });
	return `The output goes to ${location.code}`;
}

export async function recordProduced(order, body) {
	const { decision } = await perform(output, { id: order.id }, body);
	const product = currentView().products.get(order.productId);
	return `Produced ${amountText(product, decision.records.orders[0].producedQty)}`;
}

/** Performs an action that stores output, and `open`s a report of the material that it could not take. */
export async function performStoring(definition, order, body, open) {
	const action = await perform(definition, { id: order.id }, body);
	const skipped = notTakenIn(currentView(), action.decision);
	if (skipped.length > 0) open("notTaken", { skipped });
	return action;
}
