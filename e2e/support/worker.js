// A person at a page, who scans, taps and types. Scans and taps are counted.
import { expect } from "@playwright/test";
import { PASSWORD } from "../../test/support/plant.js";

const KEY_NAMES = { ".": "Decimal point" };

/** `pressMs` is how long a finger stays down. */
export function workerAt(page, server, { pressMs = 0 } = {}) {
	const steps = { scans: 0, taps: 0 };

	/** The dialog in front, or else the page. */
	async function front() {
		const dialogs = page.getByRole("dialog");
		return (await dialogs.count()) > 0 ? dialogs.last() : page;
	}

	const worker = {
		page,
		steps,
		button: (name) => page.getByRole("button", { name, exact: true }).last(),
		text: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).last(),
		sees: (text) => expect(worker.text(text)).toBeVisible(),
		seesNo: (text) => expect(worker.text(text)).toHaveCount(0),
		seesError: (text) => expect(page.getByRole("alert").filter({ hasText: text })).toBeVisible(),
		seesUnsynced: (count) =>
			expect(worker.button(new RegExp(`^Unsynced actions: ${count}\\b`))).toBeVisible(),
		resetSteps: () => Object.assign(steps, { scans: 0, taps: 0 }),

		/** Sends a code as real key events, as a wedge scanner does. */
		async scan(code, end = "Enter") {
			steps.scans++;
			await page.keyboard.type(code);
			await page.keyboard.press(end);
		},

		/** Taps a button by its name, a pattern or a locator. */
		async tap(target) {
			steps.taps++;
			await (target.click ? target : worker.button(target)).click({ delay: pressMs });
		},

		/** Types a number on the keypad. Its digits do not count as taps. */
		async keyIn(number) {
			for (const key of String(number)) await worker.button(KEY_NAMES[key] ?? key).click();
		},

		fill: async (label, text) =>
			(await front()).getByRole("textbox", { name: label, exact: true }).fill(text),

		open: (path = "") => page.goto(`${server.url}/app/${path}`),

		async enterServer(serverName) {
			await worker.fill("Server name", serverName);
			await worker.button("Continue").click();
		},

		/** Signs in through the screens, as a member from test/support/plant.js. */
		async signIn({ serverName, email }, password = PASSWORD) {
			await worker.open("server");
			await worker.enterServer(serverName);
			await worker.fill("E-mail", email);
			await worker.fill("Password", password);
			await worker.button("Sign in").click();
			await expect(worker.button("Settings")).toBeVisible();
		},
	};
	return worker;
}
