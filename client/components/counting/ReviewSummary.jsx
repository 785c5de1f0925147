// The head of a review: its figures, the file and labels, and what the supervisor should read.
import { useState } from "react";
import { isLarge, LARGE_PCT } from "../../../rules/counts/review";
import { isCountOpen } from "../../../rules/counts/scope";
import { useHasRole, useView } from "../../hooks/queue/useWork";
import { reviewCsv } from "../../services/counting/reviewFile";
import { whereText } from "../../services/counting/words";
import { saveCsv } from "../../services/device/paper";
import { attempt } from "../../hooks/queue/attempt";
import { Button, Card, Figures, Row, Section, Stack } from "../ui";
import IdentifyNote from "./IdentifyNote";
import Lessons from "./Lessons";
import NoteRows from "./NoteRows";
import SendBackDialog from "./SendBackDialog";

export default function ReviewSummary({ review, labelCount, onPrint }) {
	const view = useView();
	const isSupervisor = useHasRole("supervisor");
	const [note, setNote] = useState(null);
	const [sendingBack, setSendingBack] = useState(false);
	const { count, lines, counted, notes, containerMoves, progress, isBlind } = review;
	const open = isCountOpen(count);
	const doubtful = lines.filter((line) => line.entries.length > 0 && !line.foundAt);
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
				<Figures figures={isBlind ? figures.slice(0, 1) : figures} />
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
				{open && isSupervisor && doubtful.length > 0 && (
					<Button
						title="Send back for a recount"
						icon="refresh"
						onPress={() => setSendingBack(true)}
					/>
				)}
			</Card>
			{notes.length > 0 && (
				<Section title="Not identified">
					<Card flush>
						<NoteRows notes={notes} lines={counted} onIdentify={open ? setNote : null} />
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
			<Lessons count={count} />
			{lines.length > 0 && (
				<Section title={isBlind ? "Recounts and notes" : "Differences, largest first"} />
			)}
			{note && <IdentifyNote count={count} note={note} onClose={() => setNote(null)} />}
			{sendingBack && (
				<SendBackDialog count={count} lines={doubtful} onClose={() => setSendingBack(false)} />
			)}
		</>
	);
}
