// A code for a weight that is keyed by hand, for training. Whatever books it records it as typed.
import { outcomeOf } from "../../../rules/refusal";
import { readScaleCode, scaleCodeFor, TYPED_SCALE } from "../../../rules/weights";
import { useTypedQty } from "../../hooks/ui/useTypedQty";
import { QuantityPad } from "../ui";
import { WEIGHT_UNITS } from "../weighing";
import ScaleDisplay from "./ScaleDisplay";

export default function KeyedWeight() {
	const entry = useTypedQty(WEIGHT_UNITS.baseUnit, 25);
	const code = scaleCodeFor(TYPED_SCALE, entry.shown || "0", entry.unitCode);
	const { refusal } = outcomeOf(() => readScaleCode(code));
	const text = refusal?.message ?? "A test weight. It is recorded as typed";
	return (
		<>
			<ScaleDisplay code={!refusal && code} note={{ text, tone: "soft", icon: "keypad-outline" }} />
			<QuantityPad label="Weight" product={WEIGHT_UNITS} entry={entry} />
		</>
	);
}
