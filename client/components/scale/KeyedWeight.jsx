// A code for a weight that is keyed by hand, for training. Whatever books it records it as typed.
import { useState } from "react";
import { readScaleCode, scaleCodeFor, TYPED_SCALE } from "../../../rules/weights";
import { qtyText } from "../../../rules/wording";
import { QuantityDialog } from "../layout";
import { Button } from "../ui";
import { WEIGHT_UNITS } from "../weighing";
import ScaleDisplay from "./ScaleDisplay";

const NOTE = { text: "A test weight. It is recorded as typed", tone: "soft" };

const codeOf = ({ qty, unitCode }) => scaleCodeFor(TYPED_SCALE, qty, unitCode);

export default function KeyedWeight() {
	const [weight, setWeight] = useState({ qty: 25, unitCode: "kg" });
	const [keying, setKeying] = useState(false);

	/** A weight that no handheld would take is refused here. */
	function show(keyed) {
		readScaleCode(codeOf(keyed));
		setWeight(keyed);
	}

	return (
		<>
			<ScaleDisplay
				figure={qtyText(weight.qty, weight.unitCode)}
				code={codeOf(weight)}
				note={NOTE}
			/>
			<Button main icon="keypad-outline" title="Key a weight" onPress={() => setKeying(true)} />
			{keying && (
				<QuantityDialog
					title="Test weight"
					action="Show code"
					product={WEIGHT_UNITS}
					onConfirm={show}
					onClose={() => setKeying(false)}
				/>
			)}
		</>
	);
}
