// The providers around the navigator.
import { QueryClientProvider } from "@tanstack/react-query";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Wedge } from "../components/scanning";
import CrashScreen from "../components/screens/CrashScreen";
import { lookFor } from "../constants/theme";
import { LookContext, WindowContext } from "../hooks/ui/useLook";
import { useCodeIndexesAhead } from "../hooks/scanning/useCodeIndexesAhead";
import { useScanPump } from "../hooks/scanning/useScanPump";
import { prepareSignals } from "../services/device/signals";
import { queryClient } from "../services/server/queryClient";
import { useAccountStore } from "../src/stores/accountStore";
import { usePrefsStore } from "../src/stores/prefsStore";
import { resume, suspend } from "../src/session";
import Navigation from "./Navigation";

/** Draws nothing, so that its work re-renders nothing else. */
function Background() {
	const working = useAccountStore(({ session }) => Boolean(session));
	useScanPump();
	useCodeIndexesAhead();
	useEffect(() => {
		if (!working) return undefined;
		// A browser without a wake lock refuses, and its screen then sleeps as usual.
		activateKeepAwakeAsync().catch(() => {});
		return () => void deactivateKeepAwake().catch(() => {});
	}, [working]);
	return null;
}

function Resumed({ restarted }) {
	const [outcome, setOutcome] = useState(null);
	useEffect(() => {
		resume().then(
			() => setOutcome({}),
			(error) => setOutcome({ error }),
		);
	}, []);
	if (outcome?.error) throw outcome.error;
	return outcome && <Navigation restarted={restarted} />;
}

export default function App() {
	const look = usePrefsStore(({ theme, textScale }) => lookFor(theme, textScale));
	const dimensions = useWindowDimensions();
	useEffect(() => {
		prepareSignals();
		return () => void suspend();
	}, []);
	return (
		<GestureHandlerRootView style={{ flex: 1, backgroundColor: look.colors.page }}>
			<Wedge />
			<SafeAreaProvider>
				<QueryClientProvider client={queryClient}>
					<StatusBar style={look.dark ? "light" : "dark"} />
					<LookContext value={look}>
						<WindowContext value={dimensions}>
							<CrashScreen>{(restarted) => <Resumed restarted={restarted} />}</CrashScreen>
						</WindowContext>
					</LookContext>
					<Background />
				</QueryClientProvider>
			</SafeAreaProvider>
		</GestureHandlerRootView>
	);
}
