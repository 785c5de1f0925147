// A centred card on a dark scrim. Render it only while it is open.
import { useIsFocused } from "@react-navigation/native";
import { useScanLayer } from "../../hooks/scanning/useScanLayer";
import { clearError } from "../../src/stores/noticeStore";
import DialogCard from "./DialogCard";
import { InDialogHost } from "./DialogHost";

/**
 * It takes a `title` and a `subtitle`, and `scan`, `footer` and `list` as a Screen does. A `keypad`
 * stays in view while the children scroll. A dialog among its children stands on top of it.
 */
export default function Dialog({ onClose, scan, ...card }) {
	const isOnScreen = useIsFocused();
	const layer = useScanLayer(scan, isOnScreen);
	function close() {
		clearError();
		onClose();
	}
	if (!isOnScreen) return null;
	return (
		<InDialogHost layer={layer} label={card.title} close={close}>
			<DialogCard {...card} prompt={scan?.prompt} onClose={close} />
		</InDialogHost>
	);
}
