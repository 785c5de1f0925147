// How a stock line's lot and place read on a row.
import { dotted, holdText } from "../../../rules/wording";

export const expiryText = ({ expiry }) => expiry && `expiry ${expiry}`;

/** The expiry goes below the facts, since a date would break at its hyphens, and a hold below that. */
export const aboveExpiry = (stock, ...facts) =>
	[dotted(...facts), expiryText(stock), holdText(stock)].filter(Boolean).join("\n");

/** "in BOX-1", or nothing for loose stock. */
export const insideText = (view, { containerId }) =>
	containerId && `in ${view.containers.get(containerId).code}`;
