// Signs that the server may be within reach again.
import NetInfo from "@react-native-community/netinfo";
import { AppState } from "react-native";

// A factory's LAN may have no internet, and nothing here may call an outside host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `onSign` when a network appears or the app comes to the front. Gives a way to stop. */
export function watchConnection(onSign) {
	const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => isConnected && onSign());
	const appState = AppState.addEventListener("change", (state) => state === "active" && onSign());
	return () => {
		stopNetInfo();
		appState.remove();
	};
}
