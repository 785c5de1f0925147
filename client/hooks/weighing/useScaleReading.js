// The weight that waits for Confirm, and its tare. A new reading replaces the last one.
import { useState } from "react";
import { outcomeOf } from "../../../rules/refusal";
import { codeRefusals } from "../../../rules/refusals/codes";
import { weighingOf } from "../../../rules/weights";
import { kgText } from "../../../rules/wording";
import { linesAt } from "../../../rules/facts/stock";
import { usePersonalPref } from "../ui/usePersonalPref";

const NO_TARES = {};

export const isEmptyVessel = (view, { id, tareKg }) =>
	tareKg > 0 && linesAt(view, { containerId: id }).length === 0;

/**
 * The tare is remembered under `tareKey`, or else only while the caller is mounted. Gives:
 * - `take(match)`, the scan handler for a scale code or a GS1 label with a net weight;
 * - `takeVessel(match, view)`, the scan handler for an empty container whose weight is the tare;
 * - `body`, the weight fields of an action, which are none without a reading;
 * - `weighing`, whose `weightKg` is the net, or else null and maybe a `problem` to show.
 */
export function useScaleReading(tareKey) {
	const [reading, setReading] = useState(null);
	const [ownTare, setOwnTare] = useState(0);
	const [tares, saveTares] = usePersonalPref("tares", NO_TARES);

	// A label states what is inside the package, so nothing comes off it.
	const tareKg = reading?.isNet ? 0 : tareKey ? (tares[tareKey] ?? 0) : ownTare;
	const { scaleCode, weightKg } = reading ?? {};
	const body = reading ? { ...(scaleCode ? { scaleCode } : { weightKg }), tareKg } : {};
	const { value: weighing, refusal } = outcomeOf(() => weighingOf(body));

	function setTare(kg) {
		if (tareKey) saveTares({ ...tares, [tareKey]: kg || undefined });
		else setOwnTare(kg);
		return kg ? `Tare ${kgText(kg)}` : "No tare";
	}

	return {
		reading,
		tareKg,
		body,
		weighing,
		problem: refusal?.message,
		setTare,
		clear: () => setReading(null),
		type: (kg) => setReading({ weightKg: weighingOf({ weightKg: kg }).weightKg }),
		take: (match) =>
			setReading({
				scaleCode: match.scaleCode,
				weightKg: match.weightKg,
				isNet: match.kind === "product",
			}),
		takeVessel({ container }, view) {
			if (!isEmptyVessel(view, container)) throw codeRefusals.notAVessel(container);
			return setTare(container.tareKg);
		},
	};
}
