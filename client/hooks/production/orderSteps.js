// Steps on one order, as a tap or a scan takes them. Each gives the message to show.
import { ORDER_STEPS } from "../../../rules/actions/orders";
import { output } from "../../../rules/actions/output";
import { STEPS_TAKEN } from "../../../rules/production/wording";
import { draftWith } from "../../services/production/completionDraft";
import { perform, useWorkStore } from "../../src/stores/workStore";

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

export const draftCompletion = (order, fields) =>
	useWorkStore.setState(({ completionDrafts: drafts }) => ({
		completionDrafts: { ...drafts, [order.id]: draftWith(order, drafts[order.id], fields) },
	}));
