// Refusals of what was typed in a form. Each is worded to follow its field's label.
import { catalogue } from "../refusal.js";

export const typedRefusals = catalogue({
	blank: { text: "is required" },
	notANumber: { text: (mark) => `must be a number, such as 1250 or 12${mark}5` },
	notADay: { text: "must be a date with a four-digit year, such as 2030-12-31" },
	noSuchDay: { text: "is not a day of the calendar" },
	twoMeanings: { text: ([one, other]) => `could mean ${one} or ${other}. Type one of those` },
});
