// Makes a screen or a dialog the one that scans go to while it is in front.
import { createContext, useContext, useId, useLayoutEffect, useMemo, useRef } from "react";
import { addLayer, topLayer, useScanStore } from "../../src/stores/scanStore";

/** The screen or dialog that a part stands in, as `useScanLayer` gave it. */
export const LayerContext = createContext({ id: null, depth: 0, takesScans: false });

/**
 * `scan` is `{prompt, on}`, or nothing where a scan should be refused. `on` maps a kind of code to
 * `(match, view, matches) => message`, and its order decides between two meanings. `on.text` gets
 * any other scan, as `(text, view, matches)`. Handlers run inside `attempt`. `scan.onRefused(text)`
 * hears of a refusal.
 */
export function useScanLayer(scan, active) {
	const depth = useContext(LayerContext).depth + 1;
	const latest = useRef(scan);
	const id = useId();
	useLayoutEffect(() => {
		latest.current = scan;
	});
	useLayoutEffect(
		() => (active ? addLayer({ id, depth, scan: latest }) : undefined),
		[active, id, depth],
	);
	const takesScans = Boolean(scan);
	return useMemo(() => ({ id, depth, takesScans }), [id, depth, takesScans]);
}

export const useIsInFront = (layerId) => useScanStore((store) => topLayer(store)?.id === layerId);
