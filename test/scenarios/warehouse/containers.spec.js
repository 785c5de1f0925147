// Containers through the screens.
import { expect, test } from "../../drivers/fixtures.js";
import { contentOf, withFlour } from "./steps.js";

test("offline, Add takes a scanned or a chosen lot, and no more than lies loose", async ({
	worker,
	plant,
}) => {
	const bin = await plant.container();
	await withFlour(worker, plant, bin);
	await worker.sees("Container is empty");
	await worker.goOffline();

	await worker.scan("PR:FLOUR;L:l2");
	await worker.keyIn(6);
	await worker.tap("Add");
	await worker.seesError("Flour, lot L2: 5 kg here, 6 kg needed");
	await worker.tap("Delete digit");
	await worker.keyIn(4);
	await worker.tap("Add");
	await worker.sees("4 kg");

	await worker.tap("Add");
	await worker.tap(/^Flour/);
	await worker.choose("Lot", /^L1/);
	await worker.keyIn(1.5);
	await worker.tap("Add");
	await worker.seesUnsynced(2);
	await worker.goOnline();
	await worker.seesUnsynced(0);
	expect(await contentOf(plant, bin)).toEqual({ L1: 1.5, L2: 4 });
});

test("an emptied package is not on the device, and a scan finds it once there is Wi-Fi", async ({
	worker,
	plant,
}) => {
	const box = await plant.container({ code: "BOX-1", kind: "package" });
	const part = await plant.product();
	for (const qty of [5, 0]) await plant.stock(part, qty, { locationId: null, containerId: box.id });
	await withFlour(worker, plant, await plant.container());
	await worker.goOffline();
	await worker.scan(`CT:${box.id}`);
	await worker.seesError("A new or emptied package needs a connection");

	await worker.goOnline();
	await worker.seesControl("Unsynced actions: 0");
	await worker.scan("BOX-1");
	await worker.sees("BOX-1");
	await worker.scan("PR:FLOUR;L:L2");
	await worker.keyIn(4);
	await worker.tap("Add");
	await expect.poll(() => contentOf(plant, box)).toEqual({ L2: 4 });
});

test("a pallet moves with its packages, and never into one of them", async ({ worker, plant }) => {
	const far = await plant.location({ code: "B-01" });
	const pallet = await plant.container({ code: "PAL-1" });
	const box = await plant.container({ code: "BOX-1", kind: "package", parentId: pallet.id });
	await withFlour(worker, plant, pallet, { containerId: box.id });
	await worker.sees("Lot L2 · in BOX-1");
	await worker.tap("Move");
	await worker.scan(`CT:${box.id}`);
	await worker.seesError("A container cannot go inside itself or its own contents");
	await worker.scan("LC:B-01");
	await worker.sees("Package in PAL-1 at B-01");
	await worker.seesUnsynced(0);
	expect(await plant.list(`/stock-lines?locationId=${far.id}`)).toHaveLength(2);
});

test("a tapped line is removed from the package that holds it", async ({ worker, plant }) => {
	const pallet = await plant.container();
	const box = await plant.container({ code: "BOX-1", kind: "package", parentId: pallet.id });
	const flour = await withFlour(worker, plant, pallet, { containerId: pallet.id });
	await plant.stock(flour, 9, { lot: "L1", containerId: box.id });
	await worker.tap(/Lot L1 · in BOX-1/);
	await worker.keyIn(4);
	await worker.tap("Remove");
	await expect.poll(() => contentOf(plant, box)).toEqual({ L1: 5 });
});

test("a lot's label answers Remove's lot chooser, and keeps the quantity", async ({
	worker,
	plant,
}) => {
	const bin = await plant.container();
	await withFlour(worker, plant, bin, { containerId: bin.id });
	await worker.tap("Remove");
	await worker.keyIn(2);
	await worker.scan("PR:FLOUR;L:L2");
	await worker.seesField("Lot", /^L2/);
	await worker.tap("Remove");
	await expect.poll(() => contentOf(plant, bin)).toEqual({ L1: 5, L2: 3 });
});

test("an offline Add to a bin that someone has moved is a conflict", async ({ worker, plant }) => {
	const bin = await plant.container({ code: "BIN" });
	const far = await plant.location({ code: "B-01" });
	const flour = await withFlour(worker, plant, bin);
	await plant.stock(flour, 5, { lot: "L1", locationId: far.id });
	await worker.goOffline();
	await plant.post(`/containers/${bin.id}/move`, { locationId: far.id });
	await worker.scan("PR:FLOUR;L:L1");
	await worker.keyIn(3);
	await worker.tap("Add");
	await worker.goOnline();
	await expect
		.poll(() => plant.list("/refused-actions"))
		.toMatchObject([{ message: "BIN was moved: it is at B-01, not A-01" }]);
	expect(await contentOf(plant, bin)).toEqual({});
});
