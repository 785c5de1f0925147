// What a person, or their screen reader, makes of the mounted views.

const isText = ({ name }) => name === "RCTText" || name === "RCTVirtualText";
const rawText = (view) =>
	view.name === "RCTRawText" ? view.props.text : view.children.map(rawText).join("");

/** Icon fonts draw private-use characters, which nobody reads. */
const tidy = (text) =>
	text
		.replace(/\p{Co}/gu, "")
		.replace(/\s+/g, " ")
		.trim();

/** A view's texts, a paragraph each. */
export const textsIn = (view) =>
	(isText(view) ? [tidy(rawText(view))] : view.children.flatMap(textsIn)).filter(Boolean);

/** The paragraphs among `views`, and the parts of them that have a style of their own. */
export const textsAmong = (views) => views.filter(isText).flatMap(textsIn);

export const nameOf = (view) => tidy(view.props.accessibilityLabel || textsIn(view).join(" "));

export const isPicker = ({ name }) => /^RNC\w*Picker$/.test(name);

export const roleOf = ({ props }) => props.role ?? props.accessibilityRole;

/** A pattern is a whole text, or a RegExp. */
export const fits = (pattern, text) =>
	typeof pattern === "string" ? pattern === text : pattern.test(text);

const HIDES_FROM_READERS = {
	android: (view) => view.props.importantForAccessibility === "no-hide-descendants",
	ios: (view) =>
		view.props.accessibilityElementsHidden ||
		view.parent?.children.some((other) => other !== view && other.props.accessibilityViewIsModal),
};

/** Of the shown views, those that are not hidden from the platform's screen reader. */
export function inFront(shown, platform) {
	const hidden = new Set();
	for (const view of shown) {
		if (hidden.has(view.parent) || HIDES_FROM_READERS[platform](view)) hidden.add(view);
	}
	const modal = shown.findLast(({ name }) => /ModalHostView/.test(name));
	return shown.filter((view) => !hidden.has(view) && (!modal || isWithin(view, modal)));
}

export const isWithin = (view, outer) =>
	Boolean(view) && (view === outer || isWithin(view.parent, outer));

/** Whether `pointerEvents` lets a finger through to the view. */
export function takesTouch(view) {
	if (/^(none|box-none)$/.test(view.props.pointerEvents)) return false;
	for (let outer = view.parent; outer; outer = outer.parent) {
		if (/^(none|box-only)$/.test(outer.props.pointerEvents)) return false;
	}
	return true;
}
