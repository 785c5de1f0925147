// The screens and dialogs of picking, put-away and containers on the smallest handhelds.
import { layoutTest } from "../../layout/layoutTest.js";
import { delivery, openReceipt, twoStops, withFlour } from "./steps.js";

layoutTest("a pick order and its lines", async ({ worker, plant, fits }) => {
	await twoStops(plant);
	await worker.signIn(await plant.member("picker"));
	await worker.tapEach("Picking", /^PO-/);
	await fits("I am at A-01");
	await worker.tapEach("Back", /^Route settings/);
	await fits("Done");
	await worker.tapEach("Done", /^PO-/);
	await worker.scanEach("A-01", "BOLT");
	await fits(/^(Pick|Confirm)/);
});

layoutTest("a receipt and its lines", async ({ worker, plant, fits }) => {
	const { receipt } = await delivery(plant);
	await openReceipt(worker, await plant.member("handler"), receipt);
	await worker.scan("FLOUR");
	await fits("Close");
	await worker.tap(/Lot L2/);
	await fits("Confirm and store");
	await worker.tap("Enter what came");
	await fits("Use this");
});

layoutTest("a container and its transfers", async ({ worker, plant, fits }) => {
	await withFlour(worker, plant, await plant.container());
	await fits("Add");
	await worker.scan("PR:FLOUR;L:L2");
	await worker.tapEach("6", "Add");
	await worker.seesError("5 kg here");
	await fits("Add");
	await worker.tapEach("Close", "Move");
	await fits("Close");
});
