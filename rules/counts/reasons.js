// Why a line has to be counted again or posts nothing. A line keeps only the key.

const RECOUNT_REASONS = {
	sentBack: () => "a supervisor asked for it",
	stockMoved: () => "stock moved while it was being counted",
	clockWrong: () => "a clock was wrong while its stock moved",
	crossed: () => "an entry was added to a count that had been replaced or removed",
	outputNotStored: ({ orderNumber }) => `${orderNumber} had output here that was not stored yet`,
	undoneSince: () => "a deduction from before the count was undone afterwards",
	moreHasLeft: () => "more has left since than was counted",
};

const SKIP_REASONS = {
	countedLater: "a later count or adjustment covers it",
	containerElsewhere: "its container was at another location",
};

export const recountReason = (line) => RECOUNT_REASONS[line.recount](line);

export const skipReason = ({ skipped }) => SKIP_REASONS[skipped];
