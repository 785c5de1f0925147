// Says in a worker's words what a stored request tried to do.
import { refusalOf } from "../../rules/refusal.js";
import { plural } from "../../rules/text.js";
import { readScaleCode } from "../../rules/weights.js";
import { itemText, qtyText } from "../../rules/wording.js";

const words = (...parts) => parts.filter(Boolean).join(" ");

function weightText({ scaleCode, weightKg, tareKg }) {
	let grossKg = weightKg;
	if (scaleCode && refusalOf(() => (grossKg = readScaleCode(scaleCode).weightKg))) return null;
	return grossKg != null && words(qtyText(grossKg, "kg"), tareKg && `less ${tareKg} kg tare`);
}

function phrasesOf({ params, body }, { product, nameOf }) {
	const amount = (qty) =>
		qty == null ? weightText(body) : qtyText(qty, body.unitCode ?? product?.baseUnit ?? "").trim();
	const goodsOf = (part) => words(amount(part.qty), product && itemText(product, part));
	const place = nameOf(body.parentId ?? body.containerId ?? body.locationId);
	return {
		body,
		amount,
		subject: nameOf(params.id ?? body.workCenterId),
		goods: (body.parts ?? [body]).map(goodsOf).join(" and "),
		placed: (preposition) => place && `${preposition} ${place}`,
	};
}

function outputText({ body, amount, subject }) {
	if (body.producedQty != null)
		return `Set the output of ${subject} to ${amount(body.producedQty)}`;
	const added = amount(body.addQty);
	return added
		? `Add ${added} to the output of ${subject}`
		: `Set the output location of ${subject}`;
}

function completionText({ body, amount, subject }) {
	const made = amount(body.producedQty ?? body.seenQty);
	return words("Complete", subject, made && `with ${made}`);
}

const pickText = (p) => words("Pick", p.goods, p.placed("from"), "for", p.subject);

/** By route: the words before the record's name, or a function of the request's phrases. */
const WORDINGS = {
	"/registrations": "Register at",
	"/production-orders/bulk": ({ body }) =>
		`Bulk ${body.action} of ${plural(body.orderIds.length, "order")}`,
	"/production-orders/:id/accept": "Accept",
	"/production-orders/:id/start": "Start",
	"/production-orders/:id/pause": "Pause",
	"/production-orders/:id/cancel": "Cancel",
	"/production-orders/:id/complete": completionText,
	"/production-orders/:id/output": outputText,
	"/production-orders/:id/output/:entryId/reverse": "Undo an output entry of",
	"/production-orders/:id/scrap": (p) => words("Scrap", p.goods, "on", p.subject),
	"/production-orders/:id/scrap/:entryId/reverse": "Undo scrap on",
	"/production-orders/:id/component-uses": (p) =>
		words("Deduct", p.goods, p.placed("from"), "for", p.subject),
	"/production-orders/:id/component-uses/:useId/reverse": "Undo a deduction for",
	"/pick-orders/:id/lines/:lineId/pick": pickText,
	"/pick-orders/:id/lines/:lineId/pick-parts": pickText,
	"/pick-orders/:id/lines/:lineId/close": (p) => words("Close", p.goods, "short on", p.subject),
	"/containers/:id/add": (p) => words("Add", p.goods, "to", p.subject),
	"/containers/:id/remove": (p) => words("Remove", p.goods, "from", p.subject),
	"/containers/:id/move": (p) => words("Move", p.subject, p.placed("to")),
	"/receipts/:id/lines/:lineId/store": (p) =>
		words("Store", p.goods, "of", p.subject, p.placed("at")),
	"/receipts/:id/store": (p) =>
		words("Store", plural(p.body.lineIds.length, "line"), "of", p.subject, p.placed("at")),
	"/counts/:id/entries": (p) => words("Count", p.goods, p.placed("at"), "in", p.subject),
	"/counts/:id/entries/:entryId/remove": "Remove an entry from",
	"/counts/:id/notes": (p) => words(`Note "${p.body.note}"`, p.placed("at"), "in", p.subject),
	"/counts/:id/finish-location": (p) => words("Finish counting", p.placed("at"), "in", p.subject),
	"/counts/:id/missing": (p) =>
		`Mark ${plural(p.body.lines.length, "line")} missing in ${p.subject}`,
};

/** The routes of work on the floor. A form's refusals are seen at once, and leave nothing behind. */
export const FLOOR_ROUTES = Object.keys(WORDINGS);

/** `facts` are the request's `product`, if it has one, and `nameOf(id)`. */
export function actionText(request, facts) {
	const wording = WORDINGS[request.route];
	const phrases = phrasesOf(request, facts);
	return typeof wording === "string" ? words(wording, phrases.subject) : wording(phrases);
}
