// The head of a review: its figures, the file and labels, and what the supervisor should read.
import { isLarge, LARGE_PCT } from "../../../rules/counts/review";
import { useView } from "../../hooks/queue/useWork";
import { reviewCsv } from "../../services/counting/reviewFile";
import { whereText } from "../../services/counting/words";
import { saveCsv } from "../../services/device/paper";
import { attempt } from "../../hooks/queue/attempt";
import { Button, Card, Figures, Row, Section, Stack } from "../ui";
import NoteRows from "./NoteRows";

export default function ReviewSummary({ review, labelCount, onPrint }) {
	const view = useView();
	const { count, lines, notes, containerMoves, progress } = review;
	const large = lines.filter(isLarge).length;
	const figures = [
		{
			name: "Counted",
			text: count.status === "open" ? `${progress.done} of ${progress.of}` : progress.done,
		},
		{ name: "Differences", text: lines.filter(({ differenceQty }) => differenceQty).length },
		{ name: `Over ${LARGE_PCT}%`, text: large, tone: large > 0 ? "amber" : "text" },
	];
	return (
		<>
			<Card>
				<Figures figures={figures} />
				<Stack row align="stretch">
					<Button
						grow
						title="Export CSV"
						onPress={() => attempt(() => saveCsv(`${count.code}.csv`, reviewCsv(view, review)))}
					/>
					{labelCount > 0 && (
						<Button grow title={`Label ${labelCount} unmarked`} onPress={onPrint} />
					)}
				</Stack>
			</Card>
			{notes.length > 0 && (
				<Section title="Not identified">
					<Card flush>
						<NoteRows notes={notes} />
					</Card>
				</Section>
			)}
			{containerMoves.length > 0 && (
				<Section title="Containers found elsewhere">
					<Card flush>
						{containerMoves.map(({ containerId, locationId }) => (
							<Row
								key={containerId}
								icon="cube-outline"
								title={whereText(view, { containerId })}
								value={`to ${whereText(view, { locationId })}`}
							/>
						))}
					</Card>
				</Section>
			)}
			{lines.length > 0 && <Section title="Differences, largest first" />}
		</>
	);
}
