// How a picking order's lines read, on the floor and in Admin.
import { holdTextOn } from "../../../rules/facts/stock.js";
import { dotted, trackingText } from "../../../rules/wording.js";

/** A line of text for each lot and serial that was picked for the line, and is on hold now. */
export function heldPicksText(view, { productId, picks }) {
	const texts = picks.flatMap((pick) => {
		const held = holdTextOn(view, { ...pick, productId });
		return held ? dotted(trackingText(pick), held) : [];
	});
	return [...new Set(texts)].join("\n");
}
