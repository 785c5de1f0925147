// Keeps a list's rows where they are while its data changes, so that none moves under a thumb.
import { useCallback, useState } from "react";

const same = (a, b) => a.length === b.length && a.every((id, i) => id === b[i]);

function withNewAtEnd(shown, wanted) {
	const known = new Set(shown);
	const added = wanted.filter((id) => !known.has(id));
	return added.length > 0 ? [...shown, ...added] : shown;
}

/**
 * A row that leaves `wanted` stays, and a new one joins at the end, until `settle()` is called or
 * the user asks for another list, which `listKey` names. Gives `{ids, isSettled, settle}`.
 */
export function useSteadyIds(wanted, listKey) {
	const [held, setHeld] = useState({ listKey, wanted, ids: wanted });
	let { ids } = held;
	if (held.listKey !== listKey || !same(held.wanted, wanted)) {
		ids = held.listKey === listKey ? withNewAtEnd(ids, wanted) : wanted;
		setHeld({ listKey, wanted, ids });
	}
	const settle = useCallback(() => setHeld((last) => ({ ...last, listKey: null })), []);
	return { ids, isSettled: same(ids, wanted), settle };
}
