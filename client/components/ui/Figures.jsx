// Numbers side by side under their names.
import Stack from "./Stack";
import Txt from "./Txt";

const LONG_FIGURE = 6;

/** `figures` are `{name, text, tone?}`. `large` ones read at arm's length. */
export default function Figures({ figures, large }) {
	const roomy = figures.every(({ text }) => String(text).length <= LONG_FIGURE);
	const size = large ? (roomy ? "figure" : "title") : "strong";
	return (
		<Stack row wrap align="flex-start" style={SPREAD}>
			{figures.map(({ name, text, tone }) => (
				<Stack key={name} gap="none" accessible aria-label={`${name}: ${text}`}>
					<Txt size="small" tone="soft">
						{name}
					</Txt>
					<Txt bold size={size} tone={tone}>
						{text}
					</Txt>
				</Stack>
			))}
		</Stack>
	);
}

const SPREAD = { justifyContent: "space-between" };
