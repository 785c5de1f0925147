// A person at a device, in the words that scenarios use. The driver is a browser's or a phone's.
// A name or a text is a whole string or a RegExp, and only the screen or dialog in front counts.
import { setTimeout as sleep } from "node:timers/promises";
import { expect } from "@playwright/test";
import { fits } from "../phone/reading.js";
import { PASSWORD } from "../support/plant.js";

const KEY_NAMES = { ".": "Decimal point" };
// The app tells a scanner from a person by their pace, so a person must not be too quick.
const TICK_MS = 30;
const TICKS_BETWEEN_KEYS = 4;
const TICKS_AFTER_TYPING = 14;
// Benchmarks run outside Playwright's runner, and so without its configured timeout.
const POLLING = { intervals: [10, 20, 50, 100], timeout: 15_000 };

const matching = (pattern) =>
	typeof pattern === "string" ? pattern : expect.stringMatching(pattern);
const holding = (part) =>
	typeof part === "string" ? expect.stringContaining(part) : expect.stringMatching(part);

/** Each of these waits until it holds. */
function observations(driver) {
	const looking = (pick) => expect.poll(async () => pick(await driver.read()), POLLING);
	const lastNamed = (kind, name) =>
		looking((front) => front[kind].findLast((each) => fits(name, each.name)) ?? front[kind]);
	const textsLike = (pattern) =>
		looking(({ texts }) => texts.filter((text) => fits(pattern, text)));
	const names = () => looking(({ controls }) => controls.map(({ name }) => name));
	return {
		sees: (text) => looking(({ texts }) => texts).toContainEqual(matching(text)),
		seesNo: (text) => textsLike(text).toEqual([]),
		/** The texts that fit the pattern are these, in this order. */
		seesList: (pattern, texts) => textsLike(pattern).toEqual(texts),
		/** `part` is anywhere in the region, group or dialog of this name. */
		seesIn: (name, part) => lastNamed("areas", name).toMatchObject({ text: holding(part) }),
		seesError: (part) => looking(({ alerts }) => alerts).toContainEqual(holding(part)),
		seesNoError: () => looking(({ alerts }) => alerts).toEqual([]),
		/** A button, checkbox, radio or tab. `state` may have `disabled`, `checked`, and `filled` as a main button is. */
		seesControl: (name, state) =>
			lastNamed("controls", name).toMatchObject({ name: matching(name), ...state }),
		seesNoControl: (name) => names().not.toContainEqual(matching(name)),
		/** What a text field holds, or the chosen option of a picker. */
		seesField: (label, text) => lastNamed("fields", label).toMatchObject({ text: matching(text) }),
		seesUnsynced: (count) =>
			names().toContainEqual(matching(RegExp(`^Unsynced actions: ${count}\\b`))),
	};
}

export function workerWith(driver) {
	const steps = { scans: 0, taps: 0 };
	let hasJustTyped = false;

	/** The pause is taken on the app's own timers, so a slow machine stretches both alike. */
	async function pauseAfterTyping(ticks) {
		if (hasJustTyped) await driver.tick(ticks, TICK_MS);
		hasJustTyped = false;
	}
	const typing =
		(step) =>
		async (...args) => {
			await pauseAfterTyping(TICKS_BETWEEN_KEYS);
			await step(...args);
			hasJustTyped = true;
		};
	const unhurried =
		(step) =>
		async (...args) => {
			await pauseAfterTyping(TICKS_AFTER_TYPING);
			return step(...args);
		};
	const counted = (kind, step) =>
		unhurried((...args) => {
			steps[kind]++;
			return step(...args);
		});

	const worker = {
		...observations(driver),
		steps,
		resetSteps: () => Object.assign(steps, { scans: 0, taps: 0 }),

		/** `(code, end = "Enter")`, as the keys of a wedge scanner. */
		scan: counted("scans", driver.scan),
		/** As a scanner that inserts its text in one piece. The text holds its own line ends. */
		scanWhole: counted("scans", driver.scanWhole),
		/** `(name, role?)`. A button, checkbox, radio or tab. Of two with one name, the last. */
		tap: counted("taps", driver.tap),
		hold: counted("taps", driver.hold),
		/** `(name, uncovered = name)`. The second tap lands on what the first one has uncovered. */
		doubleTap: counted("taps", driver.doubleTap),
		/** `(label, option)`, in a picker. */
		choose: counted("taps", driver.choose),
		/** Taps a button that prints, and gives the page's HTML. */
		tapToPrint: counted("taps", driver.tapToPrint),
		/** Taps a button that saves or shares a file, and gives the file's text. */
		tapToSave: counted("taps", driver.tapToSave),
		/** `(name, {name, content})`. Taps a button that asks for a file, and picks this one. */
		tapToPick: counted("taps", driver.tapToPick),

		async tapEach(...names) {
			for (const name of names) await worker.tap(name);
		},
		async scanEach(...codes) {
			for (const code of codes) await worker.scan(code);
		},
		/** Types a number on the keypad. Its digits do not count as taps. */
		keyIn: unhurried(async (number) => {
			for (const key of String(number)) await driver.tap(KEY_NAMES[key] ?? key);
		}),
		/** `(label, text)`. Replaces what a text field holds. */
		fill: typing(driver.fill),
		/** One key of a hardware keyboard, such as "5" or "Backspace". */
		press: typing(driver.press),
		/** The device's own Back, not the header's. */
		back: unhurried(driver.back),
		/** Only for the app's rules about time, such as a scanner's bounce. */
		pause: (ms) => sleep(ms),

		/** Starts the app. */
		open: driver.open,
		/** Ends the app without warning, and starts it at its first screen with what it had saved. */
		restart: driver.restart,
		/** This device alone loses Wi-Fi. `server.setNetwork` gives all devices other faults. */
		goOffline: () => driver.setOnline(false),
		goOnline: () => driver.setOnline(true),
		fillStorage: driver.fillStorage,
		/** Takes `{width, height}`. */
		resize: driver.resize,

		/** A phone asks for the server's address, which a browser knows already. */
		enterAddress: driver.enterAddress,

		async enterServer(serverName) {
			await driver.enterAddress();
			await driver.fill("Server name", serverName);
			await driver.tap("Continue");
		},

		/** Signs in as a member from test/support/plant.js, and waits for the first download. */
		async signIn(member, password) {
			await worker.enterPassword(member, password);
			await worker.seesNo(/^Downloading the plant's data/);
		},

		async enterPassword({ serverName, email }, password = PASSWORD) {
			await driver.reachServerEntry();
			await worker.enterServer(serverName);
			await driver.fill("E-mail", email);
			await driver.fill("Password", password);
			await driver.tap("Sign in");
			await worker.seesControl("Settings");
		},
	};
	return worker;
}
