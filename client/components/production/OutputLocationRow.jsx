// Where an order's output goes. A tap chooses another location.
import { useState } from "react";
import { placeText } from "../../../rules/facts/stock";
import { useView } from "../../hooks/queue/useWork";
import { LocationChooser } from "../layout";
import { Row } from "../ui";

/** `place` has an `outputLocationId` or a `containerId`. Without `onChoose(location)` it only shows. */
export default function OutputLocationRow({ place: { outputLocationId, containerId }, onChoose }) {
	const [choosing, setChoosing] = useState(false);
	const text = useView((view) => placeText(view, { locationId: outputLocationId, containerId }));
	return (
		<>
			<Row
				icon="location-outline"
				title="Output location"
				value={text || "Not chosen"}
				valueTone={text ? "text" : "rose"}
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
