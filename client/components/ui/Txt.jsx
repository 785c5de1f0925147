// Text in the theme's sizes and colours.
import { StyleSheet, Text } from "react-native";
import { LARGEST_FONT_SCALE, LINE_HEIGHT } from "../../constants/theme";
import { stylesFor, themedStyles } from "../../hooks/ui/useLook";

/** `tone` is "text", "soft", "accent", "onFill", or a state's tone such as "emerald". */
export default function Txt({ size = "body", tone = "text", bold, center, lines, style, ...rest }) {
	const themed = useStyles();
	return (
		<Text
			numberOfLines={lines}
			maxFontSizeMultiplier={LARGEST_FONT_SCALE}
			style={[themed[size], themed[tone], bold && styles.bold, center && styles.center, style]}
			{...rest}
		/>
	);
}

const styles = StyleSheet.create({ bold: { fontWeight: "700" }, center: { textAlign: "center" } });

const useStyles = themedStyles(({ inks, type }) => ({
	...stylesFor(inks, (color) => ({ color })),
	...stylesFor(type, (fontSize) => ({
		fontSize,
		lineHeight: Math.round(fontSize * LINE_HEIGHT),
		fontVariant: ["tabular-nums"],
	})),
}));
