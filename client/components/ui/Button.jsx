// A button: filled with a gradient when it has a `fill`, and quiet otherwise.
import { LinearGradient } from "expo-linear-gradient";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { RADIUS, SPACE, TOUCH } from "../../constants/theme";
import { useLatest } from "../../hooks/ui/useLatest";
import { themedStyles, useLook } from "../../hooks/ui/useLook";
import { useRoom } from "../../hooks/ui/useRoom";
import Icon from "./Icon";
import Touchable from "./Touchable";
import Txt from "./Txt";

/** The number of "skip 2" never stands alone on the last line. */
const keptTogether = (title) => title.replace(/ (?=\d+$)/, "\u00a0");

/** About how wide a bold letter is, for its size. */
const LETTER_WIDTH = 0.62;

/** The least width at which no word of a title breaks. */
function widthFor(title, fontSize) {
	const letters = Math.max(...title.split(" ").map((word) => word.length));
	return Math.max(TOUCH.least, Math.round(letters * LETTER_WIDTH * fontSize) + 2 * SPACE.sm);
}

/**
 * `main` is a screen's one main action, amber unless `fill` says otherwise. `why` disables the
 * button and says why. `label` is its accessible name where the title is not enough.
 */
export default function Button({
	title,
	label,
	icon,
	onPress,
	main,
	fill = main ? "amber" : null,
	tone = "text",
	why,
	busy,
	grow,
	style,
}) {
	const styles = useStyles();
	const { colors, type } = useLook();
	const { isLow } = useRoom();
	const press = useLatest(() => onPress?.());
	// On a small handheld, buttons that share a row need the room for their words.
	const hidesIcon = isLow && grow;
	const size = main && !isLow ? "strong" : "body";
	const words = keptTogether(title);
	const share = grow && [styles.grow, { minWidth: widthFor(words, type[size]) }];
	const filled = Boolean(fill) && !why;
	const ink = why ? "soft" : filled ? "onFill" : tone;
	return (
		<Touchable
			label={label ?? title}
			accessibilityHint={why || undefined}
			disabled={Boolean(why || busy)}
			onPress={press}
			style={[
				styles.button,
				main && styles.main,
				isLow && styles.low,
				share,
				why && styles.off,
				style,
			]}
		>
			{filled && <LinearGradient colors={colors.fills[fill]} style={StyleSheet.absoluteFill} />}
			<View style={styles.face}>
				{busy ? (
					<ActivityIndicator color={filled ? colors.onFill : colors.text} />
				) : (
					icon && !hidesIcon && <Icon name={icon} size={20} tone={ink} />
				)}
				<Txt bold center size={size} tone={ink} style={styles.title}>
					{words}
				</Txt>
			</View>
			{Boolean(why) && (
				<Txt center size="small" tone="soft">
					{why}
				</Txt>
			)}
		</Touchable>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	button: {
		minHeight: TOUCH.least,
		minWidth: TOUCH.least,
		justifyContent: "center",
		paddingHorizontal: SPACE.md,
		paddingVertical: SPACE.xs,
		borderRadius: RADIUS.lg,
		backgroundColor: colors.raised,
		overflow: "hidden",
	},
	main: { minHeight: TOUCH.main },
	low: { paddingHorizontal: SPACE.sm },
	grow: { flex: 1 },
	off: {
		backgroundColor: "transparent",
		borderWidth: 1,
		borderStyle: "dashed",
		borderColor: colors.line,
	},
	face: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: SPACE.sm },
	title: { flexShrink: 1 },
}));
