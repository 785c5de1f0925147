// The rows of a list that are ticked.
import { useCallback, useState } from "react";

const idsOf = (rows) => new Set(rows.map(({ id }) => id));

export function useTicks(rows, tickedAtFirst = []) {
	const [ids, setIds] = useState(() => idsOf(tickedAtFirst));
	const toggle = useCallback(
		(id) =>
			setIds((before) => {
				const after = new Set(before);
				return after.delete(id) ? after : after.add(id);
			}),
		[],
	);
	return {
		ids,
		toggle,
		ticked: ids.size > 0 ? rows.filter(({ id }) => ids.has(id)) : [],
		tickOnly: (chosen) => setIds(idsOf(chosen)),
	};
}
