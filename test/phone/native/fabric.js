// The interface through which React Native's renderer builds shadow nodes and hears events.
import { withAnyMember } from "./standIns.js";

const PRIORITIES = {
	unstable_DefaultEventPriority: 0,
	unstable_DiscreteEventPriority: 1,
	unstable_ContinuousEventPriority: 2,
	unstable_IdleEventPriority: 3,
};

const clone = (node, children, props) => ({
	...node,
	children: [...children],
	props: { ...node.props, ...props },
});

/** Shadow nodes never change. Mounts and commands run later and in order, as on the UI thread. */
export function fabric(app, { onMount, onCommand }) {
	let dispatch;
	let priority = PRIORITIES.unstable_DefaultEventPriority;

	/** Input is a discrete event, which React renders at once. */
	function dispatchEvent(view, type, body) {
		if (type !== "topLayout") priority = PRIORITIES.unstable_DiscreteEventPriority;
		app.run(() => dispatch(view.handle, type, { target: view.tag, ...body }));
		priority = PRIORITIES.unstable_DefaultEventPriority;
	}

	const manager = {
		...PRIORITIES,
		createNode: (tag, name, _root, props, handle) => clone({ tag, name, handle }, [], props),
		cloneNodeWithNewChildren: (node) => clone(node, []),
		cloneNodeWithNewProps: (node, props) => clone(node, node.children, props),
		cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, [], props),
		createChildSet: () => [],
		appendChild: (parent, child) => parent.children.push(child),
		appendChildToSet: (set, child) => set.push(child),
		completeRoot: (_root, nodes) => app.later(() => onMount(nodes)),
		dispatchCommand: ({ tag }, name, args) => app.later(() => onCommand(tag, name, args)),
		registerEventHandler: (handler) => (dispatch = handler),
		unstable_getCurrentEventPriority: () => priority,
	};
	return { manager: withAnyMember(manager, () => () => {}), dispatchEvent };
}
