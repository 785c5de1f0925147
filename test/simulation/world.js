// The simulated plant, and the work that its supervisor releases.
import { placeOf } from "../../rules/stock/lines.js";
import { inDays } from "../support/warehouse.js";

/** Of each material that follows the output, a unit of output takes this much. */
export const KG_A_UNIT = 0.5;
const AMPLE_KG = 1_000_000;

/** Only a device that `isAlone` gets an automatic line of goods that also move, and can run short. */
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
	const rye = await plant.product({ baseUnit: "kg" });
	const glue = await plant.product({ baseUnit: "kg" });
	const paper = await plant.product({ baseUnit: "kg" });
	for (const material of [glue, paper])
		await plant.stock(material, AMPLE_KG, { locationId: shelves[1].id });
	const lineOf = ({ id }, more) => ({ productId: id, qtyBase: recipe.perQty * KG_A_UNIT, ...more });
	const madeOf = (...components) =>
		plant.product({ ...blend, expiryFromComponents: true, recipe: { ...recipe, components } });
	const box = await madeOf(lineOf(glue, { automatic: true }), lineOf(paper));
	const kit = await madeOf(
		lineOf(isAlone ? bolt : glue, { automatic: true }),
		lineOf(flour, { qtyBase: 2, substitutes: [isAlone ? bran.id : rye.id] }),
	);
	const goods = [
		{ productId: rye.id },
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
		const expiry = item.lot && inDays(random.between(1000, 1400));
		return { qtyBase: 15, ...item, expiry, targetLocationId: random.pick(shelves).id };
	}

	/** New orders and receipts, and a count of all shelves unless one is open. */
	async function releaseWork() {
		const number = `ROUND-${++round}`;
		for (const { id } of [made, made, kit, kit, box, box]) await plant.order({ productId: id });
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

	const byOrder = [made, bran, box, kit, glue, paper];
	return {
		firstStock,
		releaseWork,
		madeIds: [made, bran, box, kit].map(({ id }) => id),
		serialId: motor.id,
		/** What is tallied by order, and not by shelf. */
		byOrderIds: byOrder.map(({ id }) => id),
		/** For each product, the materials that nobody scans. All of a box can be used as planned. */
		followers: new Map([
			[box.id, [glue.id, paper.id]],
			[kit.id, [glue.id]],
		]),
		asPlanned: { productId: box.id, lineId: paper.id },
		palletIds: [pallet.id],
		names: new Map([flour, bolt, rye, ...byOrder].map(({ id, name }) => [id, name])),
		/** The SKU or code of each id. */
		codes: new Map(
			[flour, bolt, rye, spare, ...shelves].map(({ id, sku, code }) => [id, sku ?? code]),
		),
	};
}
