// Keeps the wedge from taking the focus while someone types in a field.
import { useContext, useLayoutEffect } from "react";
import { startTyping, stopTyping } from "../../src/stores/typingStore";
import { LayerContext } from "./useScanLayer";

const AUTO_FOCUS_MS = 1000;

/** `field` is the ref of a TextInput, which calls `start` on focus and `stop` on blur. */
export function useTyping(field, autoFocus) {
	const { id } = useContext(LayerContext);
	// A field that unmounts reports no blur.
	useLayoutEffect(() => () => stopTyping(field), [field]);
	// An `autoFocus` field reports its focus some frames after it has mounted, if at all.
	useLayoutEffect(() => {
		if (!autoFocus) return undefined;
		startTyping(field, id);
		const timer = setTimeout(() => field.current.isFocused() || stopTyping(field), AUTO_FOCUS_MS);
		return () => clearTimeout(timer);
	}, [field, autoFocus, id]);
	return { start: () => startTyping(field, id), stop: () => stopTyping(field) };
}
