// An order's batch record: what a reviewer must look at, each weighing, what came out, and a line to sign.
import { holdTextOn, placeText } from "../../../rules/facts/stock.js";
import { massBalance } from "../../../rules/production/massBalance.js";
import { inEffect, productIdOf } from "../../../rules/production/order.js";
import { entryText, eventText, massFigures } from "../../../rules/production/wording.js";
import { plural } from "../../../rules/text.js";
import { amountText, itemText, partText } from "../../../rules/wording.js";
import { ORDER_STATES } from "../../constants/orderStates.js";
import { documentIdsOf, isOpen } from "../queue/decisions.js";
import { componentFindings, componentSections } from "./componentRecord.js";
import { markup, pageOf, qrMarkup } from "./html.js";
import { recordTools, WEIGHT_COLUMNS, weightCells } from "./recordTables.js";

const CSS = `@page{margin:14mm}body{font-size:9pt;overflow-wrap:anywhere}.qr{width:24mm;float:right}
h1{font-size:16pt;margin:0 0 2mm}h2{font-size:12pt;margin:6mm 0 1mm}h3{font-size:10pt;margin:4mm 0 1mm}
h2,h3,h3+p{break-after:avoid}p,li{margin:1mm 0}ul{margin:0;padding-left:5mm}
table{width:100%;border-collapse:collapse;table-layout:fixed}tbody{break-inside:avoid}
thead,tbody{border-bottom:.2mm solid gray}th,td{text-align:left;vertical-align:top;padding:1mm}
.undone td{text-decoration:line-through}.note{font-style:italic;padding-top:0}
th{font-size:8pt}th:last-child,th:nth-last-child(2){width:21mm}th:first-child:nth-last-child(n+7){width:22mm}
.signing{display:flex;gap:6mm;margin-top:16mm;break-inside:avoid}.signing p{flex:1;border-top:.2mm solid;padding-top:1mm}`;

const factList = (facts) =>
	facts.filter(({ text }) => text).map(({ name, text }) => markup`<p>${name}: <b>${text}</b></p>`);

const findingList = (title, findings) =>
	markup`<h2>${title}</h2>${
		findings.length === 0
			? markup`<p>None.</p>`
			: markup`<ul>${findings.map((text) => markup`<li>${text}</li>`)}</ul>`
	}`;

function unbookedNote(actions, order) {
	const unsent = actions.filter(
		(action) => isOpen(action) && documentIdsOf(action).includes(order.id),
	);
	const referred = order.uses.filter((use) => use.referred && !use.reversed);
	const count = new Set([...unsent.map(({ key }) => key), ...referred.map(({ id }) => id)]).size;
	const text = `Not final: ${plural(count, "action")} on this order not booked by the server yet`;
	return count > 0 && markup`<h2>${text}</h2>`;
}

/** A sentence for each lot and serial that the order used or made, and that is on hold now. */
function holdsOn(view, order) {
	const made = inEffect(order.outputs).flatMap((entry) =>
		(entry.serials ?? [null]).map((serial) => ({
			productId: productIdOf(order, entry),
			lot: entry.lot,
			serial,
		})),
	);
	const sentences = [...inEffect(order.uses), ...made].flatMap((one) => {
		const held = holdTextOn(view, one);
		return held ? `${itemText(view.products.get(one.productId), one)}. ${held}` : [];
	});
	return [...new Set(sentences)];
}

export function batchRecordPage({ view, actions }, order) {
	const tools = recordTools(view);
	const { table } = tools;
	const productOf = (id) => view.products.get(id);
	const product = productOf(order.productId);
	const mass = massFigures(massBalance(order, productOf));
	const { exceptions, corrections } = componentFindings(view, order, tools);
	const facts = [
		{ name: "Product", text: `${product.name} (${product.sku})` },
		{ name: "Work center", text: view.workCenters.get(order.workCenterId).name },
		{ name: "Status", text: ORDER_STATES[order.status].label },
		{ name: "Produced", text: partText(product, order.producedQty, order.plannedQty) },
		{ name: "Output lot", text: order.lot },
		{ name: "Expiry", text: order.expiry },
		{ name: "Serials", text: order.serials.join(", ") },
		{ name: "Output location", text: view.locations.get(order.outputLocationId)?.code },
	];
	const outputCells = (entry) => {
		const made = productOf(productIdOf(order, entry));
		const name = entry.productId ? `${made.name}: ` : "";
		return [name + entryText(made, entry), ...weightCells(entry)];
	};
	const storage = (entry) =>
		[placeText(view, entry), entry.expiry && `Expires ${entry.expiry}`].filter(Boolean);
	const outputCorrections = order.outputs
		.filter(({ reason }) => reason)
		.map(
			(entry) =>
				`${entryText(product, entry)}: ${tools.who(entry.userId)}, ${tools.when(entry.at)}`,
		);

	const holds = holdsOn(view, order);

	const title = `Batch record ${order.number}`;
	const body = markup`${qrMarkup(order.kanbanCode)}<h1>${title}</h1>${unbookedNote(actions, order)}${factList(facts)}
${holds.length > 0 && findingList("Quality holds", holds)}
${findingList("Deviations and approvals", exceptions)}${findingList("Corrections", [...outputCorrections, ...corrections])}
${componentSections(view, order, tools)}
<h2>Output</h2>${table(["Quantity", ...WEIGHT_COLUMNS], order.outputs, outputCells, storage)}
${factList(mass.figures)}<p>${mass.note}</p>
<h2>Scrap</h2>${table(["Quantity", "Reason"], order.scraps, (scrap) => [amountText(product, scrap.qtyBase), scrap.reason])}
<h2>Steps</h2>${table(["Step"], order.events, (event) => [eventText(event)])}
<p>Times are in ${tools.zone}.</p>
<div class="signing"><p>Reviewed by</p><p>Date</p><p>Signature</p></div>`;
	return pageOf({ title, css: CSS, body });
}
