// The orders that are chosen for a bulk action, and the taking of that action.
import { useCallback, useMemo, useState } from "react";
import { stepOrders } from "../../../rules/actions/orders";
import { plural } from "../../../rules/text";
import { STEPS_TAKEN } from "../../../rules/production/wording";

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

	/** Queues the step for the orders that allow it. The others stay selected, and are reported. */
	async function act(view, action, details) {
		const chosen = { action, orderIds: orders.map(({ id }) => id), ...details };
		const refused = stepOrders.decide(view, { body: chosen }, actorNow()).skipped;
		const skipped = new Set(refused.map(({ id }) => id));
		const orderIds = chosen.orderIds.filter((id) => !skipped.has(id));
		if (orderIds.length === 0) throw refused[0].refusal;
		await perform(stepOrders, {}, { ...chosen, orderIds });

		const done = `${STEPS_TAKEN[action]} ${plural(orderIds.length, "order")}`;
		setIds(skipped.size > 0 ? skipped : null);
		onDone();
		if (skipped.size === 0) return done;
		setReport({
			title: `${done}, skipped ${skipped.size}`,
			skipped: refused.map(({ id, refusal }) => ({
				id,
				name: table.get(id).number,
				message: refusal.message,
			})),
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
