// The one scroller. Use it, or a List, wherever React Native's own would go.
import { ScrollView } from "react-native";

/** The wedge always has the focus, and by default the first tap would only take that away. */
export const TAPS_GO_THROUGH = { keyboardShouldPersistTaps: "handled" };

export default function Scroll(props) {
	return <ScrollView {...TAPS_GO_THROUGH} {...props} />;
}
