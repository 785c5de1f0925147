// A small uppercase label over a group of cards or rows.
import Stack from "./Stack";
import Txt from "./Txt";

const LABEL = { flex: 1, textTransform: "uppercase", letterSpacing: 0.8 };

export default function Section({ title, aside, children }) {
	return (
		<Stack>
			<Stack row>
				<Txt role="heading" bold size="small" tone="soft" style={LABEL}>
					{title}
				</Txt>
				{aside}
			</Stack>
			{children}
		</Stack>
	);
}
