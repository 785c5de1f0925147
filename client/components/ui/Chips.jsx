// Short choices as pills, the active one amber.
import { View } from "react-native";
import { RADIUS, SPACE, TOUCH } from "../../constants/theme";
import { themedStyles } from "../../hooks/ui/useLook";
import Scroll from "./Scroll";
import Touchable from "./Touchable";
import Txt from "./Txt";

/**
 * `options` are `{value, label, count?}`. With an array as `value`, several can be on.
 * `tabs` makes it a row of filter tabs that scrolls sideways, unless it `wraps`.
 */
export default function Chips({ label, options, value, onChange, tabs, wraps = !tabs }) {
	const styles = useStyles();
	const many = Array.isArray(value);
	const toggled = (chosen) =>
		value.includes(chosen) ? value.filter((v) => v !== chosen) : [...value, chosen];
	const chips = options.map((option) => {
		const on = many ? value.includes(option.value) : value === option.value;
		const state = tabs
			? { role: "tab", "aria-selected": on }
			: { role: many ? "checkbox" : "radio", "aria-checked": on };
		return (
			<Touchable
				key={String(option.value)}
				{...state}
				onPress={() => onChange(many ? toggled(option.value) : option.value)}
				style={[styles.chip, on && styles.on]}
			>
				<Txt bold tone={on ? "onFill" : "text"}>
					{option.label}
					{option.count != null && (
						<Txt bold tone={on ? "onFill" : "soft"}>{` ${option.count}`}</Txt>
					)}
				</Txt>
			</Touchable>
		);
	});
	if (wraps)
		return (
			<View
				role={tabs ? "tablist" : many ? "group" : "radiogroup"}
				aria-label={label}
				style={styles.wrap}
			>
				{chips}
			</View>
		);
	return (
		<Scroll
			horizontal
			role="tablist"
			aria-label={label}
			showsHorizontalScrollIndicator={false}
			style={styles.tabs}
			contentContainerStyle={styles.row}
		>
			{chips}
		</Scroll>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	wrap: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
	tabs: { flexGrow: 0 },
	row: { gap: SPACE.sm },
	chip: {
		minHeight: TOUCH.least,
		minWidth: TOUCH.least,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: SPACE.lg,
		borderRadius: RADIUS.xxl,
		backgroundColor: colors.raised,
	},
	on: { backgroundColor: colors.fills.amber[1] },
}));
