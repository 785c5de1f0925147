// Where a code lies in the camera's preview. The camera decodes its whole frame, of which the
// preview shows only the middle. Boxes are in points, measured from the preview's centre.

/** The box around a code's corners, or null when the decoder gave none. */
export function boxAround(corners = [], centre, scale = 1) {
	if (corners.length === 0) return null;
	const xs = corners.map(({ x }) => (x - centre.x) * scale);
	const ys = corners.map(({ y }) => (y - centre.y) * scale);
	return {
		left: Math.min(...xs),
		right: Math.max(...xs),
		top: Math.min(...ys),
		bottom: Math.max(...ys),
	};
}

export const centreOf = ({ width, height }) => ({ x: width / 2, y: height / 2 });

export const overlap = (a, b) =>
	a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;

const CENTRE = { left: 0, right: 0, top: 0, bottom: 0 };

/** A code is aimed at when all of it is in the target, or when it is too close to fit but central. */
export function isInTarget(box, { width, height }) {
	const fitsAcross = Math.max(-box.left, box.right) <= width / 2;
	const fitsDown = Math.max(-box.top, box.bottom) <= height / 2;
	return (fitsAcross && fitsDown) || overlap(box, CENTRE);
}
