// The amount that a dialog is about to book: from the scale, or from the keypad.
import { useState } from "react";
import { kgPerUnit } from "../../../rules/weights";
import { useTypedQty } from "../ui/useTypedQty";

/**
 * `by` is how it starts: on the "keypad", waiting for the "scale", or "scaleOnly". `offered` is the
 * keypad's first figure, and `counted` a label's, which stands beside the label's weight.
 * Gives the action's `body`, or null and what is `missing`.
 */
export function useAmount({ product, scale, by, offered, counted }) {
	const isWeighable = kgPerUnit(product) !== null;
	// A weight that says nothing of the quantity must not pass under the planned one.
	const entry = useTypedQty(product.baseUnit, counted ?? (scale.reading ? null : offered));
	const [isKeyed, setKeyed] = useState(false);

	const isLabelCounted = counted != null && scale.reading?.from === "label";
	const weighs =
		by === "scaleOnly" ||
		(scale.reading
			? isWeighable && !isLabelCounted
			: scale.isAwaited || (by === "scale" && !isKeyed));
	const isUnweighed = (weighs || scale.reading) && !scale.weighing;
	const missing =
		(isUnweighed && (scale.problem ? "Check the weights" : "Waiting for the scale")) ||
		(!weighs && entry.qty === null && "Type a quantity");
	const keyed = weighs ? {} : { qty: entry.qty, unitCode: entry.unitCode };

	return {
		entry,
		weighs,
		missing,
		body: missing ? null : { ...keyed, ...scale.body },
		needsQuantity: Boolean(scale.reading) && !isWeighable && !weighs,
		canKey: weighs && by !== "scaleOnly",
		toKeypad() {
			scale.clear();
			setKeyed(true);
		},
	};
}
