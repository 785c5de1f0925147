// The simulated plant, and the work that its supervisor releases.
import { placeOf } from "../../rules/stock/lines.js";
import { inDays } from "../support/warehouse.js";

/** Only a device that `isAlone` gets orders with automatic lines, which take what the books say. */
export async function buildWorld(plant, random, { isAlone = false } = {}) {
	const shelves = [plant.shelf, await plant.location(), await plant.location()];
	await plant.patch(`/work-centers/${plant.workCenter.id}`, {
		outputLocationId: plant.shelf.id,
		supplyLocationId: shelves[1].id,
	});
	for (const { id } of shelves) await plant.container({ locationId: id });
	const pallet = await plant.container();
	// No prepared count has this one, so it is left for Count now.
	const spare = await plant.location();
	const bran = await plant.product({ baseUnit: "kg", tracking: "batch", shelfLifeDays: 20 });
	const recipe = { perQty: 10, components: [], byProducts: [{ productId: bran.id, qtyBase: 1 }] };
	const blend = { baseUnit: "kg", tracking: "batch", shelfLifeDays: 90 };
	const made = await plant.product({ ...blend, recipe });
	const flour = await plant.product({ baseUnit: "kg", tracking: "batch" });
	const bolt = await plant.product({ unitWeightKg: 1 });
	const motor = await plant.product({ tracking: "serial" });
	const components = [
		{ productId: bolt.id, qtyBase: 5, automatic: true },
		{ productId: flour.id, qtyBase: 2, substitutes: [bran.id] },
	];
	const kit = await plant.product({
		...blend,
		expiryFromComponents: true,
		recipe: { ...recipe, components },
	});
	const goods = [
		{ productId: bolt.id },
		...["L1", "L2"].map((lot) => ({ productId: flour.id, lot })),
	];
	let round = 0;

	const firstStock = goods.flatMap((item) =>
		shelves.map(({ id }) => ({ ...placeOf({ ...item, locationId: id }), qtyBase: 30 })),
	);
	for (const line of firstStock) await plant.post("/stock-adjustments", line);

	/** A lot arrives with differing expiries, of which the earliest holds. */
	function receiptLine(item) {
		const expiry = item.lot && inDays(random.between(30, 400));
		return { qtyBase: 15, ...item, expiry, targetLocationId: random.pick(shelves).id };
	}

	/** New orders and receipts, and a count of all shelves unless one is open. */
	async function releaseWork() {
		const number = `ROUND-${++round}`;
		for (let i = 0; i < 4; i++) await plant.order({ productId: made.id });
		if (isAlone) for (let i = 0; i < 3; i++) await plant.order({ productId: kit.id });
		const picks = [bolt, flour, motor].map(({ id }) => ({ productId: id, qtyBase: 12 }));
		await plant.post("/pick-orders", { number, lines: picks });
		const items = Array.from({ length: 5 }, () => random.pick(goods));
		const motors = [1, 2].map((n) => ({
			productId: motor.id,
			serial: `S${round}-${n}`,
			qtyBase: 1,
		}));
		await plant.post("/receipts", { number, lines: [...items, ...motors].map(receiptLine) });
		if ((await plant.list("/counts?status=open")).length > 0) return;
		await plant.post("/counts", { code: number, locationIds: shelves.map(({ id }) => id) });
	}

	return {
		firstStock,
		releaseWork,
		madeIds: [made.id, bran.id],
		palletIds: [pallet.id],
		/** The SKU or code of each id. */
		codes: new Map([flour, bolt, spare, ...shelves].map(({ id, sku, code }) => [id, sku ?? code])),
	};
}
