// How a stock line's lot and place read on a row.

/** The parts that are there, in one line. */
export const dotted = (...parts) => parts.filter(Boolean).join(" · ");

/** "Lot L1", "Serial S7", or nothing. */
export const trackingText = ({ lot, serial }) =>
	serial ? `Serial ${serial}` : lot && `Lot ${lot}`;

export const expiryText = ({ expiry }) => expiry && `expiry ${expiry}`;

/** "in BOX-1", or nothing for loose stock. */
export const insideText = (view, { containerId }) =>
	containerId && `in ${view.containers.get(containerId).code}`;
