// How quantities and stock are named in messages and on screens.

/** "12.5 kg". There is no thousands separator: "1,500" reads as 1.5 in half the world. */
export const qtyText = (qty, unit) => `${qty} ${unit}`;

export const kgText = (kg) => qtyText(kg, "kg");

export const amountText = (product, qtyBase) => qtyText(qtyBase, product.baseUnit);

/** "Flour, lot L1" or "Motor, serial S7". */
export function itemText(product, { lot, serial } = {}) {
	if (serial) return `${product.name}, serial ${serial}`;
	return lot ? `${product.name}, lot ${lot}` : product.name;
}

/** Who made an entry: a name, or for a queue that a supervisor handed in, both names. */
export const authorText = (people, { userId, originalUserId }) =>
	[originalUserId, userId]
		.filter(Boolean)
		.map((id) => people.get(id)?.name)
		.join(", sent by ");

/** "Lot L1" or "Serial S7", and null for untracked stock. */
export const trackingText = ({ lot, serial }) =>
	serial ? `Serial ${serial}` : lot ? `Lot ${lot}` : null;

/** The parts that are there, with dots between them. */
export const dotted = (...parts) => parts.filter(Boolean).join(" · ");
