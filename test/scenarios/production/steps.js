// The steps that scenarios of production share.

/** Signs in as a registered operator, and opens a running order by its Kanban card. */
export async function openRunningOrder({ worker, plant }, fields) {
	const operator = await plant.operator();
	const order = await plant.runningOrder(operator, fields);
	await worker.signIn(operator);
	await worker.sees(plant.workCenter.name);
	await worker.scan(order.kanbanCode);
	await worker.sees("Running");
	return order;
}

const STEPS_TO = { released: [], accepted: ["accept"], running: ["accept", "start"] };

/** Opens the list of orders MO-1, MO-2 and so on, which are in these states. */
export async function openList({ worker, plant }, states, productFields) {
	const operator = await plant.operator();
	const { id: productId } = await plant.product({ name: "Bracket", ...productFields });
	const orders = [];
	for (const state of states) {
		orders.push(
			await plant.order({
				number: `MO-${orders.length + 1}`,
				productId,
				steps: STEPS_TO[state],
				by: operator,
			}),
		);
	}
	await worker.signIn(operator);
	await worker.sees("Line A");
	await worker.tap("Production");
	worker.resetSteps();
	return orders;
}

export const statuses = (plant) => async () =>
	(await plant.list("/production-orders")).map(({ status }) => status);
