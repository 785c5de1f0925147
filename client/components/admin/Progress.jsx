// What the floor has done on a document, line by line.
import { useState } from "react";
import { Button, Card, Row, Section } from "../ui";

const ROWS_AT_ONCE = 20;

/** `rows` are Rows' props, each with an `id`. */
export default function Progress({ rows }) {
	const [shown, setShown] = useState(ROWS_AT_ONCE);
	if (rows.length === 0) return null;
	return (
		<Section title="Result">
			<Card flush>
				{rows.slice(0, shown).map(({ id, ...row }) => (
					<Row key={id} {...row} />
				))}
			</Card>
			{rows.length > shown && (
				<Button
					title={`Show more lines (${rows.length - shown})`}
					onPress={() => setShown(shown + 5 * ROWS_AT_ONCE)}
				/>
			)}
		</Section>
	);
}
