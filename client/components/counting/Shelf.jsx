// Counting one location: its lines, and the ways to add what the books do not expect.
import { memo, useState } from "react";
import { isCountOpen } from "../../../rules/counts/scope";
import { dotted } from "../../../rules/wording";
import { useCountScans } from "../../hooks/counting/useCountScans";
import { themedStyles, useIsTablet } from "../../hooks/ui/useLook";
import { useOnce } from "../../hooks/ui/useOnce";
import { useShelf } from "../../hooks/counting/useShelf";
import { SHELF_PROMPT, useShelfActions } from "../../hooks/counting/useShelfActions";
import { useShelfTicks } from "../../hooks/counting/useShelfTicks";
import { progressOf } from "../../services/counting/lines";
import { progressText } from "../../services/counting/words";
import { Screen } from "../layout";
import { Button, IconButton, Stack } from "../ui";
import LocationList from "./LocationList";
import SelectionButtons from "./SelectionButtons";
import ShelfLines from "./ShelfLines";
import ShelfQuestion from "./ShelfQuestion";

const WorkButtons = memo(function WorkButtons({ complete, ask, finish }) {
	const once = useOnce();
	return (
		<Stack>
			<Stack row align="stretch">
				<Button grow title="Add item" onPress={() => ask("product")} />
				<Button grow title="Unmarked item" onPress={() => ask("product", { unmarked: true })} />
			</Stack>
			<Button
				main
				fill={complete ? "emerald" : null}
				title="Finish location"
				icon="checkmark-done"
				onPress={() => (complete ? once(finish) : ask("finish"))}
			/>
		</Stack>
	);
});

export default function Shelf({ count, location, containerId }) {
	const styles = useStyles();
	const shelf = useShelf(count, location.id, containerId);
	const actions = useShelfActions(shelf);
	const moving = useCountScans(count);
	const ticks = useShelfTicks(shelf.lines);
	const [selecting, setSelecting] = useState(false);
	const open = isCountOpen(count);
	const progress = progressOf(shelf.lines);

	function toggleSelecting() {
		ticks.tickOnly([]);
		setSelecting(!selecting);
	}
	const on = {
		...moving,
		location(match) {
			moving.location(match);
			actions.close();
			shelf.openContainer(null);
		},
	};
	const scan = open
		? { prompt: SHELF_PROMPT, on: { product: null, ...on, ...actions.on } }
		: { prompt: "Scan another location", on };
	const buttons = selecting ? (
		<SelectionButtons
			shelf={shelf}
			ticks={ticks}
			onMark={actions.markAll}
			onDone={toggleSelecting}
		/>
	) : (
		<WorkButtons
			complete={progress.done === progress.of}
			ask={actions.ask}
			finish={actions.finish}
		/>
	);
	const selectButton = (
		<IconButton
			icon="checkbox-outline"
			label="Select lines"
			active={selecting}
			onPress={toggleSelecting}
		/>
	);

	return (
		<Screen
			list
			icon="location-outline"
			title={selecting ? `${ticks.ticked.length} selected` : location.code}
			subtitle={dotted(
				open ? progressText(progress) : "Read-only",
				count.blind && "Blind",
				count.code,
			)}
			actions={open && selectButton}
			onBack={selecting ? toggleSelecting : undefined}
			scan={scan}
			footer={open && buttons}
		>
			<Stack row grow gap="none" align="stretch" style={styles.panes}>
				{useIsTablet() && (
					<Stack style={styles.side}>
						<LocationList count={count} currentId={location.id} />
					</Stack>
				)}
				<ShelfLines shelf={shelf} actions={actions} ticks={selecting ? ticks : undefined} />
			</Stack>
			{actions.question && <ShelfQuestion shelf={shelf} actions={actions} scans={scan.on} />}
		</Screen>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	panes: { minHeight: 0 },
	side: { width: 340, borderRightWidth: 1, borderColor: colors.line },
}));
