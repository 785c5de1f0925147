// Refusals about work that arrives late, twice, or not at all.
import { LIMITS } from "../limits.js";
import { catalogue } from "../refusal.js";
import { itemText } from "../wording.js";

export const queueRefusals = catalogue({
	tooOld: { text: `This was done more than ${LIMITS.lateDays} days ago. A supervisor can book it` },
	recountFirst: {
		status: 409,
		text: ({ product, line }) =>
			`Nobody can tell whether ${itemText(product, line)} was counted ` +
			"before or after this. Count it again or set its balance, and then book this",
	},
	lotToChoose: {
		text: ({ product }) => `This names no lot of ${product.name}. Which one was it?`,
		readings: ({ lots }) => Object.fromEntries(lots.map((lot) => [lot, `Lot ${lot}`])),
	},
	noLotToBook: {
		text: (product) =>
			`This names no lot, and the place has never held ${product.name}. ` +
			"Dismiss it, and enter it again with its lot",
	},
	alreadySettled: { status: 409, text: (status) => `This action is already ${status}` },
	discarded: { text: "Discarded on the device before it was booked" },
});
