// Sheets of QR labels.
import { markup, pageOf, qrMarkup } from "./html.js";

const CSS = `.label{display:inline-block;width:45mm;padding:3mm;text-align:center;break-inside:avoid;overflow-wrap:anywhere}
.qr{width:30mm}.label b,.label span{display:block;font-size:9pt}`;

/** A page of `{code, title, detail}` labels: the QR code, with readable text under it. */
export function labelPage(labels) {
	const body = labels.map(
		({ code, title, detail }) =>
			markup`<div class="label">${qrMarkup(code)}<b>${title}</b><span>${detail}</span></div>`,
	);
	return pageOf({ title: "Labels", css: CSS, body });
}
