// The result of the last scan or tap. An error stays until the next action, and success fades.
import { create } from "zustand";
import { signal } from "../../services/device/signals";
import { topLayer, useScanStore } from "./scanStore";

const FADE_MS = 3000;
let fade;
let shownAtLastTap;

/** A notice is `{tone, text, detail?, link?}`, with the tone "good", "bad" or "info". */
export const useNoticeStore = create(() => ({ notice: null }));

export function showNotice(notice) {
	clearTimeout(fade);
	useNoticeStore.setState({ notice });
	if (notice?.tone === "good") fade = setTimeout(fadeAway, FADE_MS);
}

/** Not in a dialog, whose keys would shift under a thumb. */
function fadeAway() {
	const inDialog = topLayer(useScanStore.getState())?.depth > 1;
	showNotice(inDialog ? useNoticeStore.getState().notice : null);
}

export function noteTap() {
	shownAtLastTap = useNoticeStore.getState().notice;
}

/** The notice that the worker has moved on from. What their tap opened does not repeat it. */
export const outdatedNotice = () => shownAtLastTap;

export function clearError() {
	if (useNoticeStore.getState().notice?.tone === "bad") showNotice(null);
}

export function accept(text) {
	signal("accept");
	showNotice(text ? { tone: "good", text } : null);
}

export function reject(text, detail) {
	signal("reject");
	showNotice({ tone: "bad", text, detail });
}
