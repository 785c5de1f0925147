// Joins what the server sent in parts into whole rows.
import { TABLES } from "../../../rules/facts/tables.js";

/** Steps and notes have no id, and always come whole. */
const LISTS_BY_ID = ["uses", "outputs", "scraps"];

/** An order that came with only its new and changed entries, made whole by the one that is `held`. */
export function withEarlierEntries({ hasOnlyChanges, ...order }, held) {
	if (!hasOnlyChanges || !held) return order;
	for (const list of LISTS_BY_ID) {
		const entries = [...held[list], ...order[list]];
		order[list] =
			order[list].length === 0
				? held[list]
				: [...new Map(entries.map((entry) => [entry.id, entry])).values()];
	}
	return order;
}

/**
 * The rows by table that `pages`, each `{changes, containers}`, change in `view`, if there is one.
 * `containers` are those that a page's rows name. One that is known already may be newer, and stays.
 */
export function joinedChanges(pages, view) {
	const tables = new Map();
	const held = (name, key) => tables.get(name)?.get(key) ?? (view ? view[name].get(key) : null);
	function put(name, row) {
		if (!tables.has(name)) tables.set(name, new Map());
		tables.get(name).set(TABLES[name].keyOf(row), row);
	}

	for (const { changes = {}, containers = [] } of pages) {
		for (const container of containers) {
			if (!held("containers", container.id)) put("containers", container);
		}
		for (const name of Object.keys(TABLES)) {
			for (const row of changes[name] ?? []) {
				put(name, name === "orders" ? withEarlierEntries(row, held(name, row.id)) : row);
			}
		}
	}
	return Object.fromEntries([...tables].map(([name, rows]) => [name, [...rows.values()]]));
}
