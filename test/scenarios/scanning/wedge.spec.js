// An external scanner keeps working, whatever else the worker presses, types or opens.
import { expect, test } from "../../drivers/fixtures.js";
import { atShelf } from "../counting/steps.js";

const BOLT = "4006381333931";
const SCALE = "SC:S1;W:2;U:kg";
/** Longer than a scanner ever pauses within a code. */
const REACH_FOR_SCANNER_MS = 500;
const BOTH_PHONES = { tag: ["@phone", "@ios"] };

/** Takes a counter to a shelf with 10 bolts, and enough other lines to have a search box. */
async function atBolts({ worker, plant }) {
	const bolt = await plant.product({ name: "Bolt", barcodes: [BOLT] });
	await plant.stock(bolt, 10);
	for (let i = 0; i < 9; i++) await plant.stock(await plant.product(), 1);
	const count = await atShelf(worker, plant);
	await worker.seesUnsynced(0);
	return {
		async hasCounted(pieces) {
			await worker.seesUnsynced(0);
			await expect.poll(() => count.lineOf(bolt)).toMatchObject({ countedQty: pieces });
		},
	};
}

test(
	"scans arrive from screen to screen, and after typing",
	{ tag: "@ios" },
	async ({ worker, plant }) => {
		const shelf = await atBolts({ worker, plant });
		await worker.tap("Type a code");
		await worker.fill("Code", BOLT);
		await worker.tap("Use code");
		await shelf.hasCounted(1);
		await worker.scan(BOLT);
		await shelf.hasCounted(2);
	},
);

test(
	"an editing key replays no scan, and a stray key spoils none",
	{ tag: "@ios" },
	async ({ worker, plant }) => {
		const shelf = await atBolts({ worker, plant });
		let pieces = 0;
		for (const key of ["Backspace", "ArrowLeft", "Home", "5"]) {
			await worker.scan(BOLT);
			await shelf.hasCounted(++pieces);
			await worker.press(key);
			await worker.pause(REACH_FOR_SCANNER_MS);
		}
		await worker.scan(BOLT);
		await shelf.hasCounted(5);
		await worker.seesNoError();
	},
);

test("Tab ends a scan, in a search box too", { tag: "@ios" }, async ({ worker, plant }) => {
	const shelf = await atBolts({ worker, plant });
	await worker.scan(BOLT, "Tab");
	await worker.scan(BOLT, "Tab");
	await shelf.hasCounted(2);
	await worker.fill("Find on this shelf", "bol");
	await worker.pause(REACH_FOR_SCANNER_MS);
	await worker.scan(BOLT, "Tab");
	await shelf.hasCounted(3);
	await worker.seesField("Find on this shelf", "bol");
	await worker.scan(BOLT, "Tab");
	await shelf.hasCounted(4);
});

test(
	"a scan into a search box is a scan, and what was typed stays",
	{ tag: "@ios" },
	async ({ worker, plant }) => {
		const shelf = await atBolts({ worker, plant });
		for (const code of [BOLT, "NO-SUCH-CODE"]) {
			await worker.fill("Find on this shelf", "bol");
			await worker.pause(REACH_FOR_SCANNER_MS);
			await worker.scan(code);
			await shelf.hasCounted(1);
			await worker.seesField("Find on this shelf", "bol");
		}
		await worker.seesError("Code not recognised");
	},
);

test(
	"neither a search box behind a dialog nor a note in it keeps a scan",
	{ tag: "@ios" },
	async ({ worker, plant }) => {
		await atBolts({ worker, plant });
		await worker.fill("Find on this shelf", "bol");
		await worker.tap(/^Bolt/);
		await worker.pause(REACH_FOR_SCANNER_MS);
		await worker.scan(SCALE);
		await worker.seesControl("Gross: 2 kg");

		await worker.tap("Note");
		await worker.fill("Note", "torn bag");
		await worker.pause(REACH_FOR_SCANNER_MS);
		await worker.scan("SC:S1;W:3;U:kg");
		await worker.seesControl("Gross: 3 kg");
		await worker.seesField("Note", "torn bag");
	},
);

