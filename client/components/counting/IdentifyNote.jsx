// Turns a note about something unidentified into a product and a quantity at its location.
import { useState } from "react";
import { useShelf } from "../../hooks/counting/useShelf";
import { addedItemTask } from "../../services/counting/scans";
import LineDialog from "./LineDialog";
import ShelfProductChooser from "./ShelfProductChooser";

export default function IdentifyNote({ count, note, onClose }) {
	const shelf = useShelf(count, note.locationId);
	const [task, setTask] = useState(null);
	if (task) {
		const { containers } = shelf;
		return <LineDialog count={count} task={{ ...task, note, containers }} onClose={onClose} />;
	}
	return (
		<ShelfProductChooser
			shelf={shelf}
			title="Which product is it?"
			subtitle={note.note}
			onChoose={(product) => setTask(addedItemTask(shelf, { product, unmarked: true }))}
			onClose={onClose}
		/>
	);
}
