// The lines of one location in a count, and which of them the counter is looking at.
import { useMemo, useState } from "react";
import { familyOf } from "../../../rules/stock/containers";
import { isCountOpen } from "../../../rules/counts/scope";
import { isCounted } from "../../../rules/counts/tally";
import { expectedAt, strayIdsAt, withCounts } from "../../services/counting/lines";
import { inShelfOrder, linesMatching } from "../../services/counting/rows";
import { childrenIn } from "../../../rules/facts/stock";
import { useView } from "../queue/useWork";

const familyAt = (view, id) =>
	view.containers.get(id) ? familyOf(view.containers.get(id), childrenIn(view)) : [];

function containersAt(view, locationId, foundIds) {
	const containers = new Map(
		view.containers.by("location", locationId).map((one) => [one.id, one]),
	);
	for (const carrierId of foundIds) {
		for (const member of familyAt(view, carrierId)) {
			if (member.locationId !== locationId) containers.set(member.id, { ...member, carrierId });
		}
	}
	return containers;
}

/**
 * `lines` are all of the location's, and `inReach` those of the open `container`, if there is one.
 * `containers` are those that stand here, by id. A stray one has the `carrierId` that it came with.
 */
export function useShelf(count, locationId, firstContainerId = null) {
	const view = useView();
	const [containerId, openContainer] = useState(firstContainerId);
	const [query, setQuery] = useState("");

	const foundIds = useMemo(
		() => [containerId, ...strayIdsAt(view, count, locationId)].filter(Boolean),
		[view, count, locationId, containerId],
	);
	const blankLines = expectedAt(view, count, locationId, foundIds);
	const { products, containers } = view;
	const inOrder = useMemo(
		() => inShelfOrder({ products, containers }, blankLines),
		[products, containers, blankLines],
	);

	const shelf = useMemo(() => {
		const { expected, surprises } = withCounts(view, count, locationId, inOrder);
		const all = expected.concat(inShelfOrder(view, surprises));
		const lines = isCountOpen(count) ? all : all.filter(isCounted);
		const opened = new Set(familyAt(view, containerId).map(({ id }) => id));
		return {
			lines,
			inReach: opened.size > 0 ? lines.filter((line) => opened.has(line.containerId)) : lines,
			containers: containersAt(view, locationId, foundIds),
		};
	}, [view, count, locationId, containerId, foundIds, inOrder]);
	const shown = useMemo(() => linesMatching(view, shelf.inReach, query), [view, shelf, query]);

	const container = containers.get(containerId);
	return { ...shelf, shown, count, locationId, container, openContainer, query, setQuery };
}
