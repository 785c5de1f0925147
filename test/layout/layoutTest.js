// A walk through screens and dialogs, each of which must fit the smallest handhelds.
import { TEXT_SCALES } from "../../client/constants/theme.js";
import { expect, test } from "../drivers/fixtures.js";
import { nameOf } from "../phone/reading.js";
import { layoutFaults } from "./faults.js";

const SCREENS = [
	{ width: 320, height: 568 },
	{ width: 568, height: 320 },
	{ width: 640, height: 360, withCamera: true },
	{ width: 640, height: 360 },
	{ width: 360, height: 640 },
];
const TEXT_SIZES = [TEXT_SCALES[0], TEXT_SCALES.at(-1)];

async function faultsOn(phone, { withCamera, ...screen }, names) {
	if (withCamera && !phone.controls().some((view) => nameOf(view) === "Open camera")) return [];
	await phone.resize(screen);
	if (withCamera) await phone.tap("Open camera");
	const faults = layoutFaults(phone, withCamera ? names.slice(0, 1) : names, { withCamera });
	if (withCamera) await phone.tap("Close camera");
	const where = `${screen.width}×${screen.height}${withCamera ? " with the camera" : ""}`;
	return faults.map((fault) => `${where}: ${fault}`);
}

/**
 * Runs `walk({worker, plant, fits})` on Android, in the normal and in the largest text.
 * `fits(mainAction, ...others)` waits for these controls, and checks what is in front at each size:
 * nothing overflows, no target is under 48, and they and the whole keypad show without scrolling.
 */
export function layoutTest(title, walk) {
	for (const { value: textScale, label } of TEXT_SIZES) {
		const name = `${title} fit small screens in the ${label.toLowerCase()} text`;
		test(name, { tag: "@phone" }, async ({ newWorker, plant }) => {
			const preferences = JSON.stringify({ state: { textScale }, version: 1 });
			const worker = await newWorker({ storage: new Map([["preferences", preferences]]) });
			const faults = [];
			async function fits(...names) {
				for (const control of names) await worker.seesControl(control);
				const { phone } = worker;
				await phone.dismissKeyboard();
				const [heading] = phone.texts();
				for (const screen of SCREENS) {
					const found = await faultsOn(phone, screen, names);
					faults.push(...found.map((fault) => `${heading}, ${fault}`));
				}
			}
			await walk({ worker, plant, fits });
			expect(faults).toEqual([]);
		});
	}
}
