// Rough sizes for `onLayout`, which are enough for a virtualized list to draw its rows.

const STAND_IN_ROW = 64;

export const isScroller = (view) => /ScrollView$/.test(view?.name);

/** All is as wide as the screen, and a scroller's content is equal rows. */
export const roughLayout = (_roots, screen) => (view) => {
	const fills = isScroller(view) || view.props.flex > 0;
	const rows = isScroller(view.parent) ? view.children.length : 1;
	const row = isScroller(view.parent?.parent) ? view.parent.children.indexOf(view) : 0;
	const height = fills ? screen.height : rows * STAND_IN_ROW;
	return { x: 0, y: row * STAND_IN_ROW, width: screen.width, height };
};
