// The file in hand, and how far its check or its import has come.
import { FILE_KINDS } from "../../constants/fileKinds";
import { Card, Icon, IconButton, Meter, Section, Stack, Txt } from "../ui";

const STEP_TEXTS = {
	checking: "Checking every row…",
	refused: "Nothing was imported",
	checked: "Checked. Nothing is imported yet",
	importing: "Importing…",
};

export default function ChosenFile({ job: { step, file, sent, error, reset } }) {
	const working = step === "checking" || step === "importing";
	const sending = working && sent < 1;
	// After a lost answer the import may have happened, and sending it again will tell.
	const outcome = step === "checked" && error ? "Checked" : STEP_TEXTS[step];
	return (
		<Section title={`Import ${FILE_KINDS[file.kind].label.toLowerCase()}`}>
			<Card>
				<Stack row gap="md">
					<Icon name="document-text-outline" size={28} tone="accent" />
					<Stack grow gap="none">
						<Txt bold lines={2}>
							{file.name}
						</Txt>
						<Txt role="status" size="small" tone="soft">
							{sending ? `Sending… ${Math.round(sent * 100)}%` : outcome}
						</Txt>
					</Stack>
					{step !== "importing" && <IconButton icon="close" label="Remove file" onPress={reset} />}
				</Stack>
				{sending && <Meter label="Sent" value={sent} of={1} />}
			</Card>
		</Section>
	);
}
