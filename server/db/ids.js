// Record ids. They rise with time, so new rows land at the end of an index however large it is.
import { v7 } from "uuid";

/** A version 7 UUID starts with the millisecond, a counter that begins at random, and random bits. */
const KEPT_HEX_DIGITS = 24;
const LENGTH = 18;

/**
 * Half as long as a UUID, since a deduction stores about thirty ids in its rows and their indexes.
 * These sort after the UUIDs that 0.1.0 made.
 */
export function newId() {
	const start = v7().replaceAll("-", "").slice(0, KEPT_HEX_DIGITS);
	return BigInt(`0x${start}`).toString(36).padStart(LENGTH, "0");
}
