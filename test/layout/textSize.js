// The room that a text takes. The widths are by kind of letter, a little above Roboto's.

const EM_WIDTHS = [
	[/\p{Co}|[—…→]/u, 1],
	[/[mwMW%@]/, 0.88],
	[/[iIjl.,:;'|!·\s]/, 0.27],
	[/[frt\-()/]/, 0.36],
	[/\p{Lu}/u, 0.67],
	[/./su, 0.57],
];
const BOLD = 1.03;
const DEFAULT_SIZE = 14;
const DEFAULT_LINE = 1.17;

const rawText = (view) =>
	view.name === "RCTRawText" ? view.props.text : view.children.map(rawText).join("");

/** Breaks after spaces and hyphens, and within a word only when it fits no line. */
function wrap(paragraph, widthOf, room) {
	const lines = [];
	let line = "";
	let breaksWord = false;
	for (const word of paragraph.split(/(?<=[ -])/)) {
		if (line && widthOf((line + word).trimEnd()) > room) {
			lines.push(line);
			line = "";
		}
		for (const char of word) {
			if (line && char !== " " && widthOf(line + char) > room) {
				lines.push(line);
				line = "";
				breaksWord = true;
			}
			line += char;
		}
	}
	return { lines: [...lines, line], breaksWord };
}

/** Gives `{width, height, breaksWord}` for a text view that may be `room` wide. */
export function textSize(view, room, text = rawText(view)) {
	const { fontSize, fontWeight, letterSpacing, lineHeight, numberOfLines, textTransform } =
		view.props;
	const size = fontSize ?? DEFAULT_SIZE;
	const em = size * (Number(fontWeight) >= 600 ? BOLD : 1);
	const charWidth = (char) =>
		EM_WIDTHS.find(([kind]) => kind.test(char))[1] * em + (letterSpacing ?? 0);
	const widthOf = (part) => [...part].reduce((sum, char) => sum + charWidth(char), 0);

	const shown = textTransform === "uppercase" ? text.toUpperCase() : text;
	// Yoga rounds a frame to whole pixels.
	const paragraphs = shown.split("\n").map((paragraph) => wrap(paragraph, widthOf, room + 1));
	const lines = paragraphs.flatMap(({ lines }) => lines);
	const isCut = lines.length > (numberOfLines || Infinity);
	return {
		width: isCut ? room : Math.min(room, Math.max(...lines.map((line) => widthOf(line.trimEnd())))),
		height: (isCut ? numberOfLines : lines.length) * (lineHeight ?? size * DEFAULT_LINE),
		breaksWord: numberOfLines !== 1 && paragraphs.some(({ breaksWord }) => breaksWord),
	};
}
