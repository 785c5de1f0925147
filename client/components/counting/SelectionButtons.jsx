// Marks the ticked lines missing, after a question if that reaches further than the counter sees.
import { useState } from "react";
import { isCounted } from "../../../rules/counts/tally";
import { plural } from "../../../rules/text";
import { useOnce } from "../../hooks/ui/useOnce";
import { hasTally } from "../../services/counting/scans";
import { Confirm } from "../layout";
import { Button, Stack } from "../ui";

function warningFor(ticked, shown) {
	const inSight = new Set(shown.map(({ id }) => id));
	const counted = ticked.filter(hasTally).length;
	const hidden = ticked.filter(({ id }) => !inSight.has(id)).length;
	return [
		counted > 0 && `This replaces the count of ${plural(counted, "line")}.`,
		hidden > 0 && `This includes ${plural(hidden, "line")} that the list does not show now.`,
	]
		.filter(Boolean)
		.join(" ");
}

export default function SelectionButtons({ shelf, ticks, onMark, onDone }) {
	const once = useOnce();
	const [asking, setAsking] = useState(false);
	const { ticked } = ticks;
	const warning = warningFor(ticked, shelf.shown);
	const mark = async () => (await once(() => onMark(ticked))) && onDone();
	return (
		<Stack row align="stretch">
			<Button
				grow
				title="All uncounted"
				onPress={() => ticks.tickOnly(shelf.shown.filter((line) => !isCounted(line)))}
			/>
			<Button
				grow
				main
				fill="rose"
				title="Mark missing"
				why={ticked.length === 0 && "Select lines"}
				onPress={warning ? () => setAsking(true) : mark}
			/>
			{asking && (
				<Confirm
					danger
					title={`Mark ${plural(ticked.length, "line")} missing?`}
					text={warning}
					action="Mark missing"
					onConfirm={mark}
					onClose={() => setAsking(false)}
				/>
			)}
		</Stack>
	);
}
