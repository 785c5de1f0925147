// A count for a test, and short ways to work on it.
let serial = 0;

/** Opens a count of the plant's shelf, or of what `fields` say. `by` is who counts. */
export async function openCount(plant, { by = plant, ...fields } = {}) {
	const count = await plant.post("/counts", {
		code: `IC-${++serial}`,
		locationIds: [plant.shelf.id],
		...fields,
	});
	const path = `/counts/${count.id}`;
	const placeOf = (product, more) => ({
		productId: product.id,
		locationId: count.locationIds[0] ?? plant.shelf.id,
		...more,
	});
	const bodyOf = (product, qty, more) => ({ mode: "set", qty, ...placeOf(product, more) });
	const enter = (...entry) => by.post(`${path}/entries`, bodyOf(...entry));
	const lines = async () => (await by.get(path)).lines;
	return {
		...count,
		path,
		enter,
		lines,
		add: (product, qty, more) => enter(product, qty, { mode: "add", ...more }),
		refusal: (...entry) => by.refusal(`${path}/entries`, bodyOf(...entry)),
		missing: (product, { at, ...more } = {}) =>
			by.post(`${path}/missing`, { lines: [placeOf(product, more)], at }),
		lineOf: async (product) => (await lines()).find(({ productId }) => productId === product.id),
		post: () => by.post(`${path}/post`),
		tryPost: () => by.send("POST", `${path}/post`, {}),
		/** The signed quantities that the count has booked, smallest first. */
		adjustments: async () =>
			(await plant.list(`/movements?countId=${count.id}`))
				.map(({ qtyBase }) => qtyBase)
				.sort((a, b) => a - b),
	};
}
