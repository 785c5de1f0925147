// The current theme and text size, and styles as a memoised function of them.
import { createContext, useContext } from "react";
import { StyleSheet } from "react-native";
import { LARGEST_FONT_SCALE, LINE_HEIGHT, TABLET_WIDTH } from "../../constants/theme";

export const LookContext = createContext(null);

export const WindowContext = createContext(null);

/** As `useWindowDimensions`, which would have each button subscribe to the window by itself. */
export const useWindow = () => useContext(WindowContext);

/** Gives `{dark, colors, inks, type}`. */
export const useLook = () => useContext(LookContext);

/** One style for each entry of a scale, under that entry's name. */
export const stylesFor = (scale, describe) =>
	Object.fromEntries(Object.entries(scale).map(([name, value]) => [name, describe(value)]));

/** Gives a hook for the styles that `describe(look)` lists. */
export function themedStyles(describe) {
	const sheets = new WeakMap();
	return function useStyles() {
		const look = useLook();
		if (!sheets.has(look)) sheets.set(look, StyleSheet.create(describe(look)));
		return sheets.get(look);
	};
}

export const useIsTablet = () => useWindow().width >= TABLET_WIDTH;

/** Gives the height of one line of text by its size's name. */
export function useLineHeights() {
	const { type } = useLook();
	const scale = Math.min(useWindow().fontScale, LARGEST_FONT_SCALE);
	return (size) => Math.ceil(type[size] * LINE_HEIGHT * scale);
}
