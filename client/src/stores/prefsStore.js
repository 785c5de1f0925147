// This device's preferences. `personal` holds each user's own, by owner and name.
import { persistedStore } from "../../services/device/persistedStore";

export const usePrefsStore = persistedStore("preferences", {
	theme: "dark",
	textScale: 1,
	scannerMode: "camera",
	personal: {},
});
