// In a browser, some scanners insert a code whole, which only a focused field receives. So where
// scans are taken, the wedge's hidden field has the focus unless someone is typing or tabbing.

export const isTyping = (element) => element?.matches?.("input, textarea:not([data-wedge])");

const isTouchScreen = () => matchMedia("(pointer: coarse)").matches;

/** Gives `takeIfFree`, to call when the page has changed, and `stop`. */
export function keepPageFocus(field, takesScans) {
	let isHeld = false;

	function isFree() {
		const active = document.activeElement;
		return active === document.body || Boolean(active.closest("[inert]"));
	}

	function take() {
		// At a desk, someone may be copying text.
		if (isTouchScreen() || document.getSelection().isCollapsed)
			field.focus({ preventScroll: true });
	}

	const takeIfFree = () => !isHeld && isFree() && take();
	const takeAfterFrame = () => requestAnimationFrame(() => setTimeout(takeIfFree));

	function takeFromButton() {
		const active = document.activeElement;
		if (isFree() || (takesScans() && !isTyping(active) && !active.matches("select"))) take();
	}

	function onRelease() {
		isHeld = false;
		setTimeout(takeFromButton);
	}

	const listeners = {
		pointerdown: () => (isHeld = true),
		pointercancel: () => (isHeld = false),
		pointerup: onRelease,
		// A finger moves the focus only once it has lifted, between the mouse events that follow.
		mouseup: onRelease,
		mousedown(event) {
			const isControl = event.target.closest("button, [tabindex='0']");
			if (isControl && takesScans() && document.activeElement === field) event.preventDefault();
		},
		change({ target }) {
			// A picker's own list swallows the release.
			isHeld = false;
			if (target.matches("select") && isTouchScreen()) target.blur();
		},
		focusout: takeAfterFrame,
		// A button that vanishes takes the focus with it, and reports no `focusout`.
		click: takeAfterFrame,
	};
	const listening = new AbortController();
	for (const [type, listener] of Object.entries(listeners))
		window.addEventListener(type, listener, { capture: true, signal: listening.signal });
	return { takeIfFree: takeAfterFrame, stop: () => listening.abort() };
}
