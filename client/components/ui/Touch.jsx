// Anything that can be pressed. It shows the press, and a scanner's Enter never triggers it.
import { Platform, Pressable } from "react-native";
import { isStrayTap } from "../../services/doubleTap";
import { noteTap } from "../../src/stores/noticeStore";

const PRESSED = { opacity: 0.6 };

/** On a phone a focused control would take the wedge's keys. A browser captures them first. */
const FOCUS = Platform.OS === "web" ? {} : { focusable: false };

export default function Touch({ role = "button", label, style, onPress, ...rest }) {
	function press(event) {
		if (isStrayTap(event)) return;
		noteTap();
		onPress?.();
	}
	return (
		<Pressable
			role={role}
			aria-label={label}
			style={({ pressed }) => [style, pressed && PRESSED]}
			onPress={press}
			{...FOCUS}
			{...rest}
		/>
	);
}
