// What the floor has done on a document, line by line.
import { useState } from "react";
import { SPACE } from "../../constants/theme";
import { Button, Card, Detail, Row, Section, Stack } from "../ui";

const ROWS_AT_ONCE = 20;
const BELOW = { marginTop: -SPACE.sm, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md };

/** The story of a line is too long for the room beside its value on a phone. */
const LineResult = ({ detail, warning, ...row }) => (
	<>
		<Row {...row} />
		{Boolean(detail) && (
			<Stack gap="none" style={BELOW}>
				<Detail text={detail} warning={warning} />
			</Stack>
		)}
	</>
);

/** `rows` are Rows' props, each with an `id`. */
export default function Progress({ rows }) {
	const [shown, setShown] = useState(ROWS_AT_ONCE);
	if (rows.length === 0) return null;
	return (
		<Section title="Result">
			<Card flush>
				{rows.slice(0, shown).map(({ id, ...row }) => (
					<LineResult key={id} {...row} />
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
