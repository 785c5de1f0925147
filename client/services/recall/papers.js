// A recall as a page for print, and as a CSV file.
import { toCsv } from "../../../rules/csv.js";
import { amountText, dotted, holdText } from "../../../rules/wording.js";
import { markup, pageOf } from "../printing/html.js";
import { eventsOf, lotsOf, nameOf, productOf, totalsOf } from "./events.js";

const COLUMNS = [
	...["way", "level", "sku", "name", "lot", "serial", "expiry", "hold"],
	...["event", "document", "partner", "place", "qty", "unit", "detail"],
];

const CSS = `@page{margin:14mm}body{font-size:9pt;overflow-wrap:anywhere}p{margin:1mm 0}
h1{font-size:16pt;margin:0}h2{font-size:12pt;margin:7mm 0 0}h3{font-size:10pt;margin:4mm 0 0}h2,h3{break-after:avoid}
table{width:100%;border-collapse:collapse;table-layout:fixed}tr{break-inside:avoid}
td{padding:1mm;border-top:.2mm solid gray}td:first-child{width:55mm}td:last-child{width:28mm;text-align:right}`;

export function recallCsv(view, recall) {
	const rows = lotsOf(recall).flatMap((lot) => {
		const { sku, name, baseUnit: unit } = productOf(view, lot);
		return eventsOf(view, lot).map((event) => ({
			...lot,
			sku,
			name,
			unit,
			hold: lot.hold?.reason,
			...event,
		}));
	});
	return toCsv(COLUMNS, rows);
}

function lotMarkup(view, lot, before) {
	const product = productOf(view, lot);
	const totals = totalsOf(product, lot).map(({ name, text }) => `${name} ${text}`);
	const rows = eventsOf(view, lot).map(
		({ event, document, place, partner, detail, qty }) =>
			markup`<tr><td>${event} ${document ?? place}</td><td>${dotted(partner, detail)}</td><td>${amountText(product, qty)}</td></tr>`,
	);
	return markup`${lot.heading !== before?.heading && markup`<h2>${lot.heading}</h2>`}
<h3>${nameOf(view, lot)}</h3><p>${dotted(product.sku, lot.expiry && `expiry ${lot.expiry}`, holdText(lot))}</p>
<p><b>${dotted(...totals)}</b></p><table>${rows}</table>`;
}

/** `readAt` is when the server gave these figures. */
export function recallPage(view, recall, readAt) {
	const lots = lotsOf(recall);
	const title = `Recall of ${nameOf(view, lots[0])}`;
	const sections = lots.map((lot, index) => lotMarkup(view, lot, lots[index - 1]));
	const body = markup`<h1>${title}</h1><p>As of ${new Date(readAt).toLocaleString()}</p>${sections}`;
	return pageOf({ title, css: CSS, body });
}
