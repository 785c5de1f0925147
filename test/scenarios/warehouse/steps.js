// The stock and the steps that scenarios of the warehouse share.
import { inDays, pickOrderOf, receiptOf } from "../../support/warehouse.js";

/** Flour on the shelf, in `{lot: [quantity, days to expiry]}`. */
export async function flourIn(plant, lots, place) {
	const flour = await plant.product({
		sku: "FLOUR",
		name: "Flour",
		baseUnit: "kg",
		tracking: "batch",
	});
	for (const [lot, [qty, days]] of Object.entries(lots)) {
		await plant.stock(flour, qty, { lot, expiry: inDays(days), ...place });
	}
	return flour;
}

/** Bolts at A-01 and nuts further on at B-01, in the other zone. The order lists the nuts first. */
export async function twoStops(plant) {
	const far = await plant.location({ code: "B-01", zone: "B", sequence: 9 });
	const bolt = await plant.product({ sku: "BOLT", name: "Bolt" });
	const nut = await plant.product({ sku: "NUT", name: "Nut" });
	await plant.stock(bolt, 10);
	await plant.stock(nut, 10, { locationId: far.id });
	return pickOrderOf(plant, [
		[nut, 3],
		[bolt, 2],
	]);
}

export async function startPicking(worker, plant, order) {
	await worker.signIn(await plant.member("picker"));
	await worker.scan(`PK:${order.id}`);
	await worker.sees("Scan location A-01");
}

export const storedAt = async (plant, receipt) =>
	(await plant.get(receipt.path)).lines.map((line) => line.storedLocationId);

/** Flour in two lots for A-01, and bolts for B-01. */
export async function delivery(plant) {
	const far = await plant.location({ code: "B-01" });
	const flour = await plant.product({ sku: "FLOUR", name: "Flour", tracking: "batch" });
	const bolt = await plant.product({ sku: "BOLT", name: "Bolt" });
	const receipt = await receiptOf(plant, [
		[flour, 10, { lot: "L1" }],
		[flour, 20, { lot: "L2" }],
		[bolt, 30, { targetLocationId: far.id }],
	]);
	return { receipt, near: plant.shelf.id, far: far.id };
}

export async function openReceipt(worker, member, receipt) {
	await worker.signIn(member);
	await worker.scan(`RC:${receipt.id}`);
	await worker.sees("Scan an item, or tap its line");
}

export const contentOf = async (plant, { id }) =>
	Object.fromEntries(
		(await plant.get(`/containers/${id}`)).lines.map((line) => [line.lot, line.qtyBase]),
	);

/** Flour in lots L1 and L2, 5 kg of each, and a handler who has scanned the container. */
export async function withFlour(worker, plant, container, place) {
	const flour = await plant.product({
		sku: "FLOUR",
		name: "Flour",
		baseUnit: "kg",
		tracking: "batch",
	});
	for (const lot of ["L1", "L2"]) await plant.stock(flour, 5, { lot, ...place });
	await worker.signIn(await plant.member("handler"));
	await worker.scan(`CT:${container.id}`);
	await worker.sees("Container at A-01");
	return flour;
}
