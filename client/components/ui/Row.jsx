// One row of a card or a list: an icon, a title over a detail, and something on the right.
import { View } from "react-native";
import { SPACE, TOUCH } from "../../constants/theme";
import { themedStyles, useLook } from "../../hooks/ui/useLook";
import Icon from "./Icon";
import Stack from "./Stack";
import Touchable from "./Touchable";
import Txt from "./Txt";

/** Characters times text size. A wider value goes under the title, which it would squeeze. */
const WIDE_VALUE = 270;

/** With `checked` true or false, the row is a checkbox. `value` is an amount at its end. */
export default function Row({
	icon,
	tone = "accent",
	title,
	detail,
	value,
	valueTone = "text",
	checked,
	label,
	onPress,
	onLongPress,
	children,
}) {
	const styles = useStyles();
	const { type } = useLook();
	const isCheck = checked !== undefined;
	const leadsOn = Boolean(onPress) && !isCheck && !children;
	const Frame = onPress ? Touchable : View;
	const press = onPress && {
		onPress,
		onLongPress,
		label,
		...(isCheck && { role: "checkbox", "aria-checked": checked }),
	};
	const isWide = String(value).length * type.body > WIDE_VALUE;
	const amount = value != null && (
		<Txt bold tone={valueTone} style={!isWide && styles.value}>
			{value}
		</Txt>
	);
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
			<Stack grow gap="none">
				<Txt bold>{title}</Txt>
				{Boolean(detail) && (
					<Txt size="small" tone="soft">
						{detail}
					</Txt>
				)}
				{isWide && amount}
			</Stack>
			{!isWide && amount}
			{children}
			{leadsOn && <Icon name="chevron-forward" size={18} />}
		</Frame>
	);
}

const useStyles = themedStyles(({ colors }) => ({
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
	value: { maxWidth: "45%", textAlign: "right" },
}));
