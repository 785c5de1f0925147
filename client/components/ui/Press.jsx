// A Pressable that shows the press, and that a scanner's Enter never triggers.
import { Platform, Pressable } from "react-native";

const PRESSED = { opacity: 0.6 };
const SHOWN_BY_CSS = { press: true };

export default function Press({ style, ...rest }) {
	// In a browser, `pressed` never ends if the role changes under the finger.
	if (Platform.OS === "web") return <Pressable dataSet={SHOWN_BY_CSS} style={style} {...rest} />;
	// On a phone a focused control would take the wedge's keys. A browser captures them first.
	return (
		<Pressable focusable={false} style={({ pressed }) => [style, pressed && PRESSED]} {...rest} />
	);
}
