// Refusals about production orders.
import { catalogue } from "../refusal.js";
import { amountText } from "../wording.js";

export const orderRefusals = catalogue({
	notAtWorkCenter: { stale: true, text: "Order not at this work center" },
	notRegistered: { stale: true, text: "Register at the order's work center first" },
	alreadyThere: { stale: true, text: (status) => `The order is already ${status}` },
	acceptFirst: { stale: true, text: "Accept the order first" },
	startFirst: { stale: true, text: "Start the order first" },
	nothingProduced: { stale: true, text: "Enter the produced quantity first" },
	outputLocationMissing: { stale: true, text: "Choose an output location first" },
	serialsMismatch: {
		text: ({ producedQty, given }) =>
			`Each unit needs a serial: ${producedQty} produced, ${given} given`,
	},
	producedChanged: {
		status: 409,
		stale: true,
		text: ({ product, producedQty }) =>
			`The produced quantity has changed to ${amountText(product, producedQty)}`,
	},
	outputTooLate: {
		status: 409,
		text: (status) => `The order was ${status} before this output arrived`,
	},
	outputMissing: { status: 400, text: "Give a quantity, a weight or an output location" },
	outputTwice: { status: 400, text: "Set the produced quantity or add to it, not both" },
	notAComponent: { stale: true, text: (product) => `This order does not need ${product.name}` },
	placeEmpty: { stale: true, text: (place) => `${place} is empty` },
	noStockOf: {
		stale: true,
		text: ({ item, place }) => `There is no ${item} in ${place || "stock"}`,
	},
	reasonMissing: { text: "Choose a reason" },
	alreadyUndone: { stale: true, text: "This entry is already undone" },
	archiveUnfinished: { text: "Complete or cancel the order before archiving it" },
	planFixed: { text: (what) => `The ${what} cannot change once work on the order has begun` },
});
