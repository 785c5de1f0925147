// Picks one of many records by searching or, with `scan`, by scanning.
import { useMemo } from "react";
import { searchable, searchWords } from "../../../rules/text";
import { SPACE } from "../../constants/theme";
import { useListSearch } from "../../hooks/ui/useListSearch";
import { Card, Empty, List, Row, SearchBox } from "../ui";
import Dialog from "./Dialog";

const SEARCH_FROM = 8;
const SEARCH_BOX = { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md };

/** `describe(item)` gives a Row's `{title, detail, value, icon}`, and should be a constant. */
export default function Chooser({
	items,
	describe,
	onChoose,
	empty = "Nothing to choose from",
	...dialog
}) {
	const { query, search, listKey, onScroll } = useListSearch();
	const searching = query.trim() !== "";
	const texts = useMemo(
		() =>
			searching &&
			items.map(describe).map(({ title, detail = "" }) => searchable(`${title} ${detail}`)),
		[searching, items, describe],
	);
	const words = searchWords(query);
	const shown = searching
		? items.filter((_, i) => words.every((word) => texts[i].includes(word)))
		: items;
	const row = (item, index) => (
		<Row key={index} {...describe(item)} onPress={() => onChoose(item)} />
	);
	const nothing = <Empty icon="search-outline" title={searching ? "No match" : empty} />;

	if (items.length < SEARCH_FROM)
		return (
			<Dialog {...dialog}>
				{items.length > 0 ? <Card flush>{items.map(row)}</Card> : nothing}
			</Dialog>
		);
	return (
		<Dialog list {...dialog}>
			<SearchBox value={query} onChange={search} style={SEARCH_BOX} />
			<List
				key={listKey}
				onScroll={onScroll}
				rows
				data={shown}
				keyExtractor={(_, index) => String(index)}
				renderItem={({ item }) => row(item)}
				ListEmptyComponent={nothing}
			/>
		</Dialog>
	);
}
