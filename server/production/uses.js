// The records that unfinished orders depend on. records/uses.js says what a use is.
import { OPEN_STATUSES } from "../../rules/production/order.js";
import { productIdsIn } from "../../rules/production/recipe.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { usesBy } from "../records/uses.js";
import { workCenters } from "../records/workCenters.js";
import { orders } from "./orders.js";

export const orderUses = usesBy(orders, {
	open: OPEN_STATUSES,
	names: [
		[workCenters, (order) => order.workCenterId],
		[locations, (order) => order.outputLocationId],
		[products, (order) => order.productId],
		[products, (order) => productIdsIn(order.components)],
	],
});
