// The order list's rows: a work center's orders under the display settings, the tab and the search.
import { useNavigation } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import { ORDER_STATUSES } from "../../../rules/production/order";
import { ORDER_STATES } from "../../constants/orderStates";
import {
	countByStatus,
	DEFAULT_DISPLAY,
	searchOrders,
	sortOrders,
} from "../../services/production/orderList";
import { usePersonalPref } from "../ui/usePersonalPref";
import { useSteadyIds } from "../ui/useSteadyIds";
import { useView } from "../queue/useWork";

const ALL = "all";

export function useOrderList(workCenterId) {
	const orders = useView((view) => view.orders);
	const products = useView((view) => view.products);
	const [display, setDisplay] = usePersonalPref("orderDisplay", DEFAULT_DISPLAY);
	const [chosenTab, setTab] = useState(ALL);
	const [query, setQuery] = useState("");
	const tab = display.statusFilter.includes(chosenTab) ? chosenTab : ALL;

	const sorted = useMemo(() => {
		const here = orders.by("workCenter", workCenterId);
		return sortOrders(
			here.filter(({ status }) => display.statusFilter.includes(status)),
			products,
			display,
		);
	}, [orders, products, workCenterId, display]);
	const found = useMemo(() => searchOrders(sorted, products, query), [sorted, products, query]);
	const wanted = useMemo(
		() => found.filter(({ status }) => tab === ALL || status === tab).map(({ id }) => id),
		[found, tab],
	);
	const tabs = useMemo(() => {
		const counts = countByStatus(found);
		const shown = ORDER_STATUSES.filter((status) => display.statusFilter.includes(status));
		return [
			{ value: ALL, label: "All", count: found.length },
			...shown.map((value) => ({ value, label: ORDER_STATES[value].label, count: counts[value] })),
		];
	}, [found, display]);

	const { ids, isSettled, settle } = useSteadyIds(
		wanted,
		JSON.stringify([workCenterId, display, tab, query]),
	);
	const rows = useMemo(() => ids.map((id) => orders.get(id)).filter(Boolean), [ids, orders]);
	const navigation = useNavigation();
	useEffect(() => navigation.addListener("focus", settle), [navigation, settle]);

	const isNarrowed =
		sorted.length > 0 ||
		DEFAULT_DISPLAY.statusFilter.some((status) => !display.statusFilter.includes(status));
	return {
		rows,
		isSettled,
		settle,
		isNarrowed,
		tabs,
		tab,
		setTab,
		query,
		setQuery,
		display,
		setDisplay,
	};
}
