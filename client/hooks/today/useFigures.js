// Today's figures: those of past days from the server, and the outlook from the working set.
import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue, useMemo } from "react";
import { expiringLots, lateOrders, shortages } from "../../../rules/reports/outlook";
import { daysBetween } from "../../../rules/time";
import { actorNow, useWorkStore } from "../../src/stores/workStore";
import { useServerData } from "../admin/useServer";
import { useToday, useView } from "../queue/useWork";

const EVERY_MS = 60_000;
/** A longer report costs the server too much to be read again and again. */
const MOST_LIVE_DAYS = 7;

/** Gives the `report` once it is there, and any `error` with `retry`. */
export function useReport(params) {
	const online = useWorkStore((work) => work.online);
	const isLive = daysBetween(params.from, params.to) < MOST_LIVE_DAYS;
	const options = { enabled: useIsFocused() && online, refetchInterval: isLive && EVERY_MS };
	const { data, error, refetch } = useServerData("/reports/production", params, options);
	return { report: data, error: online ? error : null, retry: refetch };
}

/** In a busy plant the tables change all the time, and that must not hold up a tap. */
const useTable = (name) => useDeferredValue(useView((view) => view[name]));

export function useOutlook(workCenterId) {
	const today = useToday();
	const products = useTable("products");
	const orders = useTable("orders");
	const stockLines = useTable("stockLines");
	return useMemo(() => {
		const view = { products, orders, stockLines };
		const actor = actorNow();
		return {
			today,
			late: lateOrders(view, actor, workCenterId),
			short: shortages(view, actor, workCenterId),
			expiring: expiringLots(view, actor),
		};
	}, [today, products, orders, stockLines, workCenterId]);
}
