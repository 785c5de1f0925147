// Catches a wedge scanner's keys on a phone, in a hidden field that raises no keyboard. A scanner
// can fire while a screen or a dialog opens, so this field never unmounts.
import { useEffect, useRef, useState } from "react";
import { Platform, StyleSheet, TextInput, View } from "react-native";
import { hardwareKeys } from "../../hooks/scanning/hardwareKeys";
import { useIsInFront } from "../../hooks/scanning/useScanLayer";
import { hiddenFieldKeys, isFull } from "../../services/scanning/fieldEdits";
import { useTypingStore } from "../../src/stores/typingStore";

/** When a finger goes from one field to another, the focus is nowhere for a moment. */
const GRACE_MS = 30;
const RETRY_MS = 300;

function HiddenField({ ref, ...props }) {
	const [keysOf] = useState(hiddenFieldKeys);
	function read({ nativeEvent: { text, selection } }) {
		hardwareKeys.add(keysOf(text, selection?.end));
		if (isFull(text)) ref.current.clear();
	}
	return (
		<TextInput
			ref={ref}
			multiline
			caretHidden
			contextMenuHidden
			disableFullscreenUI
			autoCapitalize="none"
			autoComplete="off"
			autoCorrect={false}
			spellCheck={false}
			showSoftInputOnFocus={false}
			onChange={read}
			style={styles.field}
			{...props}
		/>
	);
}

export default function Wedge() {
	const field = useRef(null);
	const tabStop = useRef(null);
	const request = useRef(null);
	const [hasFocus, setHasFocus] = useState(false);
	const isTyping = useIsInFront(useTypingStore(({ layerId }) => layerId));

	useEffect(() => {
		if (hasFocus || isTyping) return undefined;
		let timer = setTimeout(take, GRACE_MS);
		function take() {
			// A field behind a dialog puts its keyboard away.
			useTypingStore.getState().field?.current?.blur();
			// React Native skips `focus()` while it believes that an earlier one worked.
			field.current.blur();
			field.current.focus();
			request.current = {};
			timer = setTimeout(take, RETRY_MS);
		}
		return () => clearTimeout(timer);
	}, [hasFocus, isTyping]);

	// A finger may reach a field while that request is on its way. The field then gets it back.
	useEffect(
		() =>
			useTypingStore.subscribe((typing) => {
				if (request.current && typing.field) request.current.overtakenBy = typing.field;
			}),
		[],
	);
	function onFocus() {
		setHasFocus(true);
		request.current?.overtakenBy?.current?.focus();
		request.current = null;
	}

	// Android types no Tab, and moves the focus to the next field instead. So one stands ready.
	function onTab() {
		hardwareKeys.end();
		field.current.focus();
	}

	return (
		<View aria-hidden collapsable={false} style={styles.hidden}>
			<HiddenField ref={field} testID="wedge" onFocus={onFocus} onBlur={() => setHasFocus(false)} />
			{Platform.OS === "android" && <HiddenField ref={tabStop} onFocus={onTab} />}
		</View>
	);
}

const styles = StyleSheet.create({
	hidden: { position: "absolute", flexDirection: "row", opacity: 0, pointerEvents: "none" },
	field: { width: 1, height: 1, padding: 0 },
});
