// The production acceptance checks, written once for the browser and for Android and iOS.
// Each takes `{worker, plant}`: a person at the screens, and their company on the real server.
import assert from "node:assert/strict";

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

export const ACCEPTANCE = {
	async "an unknown server name is refused, and Sign-in is not shown"({ worker }) {
		await worker.open();
		await worker.enterServer("nobody-here");
		await worker.seesError("Company not found");
		await worker.seesNo("Sign in");
	},

	async "an operator registers, sees only that work center's orders, and accepts one"({
		worker,
		plant,
	}) {
		const other = await plant.post("/work-centers", { code: "WC-B", name: "Line B" });
		const here = await plant.order({ number: "MO-HERE" });
		const there = await plant.order({ number: "MO-THERE", workCenterId: other.id });
		await worker.signIn(await plant.member("operator"));
		await worker.seesNo("Admin");
		await worker.tap("Production");
		await worker.sees("Line B");
		await worker.scan("WC:WC-A");
		await worker.sees("MO-HERE");
		await worker.seesNo("MO-THERE");
		await worker.scan(there.kanbanCode);
		await worker.seesError("Order not at this work center");
		await worker.tap(/^MO-HERE/);
		await worker.tap("Accept");
		await worker.sees("Accepted");
		await worker.seesUnsynced(0);
		assert.equal((await plant.get(here.path)).status, "accepted");
	},

	async "a scale code in grams shows its weight in kg"(scene) {
		await openRunningOrder(scene);
		await scene.worker.scan("SC:S1;W:1,500;U:kg");
		await scene.worker.seesError("The weight has a comma");
		await scene.worker.scan("SC:S1;W:1500;U:g");
		await scene.worker.sees("1.5 kg");
	},

	async "deducting 5 from a container of 4 is blocked, and stock is unchanged"({ worker, plant }) {
		const bolt = await plant.product({ name: "Bolt" });
		const bin = await plant.container();
		await plant.stock(bolt, 4, { containerId: bin.id });
		await openRunningOrder({ worker, plant }, { components: [{ productId: bolt.id, qtyBase: 6 }] });
		await worker.scan(`CT:${bin.id}`);
		await worker.keyIn(5);
		await worker.tap("Confirm");
		await worker.seesError("Not enough stock. Bolt: 4 pcs here, 5 pcs needed");
		await worker.tap("Close");
		await worker.seesUnsynced(0);
		assert.equal(await plant.balance(bolt), 4);

		await worker.scan(`CT:${bin.id}`);
		await worker.tap("Confirm");
		await worker.sees("4 of 6 pcs");
		await worker.seesUnsynced(0);
		assert.equal(await plant.balance(bolt), 0);
	},

	async "Complete needs a quantity and a location, and then books a produce movement"({
		worker,
		plant,
	}) {
		const order = await openRunningOrder({ worker, plant });
		await worker.tap("Complete");
		await worker.sees(`Complete ${order.number}`);
		await worker.tap("Complete");
		await worker.seesError("Enter the produced quantity first");
		await worker.tap("Close");
		await worker.tap(/^Produced/);
		await worker.keyIn(10);
		await worker.tap("Set");
		await worker.sees("10 of 10 pcs");
		await worker.tap(/^Output location/);
		await worker.scan("LC:A-01");
		await worker.sees("The output goes to A-01");
		await worker.tap("Complete");
		await worker.sees(`Complete ${order.number}`);
		await worker.tap("Complete");
		await worker.sees("Completed");
		await worker.seesUnsynced(0);
		const movements = await plant.list(`/movements?orderId=${order.id}`);
		assert.equal(movements.map(({ type, qtyBase }) => `${type} ${qtyBase}`).join(), "produce 10");
	},
};
