// What is in front in a browser, in the form that the phone's driver gives. It runs in the page.

/** Matches the elements that are not hidden from screen readers. */
export const IN_FRONT = ':not([aria-hidden="true"], [aria-hidden="true"] *, [inert], [inert] *)';

export function readPage(inFront) {
	const all = (selector, root = document.body) =>
		[...root.querySelectorAll(selector)].filter(
			(element) =>
				element.matches(inFront) && element.checkVisibility({ visibilityProperty: true }),
		);
	const tidy = (text) =>
		text
			.replace(/\p{Co}/gu, "")
			.replace(/\s+/g, " ")
			.trim();
	const isText = (element) =>
		[...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE);
	function textsIn(element) {
		if (!element.matches(inFront) || element.matches("select, textarea")) return [];
		return isText(element) ? [tidy(element.textContent)] : [...element.children].flatMap(textsIn);
	}
	const textOf = (element) => textsIn(element).filter(Boolean).join(" ");
	const nameOf = (element) => tidy(element.ariaLabel || textOf(element));
	const roles = ["button", "checkbox", "radio", "tab", "switch", "link"];
	return {
		texts: all("*").filter(isText).flatMap(textsIn).filter(Boolean),
		alerts: all("[role=alert]").map(textOf),
		controls: all(["button", ...roles.map((role) => `[role=${role}]`)].join()).map((control) => ({
			name: nameOf(control),
			disabled: control.matches(":disabled, [aria-disabled=true]"),
			checked: control.matches("[aria-checked=true], [aria-selected=true]"),
			filled: control.querySelector("[style*=linear-gradient]") !== null,
		})),
		fields: all("input, textarea, select").map((field) => ({
			name: nameOf(field),
			text: field.selectedOptions?.[0]?.label ?? field.value,
		})),
		areas: all("[aria-label]").map((area) => ({ name: nameOf(area), text: textOf(area) })),
	};
}
