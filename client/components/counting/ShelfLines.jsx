// The list of a shelf, under its search and the container that is open.
import { memo } from "react";
import { isCountOpen } from "../../../rules/counts/scope";
import { SPACE } from "../../constants/theme";
import { useView } from "../../hooks/queue/useWork";
import { useOnce } from "../../hooks/ui/useOnce";
import { Banner, Button, Empty, SearchBox, Stack } from "../ui";
import NoteRows from "./NoteRows";
import LineList from "./LineList";
import { SEARCH_FROM } from "./LocationList";

const TOOLS = { padding: SPACE.md };
const NO_MATCH = {
	icon: "search-outline",
	title: "No match",
	hint: "If it lies here all the same, add it below.",
};
const NOT_COUNTED = { icon: "file-tray-outline", title: "Nothing was counted here" };
const NOT_EXPECTED = {
	icon: "file-tray-outline",
	title: "Nothing expected here",
	hint: "Scan or add whatever you find.",
};

const Extras = memo(function Extras({ count, locationId, ask }) {
	const hasContainers = useView((view) => view.containers.all().length > 0);
	const notes = useView((view) => view.countNotes)
		.by("count", count.id)
		.filter((note) => note.locationId === locationId);
	return (
		<>
			{notes.length > 0 && <NoteRows notes={notes} />}
			{isCountOpen(count) && (
				<Stack style={TOOLS}>
					<Button
						title="Something I can't identify"
						icon="help-circle-outline"
						onPress={() => ask("note")}
					/>
					{hasContainers && (
						<Button
							title="Count in a container"
							icon="cube-outline"
							onPress={() => ask("container")}
						/>
					)}
				</Stack>
			)}
		</>
	);
});

export default function ShelfLines({ shelf, actions, ticks }) {
	const { container, query } = shelf;
	const { offer } = actions;
	const once = useOnce();
	const searches = shelf.inReach.length >= SEARCH_FROM || query !== "";
	const nothing = isCountOpen(shelf.count) ? NOT_EXPECTED : NOT_COUNTED;
	return (
		<Stack grow gap="none">
			{Boolean(offer || container || searches) && (
				<Stack style={TOOLS}>
					{offer && (
						<Banner tone="info" text={offer.text}>
							<Button title={offer.title} onPress={() => once(offer.take)} />
						</Banner>
					)}
					{container && (
						<Banner tone="info" text={`In ${container.code}`}>
							<Button title="Whole shelf" onPress={() => shelf.openContainer(null)} />
						</Banner>
					)}
					{searches && (
						<SearchBox
							onlySearches
							label="Find on this shelf"
							value={query}
							onChange={shelf.setQuery}
						/>
					)}
				</Stack>
			)}
			<LineList
				lines={shelf.shown}
				locationId={shelf.locationId}
				ticks={ticks}
				onOpen={(id) => actions.openLine(shelf.lines.find((line) => line.id === id))}
				ListEmptyComponent={<Empty {...(query ? NO_MATCH : nothing)} />}
				ListFooterComponent={
					!ticks && <Extras count={shelf.count} locationId={shelf.locationId} ask={actions.ask} />
				}
			/>
		</Stack>
	);
}
