// One unsynced action, with what can be done about it.
import { isStuck } from "../../services/queue/decisions";
import { momentText } from "../../services/ui/times";
import { Button, Card, Pill, Stack, Txt } from "../ui";

const STATES = {
	pending: { tone: "sky", text: "Waiting" },
	held: { tone: "amber", text: "Held back" },
	failed: { tone: "rose", text: "Failed" },
	aside: { tone: "violet", text: "Set aside" },
	booked: { tone: "amber", text: "Done in part" },
};
const TRIES_BEFORE_ASIDE = 3;
const WILL_RESEND = "Saved here. It is sent again by itself.";

/** The server answers, but keeps failing on this one action. */
const jams = ({ status, attempts, lastStatus }) =>
	status === "pending" && lastStatus === 500 && attempts >= TRIES_BEFORE_ASIDE;

export default function QueuedAction({ action, held, sync, onDiscard }) {
	const { key, label, at, lastError, skipped, names } = action;
	const state = STATES[held ? "held" : action.status];
	return (
		<Card tone={state.tone}>
			<Txt bold>{label}</Txt>
			<Stack row>
				<Pill {...state} />
				<Txt size="small" tone="soft">
					{momentText(at)}
				</Txt>
			</Stack>
			{held && <Txt tone="soft">It waits for a failed action above.</Txt>}
			{Boolean(lastError) &&
				(isStuck(action) || jams(action) ? (
					<Txt tone="rose">{lastError}</Txt>
				) : (
					<Txt tone="soft">{WILL_RESEND}</Txt>
				))}
			{skipped?.map(({ id, message }) => (
				<Txt key={id} tone="amber">{`Skipped ${names?.[id] ?? id}: ${message}`}</Txt>
			))}
			{skipped && <Button title="Seen" onPress={() => sync.acknowledge(key)} />}
			{jams(action) && <Button title="Set aside" onPress={() => sync.setAside(key)} />}
			{isStuck(action) && (
				<Stack row>
					<Button
						grow
						title="Discard"
						icon="trash-outline"
						tone="rose"
						onPress={() => onDiscard(action)}
					/>
					<Button grow title="Retry" icon="refresh" fill="amber" onPress={() => sync.retry(key)} />
				</Stack>
			)}
		</Card>
	);
}
