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
		const matching = [];
		let cursor;
		// A page of long records ends early.
		do {
			const limit = LIMITS.pageSize - matching.length;
			const page = await http.get(path, { params: { ...params, limit, cursor } });
			matching.push(...page.items);
			cursor = page.nextCursor;
		} while (cursor && matching.length < LIMITS.pageSize);
		if (cursor) {
			const detail = "Search to narrow the list, then select again";
			throw generalRefusals.tooLarge(`${LIMITS.pageSize} labels at a time`, { detail });
		}
		setChosen((now) => now && withAll(now, matching));
	}

	return {
		chosen,
		toggle,
		start: () => setChosen(new Map()),
		stop: () => setChosen(null),
		selectAll: () => once(addMatching),
	};
}
