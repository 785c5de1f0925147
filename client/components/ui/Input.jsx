// A filled text box.
import { useImperativeHandle, useRef } from "react";
import { Platform, TextInput } from "react-native";
import { LARGEST_FONT_SCALE, RADIUS, SPACE, TOUCH } from "../../constants/theme";
import { useFieldScans } from "../../hooks/scanning/useFieldScans";
import { useTyping } from "../../hooks/scanning/useTyping";
import { themedStyles, useLook } from "../../hooks/ui/useLook";

/** With `scans` (see `useFieldScans`), a code that lands in it is a scan, and not text. */
export default function Input({
	ref,
	label,
	invalid,
	scans,
	onChangeText,
	onSubmitEditing,
	style,
	...rest
}) {
	const styles = useStyles();
	const { colors, dark } = useLook();
	const field = useRef(null);
	useImperativeHandle(ref, () => field.current);
	const typing = useTyping(field, rest.autoFocus);
	const scanner = useFieldScans(scans, rest.value, onChangeText);

	function onBlur() {
		typing.stop();
		if (Platform.OS !== "web") scanner.blur();
	}

	function onKeyPress(event) {
		if (event.nativeEvent.key === "Tab" && scanner.end()) event.preventDefault();
	}

	return (
		<TextInput
			ref={field}
			aria-label={label}
			aria-invalid={invalid}
			autoCapitalize="none"
			autoCorrect={false}
			keyboardAppearance={dark ? "dark" : "light"}
			maxFontSizeMultiplier={LARGEST_FONT_SCALE}
			placeholderTextColor={colors.soft}
			onFocus={typing.start}
			onBlur={onBlur}
			onKeyPress={onKeyPress}
			onChange={({ nativeEvent }) => scanner.change(nativeEvent)}
			onSubmitEditing={(event) =>
				scanner.submit(event.nativeEvent.text) || onSubmitEditing?.(event)
			}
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
