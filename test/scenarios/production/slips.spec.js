// Slips of the hand on an order: double taps, second thoughts, and scans that land in a field.
import { openRunningOrder } from "./steps.js";
import { expect, test } from "../../drivers/fixtures.js";

async function openBatch({ worker, plant }) {
	const product = await plant.product({ tracking: "batch" });
	const plan = { productId: product.id, outputLocationId: plant.shelf.id };
	return { product, order: await openRunningOrder({ worker, plant }, plan) };
}

async function selectAll(worker) {
	await worker.tapEach("Back", "Production", "Select orders", "All shown");
}

test("a double tap does not press what its first tap uncovered, but types a digit twice", async ({
	worker,
	plant,
}) => {
	const { product } = await openBatch({ worker, plant });
	await worker.tap("As planned");
	await selectAll(worker);
	await worker.doubleTap("Complete 1");
	await worker.tap(/^Quantity of/);
	await worker.doubleTap("1");
	await worker.tapEach("Confirm", "Complete 1");
	await expect.poll(() => plant.balance(product)).toBe(11);
});

test(
	"a double tap on Accept does not press the Start that takes its place",
	{ tag: "@phone" },
	async ({ worker, plant }) => {
		const order = await plant.order();
		await worker.signIn(await plant.operator());
		await worker.scan(order.kanbanCode);
		await worker.doubleTap("Accept", "Start");
		await worker.seesUnsynced(0);
		expect((await plant.get(order.path)).status).toBe("accepted");
		await worker.tap("Start");
		await worker.sees("Running");
	},
);

test("Complete asks about a quantity that was keyed before more was recorded", async ({
	worker,
	plant,
}) => {
	await plant.location({ code: "COLD" });
	const dock = await plant.location({ code: "DOCK" });
	const { product } = await openBatch({ worker, plant });
	await worker.tapEach("Complete", "As planned: 10 pcs");
	await worker.scan("LC:COLD");
	await worker.sees("COLD");
	await worker.fill("Output lot", "NIGHT");
	await worker.tapEach("Close", /^Output location/, /^DOCK/, "Add", "7", "Add");
	await worker.sees("Produced 7 pcs");
	await worker.tapEach("Complete", "Complete", "Keep 7 pcs", "Complete");
	await expect
		.poll(() => plant.list(`/stock-lines?productId=${product.id}`))
		.toMatchObject([{ qtyBase: 7, locationId: dock.id, lot: "NIGHT" }]);
});

test("bulk Complete does not write over output that someone adds meanwhile", async ({
	worker,
	plant,
}) => {
	const { product, order } = await openBatch({ worker, plant });
	await selectAll(worker);
	await worker.tapEach("Complete 1", "As planned");
	await plant.post(`${order.path}/output`, { addQty: 12 });
	await worker.sees("10 or 12 pcs?");
	await worker.seesControl("Complete 0, skip 1", { disabled: true });
	await worker.tapEach(/^Quantity of/, "Keep 12 pcs", "Complete 1");
	await expect.poll(() => plant.balance(product)).toBe(12);
});

test("a code that lands in a text field is a scan, and what was typed stays", async ({
	worker,
	plant,
}) => {
	const dock = await plant.location({ code: "DOCK" });
	const { product, order } = await openBatch({ worker, plant });
	await worker.tapEach("Back", "Production");
	await worker.fill(/^Search/, "part");
	await worker.scan(order.kanbanCode);
	await worker.tapEach("Complete", "As planned: 10 pcs");
	await worker.fill("Output lot", "ARC:7");
	await worker.scan("]Q1LC:DOCK");
	await worker.sees("DOCK");
	await worker.tap("Complete");
	await expect
		.poll(() => plant.list(`/stock-lines?productId=${product.id}`))
		.toMatchObject([{ locationId: dock.id, lot: "ARC:7" }]);
});

test("a dialog does not show the result of the step before it", async ({ worker, plant }) => {
	await openBatch({ worker, plant });
	await worker.scan("NONSENSE");
	await worker.seesError("Code not recognised");
	await worker.tap("Pause");
	await worker.sees("Machine fault");
	await worker.seesNo("Code not recognised");
	await worker.scan("NONSENSE");
	await worker.seesError("Finish or close this step before scanning");
});

test("a quantity, a unit or a weight does not follow a scan to the next component", async ({
	worker,
	plant,
}) => {
	const boxed = { units: [{ code: "box", factor: 12 }] };
	const parts = [];
	for (const [code, fields] of Object.entries({
		BOLTS: boxed,
		OATS: { baseUnit: "kg" },
		NUTS: boxed,
	})) {
		parts.push(await plant.product(fields));
		await plant.stock(parts.at(-1), 100, { containerId: (await plant.container({ code })).id });
	}
	const components = parts.map(({ id }) => ({ productId: id, qtyBase: 4 }));
	await openRunningOrder({ worker, plant }, { components });
	await worker.scan("BOLTS");
	await worker.keyIn(7);
	await worker.choose("Unit", /^box/);
	await worker.scan("OATS");
	await worker.sees("Waiting for the scale");
	await worker.scanEach("SC:S1;W:2;U:kg", "NUTS");
	await worker.sees("0 of 4 pcs deducted");
	await worker.tap("Confirm");
	await expect
		.poll(() => Promise.all(parts.map((part) => plant.balance(part))))
		.toEqual([100, 100, 96]);
});
