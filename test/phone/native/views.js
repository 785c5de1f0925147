// The mounted views. A view is `{tag, name, props, children, parent}`, with its style among its props.
import { fabric } from "./fabric.js";
import { isField, textFields } from "./fields.js";

export const INSETS = { top: 24, bottom: 24, left: 0, right: 0 };

export function mountedViews(app, device) {
	let byTag = new Map();
	const { manager, dispatchEvent } = fabric(app, { onMount, onCommand });

	const views = {
		manager,
		roots: [],
		/** Those that are attached to the window, in the order of the tree. */
		shown: [],
		mountListeners: new Set(),
		/** An event from the native side. A view that has gone by then hears nothing. */
		send: (view, type, body) =>
			app.later(() => byTag.has(view.tag) && dispatchEvent(view, type, body)),
		layOut,
	};
	views.fields = textFields(app, device, views);

	function onCommand(tag, name, args) {
		if (isField(byTag.get(tag))) views.fields.commands[name]?.(byTag.get(tag), ...args);
	}

	function reportChange(view, type, body) {
		const report = JSON.stringify(body);
		if (view.reported[type] !== report) views.send(view, type, body);
		view.reported[type] = report;
	}

	function layOut() {
		const frameOf = device.layOut(views.roots, device.screen);
		for (const view of views.shown) {
			if (view.props.onLayout) {
				reportChange(view, "topLayout", { layout: frameOf(view) });
			}
			if (view.name === "RNCSafeAreaProvider") {
				const frame = { x: 0, y: 0, ...device.screen };
				reportChange(view, "topInsetsChange", { insets: INSETS, frame });
			}
		}
	}

	function onMount(nodes) {
		const before = byTag;
		byTag = new Map();
		views.shown = [];
		function place({ tag, name, handle, props, children }, parent, parentIsShown) {
			const view = before.get(tag) ?? { tag, name, handle, reported: {} };
			const formerProps = view.props;
			Object.assign(view, { props, parent });
			if (isField(view)) views.fields.takeProps(view, formerProps);
			byTag.set(tag, view);
			const isShown = parentIsShown && props.display !== "none";
			if (isShown) views.shown.push(view);
			// A native stack detaches all screens but the top one.
			const isCovered = (child) => name === "RNSScreenStack" && child !== children.at(-1);
			view.children = children.map((child) => place(child, view, isShown && !isCovered(child)));
			return view;
		}
		views.roots = nodes.map((node) => place(node, undefined, true));
		views.fields.followMount(views.shown.filter(({ tag }) => !before.has(tag)));
		layOut();
		for (const listener of views.mountListeners) listener();
	}

	return views;
}
