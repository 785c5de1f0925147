// Tells a scanner's keys from a person's by their pace, and cuts them into scans.

// Silence is counted in ticks of a timer, not by the clock. A busy device gets its keys late, and
// however long it stalls, that is only one tick. Where keys carry the time at which they were
// pressed, no pause counts for more than that says, however late they are handed over.
const TICK_MS = 30;
const TICKS = {
	/** A scanner sends its next key sooner than this. */
	byHand: 2,
	/** Digits go to the keypad once this has shown that no code follows. */
	toKeypad: 5,
	/** What came before such a pause is no part of the next scan. */
	apart: 10,
	/** Keys that were never ended are dropped. */
	forgotten: 50,
};
const FEWEST_SCANNED_KEYS = 3;
const ENDS = /[\r\n\t]/;
/** Shorter than any retail barcode. */
const QUANTITY = /^[\d.,\b]{1,7}$/;

export const BACKSPACE = "\b";

const charsOf = (keys) => keys.map(({ char }) => char).join("");

const textOf = (keys) =>
	keys.reduce((text, { char }) => (char === BACKSPACE ? text.slice(0, -1) : text + char), "");

function isScannerPace(keys) {
	const quick = keys.slice(1).filter(({ pause }) => pause < TICKS.byHand);
	return keys.length >= FEWEST_SCANNED_KEYS && quick.length * 2 > keys.length - 1;
}

/** The last keys, as far back as a scanner sent them. A Bluetooth scanner may halt within a code. */
function scannedKeys(keys) {
	let start = keys.length;
	for (let index = keys.length - 1; index >= 0; index--) {
		if (index > 0 && keys[index].pause < TICKS.apart) continue;
		if (!isScannerPace(keys.slice(index, start))) break;
		start = index;
	}
	return keys.slice(start);
}

/**
 * `onScan(code)` gets what a scanner ended with Enter, CR LF or Tab, and `onTyped(text)` what a
 * person did. `toKeypad(chars)` is offered a person's digits. If it takes them, it gives a function
 * that undoes it. `inTextField`, what came before a pause stays text, such as a pasted word.
 */
export function keyReader({ onScan, onTyped, toKeypad, inTextField }) {
	const patience = inTextField ? TICKS.apart : TICKS.forgotten;
	let keys = [];
	let silence = 0;
	let timer;
	let lastAt;

	const unused = () => keys.filter(({ undo }) => !undo);

	function forget() {
		clearTimeout(timer);
		keys = [];
	}

	function offerToKeypad() {
		const digits = unused();
		if (!QUANTITY.test(charsOf(digits)) || scannedKeys(keys).length > 0) return;
		const undo = toKeypad?.(charsOf(digits));
		for (const key of digits) key.undo = undo;
	}

	function tick() {
		silence++;
		if (silence === TICKS.toKeypad) offerToKeypad();
		if (silence === patience) forget();
		else timer = setTimeout(tick, TICK_MS);
	}

	/** Ends what was keyed so far, and gives whether it was a scan. */
	function end() {
		const scanned = scannedKeys([...keys, { char: "", pause: silence }]);
		const code = textOf(scanned);
		if (!code.trim()) offerToKeypad();
		const typed = textOf(unused());
		forget();
		if (code.trim()) {
			scanned.find(({ undo }) => undo)?.undo();
			onScan(code);
			return true;
		}
		if (typed.trim()) onTyped?.(typed);
		return false;
	}

	/**
	 * `undo` takes this text out of the field that it landed in, should it turn out to be a scan.
	 * `at` is when its key was pressed, in ms.
	 */
	function add(text, { undo, at } = {}) {
		if (at >= lastAt) silence = Math.min(silence, Math.floor((at - lastAt) / TICK_MS));
		lastAt = at;
		for (const char of text) {
			if (ENDS.test(char)) end();
			else keys.push({ char, pause: silence, undo, isPasted: text.length > 1 });
			silence = 0;
		}
		clearTimeout(timer);
		if (keys.length > 0) timer = setTimeout(tick, TICK_MS);
	}

	return {
		add,
		end,
		forget,
		isReading: () => unused().length > 0,
		/** What would be the scan, if some of it came in one piece as pasted or swiped text does. */
		pasted() {
			const scanned = scannedKeys(keys);
			return scanned.some(({ isPasted }) => isPasted) ? textOf(scanned) : null;
		},
		hasJustRead: () => keys.length > 0 && silence < TICKS.toKeypad,
	};
}
