// A supervisor holds a lot or a serial, and releases it.
import * as z from "zod";
import { fromThousandths } from "../../rules/quantities.js";
import { generalRefusals } from "../../rules/refusals/general.js";
import { holdRefusals } from "../../rules/refusals/holds.js";
import * as field from "../../rules/schemas/fields.js";
import { holdSchema, reasonSchema } from "../../rules/schemas/warehouse.js";
import { holdKey } from "../../rules/stock/holds.js";
import { groupBy, rowsBy, selectIn } from "../db/batches.js";
import { pageQuery, readPage, whereEqual, whereWords } from "../http/pages.js";
import { readRoute, writeRoute } from "../http/routes.js";
import { pickOrders } from "../picking/pickOrders.js";
import { orders } from "../production/orders.js";
import { products } from "../records/products.js";
import { findRecords, requireRecord, rowsOf } from "../records/store.js";
import { goodsToHold, linesByHoldKey, placeHolds, releaseHold, toHold } from "../stock/holds.js";
import { findGoods } from "./find.js";

const role = "supervisor";

/** A movement came before a release if it was booked before, or taken before and synced later. */
const beforeRelease =
	({ rev, releasedAt }) =>
	(eb) =>
		eb.or([
			eb("bookedRev", "<", rev),
			eb("at", "<", releasedAt).and(eb("seenRev", "is", null).or("seenRev", "<", rev)),
		]);

/** What each order took from these lines while the hold stood: work that synced late, or was booked. */
async function usesDuring({ db }, hold, lines) {
	const taken = db
		.selectFrom("movements")
		.select(["type", "orderId", "qty", "userId", "at"])
		.where("type", "in", ["consume", "pick"])
		.where("bookedRev", ">", hold.heldRev)
		.$if(Boolean(hold.releasedAt), (query) => query.where(beforeRelease(hold)))
		.orderBy("at");
	const lineIds = lines.map(({ id }) => id);
	const rows = await selectIn(taken, "fromLineId", lineIds);
	return [...groupBy(rows, ({ orderId }) => orderId).values()].flatMap((own) => {
		const { qty, ...first } = own.find((row) => row.qty >= 0) ?? {};
		const net = own.reduce((sum, row) => sum + row.qty, 0);
		const isUndone = net <= 0 && own.some((row) => row.qty < 0);
		return isUndone ? [] : { ...first, qtyBase: fromThousandths(net) };
	});
}

/** Adds what is `onHand`, and the `lateUses` with the numbers of their orders. */
async function withDetails(scope, rows) {
	const linesByHold = await linesByHoldKey(scope.db, rows);
	const holds = [];
	for (const row of rows) {
		const own = linesByHold.get(holdKey(row)) ?? [];
		const onHand = fromThousandths(own.reduce((sum, { qty }) => sum + qty, 0));
		holds.push({ ...toHold(row), onHand, lateUses: await usesDuring(scope, row, own) });
	}
	const uses = holds.flatMap(({ lateUses }) => lateUses);
	const orderIds = uses.map(({ orderId }) => orderId);
	const documents = {
		consume: await findRecords(scope, orders, orderIds),
		pick: await findRecords(scope, pickOrders, orderIds),
	};
	for (const use of uses) use.number = documents[use.type].get(use.orderId)?.number ?? null;
	return holds;
}

async function listHolds(scope, { query }) {
	let rows = whereEqual(rowsOf(scope, { table: "lotHolds" }), { productId: query.productId });
	if (query.status)
		rows = rows.where("releasedAt", query.status === "held" ? "is" : "is not", null);
	const page = await readPage(whereWords(rows, "search", query.q), query, {
		by: "id",
		descending: true,
		toItem: (row) => row,
	});
	return { ...page, items: await withDetails(scope, page.items) };
}

async function requireHold({ db, companyId }, id) {
	const [row] = await rowsBy(db, "lotHolds", "id", [id]);
	if (row?.companyId !== companyId) throw generalRefusals.notFound("Hold");
	return row;
}

const readHold = async (scope, id) => (await withDetails(scope, [await requireHold(scope, id)]))[0];

/** As in a recall, `lot` may name a serial. Goods that have not come yet can be held too. */
async function goodsNamed(scope, body) {
	const product = await requireRecord(scope, products, body.productId);
	const asked = goodsToHold(product, body);
	if (product.tracking !== "serial" || asked.serial) return asked;
	const [found] = await findGoods(scope, body);
	return found?.serial ? goodsToHold(product, found) : asked;
}

export function holdRoutes(app) {
	readRoute(app, {
		path: "/lot-holds",
		role,
		summary: "List quality holds, newest first, each with the use that was booked in spite of it",
		query: pageQuery({
			status: z.enum(["held", "released"]).optional(),
			productId: field.id.optional(),
		}),
		run: listHolds,
	});

	readRoute(app, {
		path: "/lot-holds/:id",
		role,
		summary: "One quality hold",
		run: (scope, { params }) => readHold(scope, params.id),
	});

	writeRoute(app, {
		path: "/lot-holds",
		role,
		status: 201,
		summary: "Hold a lot or a serial, so that nobody can use or pick it",
		body: holdSchema.shape,
		async run(write, { body }) {
			const goods = await goodsNamed(write, body);
			const { holds, earlier } = await placeHolds(write, [goods], body.reason);
			if (earlier.length > 0) throw holdRefusals.alreadyHeld(earlier[0], { id: earlier[0].id });
			return readHold(write, holds[0].id);
		},
	});

	writeRoute(app, {
		path: "/lot-holds/:id/release",
		role,
		summary: "Release a hold",
		body: reasonSchema.shape,
		async run(write, { params, body }) {
			await releaseHold(write, await requireHold(write, params.id), body.reason);
			return readHold(write, params.id);
		},
	});
}
