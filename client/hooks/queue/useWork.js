// Reading the working set from a screen.
import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";
import { hasRole } from "../../../rules/roles";
import { dayAt } from "../../../rules/time";
import { meIn } from "../../../rules/facts/view";
import { currentView, serverNow, useWorkStore } from "../../src/stores/workStore";

/**
 * Part of the view: a table or a row. `pick` must give the same object while nothing changes.
 * A screen behind another catches up only when it comes to the front, so it never slows a scan.
 */
export function useView(pick = (view) => view) {
	const navigation = useNavigation();
	const subscribe = useCallback(
		(notify) => {
			const stops = [
				useWorkStore.subscribe(() => navigation.isFocused() && notify()),
				navigation.addListener("focus", notify),
			];
			return () => stops.forEach((stop) => stop());
		},
		[navigation],
	);
	return useSyncExternalStore(subscribe, () => pick(currentView()));
}

export const useMe = () => useView(meIn);

export const useHasRole = (role) => useView((view) => hasRole(meIn(view)?.roles ?? [], role));

/** The company's calendar day. It follows midnight, since every poll touches the store. */
export const useToday = () => useView((view) => dayAt(serverNow(), meIn(view)?.timeZone));

/** False until this user's first fetch on this device. */
export const useHasData = () => useWorkStore(({ snapshot }) => Boolean(snapshot?.fetchedAt));

/** While this screen is in front, changes to these topics arrive at once instead of by polling. */
export function useLiveTopics(...topics) {
	const hints = useWorkStore((work) => work.hints);
	const wanted = topics.join(" ");
	const watch = useCallback(() => {
		if (!hints) return undefined;
		const { sync } = useWorkStore.getState();
		// A frame later, so that the screen is drawn before any request is made.
		const frame = requestAnimationFrame(() => {
			const always = ["catalogue", `refused:${meIn(currentView()).userId}`];
			for (const watcher of [hints, sync]) watcher.watch([...always, ...wanted.split(" ")]);
			sync.catchUp();
		});
		return () => cancelAnimationFrame(frame);
	}, [hints, wanted]);
	useFocusEffect(watch);
}
