// A filled text box.
import { TextInput } from "react-native";
import { RADIUS, SPACE, TOUCH } from "../../constants/theme";
import { themedStyles, useLook } from "../../hooks/useLook";

export default function Input({ label, invalid, style, ...rest }) {
	const styles = useStyles();
	const { colors, dark } = useLook();
	return (
		<TextInput
			aria-label={label}
			aria-invalid={invalid}
			autoCapitalize="none"
			autoCorrect={false}
			keyboardAppearance={dark ? "dark" : "light"}
			placeholderTextColor={colors.soft}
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
