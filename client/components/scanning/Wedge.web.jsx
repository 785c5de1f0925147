// Catches a wedge scanner's keys in a browser, before any focused button can see them.
import { useEffect, useRef } from "react";
import { hardwareKeys } from "../../hooks/scanning/hardwareKeys";
import { BACKSPACE } from "../../services/scanning/keyReader";
import { isTyping, keepPageFocus } from "../../services/scanning/pageFocus";
import { frontTakesScans, useScanStore } from "../../src/stores/scanStore";

const NAMED_KEYS = { Enter: "\n", Tab: "\t", Backspace: BACKSPACE };
/** The LF of a CR LF follows within this. */
const SECOND_END_MS = 100;
const HIDDEN = { position: "fixed", width: 1, height: 1, opacity: 0, pointerEvents: "none" };

let lastKeyAt = -Infinity;

function textOf({ key, ctrlKey, altKey, metaKey }) {
	// Scanners type the GS1 separator as Ctrl+]. Ctrl with Alt is AltGr, which types characters.
	if (ctrlKey && !altKey) return key === "]" ? "\x1d" : null;
	return metaKey ? null : (NAMED_KEYS[key] ?? ([...key].length === 1 ? key : null));
}

function onKeyDown(event) {
	const text = event.key && !isTyping(event.target) ? textOf(event) : null;
	if (text === null) return;
	// On their own, Enter, Tab and Space still work the page from a keyboard.
	const isAlone = !hardwareKeys.isReading() && event.timeStamp - lastKeyAt > SECOND_END_MS;
	if (isAlone && !text.trim()) return;
	event.preventDefault();
	event.stopImmediatePropagation();
	lastKeyAt = event.timeStamp;
	hardwareKeys.add(text, { at: event.timeStamp });
}

/** Some scanners insert a code whole instead of typing it. */
function onInput({ target, timeStamp }) {
	lastKeyAt = timeStamp;
	hardwareKeys.add(target.value);
	target.value = "";
}

export default function Wedge() {
	const field = useRef(null);
	useEffect(() => {
		const focus = keepPageFocus(field.current, frontTakesScans);
		const stopFollowing = useScanStore.subscribe(focus.takeIfFree);
		focus.takeIfFree();
		window.addEventListener("keydown", onKeyDown, true);
		return () => {
			window.removeEventListener("keydown", onKeyDown, true);
			stopFollowing();
			focus.stop();
		};
	}, []);
	return (
		<textarea
			ref={field}
			data-wedge
			aria-hidden
			inputMode="none"
			tabIndex={-1}
			onInput={onInput}
			style={HIDDEN}
		/>
	);
}
