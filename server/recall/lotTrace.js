// A lot one step each way: the orders that made it, with what went in, and those that used it, with what came out.
import { fromThousandths } from "../../rules/quantities.js";
import { groupBy } from "../db/batches.js";
import { orders } from "../production/orders.js";
import { findRecords } from "../records/store.js";
import { findLots } from "./find.js";
import { goodsOfOrders, flowsOf, isLink, keyOf } from "./flows.js";

const amountOf = (flows) =>
	fromThousandths(Math.abs(flows.reduce((sum, { change }) => sum + change, 0)));

const lotsOf = (flows = []) =>
	[...groupBy(flows, ({ productId, lot }) => keyOf({ productId, lot })).values()].map((own) => ({
		productId: own[0].productId,
		lot: own[0].lot,
		qtyBase: amountOf(own),
	}));

async function traceOne(scope, goods) {
	const flows = (await flowsOf(scope, [goods], { byUser: true })).get(keyOf(goods)) ?? [];
	const linked = (type) => flows.filter((flow) => flow.type === type && isLink(flow));
	const orderIdsOf = (type) => linked(type).map(({ documentId }) => documentId);
	const found = await findRecords(scope, orders, [
		...orderIdsOf("produce"),
		...orderIdsOf("consume"),
	]);
	const inputs = await goodsOfOrders(scope, orderIdsOf("produce"), "consume");
	const outputs = await goodsOfOrders(scope, orderIdsOf("consume"), "produce");

	function linkOf(flow) {
		const {
			id,
			number = null,
			status = null,
			productId = null,
			lot = null,
		} = { id: flow.documentId, ...found.get(flow.documentId) };
		return {
			orderId: id,
			number,
			status,
			outputProductId: productId,
			outputLot: lot,
			qtyBase: amountOf([flow]),
		};
	}
	return {
		productId: goods.productId,
		lot: goods.lot,
		madeBy: linked("produce").map((flow) => ({
			...linkOf(flow),
			inputs: lotsOf(inputs.get(flow.documentId)),
		})),
		usedBy: linked("consume").map((flow) => ({
			...linkOf(flow),
			outputs: lotsOf(outputs.get(flow.documentId)),
		})),
	};
}

export async function traceLot(scope, query) {
	const items = [];
	for (const goods of await findLots(scope, query)) items.push(await traceOne(scope, goods));
	return { items, nextCursor: null };
}
