// Storage locations.

export const locations = {
	table: "locations",
	noun: "location",
	keyField: "code",
	searchText: ({ code, zone = "" }) => `${code} ${zone}`,
	fromRow: ({ code, zone, sequence }) => ({ code, zone, sequence }),
	toRow: (_write, { code, zone = "", sequence = 0 }) => ({ code, zone, sequence }),
};
