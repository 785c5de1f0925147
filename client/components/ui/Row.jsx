// One row of a card or a list: an icon, a title over a detail, and something on the right.
import { View } from "react-native";
import { SPACE, TOUCH } from "../../constants/theme";
import { themedStyles } from "../../hooks/ui/useLook";
import Detail from "./Detail";
import Icon from "./Icon";
import Touchable from "./Touchable";
import Txt from "./Txt";

/** The title keeps room for a long word. Where that leaves too little, the value goes under it. */
const TITLE_EMS = 6.5;

/** With `checked` true or false, the row is a checkbox. `value` is an amount at its end, and a `warning` stands out under the detail. */
export default function Row({
	icon,
	tone = "accent",
	title,
	detail,
	warning,
	value,
	valueTone = "text",
	checked,
	label,
	onPress,
	onLongPress,
	children,
}) {
	const styles = useStyles();

	const isCheck = checked !== undefined;
	const leadsOn = Boolean(onPress) && !isCheck && !children;
	const Frame = onPress ? Touchable : View;
	const press = onPress && {
		onPress,
		onLongPress,
		label,
		...(isCheck && { role: "checkbox", "aria-checked": checked }),
	};
	return (
		<Frame style={[styles.row, checked && styles.checked]} {...press}>
			{isCheck && (
				<Icon
					name={checked ? "checkmark-circle" : "ellipse-outline"}
					size={26}
					tone={checked ? "emerald" : "soft"}
				/>
			)}
			{icon && !isCheck && <Icon name={icon} tone={tone} />}
			<View style={styles.parts}>
				<View style={styles.words}>
					<Txt bold>{title}</Txt>
					<Detail text={detail} warning={warning} />
				</View>
				{value != null && (
					<Txt bold tone={valueTone} style={styles.value}>
						{value}
					</Txt>
				)}
				{children}
			</View>
			{leadsOn && <Icon name="chevron-forward" size={18} />}
		</Frame>
	);
}

const useStyles = themedStyles(({ colors, type }) => ({
	row: {
		minHeight: TOUCH.main,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.md,
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.sm,
		// The line above the first row hides under its card's border.
		marginTop: -1,
		borderTopWidth: 1,
		borderColor: colors.line,
	},
	checked: { backgroundColor: colors.tones.emerald.tint },
	parts: {
		flex: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		columnGap: SPACE.md,
	},
	words: { flex: 1, minWidth: TITLE_EMS * type.body },
	value: { flexShrink: 1 },
}));
