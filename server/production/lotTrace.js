// A lot both ways: the orders that made it, with what went in, and the orders that used it.
import * as z from "zod";
import { fromThousandths } from "../../rules/quantities.js";
import * as field from "../../rules/schemas/fields.js";
import { fold } from "../../rules/text.js";
import { groupBy, selectIn } from "../db/batches.js";
import { whereEqual } from "../http/pages.js";
import { readRoute } from "../http/routes.js";
import { products } from "../records/products.js";
import { findRecords, requireRecord } from "../records/store.js";
import { orders } from "./orders.js";

/** Net quantities by order and lot, so that an undone deduction leaves no link. */
const netByOrder = (movements) =>
	movements
		.select(["type", "orderId", "productId", "lot"])
		.select((eb) => eb.fn.sum("qty").as("qty"))
		.groupBy(["type", "orderId", "productId", "lot"])
		.orderBy("orderId")
		.orderBy("productId")
		.orderBy("lot");

async function traceLot(scope, { query: { lot, productId } }) {
	await requireRecord(scope, products, productId);
	const movements = scope.db.selectFrom("movements");
	const ofLot = whereEqual(movements, { lotKey: fold(lot), companyId: scope.companyId, productId });
	const rows = await netByOrder(ofLot).execute();
	const linked = (list, type) => list.filter((row) => row.type === type && row.qty > 0);

	const found = await findRecords(scope, orders, rows.map((row) => row.orderId).filter(Boolean));
	const makerIds = linked(rows, "produce").map((row) => row.orderId);
	const consumed = linked(await selectIn(netByOrder(movements), "orderId", makerIds), "consume");
	const inputs = groupBy(consumed, (row) => row.orderId);

	const amountOf = (row) => ({
		productId: row.productId,
		lot: row.lot,
		qtyBase: fromThousandths(row.qty),
	});
	function linkOf(row) {
		const {
			id,
			number,
			status,
			productId: outputProductId,
			lot: outputLot,
		} = found.get(row.orderId);
		return {
			orderId: id,
			number,
			status,
			outputProductId,
			outputLot,
			qtyBase: fromThousandths(row.qty),
		};
	}

	const items = [...groupBy(rows, (row) => row.productId).values()].map((own) => ({
		productId: own[0].productId,
		lot: own[0].lot,
		madeBy: linked(own, "produce").map((row) => ({
			...linkOf(row),
			inputs: (inputs.get(row.orderId) ?? []).map(amountOf),
		})),
		usedBy: linked(own, "consume").map(linkOf),
	}));
	return { items, nextCursor: null };
}

export function lotTraceRoutes(app) {
	readRoute(app, {
		path: "/lot-trace",
		role: "supervisor",
		summary: "For each product with this lot: what went into it, and which orders used it",
		query: z.object({ lot: field.name, productId: field.id.optional() }),
		run: traceLot,
	});
}
