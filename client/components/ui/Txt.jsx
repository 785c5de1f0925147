// Text in the theme's sizes and colours.
import { Text } from "react-native";
import { useLook } from "../../hooks/useLook";

/** `tone` is "text", "soft", "accent", "onFill", or a state's tone such as "emerald". */
export const inkOf = (colors, tone) => colors.tones[tone]?.ink ?? colors[tone];

export default function Txt({ size = "body", tone = "text", bold, center, lines, style, ...rest }) {
	const { colors, type } = useLook();
	const own = {
		color: inkOf(colors, tone),
		fontSize: type[size],
		lineHeight: Math.round(type[size] * 1.3),
		fontWeight: bold ? "700" : "400",
		fontVariant: ["tabular-nums"],
		...(center && { textAlign: "center" }),
	};
	return <Text numberOfLines={lines} maxFontSizeMultiplier={1.4} style={[own, style]} {...rest} />;
}
