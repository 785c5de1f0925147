// Where a picker is on an order's route: the line in hand, and the location last scanned.
import { useMemo, useState } from "react";
import { isOpenLine } from "../../../rules/picking/order";
import { routeIn, useRouteSettings } from "./usePickRoute";

export function usePickWalk(view, order) {
	const [settings] = useRouteSettings();
	const route = useMemo(() => routeIn(view, order, settings), [view, order, settings]);
	const [chosenId, choose] = useState(null);
	const [skipped, setSkipped] = useState([]);
	const [standing, setStanding] = useState({});

	return useMemo(() => {
		const open = route.filter(isOpenLine);
		const line =
			open.find(({ id }) => id === chosenId) ??
			open.sort((a, b) => skipped.indexOf(a.id) - skipped.indexOf(b.id))[0];
		const arrived =
			line && (standing.locationId === line.locationId || standing.lineId === line.id);

		return {
			settings,
			route,
			line,
			skipped,
			linesLeft: open.length,
			/** The scanned location, while it serves the line in hand. The next line there needs no scan. */
			locationId: arrived ? standing.locationId : null,
			choose,
			arrive(locationId) {
				choose(line.id);
				setStanding({ locationId, lineId: line.id });
			},
			/** A line whose rest lies elsewhere gives way, and comes up again at that location. */
			afterPick(fresh) {
				const rest = routeIn(fresh, fresh.pickOrders.get(order.id), settings).find(
					({ id }) => id === line?.id,
				);
				choose(rest?.locationId === standing.locationId ? rest.id : null);
				setStanding({ locationId: standing.locationId });
			},
			skip() {
				choose(null);
				setSkipped([...skipped.filter((id) => id !== line.id), line.id]);
			},
		};
	}, [order.id, settings, route, chosenId, skipped, standing]);
}
