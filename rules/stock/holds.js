// Quality holds. A hold names one lot or one serial, and each stock line that it covers carries it.
import { holdRefusals } from "../refusals/holds.js";
import { fold } from "../text.js";
import { isAfter } from "./moments.js";

export const holdKey = ({ productId, lot, serial }) => `${productId};${fold(lot)};${fold(serial)}`;

/** The holds that could cover a place. A serial may belong to a lot, and is then held with it. */
export const holdKeysOf = ({ productId, lot, serial }) =>
	[lot && holdKey({ productId, lot }), serial && holdKey({ productId, serial })].filter(Boolean);

/** A stock line's `hold`: the earliest that covers it. `openHoldOf(key)` finds one. */
export function holdCovering(place, openHoldOf) {
	const holds = holdKeysOf(place).flatMap((key) => openHoldOf(key) ?? []);
	if (holds.length === 0) return undefined;
	const [{ id, reason, at, heldRev }] = holds.sort((a, b) => a.heldRev - b.heldRev);
	return { id, reason, at, heldRev };
}

/** What was taken before the hold has left the shelf all the same, and so has what Book approves. */
export function checkNotHeld({ hold, lot, serial }, { at, moment = { at }, approved }) {
	if (!hold || approved || !isAfter(moment, { at: hold.at, rev: hold.heldRev })) return;
	throw holdRefusals.lotHeld({ lot, serial, reason: hold.reason });
}
