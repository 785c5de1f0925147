// Rough sizes for `onLayout`, which are enough for a virtualized list to draw its rows.

const ROW_HEIGHT = 64;

export const isScroller = (view) => /ScrollView$/.test(view?.name);

/** All is as wide as the screen, and a scroller's content is equal rows. */
export const roughLayout = (_roots, screen) => (view) => {
	const fills = isScroller(view) || view.props.flex > 0;
	const rows = isScroller(view.parent) ? view.children.length : 1;
	const row = isScroller(view.parent?.parent) ? view.parent.children.indexOf(view) : 0;
	const height = fills ? screen.height : rows * ROW_HEIGHT;
	return { x: 0, y: row * ROW_HEIGHT, width: screen.width, height };
};
