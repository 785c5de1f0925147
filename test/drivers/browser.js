// Carries out a worker's steps on the web client, with scans as real key events.
import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import { IN_FRONT, readPage } from "./readPage.js";

const CONTROL_ROLES = ["button", "checkbox", "radio", "tab", "switch", "link"];
const LONG_PRESS_MS = 1000;

const END_KEYS = {
	Enter: { code: "Enter", windowsVirtualKeyCode: 13, text: "\r" },
	Tab: { code: "Tab", windowsVirtualKeyCode: 9 },
};

function keyEvents(key) {
	const { text, ...identity } = END_KEYS[key] ?? { text: key };
	return [
		{ type: "keyDown", key, text, ...identity },
		{ type: "keyUp", key, ...identity },
	];
}

async function tickInPage({ times, ms }) {
	for (let count = 0; count < times; count++) await new Promise((done) => setTimeout(done, ms));
}

function fillLocalStorage() {
	for (let size = 2 ** 22; size >= 1; size /= 2) {
		try {
			localStorage.setItem(`filler ${size}`, "x".repeat(size));
		} catch {
			continue;
		}
	}
}

/** `pressMs` is how long a finger stays down. */
export function browserDriver(page, server, { pressMs = 0 } = {}) {
	const context = page.context();
	// By this cookie the test server tells one device from another.
	const cookie = { name: "device", value: randomUUID() };
	let devTools;
	const named = (roles, name) =>
		roles
			.map((role) => page.getByRole(role, { name, exact: true }))
			.reduce((either, other) => either.or(other))
			.and(page.locator(IN_FRONT))
			.last();
	/** Tests of the browser alone may give a locator in place of a name. */
	const control = (target, role) =>
		target.click ? target : named(role ? [role] : CONTROL_ROLES, target);

	async function tapForEvent(name, event) {
		const [result] = await Promise.all([page.waitForEvent(event), driver.tap(name)]);
		return result;
	}

	const driver = {
		read: () => page.evaluate(readPage, IN_FRONT),

		/** All keys carry one time and none waits for another, so a slow machine does not slow the scanner. */
		async scan(code, end = "Enter") {
			devTools ??= await context.newCDPSession(page);
			const timestamp = Date.now() / 1000;
			const events = [...code, end].flatMap(keyEvents).map((event) => ({ ...event, timestamp }));
			await Promise.all(events.map((event) => devTools.send("Input.dispatchKeyEvent", event)));
		},
		async scanWhole(text) {
			await page.locator("textarea:focus").waitFor({ state: "attached" });
			await page.keyboard.insertText(text);
		},
		tap: (name, role) => control(name, role).click({ delay: pressMs }),
		hold: (name) => control(name).click({ delay: LONG_PRESS_MS }),
		doubleTap: (name) => control(name).dblclick({ delay: 50 }),
		fill: (label, text) => named(["textbox", "searchbox"], label).fill(text),
		press: (key) => page.keyboard.press(key),
		resize: (screen) => page.setViewportSize(screen),
		tick: (times, ms) => page.evaluate(tickInPage, { times, ms }),
		fillStorage: () => page.evaluate(fillLocalStorage),

		async choose(label, option) {
			const picker = named(["combobox"], label);
			const wanted = picker.getByRole("option", { name: option, exact: true }).first();
			await picker.selectOption({ label: await wanted.textContent() });
		},

		async back() {
			if ((await page.getByRole("dialog").count()) > 0) await page.keyboard.press("Escape");
			else await page.goBack();
		},

		/** The page can still be loaded, as a phone's app can be started. */
		async setOnline(isOnline) {
			server.setReach(`${cookie.name}=${cookie.value}`, isOnline);
			if (!isOnline) return;
			// Tells the page that a network has appeared.
			await context.setOffline(true);
			await context.setOffline(false);
		},

		async tapToPrint(name) {
			await page.evaluate(() => document.getElementById("print-frame")?.remove());
			await driver.tap(name);
			return page.locator("#print-frame").getAttribute("srcdoc");
		},
		async tapToSave(name) {
			const download = await tapForEvent(name, "download");
			return readFile(await download.path(), "utf8");
		},
		async tapToPick(name, file) {
			const chooser = await tapForEvent(name, "filechooser");
			await chooser.setFiles({ name: file.name, mimeType: "", buffer: Buffer.from(file.content) });
		},

		/** Tests of the browser alone may give a path. */
		async open(path = "") {
			await context.addCookies([{ ...cookie, url: server.url }]);
			await page.goto(`${server.url}/app/${path}`);
			await page.getByRole("heading").first().waitFor();
		},
		restart: () => driver.open(),
		reachServerEntry: () => driver.open("server"),
		/** The web client talks to the server that it came from. */
		enterAddress() {},
	};
	return driver;
}
