// The review says what posting will do, also where work has gone on since a line was counted.
import { expect, test } from "../../drivers/fixtures.js";
import { atShelf, enter, post, stocked } from "./steps.js";

async function toReview(worker) {
	await worker.seesUnsynced(0);
	await worker.tapEach("Back", "Review and post");
}

test("a serial leaves the place where nobody counted it, and a stray bin that was moved stays", async ({
	worker,
	plant,
}) => {
	const far = await plant.location({ code: "Z-09" });
	const third = await plant.location({ code: "G-02" });
	await stocked(plant, "Motor", 1, { tracking: "serial" }, { serial: "S1", locationId: far.id });
	const bin = await plant.container({ code: "BIN-7", locationId: far.id });
	await stocked(plant, "Bolt", 10, {}, { containerId: bin.id });
	const count = await atShelf(worker, plant, { locationIds: [plant.shelf.id, far.id] });
	await worker.scanEach("S1", `CT:${bin.id}`);
	await worker.tap("Count it here");
	await enter(worker, /^Bolt/, 10);
	await worker.sees("Bolt: 10 pcs");
	await toReview(worker);
	await worker.sees("Leaves this place: it was counted at A-01");
	await worker.sees("to A-01");

	await plant.post(`/containers/${bin.id}/move`, { locationId: third.id });
	await worker.seesNo("to A-01");
	await worker.tap("Post adjustments");
	await worker.sees("This books 2 differences. The count becomes read-only.");
	await worker.tap("Post");
	await worker.sees("Posted and read-only");
	expect(await count.adjustments()).toEqual([-1, 1]);
	expect((await plant.get(`/containers/${bin.id}`)).locationId).toBe(third.id);
});

test("an undone deduction and output that was not stored each ask for a recount", async ({
	worker,
	plant,
}) => {
	const bolt = await stocked(plant, "Bolt", 100);
	const cart = await stocked(plant, "Cart", 100);
	const operator = await plant.operator();
	const locationId = plant.shelf.id;
	const fields = { number: "MO-1", productId: cart.id, outputLocationId: locationId };
	const { path } = await plant.runningOrder(operator, fields);
	const id = crypto.randomUUID();
	await operator.post(`${path}/component-uses`, { id, productId: bolt.id, locationId, qty: 10 });
	await operator.post(`${path}/output`, { addQty: 10 });
	await atShelf(worker, plant);
	await enter(worker, /^Bolt/, 90);
	await enter(worker, /^Cart/, 98);
	await worker.sees("Cart: 98 pcs");
	await worker.seesUnsynced(0);
	await operator.post(`${path}/component-uses/${id}/reverse`);
	await operator.post(`${path}/complete`);
	// With this, the device has seen both steps, so that the recounts come after them by any clock.
	await stocked(plant, "Nut", 1);
	await worker.sees("Nut");
	await toReview(worker);

	await worker.sees("Recount or clear 2 lines first");
	await enter(worker, /^Bolt.*a deduction from before the count was undone/, 100, "Replace");
	await enter(worker, /^Cart.*MO-1 had output here that was not stored yet/, 98, "Replace");
	await post(worker);
	expect([await plant.balance(bolt), await plant.balance(cart)]).toEqual([100, 98]);
});
