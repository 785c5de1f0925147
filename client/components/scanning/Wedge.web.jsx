// Catches a wedge scanner's keys in a browser, before any focused button can see them.
import { useEffect } from "react";
import { isTyping, takeFreeFocus, wedgeField } from "../../services/scanning/pageFocus";
import { wedgeReader } from "../../services/scanning/wedgeStream";
import { deliverScan } from "../../src/stores/scanStore";

const ENDS = { Enter: "\n", Tab: "\t" };
const STRAY_KEY_MS = 1500;
const SECOND_END_MS = 100;

// One reader for the page, so that a scan survives a change of screen halfway through.
const reader = wedgeReader((code) => mounted > 0 && deliverScan(code));
let lastKeyAt = -Infinity;
let mounted = 0;

function textOf({ key, ctrlKey, altKey, metaKey }) {
	// Scanners type the GS1 separator as Ctrl+]. Ctrl with Alt is AltGr, which types characters.
	if (ctrlKey && !altKey) return key === "]" ? "\x1d" : null;
	return metaKey ? null : (ENDS[key] ?? ([...key].length === 1 ? key : null));
}

function onKeyDown(event) {
	const text = event.key && !isTyping(event.target) ? textOf(event) : null;
	if (text === null) return;
	const pause = event.timeStamp - lastKeyAt;
	if (pause > STRAY_KEY_MS) reader.forget();
	// On their own, Enter, Tab and Space still work the page from a keyboard.
	if (!reader.hasPartial() && !text.replace(/[\n\t ]/, "") && pause > SECOND_END_MS) return;
	event.preventDefault();
	event.stopImmediatePropagation();
	lastKeyAt = event.timeStamp;
	reader.add(text);
}

/** Some scanners insert a code whole instead of typing it, which only a focused field receives. */
wedgeField.addEventListener("input", ({ timeStamp }) => {
	lastKeyAt = timeStamp;
	reader.add(wedgeField.value);
	wedgeField.value = "";
});
window.addEventListener("keydown", onKeyDown, true);

export default function Wedge() {
	useEffect(() => {
		mounted++;
		takeFreeFocus();
		return () => void mounted--;
	}, []);
	return null;
}
