// The lines of one location in a count, and which of them the counter is looking at.
import { useMemo, useState } from "react";
import { familyOf } from "../../rules/containers";
import { isCountOpen } from "../../rules/counts/scope";
import { isCounted } from "../../rules/counts/tally";
import { shelfLines, strayIdsAt } from "../services/counting/lines";
import { inShelfOrder, linesMatching } from "../services/counting/rows";
import { childrenIn } from "../services/workingSet/stock";
import { useView } from "./useWork";

/**
 * `lines` are all of the location's, and `inReach` those of the open `container`, if there is one.
 * `containers` are those that stand here, by id. A stray one has the `carrierId` that it came with.
 */
export function useShelf(count, locationId, firstContainerId = null) {
	const view = useView();
	const [containerId, openContainer] = useState(firstContainerId);
	const [query, setQuery] = useState("");

	const shelf = useMemo(() => {
		const familyAt = (id) =>
			view.containers.get(id) ? familyOf(view.containers.get(id), childrenIn(view)) : [];
		const foundIds = [...strayIdsAt(view, count, locationId), containerId].filter(Boolean);
		const all = shelfLines(view, count, locationId, foundIds);
		const lines = inShelfOrder(view, isCountOpen(count) ? all : all.filter(isCounted));
		const opened = new Set(familyAt(containerId).map(({ id }) => id));
		const containers = new Map(
			view.containers.by("location", locationId).map((one) => [one.id, one]),
		);
		for (const carrierId of foundIds) {
			for (const member of familyAt(carrierId)) {
				if (member.locationId !== locationId) containers.set(member.id, { ...member, carrierId });
			}
		}
		return {
			lines,
			inReach: opened.size > 0 ? lines.filter((line) => opened.has(line.containerId)) : lines,
			containers,
		};
	}, [view, count, locationId, containerId]);
	const shown = useMemo(() => linesMatching(view, shelf.inReach, query), [view, shelf, query]);

	const container = view.containers.get(containerId);
	return { ...shelf, shown, count, locationId, container, openContainer, query, setQuery };
}
