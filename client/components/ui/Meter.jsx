// A thin bar that shows how much of something is done.
import { View } from "react-native";
import { RADIUS } from "../../constants/theme";
import { useLook } from "../../hooks/ui/useLook";

export default function Meter({ label, value, of, tone = "amber" }) {
	const { colors } = useLook();
	const percent = of > 0 ? Math.min(100, Math.round((100 * value) / of)) : 0;
	const bar = { height: 6, borderRadius: RADIUS.sm };
	return (
		<View
			role="progressbar"
			aria-label={label}
			aria-valuenow={percent}
			aria-valuemin={0}
			aria-valuemax={100}
			style={[bar, { backgroundColor: colors.line }]}
		>
			<View style={[bar, { width: `${percent}%`, backgroundColor: colors.tones[tone].ink }]} />
		</View>
	);
}
