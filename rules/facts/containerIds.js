// Which containers a record refers to.

const FIELDS = new Set(["containerId", "carrierId", "parentId"]);

function collect(value, ids) {
	if (Array.isArray(value)) return value.forEach((part) => collect(part, ids));
	if (typeof value !== "object") return;
	for (const name in value) {
		if (!FIELDS.has(name)) collect(value[name], ids);
		else if (value[name]) ids.add(value[name]);
	}
}

/** The distinct ids that records name at any depth, as in the uses of an order. */
export function containerIdsIn(records) {
	const ids = new Set();
	collect(records, ids);
	return [...ids];
}
