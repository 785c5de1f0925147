// Refusals about inventory counts.
import { recountReason } from "../counts/reasons.js";
import { LIMITS } from "../limits.js";
import { catalogue } from "../refusal.js";

import { amountText, itemText } from "../wording.js";

const MOST_NAMED = 10;

const recountLine = (line) =>
	`${itemText(line, line)} (${line.sku}) at ${line.location}, as ${recountReason(line)}`;

function recountText(lines) {
	const more = lines.length > MOST_NAMED ? `; and ${lines.length - MOST_NAMED} more` : "";
	return lines.slice(0, MOST_NAMED).map(recountLine).join("; ") + more;
}

export const countRefusals = catalogue({
	countCoversNothing: { text: "Choose locations, products or both" },
	countsOverlap: {
		stale: true,
		text: ({ code, location }) =>
			`The open count ${code} already covers ${location ?? "some of these products"}`,
	},
	countedOutsideScope: { text: "What has already been counted must stay in the count" },
	countPosted: { text: ({ code }) => `Count ${code} is posted and read-only` },
	locationNotInCount: { stale: true, text: ({ code }) => `${code} is not in this count` },
	productNotInCount: { stale: true, text: ({ name }) => `${name} is not in this count` },
	containerNotInCount: {
		stale: true,
		text: ({ code }) => `${code} is not expected in this count. Choose where you found it first`,
	},
	serialCounted: { stale: true, text: (serial) => `Serial ${serial} is already counted` },
	countedElsewhere: {
		stale: true,
		text: ({ name, location }) => `${name} was counted at ${location}, so it is not missing`,
	},
	entryGone: { stale: true, text: "This entry is already removed" },
	sendBackStays: { status: 403, text: "Only a supervisor can take back a request for a recount" },
	tallyFull: {
		text: `A line holds at most ${LIMITS.bulkRecords} entries. Replace them with their total`,
	},
	lineFull: { text: "This line was counted too many times. Clear it, and count it again" },
	nothingToWeigh: { text: "Add the item first, and then scan the scale" },
	sampleEmpty: { text: "A sample needs a weight, and how many it is" },
	lessonGone: { stale: true, text: "This is already forgotten" },
	remarkEmpty: { text: "Give a note, or say whether it is unmarked" },
	recountNeeded: {
		status: 409,
		text: (lines) => `Nothing was posted. Recount or clear: ${recountText(lines)}`,
	},
	tooUnsureToBook: { status: 409, text: (lines) => `Count this again: ${recountText(lines)}` },
	outputMayBeCounted: {
		status: 409,
		text: ({ product, qtyBase }) =>
			`${product.name} was counted there after ${amountText(product, qtyBase)} of this output ` +
			"had been recorded. Did the count include it?",
		readings: ({ product, qtyBase }) => ({
			counted: "It was counted: do not add it again",
			uncounted: `It was not counted: add ${amountText(product, qtyBase)}`,
		}),
	},
	approvalNeeded: {
		status: 403,
		text: (pct) => `A difference is over ${pct}%, so a supervisor has to post this count`,
	},
});
