// Lifecycle steps, for one order or for many in one request.
import * as z from "zod";
import { producedStock, takeStep } from "../../rules/production/lifecycle.js";
import { refusalOf } from "../../rules/refusal.js";
import { stockRefusals } from "../../rules/refusals/stock.js";
import * as field from "../../rules/schemas/fields.js";
import { writeRoute } from "../http/routes.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { findRecords, notFound } from "../records/store.js";
import { workCenters } from "../records/workCenters.js";
import { bookMovements } from "../stock/ledger.js";
import { serialKey, serialsInStock } from "../stock/lines.js";
import { ANSWER_WITH_ORDER, withLists } from "./entries.js";
import { orders, saveOrders } from "./orders.js";
import { floorUserId, registrationAt } from "./registrations.js";

const reason = { reason: field.note.nullish() };
const completion = {
	producedQty: field.quantity.nullish(),
	seenQty: field.quantity.nullish(),
	outputLocationId: field.id.nullish(),
	lot: field.optionalLabel,
	serials: field.listOf(field.label, 10_000).nullish(),
};

/** Loads what completing these orders needs, and gives a function that completes one. */
async function completer(write, found, bodyOf) {
	const list = [...found.values()];
	const ids = (name) => list.map((order) => order[name]);
	const bodies = list.map(({ id }) => bodyOf(id));
	const made = await findRecords(write, products, ids("productId"));
	const centers = await findRecords(write, workCenters, ids("workCenterId"));
	const named = bodies.map((body) => body.outputLocationId).filter(Boolean);
	const places = await findRecords(write, locations, named);
	const serials = list.flatMap((order, i) =>
		(bodies[i].serials ?? []).map((s) => serialKey(order.productId, s)),
	);
	const taken = await serialsInStock(write, serials);

	return (order, body, movements) => {
		if (body.outputLocationId && !places.has(body.outputLocationId)) throw notFound(locations);
		const product = made.get(order.productId);
		const workCenter = centers.get(order.workCenterId);
		const next = takeStep(order, "complete", body, { ...write, product, workCenter });
		const twice = next.serials.find((serial) => taken.has(serialKey(product.id, serial)));
		if (twice) throw stockRefusals.serialInStock(twice);
		for (const serial of next.serials) taken.add(serialKey(product.id, serial));
		for (const { qtyBase, expiry, ...to } of producedStock(next, product)) {
			movements.push({
				type: "produce",
				product,
				qtyBase,
				expiry,
				to,
				ref: order.id,
				orderId: order.id,
			});
		}
		return next;
	};
}

/** Takes one step on each order that allows it. Gives those orders, and the others' refusals. */
async function stepOrders(write, step, ids, bodyOf) {
	const found = await findRecords(write, orders, ids);
	const registration =
		step === "accept" && (await registrationAt(write.db, floorUserId(write), write.at));
	const context = { registeredAt: registration?.workCenterId, ...write };
	const take =
		step === "complete"
			? await completer(write, found, bodyOf)
			: (order, body) => takeStep(order, step, body, context);

	const [pairs, refused, movements] = [[], [], []];
	for (const id of new Set(ids)) {
		const refusal = refusalOf(() => {
			if (!found.has(id)) throw notFound(orders);
			const order = withLists(found.get(id));
			pairs.push([order, take(order, bodyOf(id), movements)]);
		});
		if (refusal) refused.push({ id, refusal });
	}
	await saveOrders(write, pairs);
	await bookMovements(write, movements);
	return { done: pairs.map(([, after]) => after), refused };
}

export function stepRoutes(app) {
	for (const step of ["accept", "start", "pause", "complete", "cancel"]) {
		writeRoute(app, {
			path: `/production-orders/:id/${step}`,
			role: step === "cancel" ? "supervisor" : "operator",
			summary: `Take the step "${step}" on an order`,
			body: step === "complete" ? completion : reason,
			async run(write, { params, body }) {
				const { done, refused } = await stepOrders(write, step, [params.id], () => body);
				if (refused.length > 0) throw refused[0].refusal;
				return done[0];
			},
			...ANSWER_WITH_ORDER,
		});
	}

	writeRoute(app, {
		path: "/production-orders/bulk",
		role: "operator",
		summary: "Take one step on many orders, and list those that were skipped",
		body: {
			action: z.enum(["accept", "start", "pause", "complete"]),
			orderIds: field.listOf(field.id),
			outputs: z.record(field.id, z.object(completion)).nullish(),
			...reason,
		},
		async run(write, { body }) {
			const outputs = new Map(Object.entries(body.outputs ?? {}));
			const bodyOf = (id) => outputs.get(id) ?? { reason: body.reason };
			const { done, refused } = await stepOrders(write, body.action, body.orderIds, bodyOf);
			return {
				done: done.map(({ id }) => id),
				skipped: refused.map(({ id, refusal }) => ({ id, ...refusal.toJSON() })),
			};
		},
	});
}
