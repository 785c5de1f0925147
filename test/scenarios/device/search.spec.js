// The choosers' search.
import { expect, test } from "../../drivers/fixtures.js";
import { openRunningOrder } from "../production/steps.js";

test(
	"a chooser finds Größe by grosse, and starts at its top again",
	{ tag: "@phone" },
	async ({ worker, plant }) => {
		for (let n = 1; n <= 20; n++) await plant.location({ code: `Größe-${n}` });
		await openRunningOrder({ worker, plant });
		await worker.tap(/^Output location/);
		await worker.sees("A-01");
		const list = () => worker.phone.front().find(({ name }) => name.endsWith("ScrollView"));
		const scrolled = list();
		const size = { width: 360, height: 400 };
		await worker.phone.send(scrolled, "topScroll", {
			contentOffset: { x: 0, y: 300 },
			contentSize: { ...size, height: 1400 },
			layoutMeasurement: size,
		});
		await worker.fill("Search", "grosse");
		await worker.sees("Größe-1");
		await worker.seesNo("A-01");
		// A native scroll view that is new has not been scrolled.
		expect(list().tag).not.toBe(scrolled.tag);
	},
);
