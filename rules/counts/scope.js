// What a count covers. An empty list of locations or of products stands for all of them.
import { countRefusals } from "../refusals/counts.js";
import { generalRefusals } from "../refusals/general.js";

const covers = (ids, id) => ids.length === 0 || ids.includes(id);

export const coversLocation = (count, id) => Boolean(id) && covers(count.locationIds, id);
export const coversProduct = (count, id) => covers(count.productIds, id);

/** The ids that both lists cover: null for none, and again an empty list for all. */
function shared(a, b) {
	if (a.length === 0 || b.length === 0) return [...a, ...b];
	const others = new Set(b);
	const both = a.filter((id) => others.has(id));
	return both.length > 0 ? both : null;
}

/** The locations at which two counts would count the same product, or null. */
export const overlapOf = (a, b) =>
	shared(a.productIds, b.productIds) && shared(a.locationIds, b.locationIds);

export const isCountOpen = (count) => count.status === "open" && !count.archived;

export function checkCountOpen(count) {
	if (count.status === "posted") throw countRefusals.countPosted(count);
	if (count.archived) throw generalRefusals.archived(count.code);
	return count;
}

export function checkInScope(count, { location, product }) {
	if (location && !coversLocation(count, location.id)) {
		throw countRefusals.locationNotInCount(location);
	}
	if (product && !coversProduct(count, product.id)) throw countRefusals.productNotInCount(product);
}

export const withLocationFinished = (count, locationId) => ({
	...count,
	finishedLocationIds: [...new Set([...count.finishedLocationIds, locationId])],
});
