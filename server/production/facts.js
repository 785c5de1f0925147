// Orders and registrations, as actions load and save them.
import { answerOf, loaderOf } from "../records/facts.js";
import { groupBy } from "../db/batches.js";
import { findByKeys, findRecords, readRecord } from "../records/store.js";
import { workCenters } from "../records/workCenters.js";
import { withAllEntries, withLists, totalsByOrder } from "./entries.js";
import { findOrders, orders, saveOrders } from "./orders.js";
import { register, registrationAt } from "./registrations.js";

/** Those that are loaded already keep their entries. */
const bareOrders = (found, facts) => ({
	orders: [...found.values()]
		.filter(({ id }) => !facts.orders.get(id))
		.map((one) => withLists(one)),
});

export const productionLoaders = {
	workCenters: loaderOf(workCenters),

	/** With no entries, so that a step costs the same on a long order. */
	orders: async (scope, ids, loaded) =>
		bareOrders(await findRecords(scope, orders, ids), await loaded),

	ordersByNumber: async (scope, numbers, loaded) =>
		bareOrders(await findByKeys(scope, orders, numbers), await loaded),

	/** By `{id, entryId}`: with its steps, that entry if it has it, and totals for the others. */
	async orderTotals(scope, wanted) {
		const loaded = [];
		for (const [entryId, alike] of groupBy(wanted, (one) => one.entryId)) {
			const ids = alike.map(({ id }) => id);
			const [found, rows] = await Promise.all([
				findRecords(scope, orders, ids),
				totalsByOrder(scope.db, ids, entryId),
			]);
			loaded.push([...found.values()].map((order) => withLists(order, rows.get(order.id))));
		}
		return { orders: loaded.flat() };
	},

	wholeOrders: async (scope, ids) => ({ orders: [...(await findOrders(scope, ids)).values()] }),

	/** The worker, with the work center that they were registered at when they acted. */
	async me({ db, userId, at }) {
		const workCenterId = (await registrationAt(db, userId, at))?.workCenterId ?? null;
		return { me: [{ id: "me", userId, workCenterId }] };
	},
};

export const productionTables = {
	orders: {
		save: saveOrders,
		...answerOf(orders),
		answer: async (write, order) =>
			(await withAllEntries(write, [{ ...order, updatedAt: write.now }]))[0],
		// What 0.1.0 kept of the answer has the id further down.
		reread: (scope, _kept, { params }) => readRecord(scope, orders, params.id),
	},
	me: { save: async (write, [[, me]]) => [await register(write, me.workCenterId)] },
};
