// Whether a table has room beside Admin's sidebar.
import { useWindowDimensions } from "react-native";
import { useLineHeights } from "../ui/useLook";

/** In lines of body text, so that larger text needs a wider window: 1,200 at the normal size. */
const DESK_WIDTH = 60;

export function useIsDesk() {
	const lineHeight = useLineHeights();
	return useWindowDimensions().width >= DESK_WIDTH * lineHeight("body");
}
