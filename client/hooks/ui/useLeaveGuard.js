// Keeps a screen with unsaved text from being left without a question.
import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { askBeforeClosing } from "../../services/device/closing";

/** While `asking`, the user's answer is `stay()` or `leave()`. `done(go)` navigates unasked. */
export function useLeaveGuard(unsaved) {
	const navigation = useNavigation();
	const [held, setHeld] = useState(null);
	const finished = useRef(false);
	usePreventRemove(unsaved, ({ data: { action } }) =>
		finished.current ? navigation.dispatch(action) : setHeld(action),
	);
	useEffect(() => (unsaved ? askBeforeClosing() : undefined), [unsaved]);
	return {
		asking: Boolean(held),
		stay: () => setHeld(null),
		leave: () => navigation.dispatch(held),
		done(go) {
			finished.current = true;
			go();
		},
	};
}
