// In a browser, the focus belongs to the wedge unless someone is typing.
import { afterPaint } from "./afterPaint";

export const isTyping = (element) => element?.matches?.("input, textarea:not([data-wedge])");

/** Gives the field the focus whenever nobody types, chooses or selects. Gives the way to stop. */
export function keepFocusIn(field) {
	const listening = new AbortController();
	const { signal } = listening;
	let isHeld = false;
	function take() {
		const active = document.activeElement;
		if (isTyping(active) || active?.matches("select") || !document.getSelection().isCollapsed)
			return;
		field.focus({ preventScroll: true });
	}
	const takeIfFree = () =>
		afterPaint(() => !isHeld && document.activeElement === document.body && take());
	function onRelease() {
		isHeld = false;
		setTimeout(take);
	}
	const listeners = {
		pointerdown: () => (isHeld = true),
		pointercancel: () => (isHeld = false),
		pointerup: onRelease,
		// A finger moves the focus only once it has lifted, between the mouse events that follow.
		mouseup: onRelease,
		mousedown(event) {
			if (document.activeElement === field && event.target.closest("button"))
				event.preventDefault();
		},
		change: ({ target }) =>
			target.matches("select") && matchMedia("(pointer: coarse)").matches && target.blur(),
		focusout: takeIfFree,
		// A button that vanishes takes the focus with it, and reports no `focusout`.
		click: takeIfFree,
	};
	for (const type in listeners)
		window.addEventListener(type, listeners[type], { capture: true, signal });
	afterPaint(take);
	return () => listening.abort();
}
