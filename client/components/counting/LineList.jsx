// Count lines as rows, to open or, with `ticks`, to tick.
import { useLatest } from "../../hooks/ui/useLatest";
import { useView } from "../../hooks/queue/useWork";
import { lineRow } from "../../services/counting/rows";
import { List } from "../ui";
import { LineRow } from "../warehouse";

export default function LineList({ lines, locationId, ticks, onOpen, ...list }) {
	const view = useView();
	const choose = useLatest(ticks?.toggle ?? onOpen);
	return (
		<List
			rows
			data={lines}
			windowSize={3}
			renderItem={({ item }) => (
				<LineRow
					{...lineRow(view, item, locationId)}
					checked={ticks?.ids.has(item.id)}
					onChoose={choose}
				/>
			)}
			{...list}
		/>
	);
}
