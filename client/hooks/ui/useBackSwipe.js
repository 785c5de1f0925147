// iOS has no Back key: people swipe from the left edge. This hears that over a dialog.
import { useState } from "react";
import { PanResponder, Platform } from "react-native";
import { useLatest } from "./useLatest";

const EDGE = 24;
const BEGUN = 12;
const FAR_ENOUGH = 64;

const isFromEdge = (_event, { moveX, dx, dy }) =>
	moveX - dx <= EDGE && dx > BEGUN && dx > Math.abs(dy);

/** Gives the props for the view that covers the screen. */
export function useBackSwipe(onBack) {
	const goBack = useLatest(onBack);
	const [responder] = useState(() =>
		PanResponder.create({
			onMoveShouldSetPanResponderCapture: isFromEdge,
			onPanResponderRelease: ({ nativeEvent }) => nativeEvent.pageX > FAR_ENOUGH && goBack(),
		}),
	);
	return Platform.OS === "ios" ? responder.panHandlers : null;
}