test(
	"a scan into a note of several lines is no text either",
	{ tag: "@ios" },
	async ({ worker, plant }) => {
		await atBolts({ worker, plant });
		await worker.tapEach("Unmarked item", "I can't identify it");
		await worker.fill("Note", "Grey clips");
		await worker.pause(REACH_FOR_SCANNER_MS);
		await worker.scan(BOLT);
		await worker.seesError(/./);
		await worker.seesField("Note", "Grey clips");
	},
);

test(
	"a keyboard types into the keypad, and a scan never does",
	{ tag: "@ios" },
	async ({ worker, plant }) => {
		await atBolts({ worker, plant });
		await worker.tap(/^Bolt/);
		for (const [key, shown] of [
			["1", "1"],
			["2", "12"],
			["Backspace", "1"],
			["7", "17"],
		]) {
			await worker.press(key);
			await worker.seesIn(`Quantity: ${shown}`, shown);
		}
		await worker.pause(REACH_FOR_SCANNER_MS);
		await worker.scan("12345");
		await worker.seesError("Finish or close this step");
		await worker.seesIn("Quantity: 17", "17");
	},
);

test(
	"a scan stays whole while a dialog opens, or two close",
	BOTH_PHONES,
	async ({ worker, plant }) => {
		const shelf = await atBolts({ worker, plant });
		const { phone } = worker;
		const wedge = phone.focused();
		async function scanAcross(code, name) {
			await phone.type(code.slice(0, 6));
			await worker.tap(name);
			await phone.type([...code.slice(6), "Enter"]);
		}
		await scanAcross(SCALE, /^Bolt/);
		await worker.seesControl("Gross: 2 kg");
		await worker.tap("Close");
		await scanAcross(BOLT, "Discard");
		await shelf.hasCounted(1);
		expect(phone.focused().tag).toBe(wedge.tag);
	},
);

test(
	"a field keeps the focus that it asked for, also when its keyboard hides",
	BOTH_PHONES,
	async ({ worker, plant }) => {
		await atBolts({ worker, plant });
		const { phone } = worker;
		await worker.tap("Add item");
		await phone.emit("keyboardDidHide", { endCoordinates: { screenY: 640, height: 0 } });
		// Longer than the wedge waits for an `autoFocus` field.
		await worker.pause(1500);
		await phone.type("bo");
		await worker.seesField("Search", "bo");
	},
);

test("every scroller lets the first tap through", BOTH_PHONES, async ({ newWorker, plant }) => {
	await plant.order({ number: "MO-1" });
	// Before Android 11, React Native takes any focused field for an open keyboard.
	const worker = await newWorker({ apiLevel: 29, viewport: { width: 1024, height: 768 } });
	await worker.signIn(plant);
	await worker.tapEach("Admin", "Members");
	await worker.seesControl("New member");
	await worker.tapEach("Kanban board", "Open MO-1");
	await worker.sees("Released");
});

test(
	"pasted words stay text when the focus leaves at once, and a code inserted whole does not",
	BOTH_PHONES,
	async ({ worker, plant }) => {
		const shelf = await atBolts({ worker, plant });
		const { phone } = worker;
		for (const text of [BOLT, "Blue drum"]) {
			await worker.fill("Find on this shelf", "");
			await Promise.all([phone.paste(text), phone.type(["Tab"])]);
			await shelf.hasCounted(1);
		}
		await worker.seesField("Find on this shelf", "Blue drum");
		await worker.tap("Clear search");
		await worker.seesNoError();

		await worker.tap("Something I can't identify");
		await phone.paste("Blue drum");
		await phone.tap("Close");
		await phone.waitFor("wedge with the focus", () => phone.focused()?.props.testID === "wedge");
		await worker.tap("Keep it");
		await worker.seesField("Note", "Blue drum");
	},
);
