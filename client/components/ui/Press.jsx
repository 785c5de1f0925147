// A Pressable that shows the press, and that a scanner's Enter never triggers.
import { Platform, Pressable } from "react-native";

const PRESSED = { opacity: 0.6 };

/** On a phone a focused control would take the wedge's keys. A browser captures them first. */
const FOCUS = Platform.OS === "web" ? {} : { focusable: false };

export default function Press({ style, ...rest }) {
	return <Pressable style={({ pressed }) => [style, pressed && PRESSED]} {...FOCUS} {...rest} />;
}
