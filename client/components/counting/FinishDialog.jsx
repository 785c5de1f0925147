// What is still uncounted at a location, to mark missing or to leave.
import { isCounted } from "../../../rules/counts/tally";
import { plural } from "../../../rules/text";
import { useOnce } from "../../hooks/ui/useOnce";
import { useTicks } from "../../hooks/ui/useTicks";
import { Dialog } from "../layout";
import { Button, Stack } from "../ui";
import LineList from "./LineList";

export default function FinishDialog({ shelf, actions }) {
	const once = useOnce();
	const blank = shelf.lines.filter((line) => !isCounted(line));
	const ticks = useTicks(blank);
	const { ticked } = ticks;
	const all = ticked.length === blank.length;
	const footer = (
		<Stack>
			<Button
				title={all ? "Select none" : "Select all"}
				onPress={() => ticks.tickOnly(all ? [] : blank)}
			/>
			<Button
				main
				fill={ticked.length > 0 ? "rose" : "amber"}
				title={
					ticked.length > 0
						? `Mark ${ticked.length} missing and finish`
						: "Leave uncounted and finish"
				}
				onPress={() => once((view) => actions.finish(view, ticked))}
			/>
		</Stack>
	);
	return (
		<Dialog
			list
			title={`${plural(blank.length, "line")} not counted`}
			subtitle="Select what is not here. The others keep their stock."
			footer={footer}
			onClose={actions.close}
		>
			<LineList lines={blank} locationId={shelf.locationId} ticks={ticks} />
		</Dialog>
	);
}
