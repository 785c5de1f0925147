// From a fresh install to the hub.
import { expect, test } from "./support/fixtures.js";

test("an unknown server name is refused, and Sign-in is not shown", async ({ worker }) => {
	await worker.open();
	await worker.fill("Server name", "nobody-here");
	await worker.tap("Continue");
	await worker.seesError("Company not found");
	await expect(worker.button("Sign in")).toHaveCount(0);
});

test("thin path", async ({ worker, plant, server }) => {
	const operator = await plant.member("operator");
	const bolt = await plant.product({ name: "Bolt" });
	const bin = await plant.container();
	await plant.stock(bolt, 4, { containerId: bin.id });
	const order = await plant.order({ components: [{ productId: bolt.id, qtyBase: 4 }] });
	await worker.signIn(operator);
	await worker.scan("WC:WC-A");
	await worker.sees(order.number);
	await worker.scan(order.kanbanCode);
	await worker.tap("Accept");
	await worker.tap("Start");
	await worker.seesUnsynced(0);
	server.setNetwork("cut");
	await worker.scan(`CT:${bin.id}`);
	await worker.keyIn(5);
	await worker.tap("Confirm");
	await worker.seesError("Not enough stock");
	await worker.tap("Delete digit");
	await worker.keyIn(3);
	await worker.tap("Confirm");
	await worker.seesUnsynced(1);
	await worker.page.reload();
	await worker.sees("3 of 4 pcs");
	await worker.tap(/^Produced/);
	await worker.keyIn(10);
	await worker.tap("Confirm");
	await worker.tap(/^Output location/);
	await worker.scan("A-01");
	await worker.tap("Complete");
	await worker.seesUnsynced(4);
	await worker.tap(/^Unsynced/);
	server.setNetwork(null);
	await worker.seesUnsynced(0);
	expect(await plant.balance(bolt)).toBe(1);
	expect((await plant.get(order.path)).status).toBe("completed");
});
