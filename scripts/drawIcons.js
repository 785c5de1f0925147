// Draws the app's icons into client/assets: a dark scan frame on amber.
import { writeFileSync } from "node:fs";
import { PNG } from "pngjs";
import { lookFor } from "../client/constants/theme.js";

const { accent, page } = lookFor("dark", 1).colors;
const [AMBER, DARK] = [accent, page].map((colour) => [...Buffer.from(colour.slice(1), "hex")]);
const RGB = 2;
const RGBA = 6;

/** `mark` is the frame's share of the width, and `tile` the amber ground's share and corner radius. */
const ICONS = {
	// iOS rounds the corners itself, and takes no transparency.
	icon: { size: 1024, mark: 0.56, tile: [2, 0], colorType: RGB },
	// Android may cut away all but a circle of 61% of the width.
	"adaptive-icon": { size: 1024, mark: 0.37 },
	"splash-icon": { size: 512, mark: 0.56, tile: [1, 0.45] },
	favicon: { size: 48, mark: 0.66, tile: [1, 0.4] },
};

/** The bars in the frame, as centre and half width. */
const BARS = [
	[-0.44, 0.1],
	[-0.15, 0.05],
	[0.17, 0.13],
	[0.49, 0.05],
];
const FRAME = { radius: 0.36, halfStroke: 0.095, halfGap: 0.44 };

// A shape is its distance from a point: negative inside, positive outside.

function roundedBox(x, y, halfWidth, halfHeight, radius) {
	const dx = Math.abs(x) - halfWidth + radius;
	const dy = Math.abs(y) - halfHeight + radius;
	return Math.hypot(Math.max(dx, 0), Math.max(dy, 0)) + Math.min(Math.max(dx, dy), 0) - radius;
}

function frameCorners(x, y) {
	const { radius, halfStroke, halfGap } = FRAME;
	const [along, out] = [Math.abs(x), Math.abs(y)].sort((a, b) => a - b);
	const toLine =
		along < halfGap ? Math.hypot(along - halfGap, out - 1) : roundedBox(x, y, 1, 1, radius);
	return Math.abs(toLine) - halfStroke;
}

const scanFrame = (x, y) =>
	Math.min(
		frameCorners(x, y),
		...BARS.map(([centre, halfWidth]) => roundedBox(x - centre, y, halfWidth, 0.5, 0.05)),
	);

function draw({ size, mark, tile, colorType = RGBA }) {
	const png = new PNG({ width: size, height: size });
	const centred = (pixel) => (2 * pixel + 1) / size - 1;
	const cover = (distance) => Math.min(1, Math.max(0, 0.5 - (distance * size) / 2));
	for (let i = 0; i < size * size; i++) {
		const x = centred(i % size);
		const y = centred(Math.floor(i / size));
		const ink = cover(scanFrame(x / mark, y / mark) * mark);
		const colour = tile ? AMBER.map((amber, c) => amber + (DARK[c] - amber) * ink) : DARK;
		const opacity = tile ? cover(roundedBox(x, y, tile[0], tile[0], tile[1])) : ink;
		png.data.set([...colour, 255 * opacity].map(Math.round), 4 * i);
	}
	return PNG.sync.write(png, { colorType, deflateStrategy: 0 });
}

for (const [name, icon] of Object.entries(ICONS)) {
	writeFileSync(new URL(`../client/assets/${name}.png`, import.meta.url), draw(icon));
}
