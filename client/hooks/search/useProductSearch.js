// Searching the catalogue on this device.
import { useEffect, useMemo, useState } from "react";
import { indexOfProducts } from "../../services/search/productIndex";
import { usePersonalPref } from "../ui/usePersonalPref";
import { useView } from "../queue/useWork";

const NONE = [];
const MOST_RECENT = 8;
const AFTER_FIRST_PAINT_MS = 200;

/** Builds the index ahead on a screen from which a search is likely to follow. */
export function useProductIndexAhead() {
	const table = useView((view) => view.products);
	useEffect(() => {
		const timer = setTimeout(indexOfProducts, AFTER_FIRST_PAINT_MS, table);
		return () => clearTimeout(timer);
	}, [table]);
}

/**
 * The products that match `query`: those in `firstIds`, then this user's recent ones, then the
 * rest. `onlyIds` narrows the catalogue. Until `isReady`, matches may be missing.
 */
export function useProductSearch(query, firstIds = NONE, onlyIds) {
	// The index fills in place, and the compiler would not search again once it has finished.
	"use no memo";
	const table = useView((view) => view.products);
	const [recentIds, saveRecent] = usePersonalPref("recentProducts", NONE);
	const index = indexOfProducts(table);
	const [finished, setFinished] = useState(index.isReady ? index : null);
	useEffect(() => {
		let wanted = true;
		index.ready.then(() => wanted && setFinished(index));
		return () => {
			wanted = false;
		};
	}, [index]);

	const scope = useMemo(() => {
		const inUse = (ids) =>
			[...new Set(ids)]
				.map((id) => table.get(id))
				.filter((product) => product && !product.archived);
		const leading = [...firstIds, ...recentIds.filter((id) => !onlyIds || onlyIds.includes(id))];
		return { first: inUse(leading), among: onlyIds && inUse(onlyIds) };
	}, [table, firstIds, recentIds, onlyIds]);
	const result = useMemo(
		() => ({ products: index.search(query, scope), isReady: finished === index }),
		[index, finished, query, scope],
	);

	return {
		...result,
		remember: ({ id }) => saveRecent([...new Set([id, ...recentIds])].slice(0, MOST_RECENT)),
	};
}
