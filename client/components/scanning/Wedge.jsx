// Catches a wedge scanner's keys on a phone, in a hidden field that raises no keyboard.
import { useEffect, useRef, useState } from "react";
import { Keyboard, StyleSheet, TextInput } from "react-native";
import { fieldReader } from "../../services/scanning/wedgeStream";
import { deliverScan } from "../../src/stores/scanStore";

const REFOCUS_MS = 300;

export default function Wedge() {
	const field = useRef(null);
	const [read] = useState(() => fieldReader(deliverScan));

	useEffect(() => {
		const take = () => field.current?.focus();
		// A field that someone is typing in keeps the focus until its keyboard closes.
		const takeIfFree = () => TextInput.State.currentlyFocusedInput() || take();
		takeIfFree();
		const timer = setInterval(takeIfFree, REFOCUS_MS);
		const closing = Keyboard.addListener("keyboardDidHide", take);
		return () => {
			clearInterval(timer);
			closing.remove();
		};
	}, []);

	return (
		<TextInput
			ref={field}
			testID="wedge"
			multiline
			caretHidden
			autoCapitalize="none"
			autoComplete="off"
			autoCorrect={false}
			spellCheck={false}
			showSoftInputOnFocus={false}
			importantForAccessibility="no"
			onChangeText={read}
			style={styles.hidden}
		/>
	);
}

const styles = StyleSheet.create({
	hidden: { position: "absolute", width: 1, height: 1, opacity: 0 },
});
