// An order's batch record: each weighing with who took it and when, and what came out.
import { massBalance } from "../../../rules/production/massBalance.js";
import { componentProgress, percentOf } from "../../../rules/production/targets.js";
import { eventText, massFigures } from "../../../rules/production/wording.js";
import { minus } from "../../../rules/quantities.js";
import { plural } from "../../../rules/text.js";
import { zoneNameHere } from "../../../rules/time.js";
import { amountText, authorText } from "../../../rules/wording.js";
import { ORDER_STATES } from "../../constants/orderStates.js";
import { STANDINGS } from "../../constants/standings.js";
import { meIn } from "../../../rules/facts/view.js";
import { markup, pageOf, qrMarkup } from "./html.js";

const CSS = `@page{margin:14mm}body{font-size:9pt;overflow-wrap:anywhere}.qr{width:24mm;float:right}
h1{font-size:16pt;margin:0 0 2mm}h2{font-size:11pt;margin:6mm 0 1mm;break-after:avoid}p{margin:1mm 0}
table{width:100%;border-collapse:collapse;table-layout:fixed}tr{break-inside:avoid}
th,td{text-align:left;padding:1mm;border-bottom:.2mm solid gray}.undone td{text-decoration:line-through;border:0}
th{font-size:8pt}th:last-child{width:36mm}th:nth-last-child(2){width:30mm}`;

const WEIGHING_COLUMNS = ["Lot or serial", "Quantity", "Gross, kg", "Tare, kg", "Net, kg", "Scale"];

const signed = (number) => (number > 0 ? `+${number}` : String(number));
const factList = (facts) =>
	facts.filter(({ text }) => text).map(({ name, text }) => markup`<p>${name}: <b>${text}</b></p>`);

const weighingCells = (product) => (entry) => [
	entry.serial ?? entry.lot,
	amountText(product, entry.qtyBase),
	entry.grossKg,
	entry.tareKg,
	entry.weightKg,
	entry.weightKg !== null && (entry.scaleId ?? (entry.typed ? "typed" : "label")),
];

function deviationText(product, { target, used, standing }) {
	if (!target) return `Used ${amountText(product, used)}`;
	const off = minus(used, target.qtyBase);
	return (
		`Target ${amountText(product, target.qtyBase)} ± ${target.tolerancePct}%, ` +
		`used ${amountText(product, used)}, deviation ${amountText(product, signed(off))} ` +
		`(${signed(percentOf(off, target.qtyBase) ?? 0)}%): ${STANDINGS[standing].label}`
	);
}

function unbookedNote(actions, order) {
	const { length } = actions.filter(
		({ status, touches }) => status !== "booked" && touches.includes(order.id),
	);
	const text = `Not final: ${plural(length, "action")} on this order not booked by the server yet`;
	return length > 0 && markup`<h2>${text}</h2>`;
}

export function batchRecordPage({ view, actions }, order) {
	const { timeZone } = meIn(view);
	const zoneHere = zoneNameHere(timeZone);
	const clock = new Intl.DateTimeFormat("sv", {
		timeZone: zoneHere,
		dateStyle: "short",
		timeStyle: "medium",
	});
	const when = (at) => clock.format(new Date(at));
	const who = (id) => view.people.get(id)?.name;
	const productOf = (id) => view.products.get(id);
	const product = productOf(order.productId);

	function table(columns, entries, cellsOf) {
		const rows = entries.map((entry) => {
			const cells = [...cellsOf(entry), authorText(view.people, entry), when(entry.at)];
			const undone =
				entry.reversed &&
				markup`<tr><td colspan="${cells.length}">Undone by ${who(entry.reversedBy)}, ${when(entry.reversedAt)}</td></tr>`;
			return markup`<tr class="${undone && "undone"}">${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>${undone}`;
		});
		const head = [...columns, "User", "Time"].map((name) => markup`<th>${name}</th>`);
		return entries.length === 0
			? markup`<p>No entries.</p>`
			: markup`<table><thead><tr>${head}</tr></thead>${rows}</table>`;
	}

	const components = componentProgress(order).map((component) => {
		const part = productOf(component.productId);
		const uses = order.uses.filter(({ productId }) => productId === part.id);
		return markup`<h2>${part.name} (${part.sku})</h2><p>${deviationText(part, component)}</p>
			${table(WEIGHING_COLUMNS, uses, weighingCells(part))}`;
	});
	const mass = massFigures(massBalance(order, productOf));
	const facts = [
		{ name: "Product", text: `${product.name} (${product.sku})` },
		{ name: "Work center", text: view.workCenters.get(order.workCenterId).name },
		{ name: "Status", text: ORDER_STATES[order.status].label },
		{ name: "Produced", text: `${order.producedQty} of ${amountText(product, order.plannedQty)}` },
		{ name: "Output lot", text: order.lot },
		{ name: "Expiry", text: order.expiry },
		{ name: "Serials", text: order.serials.join(", ") },
		{ name: "Output location", text: view.locations.get(order.outputLocationId)?.code },
	];

	const title = `Batch record ${order.number}`;
	const body = markup`${qrMarkup(order.kanbanCode)}<h1>${title}</h1>${unbookedNote(actions, order)}${factList(facts)}${components}
		<h2>Output</h2>${table(WEIGHING_COLUMNS, order.outputs, weighingCells(product))}
		${factList(mass.figures)}<p>${mass.note}</p>
		<h2>Scrap</h2>${table(["Quantity", "Reason"], order.scraps, (scrap) => [amountText(product, scrap.qtyBase), scrap.reason])}
		<h2>Steps</h2>${table(["Step"], order.events, (event) => [eventText(product, event)])}
		<p>Times are in ${zoneHere ? timeZone : clock.resolvedOptions().timeZone}.</p>`;
	return pageOf({ title, css: CSS, body });
}
