// QR labels, and the sheets and rolls that they are printed on.
import { codeFor } from "../../../rules/codes.js";
import { amountText, dotted } from "../../../rules/wording.js";
import { markup, pageOf, qrMarkup } from "./html.js";

const POINTS_PER_MM = 72 / 25.4;

/** Sizes are in millimetres. A sheet's grid of labels sits in the middle of its page. */
export const PAPERS = {
	a4: {
		name: "A4",
		note: "18 a sheet, 63.5 × 46.6 mm",
		page: [210, 297],
		label: [63.5, 46.6],
		grid: [3, 6],
		gap: 2.5,
	},
	letter: {
		name: "Letter",
		note: "10 a sheet, 4 × 2 in",
		page: [215.9, 279.4],
		label: [101.6, 50.8],
		grid: [2, 5],
		gap: 4.8,
	},
	smallRoll: { name: "Small roll", note: "57 × 32 mm", label: [57, 32] },
	largeRoll: { name: "Large roll", note: "102 × 76 mm", label: [102, 76] },
};

const layoutOf = (paper) => ({ page: paper.label, grid: [1, 1], gap: 0, ...paper });

/** A lot or serial has a line of its own, where it is not broken at a hyphen. */
export function productLabel({ sku, name }, { lot, serial } = {}) {
	const tracked = [lot && `Lot ${lot}`, serial && `Serial ${serial}`].filter(Boolean);
	return {
		code: codeFor("product", sku, { lot, serial }),
		title: [sku, ...tracked].join("\n"),
		detail: name,
	};
}

/** A stored entry's label, or one for each of its serials. */
export function outputLabels(product, { storedQty, lot, expiry, serials }) {
	return (serials ?? [null]).map((serial) => {
		const label = productLabel(product, { lot, serial });
		const facts = dotted(!serial && amountText(product, storedQty), expiry && `Exp. ${expiry}`);
		return { ...label, title: [label.title, facts].filter(Boolean).join("\n") };
	});
}

function cssOf({ page, label: [width, height], grid: [columns, rows], gap }) {
	return `@page{size:${page[0]}mm ${page[1]}mm;margin:0}
.sheet{display:grid;grid-template:repeat(${rows},${height}mm)/repeat(${columns},${width}mm);column-gap:${gap}mm;place-content:center;width:${page[0]}mm;height:${page[1] - 0.5}mm;overflow:hidden}
.sheet+.sheet{break-before:page}
.label{display:flex;flex-direction:column;box-sizing:border-box;min-width:0;padding:1.5mm 2mm;overflow:hidden;text-align:center;font-size:${(height / 12).toFixed(1)}mm;line-height:1.15}
.qr{flex:1 1 0;min-height:50%;width:100%}
.label b{overflow-wrap:anywhere;white-space:pre-line}
.label .long{font-size:.6em}
.label span{flex:none;font-size:.75em;overflow:hidden;white-space:nowrap;text-overflow:ellipsis}`;
}

/** The title is what people type when a code is torn, so a long one shrinks and wraps. */
const labelMarkup = ({ code, title, detail }) =>
	markup`<div class="label">${qrMarkup(code)}<b class="${title.length > 40 && "long"}">${title}</b><span>${detail}</span></div>`;

/** A document of `{code, title, detail}` labels: each QR code, with readable text under it. */
export function labelPage(labels, paper = PAPERS.a4) {
	const layout = layoutOf(paper);
	const perSheet = layout.grid[0] * layout.grid[1];
	const body = Array.from({ length: Math.ceil(labels.length / perSheet) }, (_, sheet) => {
		const own = labels.slice(sheet * perSheet, (sheet + 1) * perSheet);
		return markup`<div class="sheet">${own.map(labelMarkup)}</div>`;
	});
	return pageOf({ title: "Labels", css: cssOf(layout), body });
}

/** The page in points, for a phone's print service. */
export function pageSize(paper) {
	const [width, height] = layoutOf(paper).page.map((mm) => Math.round(mm * POINTS_PER_MM));
	return { width, height };
}
