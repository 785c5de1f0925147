// The queues that others left on this device. Only a supervisor may deal with them.
import { useQuery } from "@tanstack/react-query";
import { device } from "../../services/device";
import { queryKeys } from "../../services/server/queryKeys";
import { discardLeftBehind, findLeftBehind, takeOver } from "../../services/queue/leftBehind";
import { useAccountStore } from "../../src/stores/accountStore";
import { useWorkStore } from "../../src/stores/workStore";
import { useOwner } from "../ui/usePersonalPref";
import { useHasRole } from "./useWork";

export function useLeftBehind() {
	const { session, departed } = useAccountStore();
	const mayHandle = useHasRole("supervisor");
	const { data = [], refetch } = useQuery({
		queryKey: queryKeys.leftBehind(useOwner(), departed.length),
		queryFn: () => findLeftBehind(device.storage, session, departed),
		enabled: Boolean(session),
	});
	return {
		queues: data,
		mayHandle,
		send: (left) => takeOver(useWorkStore.getState().sync, left).finally(refetch),
		discard: (left) => discardLeftBehind(useWorkStore.getState().sync, left).finally(refetch),
	};
}
