// Refusals about inventory counts.
import { LIMITS } from "../limits.js";
import { catalogue } from "../refusal.js";

const MOST_NAMED = 10;

function recountText(names) {
	const more = names.length > MOST_NAMED ? `; and ${names.length - MOST_NAMED} more` : "";
	return `Nothing was posted. Recount or clear: ${names.slice(0, MOST_NAMED).join("; ")}${more}`;
}

export const countRefusals = catalogue({
	countCoversNothing: { text: "Choose locations, products or both" },
	countsOverlap: {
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
	entryGone: { stale: true, text: "This entry is already removed or replaced" },
	tallyFull: {
		text: `A line holds at most ${LIMITS.bulkRecords} entries. Replace them with their total`,
	},
	recountNeeded: { status: 409, text: recountText },
});
