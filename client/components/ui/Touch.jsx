// Anything that can be pressed.
import { isStrayTap } from "../../services/ui/doubleTap";
import { noteTap } from "../../src/stores/noticeStore";
import { Tap } from "./bare";
import Press from "./Press";

export default function Touch({ role = "button", label, onPress, ...rest }) {
	function press(event) {
		if (isStrayTap(event)) return;
		noteTap();
		onPress?.();
	}
	const Control = rest.onLongPress ? Press : Tap;
	return <Control role={role} aria-label={label} onPress={press} {...rest} />;
}
