// A value that follows typing once it pauses, so that not every key starts a search.
import { useEffect, useState } from "react";

const PAUSE_MS = 120;

export function useDebounced(value) {
	const [debounced, setDebounced] = useState(value);
	useEffect(() => {
		const timer = setTimeout(setDebounced, PAUSE_MS, value);
		return () => clearTimeout(timer);
	}, [value]);
	return debounced;
}
