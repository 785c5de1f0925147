// A company with one open record of every kind, in a state where every action on it can be tried.
import { createPlant, PASSWORD } from "./plant.js";

/**
 * Every code and name in it starts with `mark`. `valueOf(route, name)` gives what a field of that
 * name should hold on that route, and `ids` are all of its records.
 */
export async function furnish(plant, mark) {
	const idOf = async (creating) => (await creating).id;
	const code = (text) => `${mark}-${text}`;

	const locationId = await idOf(plant.location({ code: code("shelf") }));
	const spareId = await idOf(plant.location({ code: code("spare") }));
	const productId = await idOf(plant.product({ sku: code("part"), name: code("part") }));
	const containerId = await idOf(plant.container({ code: code("bin"), locationId }));
	const parentId = await idOf(plant.container({ code: code("pallet"), locationId }));
	for (const holder of [{ locationId }, { containerId }])
		await plant.stock({ id: productId }, 50, holder);
	const batched = await plant.product({ sku: code("batched"), tracking: "batch" });
	await plant.stock(batched, 5, { locationId, lot: "SHARED-LOT" });

	const workCenterId = plant.workCenter.id;
	await plant.post("/registrations", { workCenterId });
	const released = await plant.order({ number: code("released") });
	const accepted = await plant.order({ number: code("accepted"), steps: ["accept"], by: plant });
	const order = await plant.runningOrder(plant, {
		number: code("order"),
		outputLocationId: spareId,
	});
	const place = { productId, locationId, qty: 1 };
	const [useId, outputId, scrapId, entryId] = ["use", "output", "scrap", "entry"].map(code);
	await plant.post(`${order.path}/component-uses`, { ...place, id: useId });
	await plant.post(`${order.path}/output`, { addQty: 2, id: outputId });
	await plant.post(`${order.path}/scrap`, { qty: 1, reason: "Dented", id: scrapId });
	await plant.refusal(`${order.path}/component-uses`, { ...place, qty: 1000 });

	const countId = await idOf(
		plant.post("/counts", { code: code("count"), locationIds: [locationId] }),
	);
	await plant.post(`/counts/${countId}/entries`, { ...place, mode: "set", id: entryId });
	const noteId = code("a-note");
	await plant.post(`/counts/${countId}/notes`, { id: noteId, locationId, note: code("drum") });
	const lines = [{ productId, qtyBase: 5, targetLocationId: locationId }];
	const pickOrder = await plant.post("/pick-orders", { number: code("pick"), lines });
	const receipt = await plant.post("/receipts", { number: code("receipt"), lines });
	const { userId } = await plant.member("operator");
	const hold = await plant.post("/lot-holds", {
		productId: batched.id,
		lot: code("held"),
		reason: code("reason"),
	});

	const withLine = ({ id, lines: [line] }) => ({
		id,
		lineId: line.id,
		lineIds: line.id,
		confirmed: line.id,
	});
	const byPath = {
		"work-centers": { id: workCenterId },
		locations: { id: locationId },
		products: { id: productId },
		memberships: { id: userId },
		containers: { id: containerId },
		"production-orders": {
			id: order.id,
			lineId: productId,
			useId,
			orderIds: order.id,
			outputs: order.id,
		},
		counts: {
			id: countId,
			entryId,
			noteId,
			tallyId: entryId,
			alsoIds: entryId,
			carrierId: containerId,
		},
		"pick-orders": withLine(pickOrder),
		receipts: withLine(receipt),
		scales: {
			id: await idOf(
				plant.post("/scales", { code: code("scale"), capacityKg: 30, readabilityKg: 0.01 }),
			),
		},
		recall: { productId: batched.id },
		"lot-holds": { id: hold.id, productId: batched.id },
	};
	const byRoute = {
		"PATCH /production-orders/{id}": { id: released.id },
		"POST /production-orders/{id}/accept": { id: released.id },
		"POST /production-orders/{id}/start": { id: accepted.id },
		"POST /production-orders/{id}/output/{entryId}/reverse": { entryId: outputId },
		"POST /production-orders/{id}/scrap/{entryId}/reverse": { entryId: scrapId },
	};
	const anywhere = {
		seenProductId: order.productId,
		...{ productId, locationId, containerId, parentId, workCenterId, countId, userId },
		...{ productIds: productId, locationIds: spareId, orderId: order.id, originalUserId: userId },
		supplyLocationId: spareId,
		...{ outputLocationId: spareId, toLocationId: spareId, targetLocationId: locationId },
	};
	const texts = {
		email: `${code("new")}@plant.example`,
		currentPassword: PASSWORD,
		kind: "locations",
		lot: "SHARED-LOT",
	};

	return {
		...plant,
		ids: [batched.id, ...[anywhere, ...Object.values(byPath)].flatMap(Object.values)],
		valueOf: ({ name: route, path }, name) =>
			({ ...texts, ...anywhere, ...byPath[path.split("/")[1]], ...byRoute[route] })[name],
	};
}

export const furnishedPlant = async (server, mark) => furnish(await createPlant(server), mark);
