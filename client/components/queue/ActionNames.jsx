// Names the first few of some actions.
import { Stack, Txt } from "../ui";

const MOST_NAMED = 10;

export default function ActionNames({ actions }) {
	return (
		<Stack gap="xs">
			{actions.slice(0, MOST_NAMED).map(({ key, label }) => (
				<Txt key={key} tone="soft">
					{label}
				</Txt>
			))}
			{actions.length > MOST_NAMED && (
				<Txt tone="soft">{`and ${actions.length - MOST_NAMED} more`}</Txt>
			)}
		</Stack>
	);
}
