// Builds pages for print, in which users' text stays text.
import { create } from "qrcode";

const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };
const QUIET_ZONE = 2;

class Markup {
	constructor(text) {
		this.text = text;
	}
}

function render(value) {
	if (value instanceof Markup) return value.text;
	if (Array.isArray(value)) return value.map(render).join("");
	return value == null || value === false
		? ""
		: String(value).replace(/[&<>"']/g, (c) => ENTITIES[c]);
}

/** A template tag that escapes every value, except markup from another such template. */
export const markup = (strings, ...values) =>
	new Markup(strings.reduce((text, part, i) => text + render(values[i - 1]) + part));

/** A QR code as `{size, path}`: an SVG path in a square of `size` modules, quiet zone included. */
export function qrShape(text) {
	const { modules } = create(text);
	let path = "";
	for (let y = 0; y < modules.size; y++) {
		for (let x = 0; x < modules.size; x++) {
			if (modules.get(y, x)) path += `M${x + QUIET_ZONE} ${y + QUIET_ZONE}h1v1h-1z`;
		}
	}
	return { size: modules.size + 2 * QUIET_ZONE, path };
}

export function qrMarkup(text) {
	const { size, path } = qrShape(text);
	return markup`<svg class="qr" viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path d="${path}"/></svg>`;
}

/** A whole document, as `printPage` takes it. `css` is the product's own, never a user's. */
export function pageOf({ title, css, body }) {
	const style = new Markup(
		`body{margin:0;font-family:system-ui,sans-serif;color:black;background:white}${css}`,
	);
	return markup`<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${title}</title><style>${style}</style></head><body>${body}</body></html>`
		.text;
}
