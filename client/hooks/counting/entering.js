// Queues what a counter does to lines, and says in words what came of it.
import { countNow } from "../../../rules/actions/countNow";
import {
	countEntry,
	countMissing,
	countRemark,
	removeCountEntries,
	sendBack,
} from "../../../rules/actions/counts";
import { coversLocation, isCountOpen } from "../../../rules/counts/scope";
import { LIMITS } from "../../../rules/limits";
import { plural } from "../../../rules/text";
import { itemText } from "../../../rules/wording";
import { perform } from "../../src/stores/workStore";
import { carriedAt, seenAt } from "../../services/counting/scans";
import { countedText } from "../../services/counting/words";

/** Gives the `records` of each decision. One action takes only so many items. */
async function inParts(items, act) {
	const all = [];
	for (let i = 0; i < items.length; i += LIMITS.bulkRecords) {
		all.push((await act(items.slice(i, i + LIMITS.bulkRecords))).decision.records);
	}
	return all;
}

/** The open count that covers a location, or else a new one. */
export async function countAt(view, locationId) {
	const open = view.counts.all().find((one) => isCountOpen(one) && coversLocation(one, locationId));
	return open ?? (await perform(countNow, {}, { locationId })).decision.records.counts[0];
}

export async function enterCount(count, product, body) {
	const { decision } = await perform(countEntry, { id: count.id }, body);
	const [line] = decision.records.countLines;
	return `${itemText(product, line)}: ${countedText(product, line)}`;
}

export async function remarkOn(count, product, body) {
	await perform(countRemark, { id: count.id }, body);
	return `${itemText(product, body)}: noted`;
}

/** Gives the `text`, and the `entryIds` whose removal undoes it. */
export async function markMissing(count, locationId, lines, containers) {
	const placeOf = (line) => carriedAt(line, locationId, containers);
	const records = await inParts(lines, (some) =>
		perform(countMissing, { id: count.id }, { lines: some.map(placeOf) }),
	);
	const marked = records.flatMap(({ countLines }) => countLines).filter(({ missing }) => missing);
	const kept = lines.length - marked.length;
	const others = kept > 0 ? `. ${plural(kept, "line")} counted at another location kept` : "";
	return {
		text: `${plural(marked.length, "line")} marked missing${others}`,
		entryIds: records.flatMap(({ countEntries }) => countEntries.map(({ id }) => id)),
	};
}

export const removeEntries = (count, ids) =>
	inParts(ids, ([entryId, ...alsoIds]) =>
		perform(removeCountEntries, { id: count.id, entryId }, { alsoIds }),
	);

export async function sendLinesBack(count, lines) {
	const places = lines.map((line) => seenAt(line, line.locationId));
	await inParts(places, (some) => perform(sendBack, { id: count.id }, { lines: some }));
	return `${plural(lines.length, "line")} sent back`;
}
