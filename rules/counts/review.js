// What posting makes of a counted line, and how the differences are ranked.
import { minus, plus } from "../quantities.js";
import { ascending } from "../text.js";
import { isCrossed } from "./tally.js";

export const LARGE_PCT = 5;

function whyRecount(line, books, differenceQty) {
	if (books.movedDuringTally) return "its stock moved between the entries of its tally";
	if (books.orderUnknown) return "a clock was wrong while its stock moved";
	if (isCrossed(line)) return "two people counted it without seeing each other's entries";
	if (plus(books.balanceNow, differenceQty) < 0) return "more has left since than was counted";
	if (differenceQty > 0 && books.unbookedOrder) {
		return `the surplus may be output of ${books.unbookedOrder} that was not booked yet`;
	}
	return null;
}

function whyNothing(books) {
	if (books.countedLater) return "a later count or adjustment covers it";
	return books.containerHadLeft ? "its container had already left this location" : null;
}

/**
 * Gives the line with its `expectedQty`, the `differenceQty` to book, and the reason why it is
 * `skipped` or needs a `recount`, if any. `books` is what the stock history says of the line:
 * `{expectedQty, balanceNow, countedLater, containerHadLeft, movedDuringTally, orderUnknown,
 * unbookedOrder}`.
 */
export function judgeLine(line, books) {
	const { expectedQty } = books;
	const skipped = whyNothing(books);
	const differenceQty = skipped ? 0 : minus(line.countedQty, expectedQty);
	const recount = skipped ? null : whyRecount(line, books, differenceQty);
	return { ...line, expectedQty, differenceQty, skipped, recount };
}

export const needsReview = (line) =>
	Boolean(
		line.differenceQty || line.recount || (line.skipped && line.countedQty !== line.expectedQty),
	);

/** The difference in percent of what was expected, or null when nothing was. */
export const differencePct = ({ differenceQty, expectedQty }) =>
	expectedQty > 0 ? Math.round((1000 * differenceQty) / expectedQty) / 10 : null;

export const isLarge = ({ differenceQty, expectedQty }) =>
	minus((Math.abs(differenceQty) * 100) / LARGE_PCT, expectedQty) > 0;

/** What blocks the posting comes first, and then the largest differences. */
export const inReviewOrder = (a, b) =>
	Boolean(b.recount) - Boolean(a.recount) ||
	Math.abs(b.differenceQty) - Math.abs(a.differenceQty) ||
	ascending(a.id, b.id);
