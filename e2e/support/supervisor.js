// What a supervisor does beyond a worker: fill forms, choose records, and read printed sheets.
import { expect } from "@playwright/test";
import jsQR from "jsqr";
import { PNG } from "pngjs";

/** About what a label printer resolves: 192 dots an inch. */
const PRINT_SCALE = 2;

async function readLabel(label) {
	const { data, width, height } = PNG.sync.read(await label.screenshot());
	const code = jsQR(new Uint8ClampedArray(data), width, height)?.data;
	return { code, text: await label.innerText() };
}

export function supervising(worker) {
	const { page } = worker;
	const supervisor = {
		...worker,

		/** Opens a field that refers to a record, and chooses the row that holds `text`. */
		async choose(label, text) {
			await worker.tap(new RegExp(`^${label}: `));
			await supervisor.chooseRow(text);
		},

		async chooseRow(text) {
			await page.getByRole("dialog").getByText(text, { exact: true }).first().click();
			await expect(page.getByRole("dialog")).toHaveCount(0);
		},

		/** The last field with this label, which in a list of lines is the newest line's. */
		field: (label) => page.getByRole("textbox", { name: label, exact: true }).last(),

		/** Types each text into its field. A text in brackets is chosen from a list. */
		async enter(entries) {
			for (const [label, text] of Object.entries(entries)) {
				if (Array.isArray(text)) await supervisor.choose(label, ...text);
				else await supervisor.field(label).fill(text);
			}
		},

		async save(confirmation, button = "Save") {
			await worker.tap(button);
			await worker.sees(confirmation);
		},

		section: (name) =>
			page.getByRole("navigation").getByRole("button", { name, exact: true }).click(),

		/** Prints from the open dialog. Gives the labels as scanned from a picture, and the PDF's pages. */
		async print() {
			await page.evaluate(() => document.getElementById("print-frame")?.remove());
			await worker.tap("Print");
			const html = await page.locator("#print-frame").getAttribute("srcdoc");
			const sheet = await page.context().browser().newPage({ deviceScaleFactor: PRINT_SCALE });
			await sheet.setViewportSize({ width: 900, height: 1200 });
			await sheet.setContent(html);
			const labels = [];
			for (const label of await sheet.locator(".label").all()) labels.push(await readLabel(label));
			const boxes = (await sheet.pdf({ preferCSSPageSize: true }))
				.toString("latin1")
				.matchAll(/MediaBox \[0 0 (\S+) (\S+)\]/g);
			await sheet.close();
			const inMillimetres = ([, ...points]) => points.map((size) => Math.round((size * 25.4) / 72));
			return { labels, pages: [...boxes].map(inMillimetres) };
		},
	};
	return supervisor;
}

/** Signs the plant's supervisor in, and opens a section of Admin. */
export async function openAdmin(worker, plant, section) {
	await worker.signIn(plant);
	await worker.tap("Admin");
	await worker.sees("Connect a phone");
	await worker.tap(section);
	return supervising(worker);
}
