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

layoutTest("storing, noting and correcting output", async ({ worker, plant, fits }) => {
	const jam = await plant.product({ name: "Strawberry jam, extra fruit", tracking: "batch" });
	await plant.stock(jam, 5, { lot: "J1", expiry: "2099-01-01" });
	const { id: productId } = await plant.product({ tracking: "batch" });
	const components = [{ productId: jam.id, qtyBase: 10 }];
	const plan = { productId, components, outputLocationId: plant.shelf.id };
	const order = await plant.runningOrder(await plant.operator(), plan);
	await worker.signIn(plant);
	await worker.sees("Admin");
	await worker.scan(order.kanbanCode);
	await fits(/^Next/, "Pause");
	await worker.tapEach("Output", "9", "9");
	await fits("Add", "Store");
	await worker.tap("Store");
	await fits("Yes, it is right");
	await worker.tapEach("Yes, it is right", "Leave a note");
	await fits("Save note");
	await worker.tapEach("Close", /^Produced/, "8");
	await plant.post(`${order.path}/output`, { addQty: 1 });
	await worker.sees(/^100 pcs so far/);
	await worker.tap("Set");
	await worker.sees("The quantity has changed");
	await fits("Close");
	await worker.tapEach("Close", "Close", "Cancel order");
	await fits("Cancel without a reason");
	await worker.tapEach("Close", "Complete");
	await fits("Complete", "Use as planned and complete");
	await worker.tap("Use as planned and complete");
	await fits("OK");
	await worker.tapEach("OK", "Correct the quantity");
	await fits("Correct");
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
	await worker.tapEach("1", "Record scrap");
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
