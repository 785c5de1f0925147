// The platform's picker, for units and lots.
import { Picker } from "@react-native-picker/picker";
import { View } from "react-native";
import { RADIUS, SPACE, TOUCH } from "../../constants/theme";
import { useLatest } from "../../hooks/ui/useLatest";
import { themedStyles, useLook } from "../../hooks/ui/useLook";

/** `options` are `{value, label}`, with strings as values. */
export default function Select({ label, options, value, onChange, style }) {
	const styles = useStyles();
	const { colors } = useLook();
	const change = useLatest((chosen) => onChange(chosen));
	return (
		<View style={[styles.frame, style]}>
			<Picker
				accessibilityLabel={label}
				aria-label={label}
				prompt={label}
				selectedValue={value}
				onValueChange={change}
				dropdownIconColor={colors.soft}
				itemStyle={styles.wheel}
				style={styles.picker}
			>
				{options.map((option) => (
					<Picker.Item key={option.value} {...option} />
				))}
			</Picker>
		</View>
	);
}

const useStyles = themedStyles(({ colors, type }) => ({
	frame: {
		borderRadius: RADIUS.lg,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.raised,
		paddingHorizontal: SPACE.sm,
		overflow: "hidden",
	},
	picker: {
		minHeight: TOUCH.least,
		borderWidth: 0,
		backgroundColor: colors.raised,
		color: colors.text,
		fontSize: type.strong,
	},
	wheel: { height: 2 * TOUCH.least, color: colors.text, fontSize: type.strong },
}));
