// What has been entered for an order's Complete, and not sent yet.

const ALSO_ON_THE_ORDER = ["producedQty", "outputLocationId"];

/** The draft as Complete's body. What was recorded on the order after it was entered wins. */
export function draftBody(order, { seen = order, ...entered } = {}) {
	const stands = ([name]) => !ALSO_ON_THE_ORDER.includes(name) || seen[name] === order[name];
	const standing = Object.fromEntries(Object.entries(entered).filter(stands));
	return { ...standing, seenQty: order.producedQty };
}

export const draftWith = (order, draft, fields) => ({
	...draftBody(order, draft),
	...fields,
	seen: order,
});
