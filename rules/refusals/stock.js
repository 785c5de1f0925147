// Refusals about quantities, lots, serials, containers and balances.
import { LIMITS } from "../limits.js";
import { catalogue } from "../refusal.js";
import { amountText, itemText } from "../wording.js";

const shortText = ({ product, line, wanted }) =>
	`${itemText(product, line)}: ${amountText(product, line.qtyBase)} here, ` +
	`${amountText(product, wanted)} needed`;

export const stockRefusals = catalogue({
	quantityZero: { text: "The quantity must be above 0" },
	quantityMissing: { status: 400, text: "Enter a quantity or a weight" },
	quantityTooLarge: { text: "The largest quantity is 1,000,000,000" },
	notWhole: {
		stale: true,
		text: ({ product, qtyBase }) =>
			`${product.name} comes in whole pieces, so ${amountText(product, qtyBase)} cannot be right`,
	},
	unknownUnit: {
		stale: true,
		text: ({ product, unitCode }) => `${product.name} has no unit "${unitCode}"`,
	},
	shortfall: { stale: true, text: (facts) => `Not enough stock. ${shortText(facts)}` },
	stockChanged: { status: 409, stale: true, text: (facts) => `Stock changed. ${shortText(facts)}` },
	noneThere: {
		stale: true,
		text: ({ product, line }) => `There is no ${itemText(product, line)} there`,
	},
	placeMissing: { status: 400, text: "Name a location or a container" },
	lotNeeded: { text: (product) => `${product.name} is tracked by batch and needs a lot` },
	lotAmbiguous: {
		text: ({ product, lots }) => `${product.name} is here in lots ${lots.join(", ")}. Choose one`,
	},
	labelWithoutLot: { text: "This label names no lot" },
	unfitForLabel: {
		text: `A lot or serial has at most ${LIMITS.name} characters, and no ; or control character`,
	},
	lotNotTracked: { text: (product) => `${product.name} is not tracked by lot` },
	expiryNeedsLot: { text: (product) => `An expiry belongs to a lot, and ${product.name} has none` },
	serialNeeded: { text: (product) => `${product.name} is tracked by serial and needs one` },
	serialNotTracked: { text: (product) => `${product.name} is not tracked by serial` },
	serialQuantity: { text: "A serial always has quantity 1" },
	serialInStock: { stale: true, text: (serial) => `Serial ${serial} is already in stock` },
	lotExpired: {
		text: ({ lot, expiry }) =>
			`${lot ? `Lot ${lot}` : "This"} expired on ${expiry}. Only a supervisor can use it`,
	},
	containerCycle: { text: "A container cannot go inside itself or its own contents" },
	containerTooDeep: { text: `Containers nest at most ${LIMITS.containerDepth} deep` },
});
