// Text can be read on every surface of both themes.
import assert from "node:assert/strict";
import { test } from "node:test";
import { lookFor } from "../../client/constants/theme.js";

/** WCAG 2's relative luminance of `#RRGGBB`. */
function luminance(color) {
	const [red, green, blue] = color.match(/\w\w/g).map((pair) => {
		const share = parseInt(pair, 16) / 255;
		return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
	});
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function assertContrast(least, ...colors) {
	const [darker, lighter] = colors.map(luminance).sort((a, b) => a - b);
	const ratio = (lighter + 0.05) / (darker + 0.05);
	assert.ok(ratio >= least, `${colors.join(" on ")} has a contrast of ${ratio.toFixed(2)}`);
}

for (const theme of ["dark", "light"]) {
	test(`the ${theme} theme keeps text readable, and its quiet buttons apart from the page`, () => {
		const {
			colors,
			inks: { onFill, ...inks },
		} = lookFor(theme, 1);
		for (const surface of [colors.page, colors.card, colors.raised]) {
			for (const ink of Object.values(inks)) assertContrast(4.5, ink, surface);
		}
		for (const { ink, tint } of Object.values(colors.tones)) {
			for (const text of [ink, inks.text, inks.soft]) assertContrast(4.5, text, tint);
		}
		for (const fill of Object.values(colors.fills).flat()) assertContrast(4.5, onFill, fill);
		assertContrast(1.15, colors.raised, colors.page);
	});
}
