// Views, texts and buttons as bare elements. React Native's own each set up a responder, a layout
// observer and a ref in a browser, which most of a screen never uses.
import { createElement } from "react";
import { StyleSheet } from "react-native";
import "./bare.css";

const isForBrowser = (name) => name === "role" || name.startsWith("aria-");

/** `kind` names its classes in bare.css. */
function element(tag, kind, props, style = props.style, attributes = {}) {
	const [classes, inline] = StyleSheet([style]);
	attributes.className = `${kind} ${classes}`;
	attributes.style = inline;
	for (const name in props) if (isForBrowser(name)) attributes[name] = props[name];
	return createElement(tag, attributes, props.children);
}

export const Box = (props) => element("div", "box", props);

export function Words(props) {
	const tag = props.role === "heading" ? "h1" : "span";
	const lines = props.numberOfLines;
	return lines > 1
		? element(tag, "words lines", props, [{ WebkitLineClamp: lines }, props.style])
		: element(tag, lines ? "words line" : "words", props);
}

export function Tap(props) {
	const { gradient, disabled, onPress, style } = props;
	function onClick(event) {
		event.stopPropagation();
		onPress(event);
	}
	const fill = gradient && { backgroundImage: `linear-gradient(${gradient.join()})` };
	return element("button", "box tap", props, [style, fill], { type: "button", disabled, onClick });
}

export function Scroll({ style, contentContainerStyle, onScrolled, children }) {
	const content = <Box style={contentContainerStyle}>{children}</Box>;
	const onScroll = onScrolled && (({ target }) => onScrolled(target.scrollTop > 0));
	return element("div", "box scroll", { children: content }, style, { onScroll });
}
