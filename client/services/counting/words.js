// How count lines and their entries read.
import { recountReason, skipReason } from "../../../rules/counts/reasons.js";
import { differencePct } from "../../../rules/counts/review.js";
import { gramsText, unitWeightOf } from "../../../rules/counts/sample.js";
import { allEntries, isCounted } from "../../../rules/counts/tally.js";
import { plus, total } from "../../../rules/quantities.js";
import { sameText } from "../../../rules/text.js";
import { amountText, dotted, itemText, kgText, qtyText } from "../../../rules/wording.js";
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

export function entryText({ mode, unmarked, missing, estimated, qty, unitCode }) {
	if (mode === "recount") return "Sent back";
	if (mode === "remark") return { true: "Unmarked", false: "Marked" }[unmarked] ?? "Note";
	return missing ? "Missing" : `${estimated ? "≈ " : ""}${qtyText(qty, unitCode)}`;
}

/** How an entry came to its base quantity, unless that was simply typed. */
export function workingText(product, { estimated, weightKg, unitWeightKg, unitCode, qtyBase }) {
	if (estimated) return `Estimated: ${kgText(weightKg)} at ${gramsText(unitWeightKg)} each`;
	if (weightKg) return `Weighed: ${kgText(weightKg)}`;
	return qtyBase > 0 && unitCode !== product.baseUnit && amountText(product, qtyBase);
}

/** "3 box + 2 bag + 17 pcs = 367 pcs". */
export function tallyText(product, line) {
	const { entries } = line;
	if (entries.length === 0) return "Not counted";
	const sum = countedText(product, line);
	const terms =
		entries.length > MOST_TERMS ? `${entries.length} entries` : entries.map(entryText).join(" + ");
	return terms === sum ? sum : `${terms} = ${sum}`;
}

export const replacedText = (product, { missing, qtyBase }) =>
	`Replaced: ${missing ? "Missing" : amountText(product, qtyBase)}`;

/** What each other counter had last found, so that two who disagree can be seen to. */
export function overruledIn({ replaced, entries, remarks = [] }) {
	const wasSentBack = remarks.some(({ mode }) => mode === "recount");
	const sums = new Map();
	for (const entry of replaced) {
		const before = entry.mode === "add" ? (sums.get(entry.userId)?.qtyBase ?? 0) : 0;
		sums.set(entry.userId, { ...entry, qtyBase: plus(before, entry.qtyBase) });
	}
	if (!wasSentBack) sums.delete(entries[0]?.userId);
	return [...sums.values()];
}

export function remarkText(view, line) {
	if (line.recount) return `Recount: ${recountReason(line)}`;
	if (line.foundAt) return `Leaves this place: it was counted at ${whereText(view, line.foundAt)}`;
	return line.skipped && `Posts nothing: ${skipReason(line)}`;
}

/** Who should leave the recount of a line that was sent back to a colleague. */
export const firstCounterOf = ({ sentBack, replaced }) => sentBack && replaced.at(-1)?.userId;

export function sentBackText(view, line) {
	const name = nameOf(view, firstCounterOf(line));
	return line.sentBack && `Recount${name ? `, if possible not by ${name}` : ""}`;
}

/** What a note about something unidentified has turned out to be, if it is among these lines. */
export function identifiedText(view, note, lines) {
	const isOfNote = ({ noteId }) => sameText(noteId, note.id);
	const line = lines.find((one) => allEntries(one).some(isOfNote));
	if (!line) return null;
	const product = view.products.get(line.productId);
	const qtyBase = total(allEntries(line).filter(isOfNote));
	return `Identified as ${amountText(product, qtyBase)} ${itemText(product, line)}`;
}

export function lessonText(view, lesson) {
	const product = view.products.get(lesson.productId);
	if (lesson.kind === "weight") return `${product.name} weighs ${gramsText(unitWeightOf(lesson))}`;
	if (lesson.kind === "tare") return `${whereText(view, lesson)} weighs ${kgText(lesson.tareKg)}`;
	return `${lesson.barcode} is 1 ${lesson.unitCode} ${product.name}`;
}
