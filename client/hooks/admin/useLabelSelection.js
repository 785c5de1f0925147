// The records of a list that are chosen for printing. The choice outlasts a change of search.
import { useState } from "react";
import { LIMITS } from "../../../rules/limits";
import { generalRefusals } from "../../../rules/refusals/general";
import { useWorkStore } from "../../src/stores/workStore";
import { useOnce } from "../ui/useOnce";

const withAll = (chosen, records) => new Map([...chosen, ...records.map((one) => [one.id, one])]);

/** `chosen` is a map of records by id, or null outside a selection. */
export function useLabelSelection(path, params) {
	const [chosen, setChosen] = useState(null);
	const once = useOnce();

	function toggle(record) {
		const next = withAll(chosen, [record]);
		if (chosen.has(record.id)) next.delete(record.id);
		setChosen(next);
	}

	/** All that match, and not only the pages that were scrolled to. */
	async function addMatching() {
		const { http } = useWorkStore.getState();
		const all = await http.get(path, { params: { ...params, limit: LIMITS.pageSize } });
		if (all.nextCursor) {
			const detail = "Search to narrow the list, then select again";
			throw generalRefusals.tooLarge(`${LIMITS.pageSize} labels at a time`, { detail });
		}
		setChosen((now) => now && withAll(now, all.items));
	}

	return {
		chosen,
		toggle,
		start: () => setChosen(new Map()),
		stop: () => setChosen(null),
		selectAll: () => once(addMatching),
	};
}
