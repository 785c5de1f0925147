// A browser may have the app open in several tabs, which share one storage.

/** Calls `onChange` when another tab has saved `key`. */
export function watchOtherTabs(key, onChange) {
	const hear = (event) => event.key === key && onChange();
	window.addEventListener("storage", hear);
}
