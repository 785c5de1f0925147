// One location of a count.
import { useProductIndexAhead } from "../../hooks/search/useProductSearch";
import { useLiveTopics, useView } from "../../hooks/queue/useWork";
import { CountGone, Shelf } from "../counting";

export default function ShelfScreen({ route }) {
	const { id, locationId, containerId } = route.params;
	const count = useView((view) => view.counts.get(id));
	const location = useView((view) => view.locations.get(locationId));
	useLiveTopics("counts", "stock", `counting:${id}`);
	useProductIndexAhead();
	if (!count || !location) return <CountGone id={id} />;
	return (
		<Shelf key={id + locationId} count={count} location={location} containerId={containerId} />
	);
}
