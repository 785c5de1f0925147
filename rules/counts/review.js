// What posting makes of a line, and how the differences are ranked.
import { withFields } from "../objects.js";
import { minus, plus } from "../quantities.js";
import { hasRole } from "../roles.js";
import { ascending } from "../text.js";
import { isCounted, isCrossed } from "./tally.js";

export const LARGE_PCT = 5;

/** Gives a key of RECOUNT_REASONS, or null. */
function whyRecount(line, books, differenceQty) {
	if (books.movedDuringTally || (differenceQty && books.movedWhileTyping)) return "stockMoved";
	if (books.orderUnknown) return "clockWrong";
	if (isCrossed(line)) return "crossed";
	if (books.orderNumber) return "outputNotStored";
	if (differenceQty && books.undoneSince) return "undoneSince";
	return plus(books.balanceNow, differenceQty) < 0 ? "moreHasLeft" : null;
}

/** Gives a key of SKIP_REASONS, or null. */
function whyNothing(books) {
	if (books.countedLater) return "countedLater";
	return books.containerElsewhere ? "containerElsewhere" : null;
}

/**
 * Gives the line with its `expectedQty`, the `differenceQty` to book, and the reason why it is
 * `skipped` or needs a `recount`, if any. `books` is what the stock history says of the line:
 * `expectedQty`, `balanceNow`, and whichever of the facts above hold.
 */
export function judgeLine(line, books) {
	const { expectedQty, orderNumber } = books;
	if (!isCounted(line)) {
		return { ...line, expectedQty, differenceQty: 0, recount: line.sentBack ? "sentBack" : null };
	}
	const skipped = whyNothing(books);
	const differenceQty = skipped ? 0 : minus(line.countedQty, expectedQty);
	const recount = skipped ? null : whyRecount(line, books, differenceQty);
	return withFields(line, { expectedQty, differenceQty, skipped, recount, orderNumber });
}

export const needsReview = (line) =>
	Boolean(
		line.differenceQty ||
		line.recount ||
		line.note ||
		(line.skipped && line.countedQty !== line.expectedQty),
	);

/** The difference in percent of what was expected, or null when nothing was. */
export const differencePct = ({ differenceQty, expectedQty }) =>
	expectedQty > 0 ? Math.round((1000 * differenceQty) / expectedQty) / 10 : null;

const isOver = ({ differenceQty, expectedQty }, pct) =>
	minus(Math.abs(differenceQty ?? 0) * 100, expectedQty * pct) > 0;

/** A scale cannot tell a difference this small from none. */
export const isWithinDoubt = ({ differenceQty, plusMinus }) => Math.abs(differenceQty) <= plusMinus;

export const isLarge = (line) => isOver(line, LARGE_PCT) && !isWithinDoubt(line);

export const needsApproval = ({ approveOverPct }, line) =>
	approveOverPct != null && isOver(line, approveOverPct);

/** In a blind count, only a supervisor sees what the books expect. */
export const hidesExpected = (count, roles) =>
	Boolean(count.blind) && !hasRole(roles, "supervisor");

export const withoutExpected = (line) => ({
	...line,
	expectedQty: null,
	...("differenceQty" in line && { differenceQty: null }),
});

/** What blocks the posting comes first, and then the largest differences. */
export const inReviewOrder = (a, b) =>
	Boolean(b.recount) - Boolean(a.recount) ||
	Math.abs(b.differenceQty) - Math.abs(a.differenceQty) ||
	ascending(a.id, b.id);
