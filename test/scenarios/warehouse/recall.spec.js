// Holds and recalls through Admin.
import { apiClient } from "../../support/api.js";
import { pickOrderOf } from "../../support/warehouse.js";
import { expect, test } from "../../drivers/fixtures.js";
import { printRecord } from "../weighing/steps.js";
import { flourIn } from "./steps.js";

const PARTNER = '=Hotel <b>"Rose"</b>';
const heldLots = async (plant) =>
	(await plant.list("/lot-holds?status=held")).map(({ lot }) => lot).sort();

/** 4 of the 10 kg of flour L1 became 6 kg of bread B1, of which 5 went to a hotel. */
async function breadFromFlour(plant) {
	const flour = await flourIn(plant, { L1: [10, 5] });
	const bread = await plant.product({
		sku: "BREAD",
		name: "Bread",
		baseUnit: "kg",
		tracking: "batch",
	});
	const operator = await plant.operator();
	const locationId = plant.shelf.id;
	const order = await plant.runningOrder(operator, { number: "MO-1", productId: bread.id });
	await operator.post(`${order.path}/component-uses`, { productId: flour.id, locationId, qty: 4 });
	await operator.post(`${order.path}/complete`, {
		producedQty: 6,
		lot: "B1",
		outputLocationId: locationId,
	});
	const picks = await pickOrderOf(plant, [[bread, 5]]);
	await plant.patch(picks.path, { number: "PO-1", partner: PARTNER });
	await plant.post(`${picks.lines[0].path}/pick`, { locationId, qty: 5 });
	return { flour, order };
}

test("a scanned lot shows its tree, which is printed, exported and held", async ({
	worker,
	plant,
}) => {
	await breadFromFlour(plant);
	await worker.signIn(plant);
	await worker.tapEach("Admin", /^Recall/);
	await worker.scan("PR:FLOUR;L:l1");
	await worker.seesIn("Flour, lot L1", "Used by MO-1");
	await worker.seesIn("Bread, lot B1", PARTNER);

	const page = await worker.tapToPrint("Print");
	expect(page).toContain("In 6 kg · Used 0 kg · Shipped 5 kg · Adjusted 0 kg · Left 1 kg");
	expect(page).toContain("=Hotel &lt;b&gt;&quot;Rose&quot;&lt;/b&gt;");
	expect(await worker.tapToSave("Export CSV")).toContain(
		`downstream,1,BREAD,Bread,B1,,,,Picked for,PO-1,"'=Hotel <b>""Rose""</b>",,-5,kg,`,
	);

	await worker.tapEach("Hold all downstream", "Hold");
	await worker.seesError("Reason is required");
	await worker.fill("Reason", "Glass");
	await worker.tap("Hold");
	await worker.seesIn("Bread, lot B1", "On hold: Glass");
	await worker.seesControl("Hold all downstream", { disabled: true });
	expect(await heldLots(plant)).toEqual(["B1", "L1"]);
});

test("a held lot shows as held in the movements, a pick order, an order and its batch record", async ({
	worker,
	plant,
}) => {
	const { flour, order } = await breadFromFlour(plant);
	await plant.post("/recall/hold", { productId: flour.id, lot: "L1", reason: "Glass" });
	await worker.signIn(plant);
	await worker.tapEach("Admin", /^Movements/);
	await worker.seesList(/^On hold/, Array(4).fill("On hold: Glass"));
	await worker.tapEach("Back", /^Pick orders/, /^(Done|Finished)/, /^PO-1/);
	await worker.sees("Lot B1 · On hold: Glass");

	await worker.restart();
	await worker.scan("WC:WC-A");
	await worker.scan(order.kanbanCode);
	await worker.seesList(/^On hold/, Array(2).fill("On hold: Glass"));
	expect(await printRecord(worker)).toContain(
		"Quality holdsFlour, lot L1. On hold: GlassBread, lot B1. On hold: Glass",
	);
});

test("a typed lot leads back to what went into it, and a shared name asks which", async ({
	worker,
	plant,
}) => {
	await breadFromFlour(plant);
	await plant.stock(await plant.product({ name: "Salt", tracking: "batch" }), 1, { lot: "B1" });
	await worker.signIn(plant);
	await worker.tapEach("Admin", /^Recall/);
	await worker.fill("Lot or serial", "nothing");
	await worker.tap("Look up");
	await worker.sees("No lot or serial is named nothing");
	await worker.fill("Lot or serial", "b1");
	await worker.tapEach("Look up", /^Bread, lot B1/);
	await worker.seesIn("Flour, lot L1", "On hand at A-01");
	await worker.tap(/^Flour, lot L1/);
	await worker.seesIn("Flour, lot L1", "Made 6 kg Bread, lot B1");
});

test("a supervisor holds a lot, sees the late use, and releases it", async ({ worker, plant }) => {
	const flour = await flourIn(plant, { L1: [10, 5], L2: [10, 9] });
	const { number, lines } = await pickOrderOf(plant, [[flour, 2]]);
	const at = new Date().toISOString();
	await worker.signIn(plant);
	await worker.tapEach("Admin", /^Quality holds/, "Hold a lot", /^Flour/);
	await worker.choose("Lot", /^L1/);
	await worker.fill("Reason", "Metal found");
	await worker.tap("Hold");
	await worker.seesIn("Flour, lot L1", "10 kg on hand");
	await plant.post(`${lines[0].path}/pick`, { locationId: plant.shelf.id, lot: "L1", qty: 2, at });
	await worker.seesIn("Flour, lot L1", `2 kg went to ${number}`);

	await worker.scan("PR:FLOUR;L:L2");
	await worker.fill("Reason", "Same truck");
	await worker.tapEach("Hold", "Release Flour, lot L1");
	await worker.fill("Reason", "Retested");
	await worker.tapEach("Release", "Released");
	await worker.seesIn("Flour, lot L1", "Released: Retested");
	expect(await heldLots(plant)).toEqual(["L2"]);
});

test("in the demo, a lot of oats leads to the customers of its porridge", async ({
	worker,
	server,
}) => {
	const demo = await apiClient(server.directUrl).post("/demo-requests");
	await worker.signIn(demo, demo.password);
	await worker.tapEach("Admin", /^Recall/);
	await worker.scan("PR:OATS;L:OT-2612");
	await worker.seesIn("Sweet porridge mix, lot MO-1001", "Harbour hostel");
	await worker.tap(/^Sweet porridge mix, lot MO-1001/);
	await worker.sees("Cane sugar, lot SU-0417");
});
