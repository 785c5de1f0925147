// The morning meeting on the smallest handhelds.
import { layoutTest } from "../../layout/layoutTest.js";
import { openMeeting } from "./steps.js";

layoutTest("the morning meeting", async ({ worker, plant, fits }) => {
	await openMeeting({ worker, plant });
	await worker.seesControl("Machine fault: 1 h 15 min");
	await fits();
	await worker.tap("Other days");
	await fits("Show");
	await worker.tapEach("Close", /^Shortages/);
	await fits("Close");
});
