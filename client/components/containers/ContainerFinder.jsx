// Scans a container, or finds it by its code or its location.
import { useMemo, useState } from "react";
import { searchable, searchWords, sortedBy } from "../../../rules/text";
import { SPACE } from "../../constants/theme";
import { Screen } from "../layout";
import { Empty, List, Row, SearchBox } from "../ui";
import { containerRow } from "./contentRows";

const SEARCH_MARGIN = { padding: SPACE.md };
const NO_MATCH = { icon: "search-outline", title: "No match", hint: "Try a code or a location." };
const NO_CONTAINERS = {
	icon: "cube-outline",
	title: "No containers yet",
	hint: "A supervisor adds them in Admin.",
};

export default function ContainerFinder({ view: { containers, locations }, onOpen }) {
	const [query, setQuery] = useState("");
	const entries = useMemo(() => {
		const inUse = containers.all().filter(({ archived }) => !archived);
		return sortedBy(inUse, ({ code }) => code).map((container) => {
			const row = containerRow({ containers, locations }, container);
			return { id: container.id, row, text: searchable(`${row.title} ${row.detail}`) };
		});
	}, [containers, locations]);
	const words = searchWords(query);
	return (
		<Screen
			list
			icon="cube-outline"
			title="Containers"
			scan={{
				prompt: "Scan a container or package",
				on: { container: ({ container }) => onOpen(container.id) },
			}}
		>
			<List
				rows
				data={entries.filter(({ text }) => words.every((word) => text.includes(word)))}
				ListHeaderComponent={<SearchBox value={query} onChange={setQuery} style={SEARCH_MARGIN} />}
				ListEmptyComponent={<Empty {...(entries.length > 0 ? NO_MATCH : NO_CONTAINERS)} />}
				renderItem={({ item }) => <Row {...item.row} onPress={() => onOpen(item.id)} />}
			/>
		</Screen>
	);
}
