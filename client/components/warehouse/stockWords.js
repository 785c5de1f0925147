// How a stock line's lot and place read on a row.
import { dotted, holdText } from "../../../rules/wording";

export const expiryText = ({ expiry }) => expiry && `expiry ${expiry}`;

/** A Row's `detail` and `warning`. The expiry goes below the facts, since a date would break at its hyphens. */
export const stockFacts = (stock, ...facts) => ({
	detail: [dotted(...facts), expiryText(stock)].filter(Boolean).join("\n"),
	warning: holdText(stock),
});

/** "in BOX-1", or nothing for loose stock. */
export const insideText = (view, { containerId }) =>
	containerId && `in ${view.containers.get(containerId).code}`;
