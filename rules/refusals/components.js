// Refusals about what an order uses.
import { catalogue } from "../refusal.js";
import { amountText, partText } from "../wording.js";

export const componentRefusals = catalogue({
	deviationNeedsApproval: {
		stale: true,
		text: ({ product, used, target }) =>
			`${product.name}: ${partText(product, used, target.qtyBase)} is outside ` +
			`the tolerance of ${target.tolerancePct}%. A supervisor has to approve it`,
	},
	typedNeedsApproval: {
		stale: true,
		text: (product) => `${product.name} was typed, not weighed. A supervisor has to approve it`,
	},
	substituteNeedsApproval: {
		stale: true,
		text: ({ product, reason }) =>
			`${product.name} is not in the recipe (${reason}). A supervisor has to allow it`,
	},
	severalProducts: {
		text: (place) => `${place} holds several products. Tap the one that you take`,
	},
	correctionNeedsReason: {
		text: (status) => `The order is already ${status}. Give a reason to correct it`,
	},
	noSuchBatch: {
		stale: true,
		text: ({ batch, count }) => `There is no batch ${batch}: the order has ${count}`,
	},
	tooManyBatches: { text: (most) => `An order has at most ${most} batches. Split it` },
	undoReturnFirst: { stale: true, text: "Part of this entry was returned. Undo that first" },
	notReturnable: { text: "This entry took nothing from stock that could go back" },
	notCorrectable: { text: "This entry cannot be corrected. Undo it, and enter it again" },
	returnTooLarge: {
		stale: true,
		text: ({ product, left }) => `Only ${amountText(product, left)} of this entry can go back`,
	},
	tareNotAsked: {
		text: ({ code }) => `To weigh in ${code}, tap Tare and then scan it`,
	},
});
