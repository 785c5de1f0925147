// A plant with one day behind it, for the morning meeting.
import { inDays } from "../../support/warehouse.js";

const yesterdayAt = (time) => ({ at: `${inDays(-1)}T${time}:00Z` });

/**
 * Yesterday MO-1 made 95 of 100 kg of dough from 100 kg of flour, with 3 kg of scrap and a pause of
 * 75 minutes. MO-2 is two days late. It and MO-3 need 30 kg each of the 50 kg that are left.
 */
export async function plantWithYesterday(plant) {
	const flour = await plant.product({ name: "Flour", baseUnit: "kg", tracking: "batch" });
	const recipe = { perQty: 1, components: [{ productId: flour.id, qtyBase: 1 }] };
	const dough = await plant.product({ name: "Dough", baseUnit: "kg", recipe });
	const oven = await plant.post("/work-centers", { code: "OVEN", name: "Oven" });
	const order = (number, plannedQty, due, more) =>
		plant.order({ number, productId: dough.id, plannedQty, dueDate: inDays(due), ...more });
	await plant.stock(flour, 150, { lot: "L1", expiry: inDays(3), ...yesterdayAt("05:00") });
	await plant.post("/registrations", {
		workCenterId: plant.workCenter.id,
		...yesterdayAt("05:00"),
	});
	const { path } = await order("MO-1", 100, -1, { outputLocationId: plant.shelf.id });
	for (const [step, time, body] of [
		["accept", "06:00"],
		["start", "06:00"],
		["component-uses", "06:10", { productId: flour.id, locationId: plant.shelf.id, qty: 100 }],
		["pause", "07:00", { reason: "Machine fault" }],
		["start", "08:15"],
		["scrap", "09:00", { qty: 3, reason: "<b>Burnt</b>" }],
		["complete", "10:00", { producedQty: 95 }],
	]) {
		await plant.post(`${path}/${step}`, { ...body, ...yesterdayAt(time) });
	}
	await order("MO-2", 30, -2);
	await order("MO-3", 30, 1, { workCenterId: oven.id });
	return { flour };
}

/** On a phone, with the charts unfolded. */
export async function openMeeting({ worker, plant }) {
	const made = await plantWithYesterday(plant);
	await worker.signIn(plant);
	await worker.tapEach("Admin", "Show the charts");
	return made;
}
