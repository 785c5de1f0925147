// This user's drafts of Complete (services/production/completionDraft.js).
import { isFinished } from "../../../rules/production/order";
import { changedDraft, draftFor } from "../../services/production/completionDraft";
import { useDraftStore } from "../../src/stores/draftStore";
import { useWorkStore } from "../../src/stores/workStore";
import { useOwner } from "../ui/usePersonalPref";

const NONE = {};

/** A draft stays until the server has finished its order, since its Complete may yet be refused. */
function stillNeeded(drafts) {
	const { orders } = useWorkStore.getState().snapshot.view;
	const isOpen = ([id]) => !orders.get(id) || !isFinished(orders.get(id));
	return Object.fromEntries(Object.entries(drafts).filter(isOpen));
}

/** Gives `draftOf(order)`, and `change(orders, fieldsOf)`, which resolves once it is saved. */
export function useDrafts() {
	const owner = useOwner();
	const drafts = useDraftStore(({ byOwner }) => byOwner[owner] ?? NONE);
	return {
		draftOf: (order) => draftFor(drafts[order.id], order),
		async change(orders, fieldsOf) {
			await useDraftStore.setState(({ byOwner }) => {
				const own = stillNeeded(byOwner[owner] ?? NONE);
				for (const order of orders) {
					own[order.id] = changedDraft(own[order.id], order, fieldsOf(order));
				}
				return { byOwner: { ...byOwner, [owner]: own } };
			});
		},
	};
}
