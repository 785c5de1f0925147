// Ingredients in stock, and running orders whose recipes list them.

export const scale = (weight, unit = "kg", id = "S1") => `SC:${id};W:${weight};U:${unit}`;

/** A line is `[product, quantity, more]`, for 100 kg. */
export async function blendOf(plant, lines, more, fields) {
	const components = lines.map(([{ id }, qtyBase, own]) => ({ productId: id, qtyBase, ...own }));
	const recipe = { perQty: 100, components, ...more };
	const { id } = await plant.product({ name: "Blend", baseUnit: "kg", recipe, ...fields });
	return { productId: id, plannedQty: 100, outputLocationId: plant.shelf.id };
}

export async function weighingRoom(plant) {
	const operator = await plant.operator();
	const products = new Map();

	/** By default kept in kg, with lot L1 loose on the shelf. */
	async function ingredient(qty, fields) {
		const product = await plant.product({ baseUnit: "kg", tracking: "batch", ...fields });
		await plant.stock(product, qty, product.tracking === "batch" && { lot: "L1" });
		products.set(product.id, product);
		return product;
	}

	async function running(lines, more) {
		const order = await plant.runningOrder(operator, await blendOf(plant, lines, more));
		const usesPath = `${order.path}/component-uses`;
		const source = (product) => ({ productId: product.id, locationId: plant.shelf.id });
		const weigh = (product, kg, fields, by = operator) =>
			by.post(usesPath, { ...source(product), scaleCode: scale(kg), ...fields });
		return { ...order, usesPath, weigh };
	}

	return { operator, ingredient, running, productOf: (id) => products.get(id) };
}
