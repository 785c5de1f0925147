// The current theme and text size, and styles as a memoised function of them.
import { StyleSheet, useWindowDimensions } from "react-native";
import { LARGEST_FONT_SCALE, LINE_HEIGHT, lookFor, TABLET_WIDTH } from "../constants/theme";
import { usePrefsStore } from "../src/stores/prefsStore";

/** Gives `{dark, colors, type}`. */
export const useLook = () => usePrefsStore(({ theme, textScale }) => lookFor(theme, textScale));

/** Gives a hook for the styles that `describe(look)` lists. */
export function themedStyles(describe) {
	const sheets = new WeakMap();
	return function useStyles() {
		const look = useLook();
		if (!sheets.has(look)) sheets.set(look, StyleSheet.create(describe(look)));
		return sheets.get(look);
	};
}

export const useIsTablet = () => useWindowDimensions().width >= TABLET_WIDTH;

/** Gives the height of one line of text by its size's name. */
export function useLineHeights() {
	const { type } = useLook();
	const scale = Math.min(useWindowDimensions().fontScale, LARGEST_FONT_SCALE);
	return (size) => Math.ceil(type[size] * LINE_HEIGHT * scale);
}
