// Refusals about production orders.
import { minus, plus } from "../quantities.js";
import { catalogue } from "../refusal.js";
import { plural } from "../text.js";
import { amountText, dotted } from "../wording.js";

/** A worker who saw `seen` and entered `wanted` may have meant the difference, or the total. */
function totalReadings({ product, producedQty, seen, wanted }) {
	const amount = (qty) => amountText(product, qty);
	const change = minus(wanted, seen);
	const inAll = amount(Math.max(0, plus(producedQty, change)));
	const verb = change > 0 ? "Add" : "Take off";
	return {
		add: change === 0 ? `Keep ${inAll}` : `${verb} ${amount(Math.abs(change))}: ${inAll} in all`,
		replace: `Replace the total with ${amount(wanted)}`,
	};
}

const MOST_CHOICES = 8;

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
		readings: totalReadings,
	},
	orderProductChanged: {
		status: 409,
		text: ({ seen, product }) => `The order now makes ${product.name}, and no longer ${seen.name}`,
	},
	outputTooLate: {
		status: 409,
		text: (status) => `The order was ${status} before this output arrived`,
	},
	outputMissing: { status: 400, text: "Give a quantity, a weight or an output location" },
	outputTwice: { status: 400, text: "Set the produced quantity or add to it, not both" },
	onlyWhenStoring: { status: 400, text: (name) => `${name} is for output that is stored` },
	storeNeedsQuantity: { text: (product) => `Enter how much ${product.name} to store` },
	nothingToStore: { stale: true, text: "There is no recorded output left to store" },
	moreThanRecorded: {
		stale: true,
		text: ({ product, qty }) => `Only ${amountText(product, qty)} is recorded and not yet stored`,
	},
	belowStored: {
		stale: true,
		text: ({ product, storedQty }) =>
			`${amountText(product, storedQty)} is already in stock. Undo a stored entry first`,
	},
	producedBelowZero: { text: "That would take the produced quantity below 0. Set it instead" },
	notAByProduct: {
		stale: true,
		text: (product) => `${product.name} is no by-product of this recipe`,
	},
	correctUnfinished: {
		stale: true,
		text: "The order is not finished, so set its quantity instead",
	},
	nothingToCorrect: { text: "The order already has this quantity" },
	serialsToTakeBack: {
		text: (count) => `Name the ${plural(count, "serial")} to take out of stock`,
	},
	serialNotMadeHere: { text: (serial) => `This order did not make serial ${serial}` },
	notASerial: { text: (text) => `${text} is a label, not a serial` },
	workWentOn: { status: 409, text: "Work on the order went on after this" },
	plannedShort: {
		stale: true,
		text: ({ product, missingQty }) =>
			`${product.name}: ${amountText(product, missingQty)} is not in stock where the line takes it from`,
	},
	plannedNeedsChoice: {
		stale: true,
		text: ({ product }) => `${product.name} is in more than one lot or place`,
		readings: ({ choices }) =>
			Object.fromEntries(
				choices
					.slice(0, MOST_CHOICES)
					.map(({ key, lot, place }) => [key, dotted(lot && `Lot ${lot}`, place)]),
			),
	},
	plannedNeedsSerials: { text: (product) => `Each serial of ${product.name} has to be scanned` },
	plannedNeedsWeighing: { text: (product) => `${product.name} has to be weighed` },
	nothingUnused: { stale: true, text: "Nothing of this line is left to use" },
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
