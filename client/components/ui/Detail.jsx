// The small print of a row, and a warning that stands out under it.
import Txt from "./Txt";

export default function Detail({ text, warning }) {
	return (
		<>
			{Boolean(text) && (
				<Txt size="small" tone="soft">
					{text}
				</Txt>
			)}
			{Boolean(warning) && (
				<Txt bold size="small" tone="rose">
					{warning}
				</Txt>
			)}
		</>
	);
}
