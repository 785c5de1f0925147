// A moment is `{at, rev}`: when something was done, and within one millisecond when it arrived.

/** What a device has not sent yet has no `rev`, and ties with all else of its millisecond. */
export const isAfter = (a, b) => a.at > b.at || (a.at === b.at && a.rev > b.rev);

export const oldestFirst = (a, b) => isAfter(a, b) - isAfter(b, a);
