// What a count's code, a location's and a container's do on every screen of a count.
import { useNavigation } from "@react-navigation/native";
import { checkInScope, coversLocation } from "../../../rules/counts/scope";
import { countRefusals } from "../../../rules/refusals/counts";

export function useCountScans(count) {
	const navigation = useNavigation();
	const openShelf = (params) => navigation.navigate("Shelf", { id: count.id, ...params });
	return {
		location({ location }) {
			checkInScope(count, { location });
			openShelf({ locationId: location.id });
		},
		container({ container }) {
			if (!coversLocation(count, container.locationId))
				throw countRefusals.containerNotInCount(container);
			openShelf({ locationId: container.locationId, containerId: container.id });
		},
		count: (match) => navigation.popTo("Count", { id: match.count.id }),
	};
}
