// Counting a line by weight, with the sample and the tare that the last count left behind.
import { useLayoutEffect, useState } from "react";
import { sampleOf, tareOf } from "../../../rules/counts/lessons";
import { unitWeightOf } from "../../../rules/counts/sample";
import { useLatest } from "../ui/useLatest";
import { useScaleReading } from "../weighing/useScaleReading";

/** `firstReading` is the scale's code that opened the line, if one did. */
export function useCountWeight(view, product, place, firstReading) {
	const [ownTareKg, setTareKg] = useState(null);
	const knownTare = ownTareKg === null ? tareOf(view, place) : null;
	const scale = useScaleReading({ kg: ownTareKg ?? knownTare?.tareKg ?? 0, set: setTareKg });
	const take = useLatest(scale.take);
	useLayoutEffect(() => {
		if (firstReading) take(firstReading);
	}, [firstReading, take]);

	const sample = sampleOf(view, product);
	const unitWeightKg = sample ? unitWeightOf(sample) : product.unitWeightKg;
	return {
		scale,
		sample,
		knownTare,
		unitWeightKg,
		body: { ...scale.body, unitWeightKg, sampleKg: sample?.weightKg, sampleScale: sample?.scaleId },
	};
}
