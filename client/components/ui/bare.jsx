// The parts that a browser draws as bare elements. They take no ref, layout event or long press.
// A Box with an absolute child needs `position: "relative"`.
import { LinearGradient } from "expo-linear-gradient";
import { ScrollView, StyleSheet } from "react-native";
import Press from "./Press";

export { View as Box, Text as Words } from "react-native";

/** `gradient` lists its colours from top to bottom. */
export function Tap({ gradient, children, ...press }) {
	return (
		<Press {...press}>
			{gradient && <LinearGradient colors={gradient} style={StyleSheet.absoluteFill} />}
			{children}
		</Press>
	);
}

/** `onScrolled(isScrolled)` hears whether it has left its top. */
export function Scroll({ onScrolled, ...rest }) {
	const onScroll = onScrolled && (({ nativeEvent }) => onScrolled(nativeEvent.contentOffset.y > 0));
	return <ScrollView keyboardShouldPersistTaps="handled" onScroll={onScroll} {...rest} />;
}
