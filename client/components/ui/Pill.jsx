// A tinted pill: a state in capitals behind a dot, or with `plain` a count or a quantity.
import { View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { themedStyles, useLook } from "../../hooks/ui/useLook";
import Txt from "./Txt";

export default function Pill({ text, tone = "amber", plain }) {
	const styles = useStyles();
	const { ink, tint } = useLook().colors.tones[tone];
	return (
		<View style={[styles.pill, { backgroundColor: tint }]}>
			{!plain && <View style={[styles.dot, { backgroundColor: ink }]} />}
			<Txt bold size="small" tone={tone} lines={1} style={!plain && styles.state}>
				{text}
			</Txt>
		</View>
	);
}

const useStyles = themedStyles(() => ({
	pill: {
		flexDirection: "row",
		alignItems: "center",
		gap: 6,
		paddingHorizontal: 10,
		paddingVertical: SPACE.xs,
		borderRadius: RADIUS.xxl,
	},
	dot: { width: 7, height: 7, borderRadius: RADIUS.sm },
	state: { textTransform: "uppercase", letterSpacing: 0.5 },
}));
