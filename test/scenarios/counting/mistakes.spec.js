// Nothing that a counter entered is lost or doubled by a slip of the thumb.
import Papa from "papaparse";
import { expect, test } from "../../drivers/fixtures.js";
import { atShelf, enter, finishAndPost, stocked } from "./steps.js";

test("removing Missing brings back the count, and Replace leads on a tapped line", async ({
	worker,
	plant,
}) => {
	const bolt = await stocked(plant, "Größe 8", 20, { sku: "BOLT" });
	await atShelf(worker, plant);
	await worker.scan("BOLT");
	await worker.tap(/^Größe 8.*1 pcs$/);
	await worker.keyIn(18);
	await worker.seesControl("Replace", { filled: true });
	await worker.seesControl("Add", { filled: false });
	await worker.tap("Replace");
	await worker.tapEach(/^Größe 8.*18 pcs$/, /^18 pcs By/, "Mark missing", /^Missing By/);
	await worker.tapEach("Remove Missing", "Close", "Close", "Add item");
	await worker.fill(/^Search/, "grosse");
	await worker.tap(/^Größe 8 BOLT$/);
	await worker.sees("18 pcs");
	await worker.tap("Close");
	await finishAndPost(worker);
	expect(await plant.balance(bolt)).toBe(18);
});

test("marking counted or hidden lines missing asks first, and has one Undo", async ({
	worker,
	plant,
}) => {
	for (let n = 1; n <= 8; n++) await stocked(plant, n === 1 ? "Bolt" : `Nut ${n}`, 5);
	const count = await atShelf(worker, plant);
	await enter(worker, /^Bolt/, 4);
	await worker.tapEach("Select lines", /^Bolt/, /^Nut 2/);
	await worker.fill("Find on this shelf", "bolt");
	await worker.seesNo("Nut 2");
	await worker.tap("Mark missing");
	await worker.sees(
		"This replaces the count of 1 line. This includes 1 line that the list does not show now.",
	);
	await worker.tap("Mark missing");
	await worker.sees("2 lines marked missing");
	await worker.tap("Undo");
	await worker.sees("Undone");
	await worker.seesUnsynced(0);
	expect((await count.lines()).flatMap(({ countedQty }) => countedQty ?? [])).toEqual([4]);
});

test("a flag and a note need no quantity and outlast a Replace, and the label prints from the line", async ({
	worker,
	plant,
}) => {
	await stocked(plant, "Washer", 20, { sku: "WASHER" });
	await atShelf(worker, plant);
	await worker.tap("Add item");
	await enter(worker, /^Washer WASHER$/, 3, "Add more");
	await worker.sees("Done");
	await worker.keyIn(17);
	await worker.tap("Add more");
	await worker.sees("3 pcs + 17 pcs = 20 pcs");
	await worker.tapEach("Unmarked", "Print label");
	expect(await worker.tapToPrint("Print")).toContain("WASHER");
	await worker.tapEach("Close", "Done", /^Washer.*unmarked/, "Note");
	await worker.fill("Note", "Rusty");
	await worker.tap("Done");
	await enter(worker, /^Washer/, 19, "Replace");
	await worker.tapEach("Finish location", "Review and post");
	await worker.sees("Note: Rusty");
	await worker.sees("Label 1 unmarked");
	const { data } = Papa.parse(await worker.tapToSave("Export CSV"), { header: true });
	expect(data[0]).toMatchObject({ sku: "WASHER", counted: "19", unmarked: "yes", note: "Rusty" });
});

test("a counter is told when stock moves while the keypad is open", async ({ worker, plant }) => {
	const bolt = await stocked(plant, "Bolt", 100);
	const operator = await plant.operator();
	const { path } = await plant.runningOrder(operator);
	await atShelf(worker, plant);
	await worker.tap(/^Bolt/);
	await worker.keyIn(100);
	const use = { productId: bolt.id, locationId: plant.shelf.id, qty: 10 };
	await operator.post(`${path}/component-uses`, use);
	await worker.sees(/Expected 90 pcs$/);
	await worker.tap("Save");
	await worker.sees("Stock moved while you counted");
	await worker.tap("Count again");
	await worker.keyIn(89);
	await worker.tap("Save");
	await finishAndPost(worker);
	expect(await plant.balance(bolt)).toBe(89);
});

test("going on to a lot that is already counted asks Add or Replace", async ({ worker, plant }) => {
	const seal = await stocked(plant, "Seal", 5, { tracking: "batch" }, { lot: "L1" });
	await plant.stock(seal, 20, { lot: "L2" });
	await plant.post("/lot-holds", { productId: seal.id, lot: "L2", reason: "Brittle" });
	await atShelf(worker, plant);
	await enter(worker, /^Seal, lot L2.*On hold: Brittle/, 20);
	await worker.tapEach("Add item", /^Seal SKU-\d+$/);
	await worker.choose("Lot", "L1");
	await worker.keyIn(5);
	await worker.tap("Add more");
	await worker.sees("Done");
	await worker.choose("Lot", "L2 · on hold");
	await worker.keyIn(20);
	await worker.sees("Add = 40");
	await worker.sees(/Expected 20 pcs · On hold: Brittle$/);
	await worker.tap("Replace");
	await worker.sees("Seal, lot L2: 20 pcs");
});

test("a bin that was marked missing and is found asks about each of its lines", async ({
	worker,
	plant,
}) => {
	const far = await plant.location({ code: "Z-09" });
	const bin = await plant.container({ code: "BIN-7" });
	await stocked(plant, "Bolt", 10, {}, { containerId: bin.id });
	const nut = await stocked(plant, "Nut", 10, {}, { containerId: bin.id });
	await atShelf(worker, plant, { locationIds: [plant.shelf.id, far.id] });
	await worker.tapEach("Select lines", "All uncounted", "Mark missing");
	await worker.sees("2 lines marked missing");
	await worker.scanEach("Z-09", `CT:${bin.id}`);
	await worker.tap("Count it here");
	await enter(worker, /^Bolt/, 9);
	await worker.sees("Bolt: 9 pcs");

	await worker.scan("A-01");
	await worker.tapEach("Select lines", /^Bolt.*counted at Z-09/, "Mark missing", "Mark missing");
	await worker.seesError("Bolt was counted at Z-09, so it is not missing");
	await worker.tap("Close");
	await worker.scan("Z-09");
	await worker.tap("Finish location");
	await worker.sees("1 line not counted");
	await worker.tapEach("Leave uncounted and finish", "Review and post");
	await worker.sees("Posts nothing: its container was at another location");
	await worker.tapEach("Post adjustments", "Post");
	await worker.sees("Posted and read-only");
	expect(await plant.balance(nut)).toBe(10);
});
