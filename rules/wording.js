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
