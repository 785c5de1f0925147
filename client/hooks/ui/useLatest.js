// A callback that stays the same from render to render, so that a memoised part is not redrawn.
import { useCallback, useLayoutEffect, useRef } from "react";

export function useLatest(callback) {
	const latest = useRef(callback);
	useLayoutEffect(() => {
		latest.current = callback;
	});
	return useCallback((...args) => latest.current(...args), []);
}
