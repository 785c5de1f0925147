// Work without a connection, and what becomes of it.
import { openRunningOrder } from "../production/steps.js";
import { expect, test } from "../../drivers/fixtures.js";

/** Opens a running order that needs 4 bolts, of which a bin holds 10. */
async function openBoltOrder({ worker, plant }) {
	const bolt = await plant.product({ name: "Bolt" });
	const bin = await plant.container();
	await plant.stock(bolt, 10, { containerId: bin.id });
	const fields = {
		components: [{ productId: bolt.id, qtyBase: 4 }],
		outputLocationId: plant.shelf.id,
	};
	const order = await openRunningOrder({ worker, plant }, fields);
	async function deduct() {
		await worker.scan(`CT:${bin.id}`);
		await worker.tap("Confirm");
	}
	const movements = async () =>
		(await plant.list(`/movements?orderId=${order.id}`)).map(
			({ type, qtyBase }) => `${type} ${qtyBase}`,
		);
	return { bolt, bin, order, deduct, movements };
}

async function completeAsPlanned(worker) {
	await worker.tapEach("Complete", /^As planned: /, "Complete");
	await worker.sees("Completed");
}

test(
	"an order is finished across a lost reply, a cut and a restart, with each movement once",
	{ tag: "@ios" },
	async ({ worker, plant, server }) => {
		const { order, deduct, movements } = await openBoltOrder({ worker, plant });
		server.setNetwork("dropReply");
		await deduct();
		await expect.poll(movements).toEqual(["consume 4"]);
		server.setNetwork("cut");
		await worker.restart();
		await worker.scan(order.kanbanCode);
		await worker.sees("4 of 4 pcs");
		await completeAsPlanned(worker);
		await worker.seesUnsynced(2);
		await worker.scan("NO-SUCH-CODE");
		await worker.seesError("Offline, with data from");

		server.setNetwork(null);
		await worker.seesUnsynced(0);
		await worker.sees("4 of 4 pcs");
		expect(await movements()).toEqual(["consume 4", "produce 10"]);
	},
);

test("a deduction made offline is booked after someone else completed the order", async ({
	worker,
	plant,
}) => {
	const { order, deduct, movements } = await openBoltOrder({ worker, plant });
	await worker.goOffline();
	await deduct();
	await worker.seesUnsynced(1);
	await plant.post(`${order.path}/complete`, { producedQty: 10 });
	await worker.goOnline();
	await worker.sees("Completed");
	await worker.seesUnsynced(0);
	expect(await movements()).toEqual(["produce 10", "consume 4"]);
});

test("a conflict holds nothing back, and stays until Retry goes through", async ({
	worker,
	plant,
	server,
}) => {
	const { bolt, bin, deduct, movements } = await openBoltOrder({ worker, plant });
	const rival = await plant.runningOrder(await plant.operator());
	await worker.goOffline();
	await deduct();
	await completeAsPlanned(worker);
	await plant.post(`${rival.path}/component-uses`, {
		id: "rival-use",
		productId: bolt.id,
		containerId: bin.id,
		qty: 8,
	});
	await worker.goOnline();
	await worker.seesError("Stock changed. Bolt: 2 pcs here, 4 pcs needed");

	await worker.tap(/^Unsynced actions: 1/);
	await worker.sees(/^A supervisor has it on their list/);
	await worker.tap("Discard");
	await worker.seesIn("Discard this action?", "Deduct 4 pcs Bolt");
	await worker.tap("Keep");
	const sent = [];
	server.setNetwork(({ method }) => void sent.push(method));
	await worker.tap("Retry");
	await expect.poll(() => sent).toContain("POST");
	await worker.sees("Failed");
	await worker.seesNoError();
	expect(await movements()).toEqual(["produce 10"]);
	await plant.post(`${rival.path}/component-uses/rival-use/reverse`);
	await worker.tap("Retry");
	await worker.seesUnsynced(0);
	expect(await movements()).toEqual(["produce 10", "consume 4"]);
});

test("a supervisor sends what a deactivated user left on the device", async ({ worker, plant }) => {
	const { order, deduct } = await openBoltOrder({ worker, plant });
	await worker.goOffline();
	await deduct();
	await worker.seesUnsynced(1);
	await plant.patch(`/memberships/${order.operatorId}`, { active: false });
	await worker.goOnline();
	await worker.seesError("You were signed out");

	await worker.signIn(plant);
	await worker.tap("Review");
	await worker.tap("Send in my name");
	await expect
		.poll(async () => (await plant.get(order.path)).uses)
		.toMatchObject([{ qtyBase: 4, userId: order.operatorId, sentBy: plant.userId }]);
});

test("after a change of user, the first one's work is still sent in their name", async ({
	worker,
	plant,
	server,
}) => {
	const { order, deduct } = await openBoltOrder({ worker, plant });
	server.setNetwork(({ url }) => (url.includes("component-uses") ? "cut" : null));
	await deduct();
	await worker.tapEach("Back", "Settings", "Sign out");
	await worker.signIn(await plant.operator());
	await worker.seesUnsynced(0);
	server.setNetwork(null);
	await expect
		.poll(async () => (await plant.get(order.path)).uses)
		.toMatchObject([{ userId: order.operatorId }]);
});

test("a refused step that stays behind at a change of user is pointed out to both", async ({
	worker,
	plant,
}) => {
	const order = await plant.order();
	const elsewhere = await plant.post("/work-centers", { code: "WC-B", name: "Line B" });
	await worker.signIn(await plant.operator());
	await worker.scan(order.kanbanCode);
	await worker.seesControl("Accept and start");
	await worker.goOffline();
	await worker.tap("Accept and start");
	await worker.seesUnsynced(2);
	await plant.patch(order.path, { workCenterId: elsewhere.id });
	await worker.goOnline();
	await worker.seesError("Accept the order first");
	await worker.restart();
	await worker.tap("Settings");
	await worker.sees(/^Some will not be sent/);
	await worker.tap("Sign out");
	await worker.signIn(await plant.operator());
	await worker.sees(/They or a supervisor must sign in here$/);
	await worker.tap(/^Unsynced actions: 0/);
	await worker.sees("All your work is sent");
	await worker.seesNo("Discard");
});

test(
	"a full store rejects the action out loud, and keeps the queue",
	{ tag: "@ios" },
	async ({ worker, plant }) => {
		const { order, deduct, movements } = await openBoltOrder({ worker, plant });
		await worker.goOffline();
		await worker.tap("As planned");
		await worker.seesUnsynced(1);
		await worker.fillStorage();
		await deduct();
		await worker.seesError("Not saved: this device's storage is full");
		await worker.tap("Close");
		await worker.sees("0 of 4 pcs");
		await worker.goOnline();
		await worker.seesUnsynced(0);
		expect([(await plant.get(order.path)).producedQty, await movements()]).toEqual([10, []]);
	},
);
