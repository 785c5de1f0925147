// Refusals of what was typed in a form. Each is worded to follow its field's label.
import { catalogue } from "../refusal.js";

export const typedRefusals = catalogue({
	blank: { text: "is required" },
	numberExpected: { text: (mark) => `must be a number, such as 1250 or 12${mark}5` },
	notADay: { text: "must be a day of the calendar, such as 2030-12-31" },
	twoMeanings: { text: (meanings) => `could mean ${meanings.join(" or ")}. Type one of those` },
});
