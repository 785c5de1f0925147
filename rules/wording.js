// How quantities and stock are named in messages and on screens.
import { figureIn, spokenUnit, spokenWeightUnit } from "./units/spoken.js";

/** "12.5 kg". There is no thousands separator: "1,500" reads as 1.5 in half the world. */
export const qtyText = (qty, unit) => `${qty} ${unit}`;

/** An amount in a unit from rules/units/spoken.js. */
export const spokenText = (unit, amount) => qtyText(figureIn(unit, amount), unit.code);

/** "25 kg" or "0.4 g". With a `product` that is kept in grams, "1500 g". */
export const kgText = (kg, product) => spokenText(spokenWeightUnit(kg, product), kg);

/** "12 pcs", "0.5 kg" or "2 g". */
export function amountText({ baseUnit }, qtyBase) {
	if (!Number.isFinite(qtyBase)) return qtyText(qtyBase, baseUnit);
	return spokenText(spokenUnit(qtyBase, baseUnit), qtyBase);
}

/** "3 of 12 kg", with both figures in one unit. */
export function partText({ baseUnit }, part, whole) {
	const unit = spokenUnit(whole, baseUnit);
	return `${figureIn(unit, part)} of ${spokenText(unit, whole)}`;
}

/** "Flour, lot L1" or "Motor, serial S7". */
export function itemText(product, { lot, serial } = {}) {
	if (serial) return `${product.name}, serial ${serial}`;
	return lot ? `${product.name}, lot ${lot}` : product.name;
}

/** Who made an entry: a name, or for a queue that a supervisor handed in, both names. */
export const authorText = (people, { userId, sentBy }) =>
	[userId, sentBy]
		.filter(Boolean)
		.map((id) => people.get(id)?.name)
		.join(", sent by ");

/** "Lot L1" or "Serial S7", and null for untracked stock. */
export const trackingText = ({ lot, serial }) =>
	serial ? `Serial ${serial}` : lot ? `Lot ${lot}` : null;

/** "On hold: Metal found", and null for stock that is free. */
export const holdText = ({ hold }) => (hold ? `On hold: ${hold.reason}` : null);

/** The parts that are there, with dots between them. */
export const dotted = (...parts) => parts.filter(Boolean).join(" · ");
