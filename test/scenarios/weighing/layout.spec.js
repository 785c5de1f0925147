// The dialogs of weighing on the smallest handhelds.
import { layoutTest } from "../../layout/layoutTest.js";
import { inBins, openBlend, scale } from "./steps.js";

layoutTest("the questions of a weighing", async ({ worker, plant, fits }) => {
	const lots = { NEW: [100, "2999-01-01"], OLD: [1, "2998-01-01"] };
	const salt = await inBins(plant, "Fine sea salt, iodised", lots);
	await openBlend({ worker, plant }, [[salt, 8, { strict: true, stage: "Brine" }]], {
		batchQty: 25,
	});
	await worker.scan("BIN-NEW");
	await fits("Use NEW anyway", "Fetch OLD");
	await worker.tap("Use NEW anyway");
	await worker.scan(scale(3));
	await fits("Confirm");
	await worker.tap("Confirm");
	await fits("Supervisor approves", "Send to supervisor", "Weigh again");
	await worker.tap("Supervisor approves");
	await fits("Approve");
	await worker.tap("Close");
	await worker.scan(scale(2));
	await worker.tapEach("Confirm", /^Change 2 kg/);
	await fits(/^Correct/);
	await worker.tap(/^Return part/);
	await fits("Confirm");
	await worker.tapEach("Close", /^Undo 2 kg/);
	await fits("Undo", "Keep");
	await worker.tap("Keep");
	await worker.scan("BIN-OLD");
	await worker.scan(scale(1.5));
	await fits("Confirm");
	await worker.tap("Another product");
	await fits("Close");
});

layoutTest("the parts of the scale screen", async ({ worker, plant, fits }) => {
	await worker.signIn(await plant.operator());
	await worker.tapEach("Settings", /^Scale screen/, "As a keyboard");
	await worker.scan("ST,+001234.5  g");
	await fits("Cable");
	await worker.tap("Test weight");
	await fits("Cable");
	await worker.tap("Key a weight");
	await fits("Show code");
});
