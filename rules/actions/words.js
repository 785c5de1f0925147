// The phrases that actions are described with.
import { need } from "../facts/view.js";
import { outcomeOf } from "../refusal.js";
import { measure, weighingOf } from "../weights.js";
import { amountText, itemText, kgText, qtyText } from "../wording.js";

/** A document may have been lost in a restore, and what the worker entered must still show. */
export function nameIn(table, id) {
	const { number, code } = table.get(id) ?? {};
	return number ?? code ?? "an unknown record";
}

export const productIn = (facts, { productId }) => need(facts.products, productId, "Product");

/** The container, or else the location. */
export const holderName = (facts, { containerId, locationId }) =>
	containerId ? nameIn(facts.containers, containerId) : nameIn(facts.locations, locationId);

/** What a body's quantity or weight comes to, or else what was entered. */
export function measuredText(product, body) {
	const { value } = outcomeOf(() => measure(product, body));
	if (value) return amountText(product, value.qtyBase);
	if (body.qty != null) return qtyText(body.qty, body.unitCode ?? product.baseUnit);
	const weightKg = outcomeOf(() => weighingOf(body)).value?.weightKg ?? body.weightKg;
	return weightKg == null ? (body.scaleCode ?? "") : kgText(weightKg);
}

/** "25 kg Flour, lot L1". */
export const goodsText = (product, body) =>
	`${measuredText(product, body)} ${itemText(product, body)}`.trim();
