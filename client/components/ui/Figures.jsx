// Numbers side by side under their names.
import { useLook } from "../../hooks/ui/useLook";
import Stack from "./Stack";
import Txt from "./Txt";

/** Characters times text size. Wider numbers run together, and read as one. */
const WIDEST = 150;

/** `figures` are `{name, text, tone?}`. `large` ones read at arm's length. */
export default function Figures({ figures, large }) {
	const { type } = useLook();
	const fits = (name) => figures.every(({ text }) => String(text).length * type[name] <= WIDEST);
	const size = large ? (["figure", "heading"].find(fits) ?? "title") : "strong";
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
