// Which stock goes first. Lines of one lot compare as equal, wherever they lie.

/** Earlier first, and what is not known last. */
function ascending(a, b) {
	if (!a || !b) return Number(!a) - Number(!b);
	return a < b ? -1 : Number(a > b);
}

const fifo = (a, b) =>
	ascending(a.receivedAt, b.receivedAt) || ascending(a.lot, b.lot) || ascending(a.serial, b.serial);

const fefo = (a, b) => ascending(a.expiry, b.expiry) || fifo(a, b);

/** Comparators of stock lines: first expired first out, and first in first out. */
export const LOT_ORDERS = { fefo, fifo };
