// A supervisor's view of stock, and labels as they come out of the printer.
import { expect, test } from "./support/fixtures.js";
import { openAdmin } from "./support/supervisor.js";

test("a scanned product leads to its balance, a correction and the history", async ({
	worker,
	plant,
}) => {
	const flour = await plant.product({
		sku: "FL",
		name: "Flour",
		baseUnit: "kg",
		tracking: "batch",
	});
	const pallet = await plant.container({ code: "PAL" });
	const sack = await plant.container({ code: "SACK", parentId: pallet.id });
	const place = { productId: flour.id, containerId: sack.id, lot: "L1" };
	await plant.stock(flour, 4, place);
	await plant.stock(flour, 0.1, { lot: "L2" });

	const admin = await openAdmin(worker, plant, "Balances");
	await admin.scan(flour.sku);
	await admin.sees("4.1 kg in stock");
	await admin.tap(admin.text("SACK at A-01"));
	await admin.sees("Replaces the 4 kg on the books.");
	await admin.tap("Save");
	await admin.seesError("Quantity in stock (kg) is required");
	await admin.enter({ "Quantity in stock (kg)": "0,2", Note: "Weighed again" });
	await admin.save("Flour, lot L1 set to 0.2 kg");
	await admin.sees("0.3 kg in stock");

	await admin.scan(`CT:${pallet.id}`);
	await admin.sees("PAL");
	await admin.sees("0.2 kg");
	await expect(admin.text(/lot L2/)).toBeHidden();
	await admin.scan("FL");
	await admin.sees("lot L2");
	await admin.tap("History");
	await admin.sees("-3.8 kg");
	await admin.sees(/Adjusted · SACK\s.*Weighed again/);
});

test("balances group by location and by container, packages included", async ({
	worker,
	plant,
}) => {
	const pallet = await plant.container({ code: "PAL" });
	const box = await plant.container({ code: "BOX", parentId: pallet.id });
	for (const containerId of [null, pallet.id, box.id])
		await plant.stock(await plant.product(), 1, { containerId });
	const admin = await openAdmin(worker, plant, "Balances");
	await admin.tap(admin.text("By location"));
	await expect(admin.button("A-01 3 products")).toBeVisible();
	await admin.tap(admin.text("By container"));
	await expect(admin.button("PAL 2 products")).toBeVisible();
	await expect(admin.button("BOX 1 product")).toBeVisible();
});

test("opening stock says what lies in containers at its place, and leaves that alone", async ({
	worker,
	plant,
}) => {
	const bolt = await plant.product({ name: "Bolt" });
	await plant.stock(bolt, 2);
	await plant.stock(bolt, 7, { containerId: (await plant.container()).id });
	const admin = await openAdmin(worker, plant, "Balances");
	await admin.tap("Set stock");
	await admin.enter({ Product: ["Bolt"], Location: ["A-01"], "Quantity in stock (pcs)": "3" });
	await admin.sees("Replaces the 2 pcs on the books. Leave out the 7 pcs in containers there.");
	await admin.save("Bolt set to 3 pcs");
	expect(await plant.balance(bolt)).toBe(10);
});

test("a label that is scanned into the lot field finds its lot", async ({ worker, plant }) => {
	const flour = await plant.product({ sku: "FL", name: "Flour", tracking: "batch" });
	await plant.stock(flour, 4, { lot: "L1" });
	const admin = await openAdmin(worker, plant, "Recall");
	await admin.field("Lot or serial").click();
	await admin.scan("PR:FL;L:L1");
	await admin.sees("Flour, lot L1");
});

test("a selection prints on each paper with the right pages, and every code scans", async ({
	worker,
	plant,
}) => {
	const codes = ["A-01", "Kühlraum 2", "L".repeat(90)];
	for (const code of codes.slice(1)) await plant.location({ code });
	const admin = await openAdmin(worker, plant, "Locations");
	await admin.tap("Select labels to print");
	await admin.tap("Select all");
	await admin.tap("Print 3 labels");
	const runs = [
		["A4", 7, 2, [210, 297]],
		["Letter", 3, 1, [216, 279]],
		["Small roll", 1, 3, [57, 32]],
		["Large roll", 1, 3, [102, 76]],
	];
	for (const [paper, copies, pageCount, size] of runs) {
		await admin.tap(admin.text(paper));
		await admin.enter({ Copies: String(copies) });
		const { labels, pages } = await admin.print();
		expect(pages).toEqual(Array(pageCount).fill(size));
		expect(labels.map(({ code }) => code)).toEqual(
			codes.flatMap((code) => Array(copies).fill(`LC:${code}`)),
		);
	}
	await admin.enter({ Copies: "400" });
	await admin.tap("Print");
	await admin.seesError("1000 labels at a time");
});

test("a product's label takes a lot or serials, and its name stays text", async ({
	worker,
	plant,
}) => {
	await plant.product({ sku: "FL", name: "<b>x</b>", tracking: "batch" });
	await plant.product({ sku: "MOT", name: "=1+1", tracking: "serial" });
	const admin = await openAdmin(worker, plant, "Products");
	await admin.tap(admin.text("<b>x</b>"));
	await admin.tap("Print label");
	await admin.enter({ Lot: "L;1" });
	await admin.tap("Print");
	await admin.seesError("Lot cannot contain ;");
	await admin.enter({ Lot: " L1 " });
	expect((await admin.print()).labels).toEqual([
		{ code: "PR:FL;L:L1", text: "FL\nLot L1\n<b>x</b>" },
	]);

	await admin.tap("Close");
	await admin.tap("Back");
	await admin.tap(admin.text("=1+1"));
	await admin.tap("Print label");
	await admin.enter({ Serials: "S1\nS2\n" });
	expect((await admin.print()).labels).toEqual(
		["S1", "S2"].map((serial) => ({
			code: `PR:MOT;S:${serial}`,
			text: `MOT\nSerial ${serial}\n=1+1`,
		})),
	);
});
