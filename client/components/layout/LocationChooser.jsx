// Scans or picks a location.
import { useMemo } from "react";
import { useView } from "../../hooks/useWork";
import { attempt } from "../../src/stores/attempt";
import Chooser from "./Chooser";

const describe = ({ code, zone }) => ({ icon: "location-outline", title: code, detail: zone });

export const alongRoute = (a, b) => a.sequence - b.sequence || (a.code < b.code ? -1 : 1);

/** `onChoose(location, view)` runs inside `attempt`, and the dialog closes once it is accepted. */
export default function LocationChooser({ title = "Location", onChoose, onClose }) {
	const table = useView((view) => view.locations);
	const items = useMemo(
		() =>
			table
				.all()
				.filter(({ archived }) => !archived)
				.sort(alongRoute),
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
			onChoose={(location) => attempt((view) => choose({ location }, view))}
			onClose={onClose}
			scan={{ prompt: "Scan a location", on: { location: choose } }}
		/>
	);
}
