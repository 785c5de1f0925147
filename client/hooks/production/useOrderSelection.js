// The orders that are chosen for a bulk action, and the taking of that action.
import { useCallback, useMemo, useState } from "react";
import { stepOrders } from "../../../rules/actions/orders";
import { plural } from "../../../rules/text";
import { STEPS_TAKEN } from "../../../rules/production/wording";

import { notTakenIn } from "../../services/production/material";
import { actorNow, perform } from "../../src/stores/workStore";
import { useView } from "../queue/useWork";

const NOTHING = new Set();

/** `onDone` is called after each bulk action. */
export function useOrderSelection(onDone) {
	const table = useView((view) => view.orders);
	const [ids, setIds] = useState(null);
	const [report, setReport] = useState(null);
	const orders = useMemo(
		() => [...(ids ?? [])].map((id) => table.get(id)).filter(Boolean),
		[ids, table],
	);

	const mark = useCallback(
		(marked, isOn) =>
			setIds((before) => {
				const after = new Set(before);
				for (const id of marked) after[isOn ? "add" : "delete"](id);
				return after;
			}),
		[],
	);

	/**
	 * Queues the step for the orders that allow it, and reports the others. All stay selected for the
	 * next step, until they are completed. `onQueued` gets the body that was queued.
	 */
	async function act(view, action, details, onQueued) {
		const chosen = { action, orderIds: orders.map(({ id }) => id), ...details };
		const actor = { ...actorNow(), entryId: "preview" };
		const refused = stepOrders.decide(view, { body: chosen }, actor).skipped;
		const skipped = new Set(refused.map(({ id }) => id));
		const orderIds = chosen.orderIds.filter((id) => !skipped.has(id));
		if (orderIds.length === 0) throw refused[0].refusal;
		const { body, decision } = await perform(stepOrders, {}, { ...chosen, orderIds });
		onQueued?.(body);

		const done = `${STEPS_TAKEN[action]} ${plural(orderIds.length, "order")}`;
		if (action === "complete") setIds(skipped.size > 0 ? skipped : null);
		onDone();
		const notTaken = notTakenIn(view, decision);
		if (skipped.size + notTaken.length === 0) return done;
		const reasons = refused.map(({ id, refusal }) => ({
			id,
			name: table.get(id).number,
			message: refusal.message,
		}));
		setReport({
			title:
				skipped.size > 0 ? `${done}, skipped ${skipped.size}` : `${done}, without some material`,
			skipped: [...reasons, ...notTaken],
		});
	}

	return {
		isOn: ids !== null,
		ids: ids ?? NOTHING,
		orders,
		mark,
		act,
		report,
		begin: () => setIds(NOTHING),
		end: () => setIds(null),
		closeReport: () => setReport(null),
	};
}
