// Anything that can be pressed. It shows the press, and a scanner's Enter never triggers it.
import { useState } from "react";
import { Platform, Pressable } from "react-native";
import { isStrayTap } from "../../services/ui/doubleTap";
import { noteTap } from "../../src/stores/noticeStore";

const PRESSED = { opacity: 0.6 };

export default function Touchable({ role = "button", label, onPress, style, ...rest }) {
	// A long press turns a card into a checkbox, and a browser then never reports the release.
	const [pressedAs, setPressedAs] = useState(null);
	if (pressedAs && pressedAs !== role) setPressedAs(null);

	function press(event) {
		if (isStrayTap(event)) return;
		noteTap();
		onPress?.();
	}

	/** A browser does this by itself only for buttons. */
	function pressOnSpace(event) {
		if (event.key !== " " || role === "button" || event.target !== event.currentTarget) return;
		event.preventDefault();
		press(event);
	}

	return (
		<Pressable
			role={role}
			aria-label={label}
			onPress={press}
			onPressIn={() => setPressedAs(role)}
			onPressOut={() => setPressedAs(null)}
			style={[style, pressedAs && PRESSED]}
			// On a phone a focused control would take the wedge's keys. A browser captures them first.
			{...(Platform.OS === "web" ? { onKeyDown: pressOnSpace } : { focusable: false })}
			{...rest}
		/>
	);
}
