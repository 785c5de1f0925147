// Covers the whole page, and keeps the keyboard inside. The web's Modal is drawn twice as it opens,
// and a <dialog> restyles all that it covers. Either makes such a scan about a third slower.
import { createFocusTrap } from "focus-trap";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { createPortal } from "react-dom";
import { useIsInFront } from "../../hooks/scanning/useScanLayer";
import { isTyping, wedgeField } from "../../services/scanning/pageFocus";
import { Box } from "../ui";

const COVER = { position: "fixed", inset: 0, display: "flex", contain: "strict" };
const TRAP = {
	// The focus stays with the wedge.
	initialFocus: false,
	returnFocusOnDeactivate: false,
	escapeDeactivates: false,
	// Downloads and file pickers click an element of their own.
	allowOutsideClick: true,
};

export default function Overlay({ layer, label, onRequestClose, style, children }) {
	const cover = useRef(null);
	const inFront = useIsInFront(layer.id);
	const onKeyUp = useEffectEvent(({ key }) => key === "Escape" && onRequestClose());

	// Whoever was typing carries on there, or the wedge would read their keys as a code.
	const [opener] = useState(() => document.activeElement);
	useEffect(
		() => () => {
			if (isTyping(opener) && !isTyping(document.activeElement)) opener.focus();
		},
		[opener],
	);

	useEffect(() => {
		if (!inFront) return undefined;
		const focused = document.activeElement;
		if (focused !== wedgeField && !cover.current.contains(focused)) {
			// A keyboard or a screen reader goes from its button into the dialog.
			if (focused.matches("button")) cover.current.querySelector("button").focus();
			else focused.blur();
		}
		const trap = createFocusTrap([cover.current, wedgeField], TRAP);
		// Setting the trap reads every control's layout, so it waits until someone needs it.
		const onKeyDown = ({ key }) => key === "Tab" && trap.activate();
		window.addEventListener("keydown", onKeyDown, true);
		window.addEventListener("keyup", onKeyUp);
		return () => {
			window.removeEventListener("keydown", onKeyDown, true);
			window.removeEventListener("keyup", onKeyUp);
			trap.deactivate();
		};
	}, [inFront]);

	const frame = { ...COVER, zIndex: layer.depth };
	return createPortal(
		<div ref={cover} role="dialog" aria-modal aria-label={label} style={frame}>
			<Box style={style}>{children}</Box>
		</div>,
		document.body,
	);
}
