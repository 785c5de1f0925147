// Conditions that keep to a range of an index.

/** Keeps the rows that come after `values` in the order of `columns`, which an index can find. */
export const whereAfter = (query, columns, values, descending = false) =>
	query.where(({ eb, refTuple, tuple }) =>
		eb(refTuple(...columns), descending ? "<" : ">", tuple(...values)),
	);

/** Keeps the rows whose moment is in the `span`, `{from?, until?}`, if there is one. */
export function whereWithin(query, column, span) {
	const started = span?.from ? query.where(column, ">=", span.from) : query;
	return span?.until ? started.where(column, "<", span.until) : started;
}
