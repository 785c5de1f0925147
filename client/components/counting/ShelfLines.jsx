// The list of a shelf, under its search and the container that is open.
import { isCountOpen } from "../../../rules/counts/scope";
import { SPACE } from "../../constants/theme";
import { useView } from "../../hooks/useWork";
import { stampText } from "../../services/counting/words";
import { Banner, Button, Empty, Row, SearchBox, Stack } from "../ui";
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

function Extras({ shelf, actions }) {
	const view = useView();
	const notes = view.countNotes
		.by("count", shelf.count.id)
		.filter(({ locationId }) => locationId === shelf.locationId);
	return (
		<>
			{notes.map((note) => (
				<Row
					key={note.id}
					icon="chatbox-ellipses"
					tone="sky"
					title={note.note}
					detail={`Note for the supervisor\n${stampText(view, note)}`}
				/>
			))}
			{isCountOpen(shelf.count) && (
				<Stack style={TOOLS}>
					<Button
						title="Something I can't identify"
						icon="help-circle-outline"
						onPress={() => actions.ask("note")}
					/>
					{view.containers.all().length > 0 && (
						<Button
							title="Count in a container"
							icon="cube-outline"
							onPress={() => actions.ask("container")}
						/>
					)}
				</Stack>
			)}
		</>
	);
}

export default function ShelfLines({ shelf, actions, ticks }) {
	const { container, query } = shelf;
	const searches = shelf.inReach.length >= SEARCH_FROM || query !== "";
	const nothing = isCountOpen(shelf.count) ? NOT_EXPECTED : NOT_COUNTED;
	return (
		<Stack grow gap="none">
			{Boolean(container || searches) && (
				<Stack style={TOOLS}>
					{container && (
						<Banner tone="info" text={`In ${container.code}`}>
							<Button title="Whole shelf" onPress={() => shelf.openContainer(null)} />
						</Banner>
					)}
					{searches && (
						<SearchBox
							scans={false}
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
				onOpen={actions.openLine}
				ListEmptyComponent={<Empty {...(query ? NO_MATCH : nothing)} />}
				ListFooterComponent={!ticks && <Extras shelf={shelf} actions={actions} />}
			/>
		</Stack>
	);
}
