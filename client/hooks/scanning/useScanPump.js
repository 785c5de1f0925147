// Hands each scan to the layer in front, one at a time.
import { useEffect, useRef, useState } from "react";
import { LIMITS } from "../../../rules/limits";
import { codeRefusals } from "../../../rules/refusals/codes";
import { deviceRefusals } from "../../../rules/refusals/device";
import { nounOfKind, resolveScan } from "../../../rules/resolveScan";
import { cleanScan } from "../../../rules/scanText";
import { unknownCodeRefusal } from "../../../rules/unknownCode";
import { attempt } from "../queue/attempt";
import { topLayer, useScanStore } from "../../src/stores/scanStore";

/** The first of the layer's handlers that the scan has a meaning for gets it. */
function dispatch(scan, { text, at, wasTyped }, view) {
	if (!scan) throw deviceRefusals.noScanHere();
	const matches = text.length > LIMITS.code ? [] : resolveScan(view, text);
	for (const [kind, handle] of Object.entries(scan.on)) {
		const ofKind = matches.filter((match) => match.kind === kind);
		if (handle && ofKind.length > 0)
			return handle({ ...ofKind[0], scannedAt: at, wasTyped }, view, ofKind);
	}
	if (scan.on.text) return scan.on.text(cleanScan(text), view, matches);
	if (matches.length > 0)
		throw codeRefusals.codeUnexpected({ noun: nounOfKind(matches[0].kind), prompt: scan.prompt });
	throw unknownCodeRefusal(view, text);
}

/** The layer hears of a refusal at once, and not after the server has been asked about it. */
function dispatchOrTell(scan, next, view) {
	try {
		return dispatch(scan, next, view);
	} catch (error) {
		scan?.onRefused?.(next.text);
		throw error;
	}
}

/** The next scan waits until what the last one changed is on screen, so it meets fresh handlers. */
export function useScanPump() {
	const next = useScanStore(({ waiting }) => waiting[0]);
	const hasLayer = useScanStore(({ layers }) => layers.length > 0);
	const [handled, setHandled] = useState(null);
	const started = useRef(null);

	useEffect(() => {
		if (!next || !hasLayer) return;
		if (handled === next)
			return useScanStore.setState(({ waiting }) => ({ waiting: waiting.slice(1) }));
		if (started.current === next) return;
		started.current = next;
		const scanInFront = () => topLayer(useScanStore.getState())?.scan.current;
		attempt((view) => dispatchOrTell(scanInFront(), next, view)).then(() => setHandled(next));
	}, [next, hasLayer, handled]);
}
