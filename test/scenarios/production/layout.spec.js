// The screens and dialogs of production on the smallest handhelds.
import { layoutTest } from "../../layout/layoutTest.js";
import { openList, openRunningOrder } from "./steps.js";

layoutTest("the order list and its bulk actions", async ({ worker, plant, fits }) => {
	await openList({ worker, plant }, ["released", "accepted", "running", "running"]);
	await fits("Select orders");
	await worker.tap("Display settings");
	await fits("Done");
	await worker.tapEach("Done", "Change work center");
	await fits(/^Line A/);
	await worker.tapEach("Back", "Select orders");
	await fits("Complete");
	await worker.tap("All shown");
	await fits(/^Complete/, /^Accept/);
	await worker.tap(/^Complete/);
	await fits(/^Complete/);
	await worker.tapEach("Close", /^Start/);
	await fits("OK");
});

layoutTest("an order and its output", async ({ worker, plant, fits }) => {
	const { id: productId } = await plant.product({
		name: "Wholegrain oat and hazelnut blend",
		tracking: "batch",
		units: [{ code: "box", factor: 12 }],
	});
	await openRunningOrder({ worker, plant }, { productId });
	await fits("Record output", "Pause");
	await worker.scan("NO-SUCH-CODE");
	await worker.seesError("Code not recognised");
	await fits("Record output");
	await worker.tap(/^Scrap/);
	await fits("Record scrap");
	await worker.choose("Unit", /^box/);
	await worker.tapEach("2", "Record scrap");
	await worker.seesError("reason");
	await fits("Record scrap");
	await worker.tapEach("Close", "Pause");
	await fits("Pause without a reason");
	await worker.tapEach("Close", "Complete");
	await fits("Complete");
	await worker.tap(/^Produced/);
	await fits("Confirm");
});

layoutTest("a weighing", async ({ worker, plant, fits }) => {
	const oats = await plant.product({ sku: "OATS", name: "Rolled oats", baseUnit: "kg" });
	await plant.stock(oats, 5000);
	await openRunningOrder({ worker, plant }, { components: [{ productId: oats.id, qtyBase: 2 }] });
	await worker.scan("OATS");
	await fits("Confirm", /^Tare/);
	await worker.tap(/^Tare/);
	await fits("Set tare");
	await worker.tapEach("1", "Set tare");
	await worker.scan("SC:S1;W:2001;U:kg");
	await fits("Confirm", /^Gross: 2001/, /^Tare/);
	await worker.tap("Confirm");
	await fits(/^Book/);
	await worker.tapEach("Close", "By quantity");
	await fits("Confirm");
});
