// Refusals about picking, containers and put-away.
import { catalogue } from "../refusal.js";
import { amountText, itemText } from "../wording.js";

export const warehouseRefusals = catalogue({
	lineRemoved: {
		status: 404,
		stale: true,
		text: (number) => `This line was removed from ${number}`,
	},
	otherProduct: {
		status: 409,
		stale: true,
		text: ({ given, wanted }) => `This is for ${wanted}, not ${given}`,
	},

	wrongLocation: { text: ({ given, wanted }) => `Wrong location: ${given}. Go to ${wanted}` },
	wrongProduct: { text: ({ given, wanted }) => `Wrong product: ${given}. Pick ${wanted}` },
	locationFirst: { text: "Scan the location first" },
	notThere: { stale: true, text: ({ what, where }) => `${what} is not at ${where}` },
	notInside: { stale: true, text: ({ what, where }) => `${what} is not in ${where}` },
	nothingToPick: { text: "Nothing is left to pick here. Scan the next picking order" },
	serialPicked: { text: (serial) => `Serial ${serial} is already picked` },
	linePicked: { stale: true, text: (product) => `${product.name} is already picked in full` },
	lineClosed: { stale: true, text: (product) => `The line of ${product.name} was closed short` },
	beyondLine: {
		stale: true,
		text: ({ product, left }) =>
			`Only ${amountText(product, left)} of ${product.name} left to pick`,
	},
	pickedLineFixed: {
		text: ({ product, line }) =>
			`${amountText(product, line.pickedQty)} of ${product.name} already picked, ` +
			"so its line must stay, with at least that quantity",
	},

	containerNowhere: {
		stale: true,
		text: (code) => `${code} is at no location. Move it to one first`,
	},
	containerMoved: {
		status: 409,
		stale: true,
		text: ({ code, seen, now }) =>
			`${code} was moved: it is at ${now ?? "no location"}, not ${seen}`,
	},
	alreadyLiesThere: { text: "It lies there already. Scan where it goes" },
	chooseFirst: { text: (what) => `Choose the ${what} first` },
	notLoose: {
		stale: true,
		text: ({ what, where }) => `${where} has no ${what} outside a container`,
	},

	itemFirst: { text: "Scan the item first, then its destination" },
	notOnReceipt: { stale: true, text: ({ what, number }) => `${what} is not on ${number}` },
	caseOfOtherLot: {
		text: ({ given, wanted }) =>
			`That case is of lot ${given}, not ${wanted}. It needs a line of its own`,
	},
	alreadyStored: { text: ({ product, line }) => `${itemText(product, line)} is already stored` },
	storedSince: {
		status: 409,
		text: ({ product, line }) =>
			`${amountText(product, line.qtyBase)} ${itemText(product, line)} is already stored on this line`,
		readings: ({ product, qtyBase }) => ({
			same: "These are the same goods: book nothing",
			add: `More came: add ${amountText(product, qtyBase)}`,
		}),
	},
	otherLineThere: {
		text: ({ code, amount }) =>
			`${code} is the target of the line with ${amount}. To store that, scan ${code} again`,
	},
	offTarget: {
		status: 403,
		text: ({ given, wanted }) => `The target is ${wanted}. Only a supervisor can store at ${given}`,
	},
	storedLineFixed: {
		text: ({ product, line }) =>
			`${itemText(product, line)} is already stored, so its line cannot be changed or removed`,
	},
});
