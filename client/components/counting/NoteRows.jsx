// Notes about things that nobody could identify, and what they have turned out to be.
import { dotted } from "../../../rules/wording";
import { useView } from "../../hooks/queue/useWork";
import { identifiedText, stampText, whereText } from "../../services/counting/words";
import { Button, Row } from "../ui";

/** `lines` are the count's, where this device does not hold them. */
export default function NoteRows({ notes, lines: given, onIdentify }) {
	const view = useView();
	const lines = given ?? view.countLines.by("count", notes[0].countId);
	return notes.map((note) => {
		const identified = identifiedText(view, note, lines);
		return (
			<Row
				key={note.id}
				icon={identified ? "checkmark-circle" : "help-circle"}
				tone={identified ? "emerald" : "sky"}
				title={note.note}
				detail={dotted(identified, `Note at ${whereText(view, note)}`, stampText(view, note))}
			>
				{onIdentify && !identified && (
					<Button
						title="Identify"
						label={`Identify ${note.note}`}
						onPress={() => onIdentify(note)}
					/>
				)}
			</Row>
		);
	});
}
