// This device's preferences. `personal` holds each user's own, by owner and name.
import { persistedStore } from "./persisted";

export const usePrefsStore = persistedStore("preferences", {
	theme: "dark",
	textScale: 1,
	scannerMode: "camera",
	personal: {},
});
