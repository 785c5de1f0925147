// The simulated plant, and the supervisor who keeps it in work.
import assert from "node:assert/strict";

/** `note(what)` counts what happens. */
export async function buildWorld(plant, random, note) {
	const shelves = [plant.shelf, await plant.location(), await plant.location()];
	await plant.patch(`/work-centers/${plant.workCenter.id}`, { outputLocationId: plant.shelf.id });
	for (const { id } of shelves) await plant.container({ locationId: id });
	const made = await plant.product({ baseUnit: "kg", tracking: "batch" });
	const flour = await plant.product({ baseUnit: "kg", tracking: "batch" });
	const bolt = await plant.product({ unitWeightKg: 1 });
	const goods = [
		{ productId: bolt.id },
		...["L1", "L2"].map((lot) => ({ productId: flour.id, lot })),
	];
	const someOf = (describe) =>
		Array.from({ length: 4 }, () => describe(random.pick(goods), random.pick(shelves).id));
	let [round, count] = [0, null];

	for (const item of goods) {
		for (const { id } of shelves)
			await plant.post("/stock-adjustments", { ...item, locationId: id, qtyBase: 30 });
	}

	/** Releases new work, corrects a balance, and posts the count unless it needs a recount. */
	return async function supervise() {
		const number = `ROUND-${++round}`;
		for (let i = 0; i < 3; i++) await plant.order({ productId: made.id });
		const picks = someOf(({ productId }) => ({ productId, qtyBase: 6 }));
		await plant.post("/pick-orders", { number, lines: picks.slice(2) });
		await plant.post("/receipts", {
			number,
			lines: someOf((item, targetLocationId) => ({ ...item, qtyBase: 15, targetLocationId })),
		});
		await plant.post(
			"/stock-adjustments",
			someOf((item, locationId) => ({ ...item, locationId, qtyBase: random.between(0, 30) }))[0],
		);
		if (count) {
			const [status, message] = await plant.refusal(`/counts/${count.id}/post`);
			assert.ok(status < 300 || status === 409, message);
			if (status === 409) await plant.patch(`/counts/${count.id}`, { archived: true });
			else note("countPosted");
		}
		count = await plant.post("/counts", { code: number, locationIds: shelves.map(({ id }) => id) });
	};
}
