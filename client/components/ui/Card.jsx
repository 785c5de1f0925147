// A rounded card, with a strip in a state's `tone` on top. With `onPress` it is a button.
import { View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { themedStyles, useLook } from "../../hooks/ui/useLook";
import Touchable from "./Touchable";

/**
 * `flush` leaves out the padding, for a card of rows. `selected` gives the green border, and
 * `current` marks the card whose detail shows beside it.
 */
export default function Card({ tone, selected, current, flush, style, children, ...press }) {
	const styles = useStyles();
	const { colors } = useLook();
	const Frame = press.onPress ? Touchable : View;
	return (
		<Frame
			style={[
				styles.card,
				!flush && styles.padded,
				current && styles.current,
				selected && styles.selected,
				style,
			]}
			{...press}
		>
			{tone && <View style={[styles.strip, { backgroundColor: colors.tones[tone].ink }]} />}
			{children}
		</Frame>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	card: {
		backgroundColor: colors.card,
		borderRadius: RADIUS.xl,
		borderWidth: 1,
		borderColor: colors.line,
		overflow: "hidden",
	},
	padded: { padding: SPACE.lg, gap: SPACE.sm },
	current: { borderColor: colors.accent, backgroundColor: colors.raised },
	selected: { borderColor: colors.tones.emerald.ink, backgroundColor: colors.tones.emerald.tint },
	strip: { position: "absolute", top: 0, left: 0, right: 0, height: 3 },
}));
