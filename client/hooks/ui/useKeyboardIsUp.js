// Whether a phone's on-screen keyboard takes up room.
import { useSyncExternalStore } from "react";
import { Keyboard } from "react-native";
import { useTypingStore } from "../../src/stores/typingStore";

function subscribe(notify) {
	const events = ["keyboardDidShow", "keyboardDidHide"];
	const listeners = events.map((event) => Keyboard.addListener(event, notify));
	return () => listeners.forEach((listener) => listener.remove());
}

export function useKeyboardIsUp() {
	// iOS also reports the empty keyboard of the wedge's field.
	const isTyping = useTypingStore(({ field }) => Boolean(field));
	return useSyncExternalStore(subscribe, () => Keyboard.isVisible()) && isTyping;
}
