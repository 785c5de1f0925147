// A preference that is kept per user and device.
import { useCallback } from "react";
import { ownerOf } from "../../services/server/queryKeys";
import { useAccountStore } from "../../src/stores/accountStore";
import { usePrefsStore } from "../../src/stores/prefsStore";

export const useOwner = () => useAccountStore(({ session }) => session && ownerOf(session));

/** As `useState`. `fallback` must be the same object on every render. */
export function usePersonalPref(name, fallback) {
	const key = `${useOwner()}/${name}`;
	const value = usePrefsStore(({ personal }) => personal[key]);
	const save = useCallback(
		(next) =>
			usePrefsStore.setState(({ personal }) => ({ personal: { ...personal, [key]: next } })),
		[key],
	);
	return [value ?? fallback, save];
}
