// Makes a screen or a dialog the one that scans go to while it is in front.
import { createContext, useContext, useId, useLayoutEffect, useRef } from "react";
import { addLayer, topLayer, useScanStore } from "../../src/stores/scanStore";

export const LayerDepth = createContext(0);

/**
 * `scan` is `{prompt, on}`, or nothing where a scan should be refused. `on` maps a kind of code to
 * `(match, view, matches) => message`, and its order decides between two meanings. `on.text` gets
 * any other scan as text. Handlers run inside `attempt`.
 */
export function useScanLayer(scan, active = true) {
	const depth = useContext(LayerDepth) + 1;
	const latest = useRef(scan);
	const id = useId();
	useLayoutEffect(() => {
		latest.current = scan;
	});
	useLayoutEffect(
		() => (active ? addLayer({ id, depth, scan: latest }) : undefined),
		[active, id, depth],
	);
	return { depth, id };
}

export const useIsInFront = (layerId) => useScanStore((store) => topLayer(store)?.id === layerId);
