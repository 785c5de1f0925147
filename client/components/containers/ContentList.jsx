// What a container holds: each line and nested package, or the totals by product.
import { memo, useCallback, useMemo } from "react";
import { SPACE } from "../../constants/theme";
import { usePersonalPref } from "../../hooks/ui/usePersonalPref";
import { linesAt } from "../../../rules/facts/stock";
import { Chips, Empty, List, Stack } from "../ui";
import { LineRow } from "../warehouse";
import { nestedEntries, productEntries } from "./contentRows";

const VIEWS = [
	{ value: false, label: "All lines" },
	{ value: true, label: "Group by product" },
];
const VIEWS_MARGIN = { padding: SPACE.md };

/** `onRemove(key)` gets a stock line's key or a product's id, and `onOpen(id)` a package's. */
function ContentList({ view, container, onRemove, onOpen }) {
	const [grouped, setGrouped] = usePersonalPref("groupByProduct", false);
	const entries = useMemo(
		() =>
			grouped
				? productEntries(view, linesAt(view, { containerId: container.id }))
				: nestedEntries(view, container),
		[view, container, grouped],
	);
	const renderItem = useCallback(
		({ item }) => (
			<LineRow {...item.row} id={item.key} onChoose={item.product ? onRemove : onOpen} />
		),
		[onRemove, onOpen],
	);
	const views = (
		<Stack style={VIEWS_MARGIN}>
			<Chips label="View" options={VIEWS} value={grouped} onChange={setGrouped} />
		</Stack>
	);
	return (
		<List
			rows
			data={entries}
			renderItem={renderItem}
			ListHeaderComponent={entries.length > 0 || grouped ? views : null}
			ListEmptyComponent={
				<Empty icon="cube-outline" title="Container is empty" hint="Scan a product, or tap Add." />
			}
		/>
	);
}

export default memo(ContentList);
