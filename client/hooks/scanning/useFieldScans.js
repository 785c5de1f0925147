// A wedge scanner types into whichever text field has the focus. This takes its code out again.
import { useContext, useLayoutEffect, useRef, useState } from "react";
import { splitsAtCode } from "../../../rules/codes";
import { outcomeOf } from "../../../rules/refusal";
import { isCertain, resolveScan } from "../../../rules/resolveScan";
import { keysBetween } from "../../services/scanning/fieldEdits";
import { BACKSPACE, keyReader } from "../../services/scanning/keyReader";
import { deliverScan, frontLayer } from "../../src/stores/scanStore";
import { currentView } from "../../src/stores/workStore";
import { useLatest } from "../ui/useLatest";
import { LayerContext } from "./useScanLayer";

const read = (code) => outcomeOf(() => resolveScan(currentView(), code));

/** Gives `{typed, code}` when the text ends in a code, however slowly that came. */
function codeIn(text, scans) {
	if (scans === "typed" && read(text).value?.length !== 0) return { typed: "", code: text };
	return splitsAtCode(text).find(({ code }) => read(code).value?.some(isCertain));
}

/**
 * `scans` says what counts as a scan, and each takes in those before it:
 * - "own": one of our own codes. Any other is text, as a lot's barcode is in a Lot field.
 * - "all": whatever comes at a scanner's pace.
 * - "typed": also a whole text that is a known code, such as an order number and Enter.
 *
 * Tell it of each `change` and `blur`. `end()` at a Tab and `submit(text)` give whether they ended a scan.
 */
export function useFieldScans(scans, value, onChangeText) {
	const [keys] = useState(() => keyReader({ onScan: deliverScan, inTextField: true }));
	const layer = useContext(LayerContext);
	const setText = useLatest(onChangeText);
	const held = useRef(value);
	useLayoutEffect(() => {
		held.current = value;
	}, [value]);

	function change({ text, selection }) {
		const before = held.current;
		held.current = text;
		setText(text);
		if (scans !== "all" && scans !== "typed") return;
		const added = keysBetween(before, text, selection?.end);
		if (added === BACKSPACE) keys.forget();
		else keys.add(added, { undo: () => setText(before) });
	}

	function submit(text) {
		if (keys.end()) return true;
		const found = scans && codeIn(text, scans);
		if (!found) return false;
		setText(found.typed);
		deliverScan(found.code);
		return true;
	}

	/**
	 * On a phone, a scanner's Tab shows only by moving the focus. So do a dialog that opens and a tap
	 * on the next field, so text that came in one piece is taken out only if it is a known code.
	 */
	function blur() {
		if (!keys.hasJustRead() || frontLayer()?.id !== layer.id) return;
		const pasted = keys.pasted();
		if (!pasted || read(pasted).value?.length > 0) keys.end();
	}

	return { change, blur, end: keys.end, submit };
}
