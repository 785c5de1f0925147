// A view and a text as bare elements. The web's View and Text each set up a responder, a layout
// observer and a ref, which most of a screen never uses.
import { createElement } from "react";
import { StyleSheet } from "react-native";

const isForBrowser = (name) => name === "role" || name.startsWith("aria-");

function element(tag, own, props) {
	const [className, style] = StyleSheet([own, props.style]);
	const attributes = { className, style };
	for (const name in props) if (isForBrowser(name)) attributes[name] = props[name];
	return createElement(tag, attributes, props.children);
}

export const Box = (props) => element("div", styles.box$raw, props);

export function Words(props) {
	const lines = props.numberOfLines;
	const cut = lines > 1 ? [styles.lines, { WebkitLineClamp: lines }] : lines === 1 && styles.line;
	return element(props.role === "heading" ? "h1" : "span", [styles.words$raw, cut], props);
}

// A `$raw` style becomes one class, which any other style overrides.
const styles = StyleSheet.create({
	box$raw: {
		position: "relative",
		boxSizing: "border-box",
		display: "flex",
		flexDirection: "column",
		flexShrink: 0,
		alignContent: "flex-start",
		minWidth: 0,
		minHeight: 0,
		border: "0 solid",
	},
	words$raw: {
		boxSizing: "border-box",
		margin: 0,
		font: "1em System",
		textAlign: "start",
		unicodeBidi: "plaintext",
		whiteSpace: "pre-wrap",
		wordWrap: "break-word",
	},
	line: { maxWidth: "100%", overflow: "hidden", textOverflow: "ellipsis", whiteSpace: "nowrap" },
	lines: {
		display: "-webkit-box",
		maxWidth: "100%",
		overflow: "clip",
		WebkitBoxOrient: "vertical",
	},
});
