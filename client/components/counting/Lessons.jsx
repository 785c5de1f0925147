// The weights and barcodes that a count has found out, for a supervisor to accept into the records.
import { dropLesson } from "../../../rules/actions/countLessons";
import { editFor } from "../../../rules/counts/lessons";
import { SPACE } from "../../constants/theme";
import { useServerWrite } from "../../hooks/admin/useServer";
import { useHasRole, useView } from "../../hooks/queue/useWork";
import { useOnce } from "../../hooks/ui/useOnce";
import { lessonText, stampText } from "../../services/counting/words";
import { perform } from "../../src/stores/workStore";
import { Button, Card, Row, Section, Stack } from "../ui";

const BUTTONS = { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md };
const ICONS = { weight: "scale-outline", tare: "cube-outline", barcode: "barcode-outline" };

function Lesson({ count, lesson, edit: { table, record, fields } }) {
	const view = useView();
	const once = useOnce();
	const write = useServerWrite();
	const isSupervisor = useHasRole("supervisor");
	const text = lessonText(view, lesson);
	async function accept() {
		await write(`/${table}/${record.id}`, { ...fields, seenVersion: record.version }, "PATCH");
		return `${record.sku ?? record.code} saved`;
	}
	const forget = () =>
		perform(dropLesson, { id: count.id }, { lesson: lesson.id }).then(() => "Forgotten");
	return (
		<>
			<Row icon={ICONS[lesson.kind]} title={text} detail={stampText(view, lesson)} />
			<Stack row align="stretch" style={BUTTONS}>
				<Button grow title="Forget" label={`Forget ${text}`} onPress={() => once(forget)} />
				{isSupervisor && (
					<Button
						grow
						tone="accent"
						title="Accept"
						label={`Accept ${text}`}
						onPress={() => once(accept)}
					/>
				)}
			</Stack>
		</>
	);
}

export default function Lessons({ count }) {
	const view = useView();
	const open = view.countLessons
		.by("count", count.id)
		.map((lesson) => ({ lesson, edit: editFor(view, lesson) }))
		.filter(({ edit }) => edit)
		.sort((a, b) => Date.parse(a.lesson.at) - Date.parse(b.lesson.at));
	if (open.length === 0) return null;
	return (
		<Section title="New for the catalogue">
			<Card flush>
				{open.map((one) => (
					<Lesson key={one.lesson.id} count={count} {...one} />
				))}
			</Card>
		</Section>
	);
}
