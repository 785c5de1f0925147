// The morning meeting on Admin's overview.
import { test } from "../../drivers/fixtures.js";
import { inDays } from "../../support/warehouse.js";
import { openMeeting } from "./steps.js";

test(
	"each figure of the past days opens its orders",
	{ tag: "@ios" },
	async ({ worker, plant }) => {
		await openMeeting({ worker, plant });
		await worker.seesControl("Output: 95 of 130 kg");
		await worker.seesControl("Yield: 95%, 100 kg in, 95 kg out");
		await worker.seesControl("Machine fault: 1 h 15 min");
		await worker.tap(/: 0 of 30 kg$/);
		await worker.seesList(/^MO-\d$/, ["MO-2"]);
		await worker.tapEach("Close", "<b>Burnt</b>: 3 kg");
		await worker.sees("Scrap: <b>Burnt</b>");
		await worker.tap(/^MO-1/);
		await worker.seesField("Number", "MO-1");
	},
);

test("the meeting keeps to the chosen days and work center", async ({ worker, plant }) => {
	await openMeeting({ worker, plant });
	await worker.tap("Yesterday");
	await worker.seesControl("Output: 95 of 100 kg");
	await worker.tap("Other days");
	await worker.fill("Last day", inDays(100));
	await worker.tap("Show");
	await worker.sees(/a report covers at most 92 days/);
	await worker.fill("Last day", inDays(1));
	await worker.tap("Show");
	await worker.seesControl("Output: 95 of 130 kg");
	await worker.tap("Oven");
	await worker.seesControl("Output: 0 of 30 kg");
	await worker.seesControl("Late orders: None");
});

test("late orders, shortages and expiring lots follow the floor", async ({ worker, plant }) => {
	const { flour } = await openMeeting({ worker, plant });
	await worker.tap("Late orders: 1, MO-2");
	await worker.sees("2 days late");
	await worker.tapEach("Close", "Shortages: 1, Flour");
	await worker.sees("10 kg short");
	await worker.tap(/^Flour/);
	await worker.seesList(/^MO-\d$/, ["MO-3"]);
	await worker.tapEach("Close", "Close");
	await plant.stock(flour, 60, { lot: "L1" });
	await worker.seesControl("Shortages: None");

	await worker.tap("Expiring lots: 1, Flour");
	await worker.sees("3 days left");
	await worker.tap(/^Flour, lot L1/);
	await worker.sees(/MO-1/);
});

test("figures that cannot be fetched say so, and come on a second try", async ({
	worker,
	plant,
	server,
}) => {
	await openMeeting({ worker, plant });
	await worker.seesControl("Scrap: 3 kg");
	server.setNetwork("cut");
	await worker.tap("Scrap: 3 kg");
	await worker.seesError("The server cannot be reached");
	server.setNetwork(null);
	await worker.tap("Try again");
	await worker.sees("MO-1");
});

test("the demo has a week to talk about", async ({ worker }) => {
	await worker.open();
	await worker.enterAddress();
	await worker.tapEach("Try the demo", "Admin");
	await worker.seesControl("Scrap: 8.9 kg, 3 pcs");
	await worker.seesControl("Shortages: 1, Gear motor 0.4 kW");
	await worker.tap(/^Expiring lots: 2/);
	await worker.sees("Expired 3 days ago");
	await worker.tapEach("Close", "Recall");
	await worker.scan("PR:OATS;L:OT-2598");
	await worker.seesIn("Cocoa muesli blend, lot MO-0991", "Corner grocery");
});
