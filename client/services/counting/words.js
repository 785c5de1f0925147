// How count lines and their entries read.
import { recountReason, skipReason } from "../../../rules/counts/reasons.js";
import { differencePct } from "../../../rules/counts/review.js";
import { gramsText } from "../../../rules/counts/sample.js";
import { isCounted } from "../../../rules/counts/tally.js";
import { amountText, dotted, kgText, qtyText } from "../../../rules/wording.js";
import { momentText } from "../ui/times.js";

const MOST_TERMS = 6;

export const signed = (number) => (number > 0 ? `+${number}` : String(number).replace("-", "−"));

export const differenceText = (product, qty) =>
	(qty > 0 ? "+" : qty < 0 ? "−" : "") + amountText(product, Math.abs(qty));

export const pctText = (line) => differencePct(line) && `${signed(differencePct(line))}%`;

export const progressText = ({ done, of }) =>
	of === 0 ? "Nothing expected" : `${done} of ${of} counted`;

const nameOf = (view, userId) => view.people.get(userId)?.name;

export const countersText = (view, entries) =>
	[...new Set(entries.map(({ userId }) => nameOf(view, userId)))].join(", ");

/** Who did something, and when. */
export const stampText = (view, { userId, at }) => dotted(nameOf(view, userId), momentText(at));

export const deviceText = (view, { userId, heardAt }) =>
	`${nameOf(view, userId)}, last heard from ${momentText(heardAt)}`;

/** Where a line was counted, which for a container may not be where the books have it. */
export const whereText = (view, { containerId, locationId }) =>
	dotted(view.locations.get(locationId)?.code, view.containers.get(containerId)?.code);

/** What counting a container at `locationId` does, if the books have it elsewhere. */
export function strayText(view, { containerId, locationId }) {
	const container = view.containers.get(containerId);
	if (!container || container.locationId === locationId) return null;
	const [booked, here] = [container.locationId, locationId].map(
		(id) => view.locations.get(id)?.code,
	);
	return `The books have ${container.code} at ${booked ?? "no location"}. If you count it here, posting moves it to ${here}.`;
}

export function countedText(product, line) {
	if (!isCounted(line)) return null;
	return line.missing
		? "Missing"
		: `${line.estimated ? "≈ " : ""}${amountText(product, line.countedQty)}`;
}

export function entryText({ missing, estimated, qty, unitCode }) {
	return missing ? "Missing" : `${estimated ? "≈ " : ""}${qtyText(qty, unitCode)}`;
}

/** How an entry came to its base quantity, unless that was simply typed. */
export function workingText(product, { estimated, weightKg, unitWeightKg, unitCode, qtyBase }) {
	if (estimated) return `Estimated: ${kgText(weightKg)} at ${gramsText(unitWeightKg)} each`;
	if (weightKg) return `Weighed: ${kgText(weightKg)}`;
	return unitCode !== product.baseUnit && amountText(product, qtyBase);
}

/** "3 box + 2 bag + 17 pcs = 367 pcs". */
export function tallyText(product, line) {
	const { entries } = line;
	const sum = countedText(product, line);
	const terms =
		entries.length > MOST_TERMS ? `${entries.length} entries` : entries.map(entryText).join(" + ");
	return terms === sum ? sum : `${terms} = ${sum}`;
}

export const replacedText = (product, { qtyBase }) => `Replaced: ${amountText(product, qtyBase)}`;

export const remarkText = (line) =>
	(line.recount && `Recount: ${recountReason(line)}`) ||
	(line.skipped && `Posts nothing: ${skipReason(line)}`);
