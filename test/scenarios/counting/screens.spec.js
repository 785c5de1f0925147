// Opens the screens and dialogs of counting that no other scenario passes through.
import { expect, test } from "../../drivers/fixtures.js";
import { atShelf, finishAndPost, stocked } from "./steps.js";

test("a note is dropped only after a question", async ({ worker, plant }) => {
	const count = await atShelf(worker, plant);
	await worker.tap("Something I can't identify");
	await worker.fill("Note", "Blue drum");
	await worker.tapEach("Close", "Keep it");
	await worker.seesField("Note", "Blue drum");
	await worker.tapEach("Close", "Discard");
	await worker.sees("Finish location");
	await worker.seesUnsynced(0);
	expect((await plant.get(count.path)).notes).toEqual([]);
});

test("a container is chosen from a list", async ({ worker, plant }) => {
	const bin = await plant.container({ code: "BIN-7" });
	await stocked(plant, "Bolt", 3, {}, { containerId: bin.id });
	await atShelf(worker, plant);
	await worker.tapEach("Count in a container", /^BIN-7/);
	await worker.sees("In BIN-7");
});

test("a posted count's review shows the entries behind a difference", async ({ worker, plant }) => {
	const bolt = await stocked(plant, "Bolt", 3);
	const count = await atShelf(worker, plant);
	await count.enter(bolt, 2);
	await worker.sees("2 pcs");
	await finishAndPost(worker);
	await worker.tap(/^Bolt/);
	await worker.seesIn("2 pcs", /supervisor/i);
});
