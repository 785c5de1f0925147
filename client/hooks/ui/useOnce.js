// Guards a button that books something against a double tap.
import { useCallback, useRef } from "react";
import { attempt } from "../queue/attempt";

/** Gives `attempt`, except that a call is dropped, as not accepted, while the last one runs. */
export function useOnce() {
	const running = useRef(false);
	return useCallback(async (job) => {
		if (running.current) return false;
		running.current = true;
		try {
			return await attempt(job);
		} finally {
			running.current = false;
		}
	}, []);
}
