// What is wrong with the layout of the screen or dialog in front, in words.
import { isField } from "../phone/native/fields.js";
import { isScroller } from "../phone/native/layout.js";
import { INSETS } from "../phone/native/views.js";
import { fits, isPicker, isWithin, nameOf } from "../phone/reading.js";
import { textSize } from "./textSize.js";
import { yogaLayout } from "./yogaLayout.js";

const LEAST_TARGET = 48;
/** One line of text, by which the rest can be scrolled into view. */
const LEAST_SCROLLER = 32;
/** Rounding, and a row's border that hides under its card's. */
const SLACK = 1;

const described = (view) => `"${nameOf(view).slice(0, 50) || view.name}"`;

const stickOut = (inner, outer) =>
	Math.max(
		outer.x - inner.x,
		outer.y - inner.y,
		inner.x + inner.width - outer.x - outer.width,
		inner.y + inner.height - outer.y - outer.height,
	);

/** Gives each view's frame on the screen, with nothing scrolled. */
function screenFrames(phone) {
	const frameOf = yogaLayout(phone.tree(), phone.device.screen);
	return function placeOf(view) {
		const frame = frameOf(view);
		if (!frame || !view.parent) return frame;
		const { x, y } = placeOf(view.parent);
		return { ...frame, x: x + frame.x, y: y + frame.y };
	};
}

function overflow(view, placeOf) {
	const place = placeOf(view);
	if (!place || !view.parent || view.props.position === "absolute") return null;
	// A drawing's shapes have its own coordinates.
	if (view.parent.name.startsWith("RNSVG")) return null;
	if (isScroller(view.parent) || place.width * place.height === 0) return null;
	const by = stickOut(place, placeOf(view.parent));
	if (by > SLACK) return `${described(view)} overflows by ${Math.round(by)}`;
	if (view.name !== "RCTText") return null;
	const { height, breaksWord } = textSize(view, place.width);
	if (breaksWord) return `${described(view)} breaks within a word`;
	return height > place.height + SLACK && `${described(view)} is cut off`;
}

function smallTarget(view, placeOf) {
	const { width, height } = placeOf(view);
	return Math.min(width, height) < LEAST_TARGET && `${described(view)} is ${width} by ${height}`;
}

function squeezedScroller(view, placeOf) {
	const { height } = placeOf(view);
	const isSqueezed = height < Math.min(LEAST_SCROLLER, placeOf(view.children[0]).height - SLACK);
	return isSqueezed && nameOf(view) && `${described(view)} has only ${height} to scroll in`;
}

function outOfView(view, placeOf, { width, height }) {
	const bounds = [{ x: 0, y: INSETS.top, width, height: height - INSETS.top - INSETS.bottom }];
	for (let outer = view.parent; outer; outer = outer.parent) bounds.push(placeOf(outer));
	const by = Math.max(...bounds.map((outer) => stickOut(placeOf(view), outer)));
	return by > SLACK && `${described(view)} is out of view by ${Math.round(by)}`;
}

/**
 * The controls that fit `names`, and every key of a keypad, must show whole. With the camera open
 * on a screen this low, the content above it may have no room.
 */
export function layoutFaults(phone, names, { withCamera } = {}) {
	const placeOf = screenFrames(phone);
	const front = phone.front();
	const controls = phone.controls();
	const keypad = front.find(({ props }) => props.accessibilityLabel === "Keypad");
	const named = (name) => controls.findLast((control) => fits(name, nameOf(control)));
	const keys = controls.filter((control) => keypad && isWithin(control, keypad));
	const targets = [...controls, ...front.filter((view) => isField(view) || isPicker(view))];
	const scrollers = withCamera ? [] : front.filter(isScroller);
	const hidden = (view) => outOfView(view, placeOf, phone.device.screen);
	return [
		...front.map((view) => overflow(view, placeOf)),
		...targets.map((view) => smallTarget(view, placeOf)),
		...scrollers.map((view) => squeezedScroller(view, placeOf)),
		...names.map((name) => (named(name) ? hidden(named(name)) : `"${name}" is missing`)),
		...keys.map(hidden),
	].filter(Boolean);
}
