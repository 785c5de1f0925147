// The text field that someone is typing in. On a phone, the wedge leaves it the focus.
import { create } from "zustand";

/** `field` is a ref, and `layerId` names the screen or dialog that it stands in. */
export const useTypingStore = create(() => ({ field: null, layerId: null }));

export const startTyping = (field, layerId) => useTypingStore.setState({ field, layerId });

export function stopTyping(field) {
	if (useTypingStore.getState().field === field) startTyping(null, null);
}
