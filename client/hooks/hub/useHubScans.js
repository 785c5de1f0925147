// What a scan on the hub does: it opens the user's work on it, or else says what it is.
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { SCANNED_KINDS } from "../../services/hub/scanned";
import { countAt } from "../counting/entering";
import { useProductionScans } from "../production/useProductionScans";
import { useOnce } from "../ui/useOnce";

const ROUTES = { count: "Count", pickOrder: "Pick", receipt: "Receipt", container: "Container" };

/** `mayOpen(route)` says whether the user's roles reach a screen. `scanned` is the match to tell of. */
export function useHubScans(mayOpen) {
	const navigation = useNavigation();
	const productionScans = useProductionScans();
	const once = useOnce();
	const [scanned, setScanned] = useState(null);
	const close = () => setScanned(null);
	function open(route, params) {
		close();
		navigation.navigate(route, params);
	}

	/** A shelf that no count covers gets one on the way. */
	function follow(route, params) {
		if (route !== "Shelf" || params.id) return open(route, params);
		once(async (view) =>
			open(route, { ...params, id: (await countAt(view, params.locationId)).id }),
		);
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
	return { on, scanned, follow, close };
}
