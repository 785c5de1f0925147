// The screens and dialogs of counting on the smallest handhelds.
import { layoutTest } from "../../layout/layoutTest.js";
import { openCount } from "../../support/counting.js";
import { atShelf, openReview, stocked } from "./steps.js";

layoutTest("a shelf and its lines", async ({ worker, plant, fits }) => {
	await stocked(plant, "Bolt, hexagon head, M8 × 40, zinc", 10, {
		units: [{ code: "box", factor: 12 }],
	});
	await stocked(plant, "Nut", 10);
	await atShelf(worker, plant);
	await fits("Finish location");
	await worker.tap(/^Bolt/);
	await fits("Save");
	await worker.tapEach("9", "Save", /^Bolt/, "3");
	await fits("Replace", "Add");
	await worker.tap("Weigh");
	await fits(/^(Save|Add|Done)$/);
	await worker.tap(/^Weigh a sample/);
	await fits("Use sample");
	await worker.tapEach("Close", "Close");
	await fits("Discard");
	await worker.tapEach("Discard", "Unmarked item");
	await fits("I can't identify it");
	await worker.tap("I can't identify it");
	await fits("Save note");
	await worker.tapEach("Close", "Select lines");
	await fits("Mark missing");
	await worker.tapEach("Back", "Finish location");
	await fits(/and finish$/);
});

layoutTest("a count and its review", async ({ worker, plant, fits }) => {
	await stocked(plant, "Bolt", 10);
	await atShelf(worker, plant);
	await worker.tapEach(/^Bolt/, "9", "Save", "Finish location");
	await fits("Review and post");
	await worker.tap("Review and post");
	await worker.seesControl("Post adjustments", { disabled: false });
	await fits("Post adjustments");
	await worker.tap("Post adjustments");
	await fits("Post");
});

layoutTest("a count's questions", async ({ worker, plant, fits }) => {
	await stocked(plant, "Bolt", 10, { units: [{ code: "box", factor: 12 }] });
	const nut = await stocked(plant, "Nut", 10);
	await atShelf(worker, plant);
	await worker.scan("4006381333931");
	await fits("Tie it", "Finish location");
	await worker.tapEach("Tie it", /^Bolt/);
	await fits(/^1 pcs/);
	await worker.tapEach(/^1 box/, "Select lines", /^Bolt/, "Mark missing");
	await fits("Mark missing");
	await worker.tap("Mark missing");
	await fits("Undo", "Finish location");
	await worker.scan("SC:S1;W:1;U:kg");
	await fits(/^Bolt/);
	await worker.tapEach("Close", /^Nut/, "9");
	await plant.stock(nut, 11);
	await worker.sees(/Expected 11 pcs$/);
	await worker.tap("Save");
	await fits("Count again", "Yes, save it");
});

layoutTest("a supervisor's review", async ({ worker, plant, fits }) => {
	const bolt = await stocked(plant, "Bolt, hexagon head, M8 × 40, zinc", 10);
	const count = await openCount(plant, { approveOverPct: 2 });
	await count.enter(bolt, 5);
	await plant.post(`${count.path}/samples`, { productId: bolt.id, qty: 20, weightKg: 0.24 });
	await plant.post(`${count.path}/notes`, { locationId: plant.shelf.id, note: "Blue drum" });
	await openReview(worker, plant, count);
	await worker.sees("Identify");
	await fits("Post adjustments");
	await worker.tap("Send back for a recount");
	await fits("Send back 1 line");
	await worker.tapEach("Close", "Back", "Back", "Inventory");
	await fits("Count now");
});
