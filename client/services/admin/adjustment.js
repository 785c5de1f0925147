// The fields of opening stock and of a correction. Both set a balance.
import { minus, total } from "../../../rules/quantities.js";
import { Refusal } from "../../../rules/refusal.js";
import { holderKey, matchingLines } from "../../../rules/stock/lines.js";
import { amountText } from "../../../rules/wording.js";
import {
	locationField,
	PRODUCT_FIELD,
	productOf,
	quantityField,
	TRACKING_FIELDS,
} from "../forms/fields.js";
import { formInput } from "../forms/values.js";
import { linesMatching } from "./balances.js";

const PLACE_FIELDS = [
	PRODUCT_FIELD,
	locationField("locationId", "Location", {
		required: true,
		when: ({ containerId }) => !containerId,
	}),
	{
		name: "containerId",
		label: "Container",
		type: "ref",
		table: "containers",
		optional: true,
		hint: "Without one, the stock lies loose at the location.",
	},
	...TRACKING_FIELDS,
];

/** A shelf's total that is typed as its loose stock would count its containers twice. */
function bookedHint(place, view) {
	const product = productOf(place, view);
	const unread = Object.values(place).some((value) => value instanceof Refusal);
	const named = product && (place.locationId || place.containerId) && !unread;
	if (!named) return "What is there now, not the difference.";
	const here = matchingLines(linesMatching(view, { ...place, productId: null }), place);
	const booked = total(here.filter((line) => holderKey(line) === holderKey(place)));
	const packed = minus(total(here), booked);
	const replaced = `Replaces the ${amountText(product, booked)} on the books.`;
	if (packed === 0) return replaced;
	return `${replaced} Leave out the ${amountText(product, packed)} in containers there.`;
}

/** `placeIn(values, view)` gives the stock line that the form is about. */
const balanceFields = (placeIn) => [
	{
		...quantityField("qtyBase", "Quantity in stock"),
		unit: (values, view) => productOf(placeIn(values, view), view)?.baseUnit,
		hint: (values, view) => bookedHint({ ...placeIn(values, view), expiry: null }, view),
	},
	{
		name: "note",
		label: "Note",
		optional: true,
		input: { autoCapitalize: "sentences", scans: "all" },
	},
];

export const OPENING_FIELDS = [
	...PLACE_FIELDS,
	...balanceFields((values, view) => formInput(PLACE_FIELDS, values, view)),
];

export const correctionFields = (place) => [
	...balanceFields(() => place),
	...(place.lot
		? [
				{
					name: "expiry",
					label: "Expiry",
					type: "day",
					hint: "Holds for the whole lot. Blank keeps it.",
				},
			]
		: []),
];
