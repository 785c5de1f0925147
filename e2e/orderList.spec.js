// What of the order list depends on real sizes and positions.
import { openList } from "../test/scenarios/production/steps.js";
import { expect, test } from "./support/fixtures.js";

const card = ({ page }, number) => page.getByRole("checkbox", { name: new RegExp(`^${number},`) });

test("a drag down the check marks selects the orders that it crosses", async ({
	worker,
	plant,
}) => {
	await openList({ worker, plant }, Array(5).fill("released"));
	await worker.tap("Select orders");
	const from = await card(worker, "MO-1").boundingBox();
	const to = await card(worker, "MO-3").boundingBox();
	const { mouse } = worker.page;
	await mouse.move(from.x + 24, from.y + 40);
	await mouse.down();
	await mouse.move(to.x + 24, to.y + 40, { steps: 8 });
	await mouse.up();
	await worker.sees("3 selected");
	await mouse.click(from.x + 24, from.y + 40);
	await worker.sees("2 selected");
});

test("long order numbers keep the ends that tell them apart", async ({ worker, plant }) => {
	const number = "PLANT-NORTH/MO/2027/000123-001";
	await plant.order({ number });
	await openList({ worker, plant }, []);
	await expect(worker.text("3-001")).toBeInViewport({ ratio: 1 });
});
