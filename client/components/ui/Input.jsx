// A filled text box.
import { TextInput } from "react-native";
import { RADIUS, SPACE, TOUCH } from "../../constants/theme";
import { themedStyles, useLook } from "../../hooks/ui/useLook";
import { scanInField } from "../../hooks/scanning/fieldScan";
import { deliverScan } from "../../src/stores/scanStore";

/** With `scans`, true or "bare" (see `scanInField`), a code that lands in it is taken as a scan. */
export default function Input({ label, invalid, scans, onSubmitEditing, style, ...rest }) {
	const styles = useStyles();
	const { colors, dark } = useLook();
	function submit(event) {
		const scan = scans && scanInField(event.nativeEvent.text, { bare: scans === "bare" });
		if (!scan) return onSubmitEditing?.(event);
		rest.onChangeText(scan.typed);
		deliverScan(scan.code);
	}
	return (
		<TextInput
			aria-label={label}
			aria-invalid={invalid}
			autoCapitalize="none"
			autoCorrect={false}
			keyboardAppearance={dark ? "dark" : "light"}
			placeholderTextColor={colors.soft}
			onSubmitEditing={submit}
			style={[styles.input, invalid && styles.invalid, style]}
			{...rest}
		/>
	);
}

const useStyles = themedStyles(({ colors, type }) => ({
	input: {
		minHeight: TOUCH.least,
		minWidth: 0,
		paddingHorizontal: SPACE.md,
		borderRadius: RADIUS.lg,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.raised,
		color: colors.text,
		fontSize: type.strong,
		outlineColor: colors.accent,
	},
	invalid: { borderColor: colors.tones.rose.ink },
}));
