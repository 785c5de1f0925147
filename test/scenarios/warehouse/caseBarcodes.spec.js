// A pack's barcode offers what the pack holds, wherever a quantity is asked for.
import { expect, test } from "../../drivers/fixtures.js";
import { pickOrderOf } from "../../support/warehouse.js";
import { openRunningOrder } from "../production/steps.js";
import { startPicking } from "./steps.js";

const PACK = "4006381333931";

/** 30 bottles on the shelf, which come in packs of 6. */
async function waterIn(plant) {
	const units = [{ code: "pack", factor: 6, barcode: PACK }];
	const water = await plant.product({ sku: "WATER", name: "Water", units });
	await plant.stock(water, 30);
	return water;
}

test("a pack's barcode picks 6", async ({ worker, plant }) => {
	const water = await waterIn(plant);
	await startPicking(worker, plant, await pickOrderOf(plant, [[water, 20]]));
	await worker.scanEach("A-01", PACK);
	await worker.tap("Confirm pick");
	await expect.poll(() => plant.balance(water)).toBe(24);
});

test("a pack's barcode adds 6 to a container", async ({ worker, plant }) => {
	await waterIn(plant);
	const bin = await plant.container();
	await worker.signIn(await plant.member("handler"));
	await worker.scan(`CT:${bin.id}`);
	await worker.sees("Container is empty");
	await worker.scan(PACK);
	await worker.seesControl("Delete digit");
	await worker.tap("Add");
	await expect
		.poll(() => plant.get(`/containers/${bin.id}`))
		.toMatchObject({ lines: [{ qtyBase: 6 }] });
});

test("a pack's barcode moves 6", async ({ worker, plant }) => {
	await waterIn(plant);
	const far = await plant.location({ code: "B-01" });
	await worker.signIn(await plant.member("handler"));
	await worker.tap("Move stock");
	await worker.sees("Where does it lie?");
	await worker.scanEach("A-01", PACK, "B-01");
	await expect
		.poll(() => plant.list(`/stock-lines?locationId=${far.id}`))
		.toMatchObject([{ qtyBase: 6 }]);
});

test("a pack's barcode deducts 6", async ({ worker, plant }) => {
	const water = await waterIn(plant);
	await openRunningOrder({ worker, plant }, { components: [{ productId: water.id, qtyBase: 20 }] });
	await worker.scan(PACK);
	await worker.tap("Confirm");
	await expect.poll(() => plant.balance(water)).toBe(24);
});
