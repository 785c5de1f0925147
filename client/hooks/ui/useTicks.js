// The rows of a list that are ticked.
import { useCallback, useState } from "react";

export function useTicks(rows) {
	const [ids, setIds] = useState(() => new Set());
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
		tickOnly: (chosen) => setIds(new Set(chosen.map(({ id }) => id))),
	};
}
