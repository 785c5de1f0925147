// Reads from the app's source each place that draws a screen or opens a dialog.
import { readFileSync } from "node:fs";
import path from "node:path";
import { parse } from "@babel/parser";
import babelTraverse from "@babel/traverse";
import { filesIn, ROOT } from "../../scripts/stamps.js";

const traverse = babelTraverse.default;

const isScreenFile = (file) => /components\/screens\/.*Screen\.jsx$/.test(file);

/** The component whose whole result is this element, if there is one. */
function componentReturning(element) {
	let outer = element.parentPath;
	while (outer.isConditionalExpression() || outer.isLogicalExpression()) outer = outer.parentPath;
	if (!outer.isReturnStatement() && !outer.isArrowFunctionExpression()) return undefined;
	const component = element.getFunctionParent();
	return (component.node.id ?? component.parent.id)?.name;
}

function elementsOf(fullPath) {
	const file = path.relative(ROOT, fullPath).replaceAll(path.sep, "/");
	const tree = parse(readFileSync(fullPath, "utf8"), { sourceType: "module", plugins: ["jsx"] });
	const elements = [];
	traverse(tree, {
		JSXElement(element) {
			const { name, loc } = element.node.openingElement;
			const { line, column } = loc.start;
			const returnedAt = element.findParent((outer) => outer.isReturnStatement())?.node.start;
			elements.push({
				file,
				line,
				column,
				name: name.name,
				returnedAt,
				of: componentReturning(element),
			});
		},
	});
	return elements;
}

/** Dialog, and each component that is one: Confirm, a Confirm with set words, and so on. */
function dialogNames(elements) {
	const names = new Set(["Dialog"]);
	for (const name of names) {
		for (const element of elements) if (element.name === name && element.of) names.add(element.of);
	}
	return names;
}

/** A screen is drawn by the last `return` of its file. An earlier one is for a missing record. */
function mainElementOf(elements) {
	const lastReturn = Math.max(...elements.map(({ returnedAt = 0 }) => returnedAt));
	return elements.find(({ returnedAt = 0 }) => returnedAt === lastReturn);
}

/** Each as `{file, line, column, name}`. */
export function openingsInSource() {
	const files = filesIn(path.join(ROOT, "client")).filter((file) => file.endsWith(".jsx"));
	const byFile = files.filter((file) => !file.endsWith(".web.jsx")).map(elementsOf);
	const elements = byFile.flat();
	const dialogs = dialogNames(elements);
	const screens = byFile.filter(([first]) => isScreenFile(first?.file)).map(mainElementOf);
	return [...screens, ...elements.filter(({ name }) => dialogs.has(name))];
}
