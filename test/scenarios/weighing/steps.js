// The steps that scenarios of weighing share.
import { blendOf } from "../../support/weighing.js";
import { openRunningOrder } from "../production/steps.js";

export { scale } from "../../support/weighing.js";

/** A product in kg with lots `{L1: qty}`, or `{L1: [qty, expiry]}`. Each lies in the bin `BIN-L1`. */
export async function inBins(plant, name, lots, fields) {
	const sku = name.toUpperCase();
	const product = await plant.product({ sku, name, baseUnit: "kg", tracking: "batch", ...fields });
	for (const [lot, held] of Object.entries(lots)) {
		const [qty, expiry] = [held].flat();
		const { id } = await plant.container({ code: `BIN-${lot}`, tareKg: 9 });
		await plant.stock(product, qty, { containerId: id, lot, expiry });
	}
	return product;
}

/** Opens a running order for 100 kg of a blend, whose lines are `[product, quantity, more]`. */
export const openBlend = async (scene, lines, recipe, fields) =>
	openRunningOrder(scene, await blendOf(scene.plant, lines, recipe, fields));

export async function weigh(worker, codes, result) {
	await worker.scanEach(...codes);
	await worker.tap("Confirm");
	await worker.sees(result);
}

export const usesOf = (plant, order) => async () => (await plant.get(order.path)).uses;

/** The batch record's text, with its markup left out. */
export const printRecord = async (worker) =>
	(await worker.tapToPrint("Print batch record")).replace(/<[^>]*>/g, "");
