// What a scan on the hub does: it opens the user's work on it, or else says what it is.
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { SCANNED_KINDS } from "../../services/hub/scanned";
import { useProductionScans } from "../production/useProductionScans";

const ROUTES = { count: "Count", pickOrder: "Pick", receipt: "Receipt", container: "Container" };

/** `mayOpen(route)` says whether the user's roles reach a screen. `scanned` is the match to tell of. */
export function useHubScans(mayOpen) {
	const navigation = useNavigation();
	const productionScans = useProductionScans();
	const [scanned, setScanned] = useState(null);
	const close = () => setScanned(null);
	function open(route, params) {
		close();
		navigation.navigate(route, params);
	}

	const on = {};
	for (const [kind, route] of Object.entries(ROUTES)) {
		if (mayOpen(route)) on[kind] = (match) => open(route, { id: match[kind].id });
	}
	for (const [kind, handle] of Object.entries(mayOpen("Orders") ? productionScans : {})) {
		on[kind] = (...scan) => {
			close();
			return handle(...scan);
		};
	}
	for (const kind of SCANNED_KINDS) on[kind] ??= (match) => setScanned(match);
	return { on, scanned, open, close };
}
