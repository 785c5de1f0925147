// What a product's code means on a shelf.
import { isCounted, lastEntry } from "../../../rules/counts/tally.js";
import { matchingLines } from "../../../rules/stock/lines.js";
import { isKeptInPieces } from "../../../rules/units/table.js";
import { labelledQty } from "../../../rules/units/labelled.js";
import { isKeptByWeight } from "../../../rules/weights.js";
import { lineAt } from "../../../rules/facts/stock.js";
import { meIn } from "../../../rules/facts/view.js";

/** A line's place as an action names it: a container comes with the location where it was seen. */
export const seenAt = ({ productId, containerId, lot, serial }, locationId) => ({
	productId,
	locationId,
	containerId: containerId || null,
	lot: lot || null,
	serial: serial || null,
});

/** The stray container that a line's came with: by a shelf's `containers`, or else by its tally. */
export const carrierOf = (line, containers) =>
	(containers ? containers.get(line.containerId) : lastEntry(line))?.carrierId;

/** A line's place for an entry, with the stray container that it came with. */
export const carriedAt = (line, locationId, containers) => ({
	...seenAt(line, locationId),
	carrierId: carrierOf(line, containers),
});

export const hasTally = (line) => isCounted(line) && !line.missing;

/** An entry that goes on top of a line's tally, or starts one. */
export const onTopOf = (line) =>
	hasTally(line) ? { mode: "add", tallyId: line.tally?.id } : { mode: "set" };

export const hasMovedSince = (view, line) =>
	hasTally(line) && line.expectedQty !== null && lineAt(view, line).qtyBase !== line.expectedQty;

/** Adding to someone else's tally, or to one that stock has since left, is the counter's decision. */
export const needsDecision = (view, line) =>
	hasTally(line) &&
	!line.serial &&
	(lastEntry(line).userId !== meIn(view).userId || hasMovedSince(view, line));

/** What one scan stands for, as fields of an entry, or null when the counter has to say. */
export function scannedAmount({ product, serial, count, unit, packs, scaleCode, unclear }) {
	if (unclear) return null;
	if (product.tracking === "serial") return serial ? { qty: 1 } : null;
	if (unit && !scaleCode) return { qty: packs, unitCode: unit.code };
	if (isKeptByWeight(product)) return scaleCode ? { scaleCode } : null;
	return isKeptInPieces(product) ? { qty: count ?? 1 } : null;
}

/** The task for an added product, whose lot, serial and container the counter can still change. */
export function addedItemTask({ inReach, container, locationId }, { unmarked, ...match }) {
	const { product, serial, unclear } = match;
	const lines = inReach.filter(({ productId }) => productId === product.id);
	const [onlyLot, other] = new Set(lines.map((line) => line.lot));
	const lot = match.lot || (product.tracking === "batch" && !other && !unclear && onlyLot);
	return {
		place: seenAt({ productId: product.id, containerId: container?.id, lot, serial }, locationId),
		lines,
		unmarked,
		expiry: match.lot && match.expiry,
		offered: labelledQty(match),
		isNew: true,
	};
}

/** The lines that a product may mean. Those in the open container, or else the loose ones, win. */
export function linesMeant(lines, { product, lot, serial }, containerId) {
	const matches = matchingLines(lines, { productId: product.id, lot, serial });
	const inHand = matches.filter((line) => line.containerId === containerId);
	return inHand.length > 0 ? inHand : matches;
}
