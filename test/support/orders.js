// A running order, with short ways to work on it and to see what that leaves.

/** It makes a new product. `does(route, body)` is its operator at work. */
export async function orderAtWork(plant, operator, productFields, fields) {
	const product = await plant.product(productFields);
	const locationId = plant.shelf.id;
	const plan = { productId: product.id, outputLocationId: locationId, ...fields };
	const order = await plant.runningOrder(operator, plan);
	const does = (route, body, by = operator) => by.post(`${order.path}/${route}`, body);
	const stock = () => plant.list(`/stock-lines?productId=${product.id}`);
	const openItems = () => plant.list("/refused-actions?status=open");
	return {
		...order,
		product,
		does,
		stock,
		refusal: (route, body) => operator.refusal(`${order.path}/${route}`, body),
		uses: (part, body) => does("component-uses", { productId: part.id, locationId, ...body }),
		expiries: async () => (await stock()).map(({ expiry }) => expiry),
		waiting: async () => (await openItems()).filter(({ documentId }) => documentId === order.id),
	};
}
