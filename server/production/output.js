// Recording what an order has produced or scrapped so far.
import { recordOutput, undoOutput } from "../../rules/production/output.js";
import { recordScrap, undoScrap } from "../../rules/production/scrap.js";
import * as field from "../../rules/schemas/fields.js";
import { orderRoute } from "./orderRoute.js";

export function outputRoutes(app) {
	orderRoute(app, {
		path: "/production-orders/:id/output",
		summary: "Set the produced quantity, add to it, or name the output location",
		body: {
			id: field.opId.optional(),
			producedQty: field.quantity.nullish(),
			seenQty: field.quantity.nullish(),
			addQty: field.quantity.nullish(),
			unitCode: field.name.nullish(),
			...field.weight,
			outputLocationId: field.id.nullish(),
		},
		rule: (order, { body }, context) => recordOutput(order, body, context),
	});

	orderRoute(app, {
		path: "/production-orders/:id/scrap",
		summary: "Record scrap, which never enters stock",
		body: {
			id: field.opId.optional(),
			qty: field.quantity,
			unitCode: field.name.nullish(),
			reason: field.name,
		},
		rule: (order, { body }, context) => recordScrap(order, body, context),
	});

	for (const [route, undo] of Object.entries({ output: undoOutput, scrap: undoScrap })) {
		orderRoute(app, {
			path: `/production-orders/:id/${route}/:entryId/reverse`,
			summary: `Undo one ${route} entry`,
			rule: (order, { params }, context) => undo(order, params.entryId, context),
		});
	}
}
