// From the keys of a scanner or a person to scans, typed codes and digits on a keypad.
import assert from "node:assert/strict";
import { afterEach, beforeEach, mock, test } from "node:test";
import fc from "fast-check";
import { hiddenFieldKeys, isFull } from "../../client/services/scanning/fieldEdits.js";
import { keyReader } from "../../client/services/scanning/keyReader.js";

const SCANNER_MS = 5;
const HAND_MS = 200;
const EAN = "4006381333931";

beforeEach(() => mock.timers.enable({ apis: ["setTimeout"] }));
afterEach(() => mock.timers.reset());

function wait(ms) {
	for (let passed = 0; passed < ms; passed += 5) mock.timers.tick(5);
}

/** A reader, and what it has given so far. */
function listening({ withKeypad } = {}) {
	const heard = { scans: [], typed: [], keypad: "" };
	function toKeypad(chars) {
		const before = heard.keypad;
		heard.keypad += chars;
		return () => (heard.keypad = before);
	}
	const reader = keyReader({
		onScan: (code) => heard.scans.push(code),
		onTyped: (text) => heard.typed.push(text),
		toKeypad: withKeypad ? toKeypad : undefined,
	});
	function send(text, ms = SCANNER_MS) {
		for (const char of text) {
			reader.add(char);
			wait(ms);
		}
	}
	return { heard, reader, send };
}

test("a code ended by Enter, CR LF or Tab is one scan, typed or inserted whole", () => {
	for (const end of ["\n", "\r\n", "\t"]) {
		const { heard, reader, send } = listening();
		reader.add(`KB:1${end}`);
		send(`KB:1${end}`);
		assert.deepEqual(heard, { scans: ["KB:1", "KB:1"], typed: [], keypad: "" });
	}
});

test("a stray key is no part of the next scan", () => {
	for (const pause of [350, 1000, 5000]) {
		const { heard, send } = listening();
		send("5", pause);
		send(`${EAN}\n`);
		assert.deepEqual(heard.scans, [EAN]);
	}
});

test("a scan that halts halfway stays whole, and one that was never ended is forgotten", () => {
	const { heard, send } = listening();
	for (const pause of [800, 2000]) {
		send("SC:S1;");
		wait(pause);
		send("W:2;U:kg\n");
	}
	assert.deepEqual(heard.scans, ["SC:S1;W:2;U:kg", "W:2;U:kg"]);
});

test("a device that stalls between two keys loses neither", () => {
	const { heard, reader, send } = listening({ withKeypad: true });
	reader.add(EAN[0]);
	// Mock timers run a timer that was set while they advance only on their next advance.
	mock.timers.tick(3000);
	send(`${EAN.slice(1)}\n`);
	assert.deepEqual(heard, { scans: [EAN], typed: [], keypad: "" });
});

test("keys that are handed over late go by the time at which they were pressed", () => {
	const { heard, reader } = listening({ withKeypad: true });
	for (const [index, char] of [...`${EAN}\n`].entries()) {
		reader.add(char, { at: index * SCANNER_MS });
		wait(400);
	}
	assert.deepEqual(heard, { scans: [EAN], typed: [], keypad: "" });
});

test("a person can type a code, and correct it", () => {
	const { heard, send } = listening({ withKeypad: true });
	send("MO-19\b003\n", 400);
	assert.deepEqual(heard, { scans: [], typed: ["MO-1003"], keypad: "" });
});

test("a person's digits go to the keypad, slowly or briskly, with or without Enter", () => {
	for (const ms of [80, HAND_MS, 1000]) {
		for (const end of ["", "\n"]) {
			const { heard, send } = listening({ withKeypad: true });
			send(`12.5${end}`, ms);
			wait(HAND_MS);
			assert.deepEqual(heard, { scans: [], typed: [], keypad: "12.5" });
		}
	}
});

test("a scanned number never lands in the keypad, even when the scanner halts after a digit", () => {
	const digits = fc.stringMatching(/^\d{4,14}$/);
	const halt = fc.integer({ min: 0, max: 250 });
	const property = fc.property(digits, fc.nat(3), halt, (code, at, ms) => {
		const { heard, send } = listening({ withKeypad: true });
		send(code.slice(0, at));
		wait(ms);
		send(`${code.slice(at)}\n`);
		wait(HAND_MS);
		assert.deepEqual(heard, { scans: [code], typed: [], keypad: "" });
	});
	fc.assert(property, { seed: 2, numRuns: 100 });
});

test("a barcode from a scanner as slow as a hand still stays out of the keypad", () => {
	const { heard, send } = listening({ withKeypad: true });
	send(`${EAN}\n`, 100);
	assert.deepEqual(heard, { scans: [], typed: [EAN], keypad: "" });
});

test("editing keys in the hidden field give only what was inserted", () => {
	const keysOf = hiddenFieldKeys();
	assert.equal(keysOf("A1\nA1\n", 6), "A1\nA1\n");
	assert.equal(keysOf("A1\nA1", 5), "\b");
	assert.equal(keysOf("A2\nA1\nA1", 3), "A2\n");
	assert.equal(keysOf("A2\nBA1\nA1", undefined), "B");
});

test("however scans are cut into changes, and whether a clear works or not, each comes once", () => {
	const codes = fc.array(fc.stringMatching(/^[A-Z0-9:;.]{20,40}$/), {
		minLength: 120,
		maxLength: 200,
	});
	const property = fc.property(codes, fc.infiniteStream(fc.boolean()), (sent, coin) => {
		const { heard, reader } = listening();
		const keysOf = hiddenFieldKeys();
		let field = "";
		for (const char of sent.map((code) => `${code}\r\n`).join("")) {
			field += char;
			if (char !== "\n" && coin.next().value) continue;
			reader.add(keysOf(field, field.length));
			if (isFull(field) && coin.next().value) field = "";
		}
		assert.deepEqual(heard.scans, sent);
	});
	fc.assert(property, { seed: 2, numRuns: 10 });
});
