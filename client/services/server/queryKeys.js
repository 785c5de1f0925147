// Every react-query key. Each starts with its owner, so no user sees another's cache.

/** Names what one user of one company on one server keeps on this device. */
export const ownerOf = ({ address, company, user }) => `${address}|${company.id}|${user.id}`;

export const queryKeys = {
	leftBehind: (owner, stillSending) => [owner, "leftBehind", stillSending],
	dryRun: (owner, request) => [owner, "dryRun", request],
	server: (owner, ...parts) => [owner, "server", ...parts],
};
