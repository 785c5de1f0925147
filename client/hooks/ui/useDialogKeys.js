// A dialog and a phone's keys: Android's Back closes the one in front.
import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

export function useDialogKeys({ inFront, close }) {
	const onBack = useEffectEvent(close);
	useEffect(() => {
		if (!inFront) return undefined;
		// The newest listener hears it first, so the screen behind stays.
		const listener = BackHandler.addEventListener("hardwareBackPress", () => {
			onBack();
			return true;
		});
		return () => listener.remove();
	}, [inFront]);
}
