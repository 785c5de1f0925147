// Who is signed in, and where. `departed` are signed-out sessions whose queues are still being sent.
import { Platform } from "react-native";
import { persistedStore } from "../../services/device/persistedStore";

/** The web client talks to its own origin. A phone is built with an address, or is told one. */
export const FIXED_ADDRESS = Platform.OS === "web" ? window.location.origin : null;

export const useAccountStore = persistedStore("account", {
	address: process.env.EXPO_PUBLIC_API_URL ?? "",
	serverName: "",
	companyName: null,
	session: null,
	departed: [],
	/** The credentials of the last demo, which nobody chose and so nobody knows. */
	demo: null,
});

export const serverAddress = () => FIXED_ADDRESS ?? useAccountStore.getState().address;
