// The weight that waits for Confirm, and its tare. A new reading replaces the last one.
import { useState } from "react";
import { linesAt } from "../../../rules/facts/stock";
import { outcomeOf } from "../../../rules/refusal";
import { codeRefusals } from "../../../rules/refusals/codes";
import { sameText } from "../../../rules/text";
import { TYPED_SCALE, weighingOf } from "../../../rules/weights";
import { kgText } from "../../../rules/wording";

/** A reading is `{weightKg, scaleCode?, from}`, and is from the "scale", a "label", or "typed". */
export function readingOf({ kind, scaleId, scaleCode, weightKg, wasTyped }) {
	if (kind === "product") return { weightKg, scaleCode, from: "label" };
	const isTyped = wasTyped || sameText(scaleId, TYPED_SCALE);
	return isTyped ? typedReading(weightKg) : { weightKg, scaleCode, from: "scale" };
}

export const typedReading = (kg) => ({ weightKg: kg, from: "typed" });

function bodyOf(reading, tareKg, isTyped) {
	if (!reading || tareKg === null) return {};
	const { scaleCode, weightKg } = reading;
	return { ...(scaleCode && !isTyped ? { scaleCode } : { weightKg }), tareKg };
}

/**
 * `tare` is `{kg, set, isTyped?}`, with a `kg` of null while it is not known. Left out, the tare
 * lasts while the caller is mounted. Gives:
 * - `take(match)`, the scan handler for a scale code or a GS1 label with a net weight;
 * - `takeVessel(match, view)`, the scan handler for an empty container whose weight is the tare;
 * - `body`, the weight fields of an action, which are none without a reading;
 * - `weighing`, whose `weightKg` is the net, or else null and maybe a `problem` to show.
 */
export function useScaleReading(tare) {
	const [reading, setReading] = useState(null);
	const [ownKg, setOwnKg] = useState(0);
	const { kg, set, isTyped } = tare ?? { kg: ownKg, set: setOwnKg };

	// A label states what is inside the package, so nothing comes off it.
	const tareKg = reading?.from === "label" ? 0 : kg;
	const body = bodyOf(reading, tareKg, isTyped);
	const { value: weighing, refusal } = outcomeOf(() => weighingOf(body));

	function setTare(newKg, tareReading) {
		set(newKg, tareReading);
		return newKg ? `Tare ${kgText(newKg)}` : "No tare";
	}

	return {
		reading,
		tareKg,
		body,
		weighing,
		problem: refusal?.message,
		setTare,
		setReading,
		clear: () => setReading(null),
		type: (typedKg) => setReading(typedReading(weighingOf({ weightKg: typedKg }).weightKg)),
		take: (match) => setReading(readingOf(match)),
		takeVessel({ container }, view) {
			const isEmpty = linesAt(view, { containerId: container.id }).length === 0;
			if (!(container.tareKg > 0 && isEmpty)) throw codeRefusals.notAVessel(container);
			return setTare(container.tareKg);
		},
	};
}
