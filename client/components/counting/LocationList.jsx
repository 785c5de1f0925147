// A count's locations along the route, each with its progress.
import { useMemo, useState } from "react";
import { isCountOpen } from "../../../rules/counts/scope";
import { plural } from "../../../rules/text";
import { dotted } from "../../../rules/wording";
import { useCountScans } from "../../hooks/counting/useCountScans";
import { useView } from "../../hooks/queue/useWork";
import { locationsOfCount, progressOf, shelfLines } from "../../services/counting/lines";
import { progressText } from "../../services/counting/words";
import { hasWords, searchText, typedWords } from "../../services/search/words";
import { LocationChooser } from "../layout";
import { Button, Card, Empty, List, Pill, Row, SearchBox, Stack } from "../ui";

export const SEARCH_FROM = 8;

function LocationCard({ count, location, current, onPress }) {
	const view = useView();
	const lines = shelfLines(view, count, location.id);
	const progress = progressOf(lines);
	const sentBack = lines.some((line) => line.sentBack);
	const finished = !sentBack && count.finishedLocationIds.includes(location.id);
	const complete = finished || (progress.of > 0 && progress.done === progress.of);
	return (
		<Card flush current={current}>
			<Row
				icon={complete ? "checkmark-circle" : "location-outline"}
				tone={complete ? "emerald" : "accent"}
				title={location.code}
				detail={dotted(
					location.zone,
					isCountOpen(count) ? progressText(progress) : `${plural(progress.done, "line")} counted`,
				)}
				onPress={onPress}
			>
				{finished && <Pill tone="emerald" text="Finished" />}
				{sentBack && <Pill tone="rose" text="Recount" />}
			</Row>
		</Card>
	);
}

export default function LocationList({ count, currentId, header }) {
	const view = useView();
	const on = useCountScans(count);
	const [query, setQuery] = useState("");
	const [choosing, setChoosing] = useState(false);
	const locations = useMemo(() => locationsOfCount(view, count), [view, count]);
	const words = typedWords(query);
	const matches = ({ code, zone }) => hasWords(searchText(`${code} ${zone}`), words);
	return (
		<>
			<List
				data={words.length > 0 ? locations.filter(matches) : locations}
				windowSize={3}
				renderItem={({ item: location }) => (
					<LocationCard
						count={count}
						location={location}
						current={location.id === currentId}
						onPress={() => on.location({ location })}
					/>
				)}
				ListHeaderComponent={
					(header || locations.length >= SEARCH_FROM) && (
						<Stack gap="md">
							{header}
							{locations.length >= SEARCH_FROM && (
								<SearchBox label="Find a location" value={query} onChange={setQuery} />
							)}
						</Stack>
					)
				}
				ListEmptyComponent={
					<Empty
						icon="location-outline"
						title={query ? "No match" : "The books have none of these products"}
					/>
				}
				ListFooterComponent={
					count.locationIds.length === 0 &&
					isCountOpen(count) && (
						<Button
							title="Count at another location"
							icon="add"
							onPress={() => setChoosing(true)}
						/>
					)
				}
			/>
			{choosing && (
				<LocationChooser
					onChoose={(location) => on.location({ location })}
					onClose={() => setChoosing(false)}
				/>
			)}
		</>
	);
}
