// What people have written for an order: its latest notes, and its recipe's instructions.
import { authorText, dotted } from "../../../rules/wording";
import { useView } from "../../hooks/queue/useWork";
import { momentText } from "../../services/ui/times";
import { Banner, Card, Section, Txt } from "../ui";

/** Older ones are in the timeline. */
const NOTES_ON_TOP = 3;

export function LatestNotes({ order }) {
	const people = useView((view) => view.people);
	const notes = order.events.filter(({ step }) => step === "note");
	return notes
		.slice(-NOTES_ON_TOP)
		.reverse()
		.map((note, index) => (
			<Banner
				key={notes.length - index}
				tone="info"
				text={note.text}
				detail={dotted(authorText(people, note), momentText(note.at))}
			/>
		));
}

export function Instructions({ product: { recipe } }) {
	return (
		Boolean(recipe?.instructions) && (
			<Section title="Instructions">
				<Card>
					<Txt>{recipe.instructions}</Txt>
				</Card>
			</Section>
		)
	);
}
