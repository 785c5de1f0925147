// How a stock line's lot and place read on a row.

export const expiryText = ({ expiry }) => expiry && `expiry ${expiry}`;

/** "in BOX-1", or nothing for loose stock. */
export const insideText = (view, { containerId }) =>
	containerId && `in ${view.containers.get(containerId).code}`;
