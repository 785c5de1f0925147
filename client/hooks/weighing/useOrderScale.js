// The scale as an order uses it. How the vessel stands on it decides what the tare is:
// - "separate": each weighing has a vessel of its own, whose tare is remembered for the product;
// - "same": all goes into one tub, so each booked reading is the next one's tare;
// - "from": the source stands on the scale, and what it lost is its first reading less its second.
import { useState } from "react";
import { inEffect } from "../../../rules/production/order";
import { useMe } from "../queue/useWork";
import { usePersonalPref } from "../ui/usePersonalPref";
import { readingOf, typedReading, useScaleReading } from "./useScaleReading";

const NO_TARES = {};
const NO_TUB = {};

/** What a tub's tare is good for. After an undo, a keyed quantity or a new batch, it is read again. */
function tubStateOf(order, userId, batch, more = 0) {
	const own = order.uses.filter((use) => use.userId === userId);
	return `${batch};${own.length + more};${inEffect(own).length + more}`;
}

/** `tareKey` names what is weighed. `isDeduction` offers all three vessels, and else only the first. */
export function useOrderScale(order, { tareKey, batch, isDeduction }) {
	const userId = useMe()?.userId;
	const [tares, saveTares] = usePersonalPref("tares", NO_TARES);
	const [tub, saveTub] = usePersonalPref("tub", NO_TUB);
	const [drum, setDrum] = useState(null);
	const [isAwaited, setAwaited] = useState(false);

	const isDrum = isDeduction && drum?.tareKey === tareKey;
	const vessel = isDrum ? "from" : isDeduction && tub.orderId === order.id ? "same" : "separate";
	const fillTub = (kg, more) =>
		saveTub({ orderId: order.id, kg, state: tubStateOf(order, userId, batch, more) });
	const tubKg = vessel === "same" && tub.state === tubStateOf(order, userId, batch) ? tub.kg : null;
	const ownKg = tares[tareKey] ?? 0;
	const tareOf = {
		separate: () => ({
			kg: ownKg,
			set: (kg) => saveTares({ ...tares, [tareKey]: kg || undefined }),
		}),
		same: () => ({
			kg: tubKg,
			set: (kg) => fillTub(kg),
		}),
		from: () => ({
			kg: drum.after?.weightKg ?? null,
			isTyped: drum.after?.from === "typed",
			set: (kg, after = typedReading(kg)) => setDrum({ tareKey, after }),
		}),
	};
	const scale = useScaleReading(tareOf[vessel]());
	const { reading } = scale;
	const isOnScale = Boolean(reading) && reading.from !== "label";

	function clear() {
		scale.clear();
		setDrum((last) => last && { ...last, after: null });
		setAwaited(false);
	}

	function take(match) {
		const next = readingOf(match);
		if (next.from === "label") return scale.take(match);
		if (vessel === "from" && isOnScale) return setDrum({ tareKey, after: next });
		if (vessel !== "same" || tubKg !== null) return scale.take(match);
		scale.clear();
		return scale.setTare(next.weightKg);
	}

	return {
		...scale,
		vessel,
		isAwaited,
		take,
		clear,

		chooseVessel(next) {
			setDrum(next === "from" ? { tareKey, after: null } : null);
			if (next === "separate") saveTub(NO_TUB);
			if (next !== "same" || tub.orderId === order.id) return;
			// What was weighed already may be in the tub, so the scale has to say what that weighs now.
			const isBegun = inEffect(order.uses).some(
				(use) => !use.assumed && (use.batch ?? null) === batch,
			);
			fillTub(isBegun ? null : ownKg);
		},

		/** Drops the last reading, and waits for the scale rather than fall back on a quantity. */
		weighAgain() {
			if (vessel === "from" && isOnScale) setDrum({ tareKey, after: null });
			else scale.clear();
			setAwaited(true);
		},

		/** What is on the scale now is where the next weighing starts. */
		booked() {
			const wasOnScale = isOnScale && scale.weighing;
			clear();
			setAwaited(Boolean(scale.weighing));
			if (wasOnScale && vessel === "same") fillTub(reading.weightKg, 1);
			if (wasOnScale && vessel === "from" && drum.after.weightKg > 0) scale.setReading(drum.after);
		},
	};
}
