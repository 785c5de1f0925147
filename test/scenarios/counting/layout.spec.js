// The screens and dialogs of counting on the smallest handhelds.
import { layoutTest } from "../../layout/layoutTest.js";
import { atShelf, stocked } from "./steps.js";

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
	await fits(/^(Save|Add)$/);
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
