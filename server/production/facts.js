// Orders and registrations, as actions load and save them.
import { loaderOf } from "../records/facts.js";
import { findRecords } from "../records/store.js";
import { workCenters } from "../records/workCenters.js";
import { ANSWER_WITH_ORDER, withLists, withOneEntry } from "./entries.js";
import { findOrders, orders, saveOrders } from "./orders.js";
import { register, registrationAt } from "./registrations.js";

export const productionLoaders = {
	workCenters: loaderOf(workCenters),

	/** With no entries, so that a step costs the same on a long order. */
	orders: async (scope, ids) => ({
		orders: [...(await findRecords(scope, orders, ids)).values()].map((order) => withLists(order)),
	}),

	/** By `{id, entryId}`: with its steps, and that entry if it has it. */
	async ordersWithEntry(scope, wanted) {
		const found = await findRecords(
			scope,
			orders,
			wanted.map(({ id }) => id),
		);
		const loaded = [];
		for (const { id, entryId = "" } of wanted) {
			if (found.has(id)) loaded.push(await withOneEntry(scope, found.get(id), entryId));
		}
		return { orders: loaded };
	},

	wholeOrders: async (scope, ids) => ({ orders: [...(await findOrders(scope, ids)).values()] }),

	/** The worker, with the work center that they were registered at when they acted. */
	async me({ db, userId, at }) {
		const workCenterId = (await registrationAt(db, userId, at))?.workCenterId ?? null;
		return { me: [{ id: "me", userId, workCenterId }] };
	},
};

export const productionTables = {
	orders: { save: saveOrders, ...ANSWER_WITH_ORDER },
	me: { save: async (write, [[, me]]) => [await register(write, me.workCenterId)] },
};
