// When something was done, and what came before it. A moment is `{at, rev, seenRev, clockJumped}`:
// the time, the revision at which it reached the server, and the last revision that its device had
// seen. Where the device's clock jumped, `at` is only the time of arrival.

/** Far more than a request takes on its way. */
export const CLOCK_JUMP_MS = 120_000;

export const momentOf = ({ at, rev, seenRev, clockJumped }) => ({
	at,
	rev,
	...(seenRev != null && { seenRev }),
	...(clockJumped && { clockJumped: true }),
});

const hadSeen = (a, b) => b.rev <= a.seenRev;

/** What a device had already seen came first, whatever the clocks say. */
export function isAfter(a, b) {
	if (hadSeen(b, a)) return false;
	return hadSeen(a, b) || a.at > b.at || (a.at === b.at && a.rev > b.rev);
}

export const oldestFirst = (a, b) => isAfter(a, b) - isAfter(b, a);

/**
 * Neither had seen the other, and a clock was wrong. A time after `now` shows that too, and so does a
 * time after the arrival of something that arrived later.
 */
export function isOrderUnknown(a, b, now) {
	if (a.rev === b.rev || hadSeen(a, b) || hadSeen(b, a)) return false;
	const [earlier, later] = isAfter(a, b) ? [b, a] : [a, b];
	return (
		Boolean(later.clockJumped || (earlier.clockJumped && later.rev < earlier.rev)) || later.at > now
	);
}
