// A shelf that is counted while work goes on around it.
import { isoTime } from "../../rules/time.js";
import { openCount } from "./counting.js";
import { createPlant } from "./plant.js";

const START = Date.now() - 3_600_000;
export const minute = (n) => ({ at: isoTime(START + n * 60_000) });

/** Ten bolts, loose or in a bin, an open count of their shelf, and an order that draws on them. */
export async function busyShelf(server, { inBin } = {}) {
	const plant = await createPlant(server);
	const bolt = await plant.product({ name: "Bolt", sku: "BOLT" });
	const bin = inBin && (await plant.container());
	const place = bin ? { containerId: bin.id } : { locationId: plant.shelf.id };
	await plant.stock(bolt, 10, { ...place, ...minute(0) });
	await plant.post("/registrations", { workCenterId: plant.workCenter.id });
	const order = await plant.runningOrder(plant);
	const uses = `${order.path}/component-uses`;
	const far = await plant.location();
	return {
		plant,
		bolt,
		place,
		far,
		count: await openCount(plant, minute(1)),
		farCount: await openCount(plant, { locationIds: [far.id], ...minute(1) }),
		consume: async (qty, more) =>
			(await plant.post(uses, { productId: bolt.id, ...place, qty, ...more })).uses.at(-1),
		undo: (use) => plant.post(`${uses}/${use.id}/reverse`),
		moveBin: (more) => plant.post(`/containers/${bin.id}/move`, { locationId: far.id, ...more }),
		binIsAt: async () => (await plant.get(`/containers/${bin.id}`)).locationId,
		balance: () => plant.balance(bolt),
	};
}
