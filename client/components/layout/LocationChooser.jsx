// Scans or picks a location.
import { useMemo } from "react";
import { inWalkingOrder } from "../../../rules/picking/route";
import { useView } from "../../hooks/queue/useWork";
import { useOnce } from "../../hooks/ui/useOnce";
import Chooser from "./Chooser";

const describe = ({ code, zone }) => ({ icon: "location-outline", title: code, detail: zone });

/** `onChoose(location, view)` runs inside `attempt`, and the dialog closes once it is accepted. */
export default function LocationChooser({ title = "Location", onChoose, onClose }) {
	const once = useOnce();
	const table = useView((view) => view.locations);
	const items = useMemo(
		() =>
			table
				.all()
				.filter(({ archived }) => !archived)
				.sort(inWalkingOrder),
		[table],
	);
	async function choose({ location }, view) {
		const message = await onChoose(location, view);
		onClose();
		return message;
	}
	return (
		<Chooser
			title={title}
			items={items}
			describe={describe}
			empty="No locations yet"
			onChoose={(location) => once((view) => choose({ location }, view))}
			onClose={onClose}
			scan={{ prompt: "Scan a location", on: { location: choose } }}
		/>
	);
}
