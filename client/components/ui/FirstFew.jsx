// The first rows of a list, and one that shows the rest.
import { useState } from "react";
import Row from "./Row";

const SHOWN_AT_FIRST = 3;

export default function FirstFew({ items, renderItem }) {
	const [showsAll, setShowsAll] = useState(false);
	const shown = showsAll ? items : items.slice(0, SHOWN_AT_FIRST);
	return (
		<>
			{shown.map(renderItem)}
			{shown.length < items.length && (
				<Row
					icon="ellipsis-horizontal"
					tone="soft"
					title={`Show all ${items.length}`}
					onPress={() => setShowsAll(true)}
				/>
			)}
		</>
	);
}
