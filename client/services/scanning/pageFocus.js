// In a browser, the focus belongs to the wedge's hidden field unless someone is typing.

export const isTyping = (element) => element?.matches?.("input, textarea:not([data-wedge])");

/** One for the page, so that no code is lost while a dialog or a screen opens. */
export const wedgeField = Object.assign(document.createElement("textarea"), {
	ariaHidden: "true",
	inputMode: "none",
	tabIndex: -1,
	style: "position: fixed; top: 0; width: 1px; height: 1px; opacity: 0; pointer-events: none",
});
wedgeField.dataset.wedge = "";
document.body.prepend(wedgeField);

let isHeld = false;

function take() {
	const active = document.activeElement;
	if (active === wedgeField || isTyping(active) || active?.matches("select")) return;
	if (document.getSelection().isCollapsed) wedgeField.focus({ preventScroll: true });
}

const takeIfFree = () => !isHeld && document.activeElement === document.body && take();

/** Waits until the next frame is on screen. */
export const takeFreeFocus = () => requestAnimationFrame(() => setTimeout(takeIfFree));

function onRelease() {
	isHeld = false;
	setTimeout(take);
}

const LISTENERS = {
	pointerdown: () => (isHeld = true),
	pointercancel: () => (isHeld = false),
	pointerup: onRelease,
	// A finger moves the focus only once it has lifted, between the mouse events that follow.
	mouseup: onRelease,
	mousedown(event) {
		if (document.activeElement === wedgeField && event.target.closest("button"))
			event.preventDefault();
	},
	change({ target }) {
		// A picker's own list swallows the release.
		isHeld = false;
		if (target.matches("select") && matchMedia("(pointer: coarse)").matches) target.blur();
	},
	focusout: takeFreeFocus,
	// A button that vanishes takes the focus with it, and reports no `focusout`.
	click: takeFreeFocus,
};
for (const type in LISTENERS) window.addEventListener(type, LISTENERS[type], true);
