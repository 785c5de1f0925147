// Checks the place that a request names.
import { placeOf } from "../../rules/stock/lines.js";
import { containers } from "./containers.js";
import { locations } from "../records/locations.js";
import { products } from "../records/products.js";
import { requireRecord } from "../records/store.js";
import { linesAt } from "./lines.js";

/** Gives the `product`, the `place`, its `container` if any, and the product's `lines` there. */
export async function loadPlace(scope, body) {
	const place = placeOf(body);
	const product = await requireRecord(scope, products, body.productId);
	await requireRecord(scope, locations, body.locationId);
	const container = await requireRecord(scope, containers, body.containerId);
	return { product, place, container, lines: await linesAt(scope, place) };
}
