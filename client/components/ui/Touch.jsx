// Anything that can be pressed. It shows the press, and a scanner's Enter never triggers it.
import { Platform, Pressable } from "react-native";

const PRESSED = { opacity: 0.6 };

/** On a phone a focused control would take the wedge's keys. A browser captures them first. */
const FOCUS = Platform.OS === "web" ? {} : { focusable: false };

export default function Touch({ role = "button", label, style, ...rest }) {
	return (
		<Pressable
			role={role}
			aria-label={label}
			style={({ pressed }) => [style, pressed && PRESSED]}
			{...FOCUS}
			{...rest}
		/>
	);
}
