// How a stock line's lot and place read on a row.

/** The parts that are there, in one line. */
export const dotted = (...parts) => parts.filter(Boolean).join(" · ");

export const expiryText = ({ expiry }) => expiry && `expiry ${expiry}`;

/** "in BOX-1", or nothing for loose stock. */
export const insideText = (view, { containerId }) =>
	containerId && `in ${view.containers.get(containerId).code}`;
