// Notes about things that nobody could identify.
import { dotted } from "../../../rules/wording";
import { useView } from "../../hooks/queue/useWork";
import { stampText, whereText } from "../../services/counting/words";
import { Row } from "../ui";

export default function NoteRows({ notes }) {
	const view = useView();
	return notes.map((note) => (
		<Row
			key={note.id}
			icon="help-circle"
			tone="sky"
			title={note.note}
			detail={dotted(`Note at ${whereText(view, note)}`, stampText(view, note))}
		/>
	));
}
