// A picker's route settings, and the routes that follow from them on this device's stock.
import { planRoute } from "../../../rules/picking/route";
import { isoTime } from "../../../rules/time";
import { locationIdOf } from "../../../rules/facts/stock";
import { meIn } from "../../../rules/facts/view";
import { serverNow } from "../../src/stores/workStore";
import { usePersonalPref } from "../ui/usePersonalPref";

const USUAL_ROUTE = { bySequence: true, zone: "", rule: "fefo" };

export const useRouteSettings = () => usePersonalPref("route", USUAL_ROUTE);

/** Who judges an expiry, and when. */
export const judgedNow = (view) => ({ ...meIn(view), at: isoTime(serverNow()) });

export const routeIn = (view, order, settings) =>
	planRoute(order, {
		...judgedNow(view),
		...settings,

		locationOf: (id) => view.locations.get(id),
		stockOf: (productId) =>
			view.stockLines
				.by("product", productId)
				.map((line) => ({ ...line, locationId: locationIdOf(view, line) })),
	});
