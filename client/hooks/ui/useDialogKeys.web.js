// A dialog and a keyboard: Escape closes the one in front, and the focus goes in and comes back.
import { useEffect, useEffectEvent, useState } from "react";
import { isTyping } from "../../services/scanning/pageFocus";
import { frontTakesScans } from "../../src/stores/scanStore";

function openerNow() {
	const element = document.activeElement;
	return { element, byKeyboard: element.matches(":focus-visible:not([data-wedge])") };
}

/** `frame` is the ref of the dialog's element. */
export function useDialogKeys({ frame, inFront, close }) {
	const [opener] = useState(openerNow);
	useEffect(() => {
		const fromButton = opener.byKeyboard && !isTyping(opener.element);
		if (fromButton && !frame.current.contains(document.activeElement)) frame.current.focus();
		return () => {
			const isWedgesTurn = frontTakesScans() && !opener.byKeyboard;
			if (!isWedgesTurn && !isTyping(document.activeElement))
				opener.element.focus({ preventScroll: true });
		};
	}, [frame, opener]);

	// On the way down: an open picker keeps that to itself, and lets only the release through.
	const onKeyDown = useEffectEvent(({ key, repeat, isComposing }) => {
		if (key === "Escape" && !repeat && !isComposing) close();
	});
	useEffect(() => {
		if (!inFront) return undefined;
		const listener = (event) => onKeyDown(event);
		window.addEventListener("keydown", listener, true);
		return () => window.removeEventListener("keydown", listener, true);
	}, [inFront]);
}
