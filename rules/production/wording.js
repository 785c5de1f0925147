// How an order's entries, steps and masses read, on screen and on paper.
import { minus } from "../quantities.js";
import { ascending } from "../text.js";
import { amountText, kgText } from "../wording.js";
import { usedText } from "./componentWording.js";
import { productIdOf } from "./order.js";

export const STEPS_TAKEN = {
	accept: "Accepted",
	start: "Started",
	pause: "Paused",
	complete: "Completed",
	cancel: "Cancelled",
};

/** "Paused: Cleaning", or "Note: Valve 2 drips". */
export function eventText({ step, reason, text, remainder, late }) {
	if (step === "note") return `Note: ${text}`;
	const done = reason ? `${STEPS_TAKEN[step]}: ${reason}` : `${STEPS_TAKEN[step]} the order`;
	const rest = remainder ? `, and released ${remainder} for the rest` : "";
	return `${done}${rest}${late ? " (arrived after a later step)" : ""}`;
}

function changeText(product, { qtyBase, storedQty, weightKg, totalQty, reason }) {
	const amount = (qty) => amountText(product, qty);
	if (totalQty != null) {
		const change = `from ${amount(minus(totalQty, qtyBase))} to ${amount(totalQty)}`;
		if (reason) return `Corrected ${change}`;
		return `Set ${change}${storedQty > 0 ? `, stored ${amount(storedQty)}` : ""}`;
	}
	if (storedQty < 0) return `Took ${amount(-storedQty)} out of stock`;
	if (storedQty > 0) return `Stored ${amount(storedQty)}`;
	return qtyBase > 0 ? amount(qtyBase) : kgText(weightKg);
}

/** "25 kg", "Stored 25 kg, lot L1" or "Set from 8 kg to 9 kg", for an entry of output or scrap. */
export const entryText = (product, entry) =>
	[changeText(product, entry), entry.lot && `lot ${entry.lot}`, entry.reason]
		.filter(Boolean)
		.join(", ");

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
	const happenings = (entries, verbOf, textOf) =>
		entries.flatMap((entry) => {
			const product = productOf(productIdOf(order, entry));
			const what = `${product.name}: ${textOf(product, entry)}`;
			const done = { ...entry, text: [verbOf(entry), what].filter(Boolean).join(" ") };
			const undone = { text: `Undid ${what}`, userId: entry.reversedBy, at: entry.reversedAt };
			return entry.reversed ? [done, undone] : done;
		});
	const isPlainAddition = ({ storedQty, totalQty }) => storedQty === 0 && totalQty == null;
	return [
		...happenings(order.uses, ({ returnOf }) => !returnOf && "Used", usedText),
		...happenings(order.outputs, (entry) => isPlainAddition(entry) && "Made", entryText),
		...happenings(order.scraps, () => "Scrapped", entryText),
		...order.events.map((event) => ({ ...event, text: eventText(event) })),
	]
		.sort((a, b) => ascending(a.at, b.at))
		.reverse();
}
