// Lays the mounted views out with Yoga, the engine that React Native itself uses.
import Yoga, {
	Align,
	Display,
	Edge,
	Errata,
	FlexDirection,
	Gutter,
	Justify,
	MeasureMode,
	Overflow,
	PositionType,
	Wrap,
} from "yoga-layout";
import { isField } from "../phone/native/fields.js";
import { INSETS } from "../phone/native/views.js";
import { textSize } from "./textSize.js";

const config = Yoga.Config.create();
config.setErrata(Errata.All);
config.setPointScaleFactor(2);

const capitalised = (name) => name.replace(/(^|-)(.)/g, (_all, _dash, char) => char.toUpperCase());

const NUMBERS =
	"width height minWidth minHeight maxWidth maxHeight flex flexGrow flexShrink flexBasis aspectRatio".split(
		" ",
	);
const CHOICES = {
	flexDirection: ["setFlexDirection", FlexDirection],
	flexWrap: ["setFlexWrap", Wrap],
	justifyContent: ["setJustifyContent", Justify],
	alignItems: ["setAlignItems", Align],
	alignSelf: ["setAlignSelf", Align],
	alignContent: ["setAlignContent", Align],
	position: ["setPositionType", PositionType],
	overflow: ["setOverflow", Overflow],
	display: ["setDisplay", Display],
};
const GAPS = { gap: Gutter.All, rowGap: Gutter.Row, columnGap: Gutter.Column };
const SIDES = ["Left", "Top", "Right", "Bottom"];
const EDGES = ["", "Horizontal", "Vertical", "Start", "End", ...SIDES];

/** Each style that bears on layout, with the way to give it to a node. */
const SETTERS = new Map([
	...NUMBERS.map((name) => [name, (node, value) => node[`set${capitalised(name)}`](value)]),
	...Object.entries(CHOICES).map(([name, [setter, values]]) => [
		name,
		(node, value) => node[setter](values[capitalised(value.replace("nowrap", "no-wrap"))]),
	]),
	...Object.entries(GAPS).map(([name, gap]) => [name, (node, value) => node.setGap(gap, value)]),
	...SIDES.map((side) => [side.toLowerCase(), (node, at) => node.setPosition(Edge[side], at)]),
	...EDGES.flatMap((edge) => [
		[`margin${edge}`, (node, value) => node.setMargin(Edge[edge || "All"], value)],
		[`padding${edge}`, (node, value) => node.setPadding(Edge[edge || "All"], value)],
		[`border${edge}Width`, (node, value) => node.setBorder(Edge[edge || "All"], value)],
	]),
]);

function padSafeArea(node, { edges }) {
	for (const side of SIDES) {
		const name = side.toLowerCase();
		if (edges?.[name] !== "off") node.setPadding(Edge[side], INSETS[name]);
	}
}

function nodeFor(view, nodes) {
	const node = Yoga.Node.create(config);
	nodes.set(view, node);
	for (const [name, value] of Object.entries(view.props)) {
		if (value != null) SETTERS.get(name)?.(node, value);
	}
	if (view.name === "RNCSafeAreaView") padSafeArea(node, view.props);
	if (view.name === "RCTText" || isField(view)) {
		const text = isField(view) ? (view.props.multiline && view.text) || " " : undefined;
		node.setMeasureFunc((width, mode) =>
			textSize(view, mode === MeasureMode.Undefined ? Infinity : width, text),
		);
	} else view.children.forEach((child, index) => node.insertChild(nodeFor(child, nodes), index));
	return node;
}

/** Gives `frameOf(view)`: its `{x, y, width, height}` within its parent. */
export function yogaLayout(roots, { width, height }) {
	const nodes = new Map();
	const window = Yoga.Node.create(config);
	roots.forEach((root, index) => window.insertChild(nodeFor(root, nodes), index));
	window.calculateLayout(width, height);
	const frames = new Map();
	for (const [view, node] of nodes) {
		const { left: x, top: y, ...size } = node.getComputedLayout();
		frames.set(view, { x, y, width: size.width, height: size.height });
	}
	window.freeRecursive();
	return (view) => frames.get(view);
}
