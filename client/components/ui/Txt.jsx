// Text in the theme's sizes and colours.
import { Text } from "react-native";
import { LARGEST_FONT_SCALE, LINE_HEIGHT } from "../../constants/theme";
import { useLook } from "../../hooks/useLook";

/** `tone` is "text", "soft", "accent", "onFill", or a state's tone such as "emerald". */
export const inkOf = (colors, tone) => colors.tones[tone]?.ink ?? colors[tone];

export default function Txt({ size = "body", tone = "text", bold, center, lines, style, ...rest }) {
	const { colors, type } = useLook();
	const own = {
		color: inkOf(colors, tone),
		fontSize: type[size],
		lineHeight: Math.round(type[size] * LINE_HEIGHT),
		fontWeight: bold ? "700" : "400",
		fontVariant: ["tabular-nums"],
		...(center && { textAlign: "center" }),
	};
	return (
		<Text
			numberOfLines={lines}
			maxFontSizeMultiplier={LARGEST_FONT_SCALE}
			style={[own, style]}
			{...rest}
		/>
	);
}
