// Which stock goes first. Lines of one lot compare as equal, wherever they lie.
import { ascending, sortable } from "../text.js";

/** Earlier first, and what has no date last. */
const byDate = (a, b) => (a && b ? ascending(a, b) : Number(!a) - Number(!b));

const byName = (a, b) => ascending(sortable(a), sortable(b));

const fifo = (a, b) =>
	byDate(a.receivedAt, b.receivedAt) || byName(a.lot, b.lot) || byName(a.serial, b.serial);

const fefo = (a, b) => byDate(a.expiry, b.expiry) || fifo(a, b);

/** Comparators of stock lines: first expired first out, and first in first out. */
export const LOT_ORDERS = { fefo, fifo };
