// Keeps a snapshot on the device in chunks, and rewrites only those that changed.
import { chunkOf, TABLES } from "../../../rules/facts/tables.js";
import { viewOf } from "../../../rules/facts/view.js";

const FORMAT = 3;
const PREFIX = "workingSet/";

/** `store` has AsyncStorage's `getAllKeys`, `multiGet`, `multiRemove` and an atomic `multiSet`. */
export function savedSnapshot(store, owner) {
	const factsKey = `${PREFIX}${owner}/facts`;
	const keyOf = (chunk) => `${PREFIX}${owner}/${chunk}`;
	const planKey = keyOf("download/plan");
	const pageKey = (index) => keyOf(`download/${index}`);
	let saved = new Set();
	let changed = new Set();
	let whole = true;

	function markChanged(name, rows) {
		for (const row of rows) changed.add(`${name}/${chunkOf(TABLES[name].keyOf(row))}`);
	}

	const removeAll = async (prefix) =>
		store.multiRemove((await store.getAllKeys()).filter((key) => key.startsWith(prefix)));

	function drop(prefix) {
		whole = true;
		return removeAll(prefix);
	}

	return {
		/** The saved snapshot, or null. It is a cache: one that cannot be read is fetched again. */
		async load() {
			try {
				const [[, text]] = await store.multiGet([factsKey]);
				const { format, chunks, ...facts } = JSON.parse(text) ?? {};
				if (format !== FORMAT) return null;
				const rows = {};
				for (const [key, chunk] of await store.multiGet(chunks.map(keyOf))) {
					(rows[key.split("/").at(-2)] ??= []).push(...JSON.parse(chunk));
				}
				[saved, whole] = [new Set(chunks), false];
				return { ...facts, view: viewOf(rows) };
			} catch {
				return null;
			}
		},

		noteChanges(changes, isWhole) {
			whole ||= isWhole;
			if (whole) return;
			for (const name of Object.keys(TABLES)) markChanged(name, changes[name] ?? []);
		},

		async save({ view, newerOrders, ...facts }) {
			if (whole) for (const name of Object.keys(TABLES)) markChanged(name, view[name].all());
			const written = [...changed];
			const before = saved;
			saved = new Set([...(whole ? [] : saved), ...written]);
			[changed, whole] = [new Set(), false];
			const entries = written.map((chunk) => {
				const [name, number] = chunk.split("/");
				return [keyOf(chunk), JSON.stringify(view[name].by("chunk", Number(number)))];
			});
			await store.multiSet([
				...entries,
				[factsKey, JSON.stringify({ format: FORMAT, chunks: [...saved], ...facts })],
			]);
			const unused = [...before].filter((chunk) => !saved.has(chunk));
			if (unused.length > 0) await store.multiRemove(unused.map(keyOf));
		},

		/** The pages of a download that is under way, and its `plan`. */
		pages: {
			async load() {
				const [[, text]] = await store.multiGet([planKey]);
				const { format, ...plan } = JSON.parse(text) ?? {};
				if (format !== FORMAT) return null;
				const keys = Array.from({ length: plan.pageCount }, (_, index) => pageKey(index));
				const texts = new Map(await store.multiGet(keys));
				const pages = keys.map((key) => JSON.parse(texts.get(key)));
				return pages.every(Boolean) ? { plan, pages } : null;
			},
			add: (page, plan) =>
				store.multiSet([
					[pageKey(plan.pageCount - 1), JSON.stringify(page)],
					[planKey, JSON.stringify({ format: FORMAT, ...plan })],
				]),
			drop: () => removeAll(keyOf("download/")),
		},

		drop: () => drop(`${PREFIX}${owner}/`),

		/** Frees what every user of this device has cached, to make room for the queue. */
		dropAll: () => drop(PREFIX),
	};
}
