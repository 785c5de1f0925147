// The recall of a lot or a serial, and holding all that came of it.
import * as z from "zod";
import { generalRefusals } from "../../rules/refusals/general.js";
import { holdRefusals } from "../../rules/refusals/holds.js";
import * as field from "../../rules/schemas/fields.js";
import { holdSchema } from "../../rules/schemas/warehouse.js";
import { readRoute, writeRoute } from "../http/routes.js";
import { inSnapshot } from "../db/snapshot.js";
import { products } from "../records/products.js";
import { requireRecord, requireRecords } from "../records/store.js";
import { goodsToHold, placeHolds } from "../stock/holds.js";
import { findGoods } from "./find.js";
import { traceLot } from "./lotTrace.js";
import { readRecall } from "./recall.js";
import { DOWNSTREAM, follow } from "./tree.js";

const role = "supervisor";

async function checkAsked(scope, { productId, lot, serial }) {
	await requireRecord(scope, products, productId);
	if (!lot && !serial) throw holdRefusals.lotOrSerial();
}

async function holdDownstream(write, { body }) {
	await checkAsked(write, body);
	const [root] = await findGoods(write, body);
	if (!root) throw generalRefusals.notFound("Lot");
	const { nodes } = await follow(write, [root], DOWNSTREAM);
	const found = await requireRecords(
		write,
		products,
		nodes.map(({ productId }) => productId),
	);
	const goods = nodes.map((node) => goodsToHold(found.get(node.productId), node));
	const { holds, earlier } = await placeHolds(write, goods, body.reason);
	return { holds, alreadyHeld: earlier.length };
}

export function recallRoutes(app) {
	/** From one snapshot, so that each lot's figures add up while work goes on. */
	const reading =
		(read) =>
		(scope, { query }) =>
			inSnapshot(app.db, async (db) => {
				await checkAsked({ ...scope, db }, query);
				return read({ ...scope, db }, query);
			});
	const productId = field.id.optional();

	readRoute(app, {
		path: "/recall",
		role,
		summary: "A lot or a serial with all that was made from it, and all that went into it",
		query: z.object({ productId, lot: field.name.optional(), serial: field.name.optional() }),
		run: reading(readRecall),
	});

	writeRoute(app, {
		path: "/recall/hold",
		role,
		summary: "Hold a lot or a serial, and all that was made from it",
		body: holdSchema.shape,
		run: holdDownstream,
	});

	readRoute(app, {
		path: "/lot-trace",
		role,
		summary: "For each product with this lot: what went into it, and which orders used it",
		query: z.object({ lot: field.name, productId }),
		run: reading(traceLot),
	});
}
