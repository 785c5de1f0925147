// How an order's entries, steps and masses read, on screen and on paper.
import { ascending } from "../text.js";
import { amountText, kgText } from "../wording.js";

export const STEPS_TAKEN = {
	accept: "Accepted",
	start: "Started",
	pause: "Paused",
	complete: "Completed",
	cancel: "Cancelled",
};

/** "Paused: Cleaning", or "Set produced to 8 pcs". */
export function eventText(product, { step, reason, producedQty }) {
	if (step === "set") return `Set produced to ${amountText(product, producedQty)}`;
	return reason ? `${STEPS_TAKEN[step]}: ${reason}` : `${STEPS_TAKEN[step]} the order`;
}

/** "25 kg, lot L1", for a deduction, an output entry or scrap. */
export function entryText(product, { qtyBase, weightKg, lot, serial, reason }) {
	const amount = qtyBase > 0 ? amountText(product, qtyBase) : kgText(weightKg);
	const detail = serial ? `serial ${serial}` : lot ? `lot ${lot}` : reason;
	return detail ? `${amount}, ${detail}` : amount;
}

/** "26.2 − 1.2 = 25 kg", or null for an entry that was not weighed. */
export const weightsText = ({ grossKg, tareKg, weightKg, typed }) =>
	weightKg == null ? null : `${grossKg} − ${tareKg} = ${kgText(weightKg)}${typed ? ", typed" : ""}`;

/** A mass balance as named figures, and a note on what they leave out. */
export function massFigures({ inKg, outKg, yieldPct, unweighed }) {
	const names = unweighed.map(({ name }) => name).join(", ");
	return {
		figures: [
			{ name: "Mass in", text: kgText(inKg) },
			{ name: "Mass out", text: kgText(outKg) },
			{ name: "Yield", text: yieldPct === null ? "–" : `${yieldPct}%` },
		],
		note: names ? `Without ${names}, whose weight is not known.` : null,
	};
}

/** All that happened on an order as `{text, userId, at}`, newest first. */
export function timelineOf(order, productOf) {
	const made = productOf(order.productId);
	const happenings = (entries, verb) =>
		entries.flatMap((entry) => {
			const product = entry.productId ? productOf(entry.productId) : made;
			const what = `${product.name}: ${entryText(product, entry)}`;
			const done = { ...entry, text: `${verb} ${what}` };
			const undone = { text: `Undid ${what}`, userId: entry.reversedBy, at: entry.reversedAt };
			return entry.reversed ? [done, undone] : done;
		});
	return [
		...order.events.map((event) => ({ ...event, text: eventText(made, event) })),
		...happenings(order.uses, "Used"),
		...happenings(order.outputs, "Made"),
		...happenings(order.scraps, "Scrapped"),
	]
		.sort((a, b) => ascending(a.at, b.at))
		.reverse();
}
