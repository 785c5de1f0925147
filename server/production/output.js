// Recording what an order has produced so far.
import { recordOutput } from "../../rules/production/output.js";
import * as field from "../../rules/schemas/fields.js";
import { orderRoute } from "./orderRoute.js";

export function outputRoutes(app) {
	orderRoute(app, {
		path: "/production-orders/:id/output",
		summary: "Set the produced quantity, add to it, or name the output location",
		body: {
			id: field.entryId.optional(),
			producedQty: field.quantity.nullish(),
			seenQty: field.quantity.nullish(),
			addQty: field.quantity.nullish(),
			unitCode: field.name.nullish(),
			...field.weight,
			outputLocationId: field.id.nullish(),
		},
		rule: (order, { body }, context) => recordOutput(order, body, context),
	});
}
