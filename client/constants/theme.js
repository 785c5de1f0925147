// Every colour and scale of the app. Text on any surface here keeps a contrast of 4.5 or more.

const DARK = {
	page: "#0C0F17",
	card: "#151923",
	raised: "#1E2433",
	line: "#2A3142",
	text: "#F8FAFC",
	soft: "#94A3B8",
	accent: "#F59E0B",
	tones: {
		amber: { ink: "#FBBF24", tint: "#35290F" },
		sky: { ink: "#38BDF8", tint: "#102C40" },
		emerald: { ink: "#34D399", tint: "#0F302A" },
		violet: { ink: "#C4B5FD", tint: "#29224A" },
		slate: { ink: "#A8B5C8", tint: "#252C3B" },
		rose: { ink: "#FDA4AF", tint: "#431A28" },
	},
};

const LIGHT = {
	page: "#F1F5F9",
	card: "#FFFFFF",
	raised: "#DDE4EE",
	line: "#CBD5E1",
	text: "#0F172A",
	soft: "#475569",
	accent: "#A14A07",
	tones: {
		amber: { ink: "#92400E", tint: "#FEF3C7" },
		sky: { ink: "#075985", tint: "#E0F2FE" },
		emerald: { ink: "#065F46", tint: "#D1FAE5" },
		violet: { ink: "#5B21B6", tint: "#EDE9FE" },
		slate: { ink: "#334155", tint: "#E2E8F0" },
		rose: { ink: "#9F1239", tint: "#FFE4E6" },
	},
};

/** The same in both themes: filled buttons with dark text, and codes as black on white. */
const FIXED = {
	onFill: "#0C0F17",
	fills: {
		amber: ["#FBBF24", "#F59E0B"],
		emerald: ["#34D399", "#10B981"],
		sky: ["#38BDF8", "#0EA5E9"],
		rose: ["#FDA4AF", "#FB7185"],
	},
	scrim: "rgba(0, 0, 0, 0.72)",
	paper: "#FFFFFF",
	print: "#000000",
};

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, huge: 32 };
export const RADIUS = { sm: 6, md: 10, lg: 14, xl: 18, xxl: 24 };
const TYPE = { small: 13, body: 15, strong: 17, title: 20, heading: 24, figure: 30, giant: 48 };
export const LINE_HEIGHT = 1.3;
/** How far the system's own text size is followed, on top of the app's. */
export const LARGEST_FONT_SCALE = 1.4;

/** A gloved thumb needs 48, and the one main action gets 56. */
export const TOUCH = { least: 48, main: 56 };
export const TABLET_WIDTH = 840;
/** Small handhelds are lower than this, and any phone that is held sideways. */
export const LOW_HEIGHT = 700;
/** Lower than this, and at least this wide. */
export const SIDEWAYS = { height: 500, width: 540 };
export const COLUMN_WIDTH = 840;
export const TEXT_SCALES = [
	{ value: 1, label: "Normal" },
	{ value: 1.15, label: "Large" },
	{ value: 1.35, label: "Largest" },
];

const looks = new Map();

/** One object for each theme and text size, so that styles can be cached by it. */
export function lookFor(theme, textScale) {
	const key = `${theme} ${textScale}`;
	if (!looks.has(key)) {
		const type = Object.entries(TYPE).map(([name, size]) => [name, Math.round(size * textScale)]);
		const colors = { ...FIXED, ...(theme === "light" ? LIGHT : DARK) };
		const { text, soft, accent, onFill, tones } = colors;
		const toned = Object.entries(tones).map(([name, { ink }]) => [name, ink]);
		const inks = { text, soft, accent, onFill, ...Object.fromEntries(toned) };
		looks.set(key, { dark: theme !== "light", colors, inks, type: Object.fromEntries(type) });
	}
	return looks.get(key);
}
