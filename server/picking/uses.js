// The records that lines yet to be picked depend on. records/uses.js says what a use is.
import { isOpenLine } from "../../rules/picking/order.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { usesBy } from "../records/uses.js";
import { pickOrders } from "./pickOrders.js";

const ofOpenLines = (field) => (order) => order.lines.filter(isOpenLine).map((line) => line[field]);

export const pickOrderUses = usesBy(pickOrders, {
	open: ["open", "in_progress"],
	names: [
		[products, ofOpenLines("productId")],
		[locations, ofOpenLines("locationId")],
	],
});
