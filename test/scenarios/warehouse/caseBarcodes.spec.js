// A pack's barcode offers what the pack holds, wherever a quantity is asked for.
import { expect, test } from "../../drivers/fixtures.js";
import { pickOrderOf, receiptOf } from "../../support/warehouse.js";
import { openRunningOrder } from "../production/steps.js";
import { openReceipt, startPicking } from "./steps.js";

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

test("a pack's barcode puts away 6 a scan, and a typed quantity stands", async ({
	worker,
	plant,
}) => {
	const water = await waterIn(plant);
	const receipt = await receiptOf(
		plant,
		[6, 24, 240, 100].map((qty) => [water, qty]),
	);
	await openReceipt(worker, await plant.member("handler"), receipt);
	await worker.scanEach(PACK, "A-01", PACK, PACK, PACK);
	await worker.tap("Use this");
	await worker.seesIn("In hand", "18 pcs Expected 24 pcs");
	await worker.scanEach("A-01", PACK);
	await worker.tapEach("All 240 pcs came", "Confirm and store");
	await worker.sees("1 of 4 lines left");
	await worker.scan(PACK);
	await worker.keyIn(90);
	await worker.scan(PACK);
	await worker.tapEach("Use this", "Confirm and store");
	await expect
		.poll(async () => (await plant.get(receipt.path)).lines.map((line) => line.storedQty))
		.toEqual([6, 18, 240, 90]);
});

test("a pack's barcode deducts 6", async ({ worker, plant }) => {
	const water = await waterIn(plant);
	await openRunningOrder({ worker, plant }, { components: [{ productId: water.id, qtyBase: 20 }] });
	await worker.scan(PACK);
	await worker.tap("Confirm");
	await expect.poll(() => plant.balance(water)).toBe(24);
});
