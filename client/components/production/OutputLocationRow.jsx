// Where an order's output goes. A tap chooses another location.
import { useState } from "react";
import { useView } from "../../hooks/queue/useWork";
import { LocationChooser } from "../layout";
import { Row } from "../ui";

/** Without `onChoose(location)` it only shows. */
export default function OutputLocationRow({ order, onChoose }) {
	const [choosing, setChoosing] = useState(false);
	const location = useView((view) =>
		view.locations.get(
			order.outputLocationId ?? view.workCenters.get(order.workCenterId)?.outputLocationId,
		),
	);
	return (
		<>
			<Row
				icon="location-outline"
				title="Output location"
				value={location?.code ?? "Not chosen"}
				valueTone={location ? "text" : "rose"}
				onPress={onChoose && (() => setChoosing(true))}
			/>
			{choosing && (
				<LocationChooser
					title="Output location"
					onChoose={onChoose}
					onClose={() => setChoosing(false)}
				/>
			)}
		</>
	);
}
