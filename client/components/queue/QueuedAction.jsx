// One unsynced action, with what can be done about it.
import { definitionOf, describeAction } from "../../../rules/actions";
import { useView } from "../../hooks/queue/useWork";
import { isListed, isStuck } from "../../services/queue/decisions";
import { momentText } from "../../services/ui/times";
import { Button, Card, Pill, Stack, Txt } from "../ui";

const STATES = {
	pending: { tone: "sky", text: "Waiting" },
	failed: { tone: "rose", text: "Failed" },
	aside: { tone: "violet", text: "Set aside" },
	booked: { tone: "amber", text: "Done in part" },
};
const TRIES_BEFORE_ASIDE = 3;
const WILL_RESEND = "Saved here. It is sent again by itself.";
const ON_THE_LIST = "A supervisor has it on their list, and can book it.";

/** The server answers, but keeps failing on this one action. */
const keepsFailing = ({ status, attempts, lastStatus }) =>
	status === "pending" && lastStatus === 500 && attempts >= TRIES_BEFORE_ASIDE;

function SkippedPart({ action, id, message }) {
	const part = definitionOf(action).partOf(action, id);
	const text = useView((view) => describeAction(view, part.definition, part));
	return <Txt tone="amber">{`Skipped ${text}: ${message}`}</Txt>;
}

export default function QueuedAction({ action, sync, onDiscard }) {
	const { key, label, at, status, lastError, skipped } = action;
	const state = STATES[status];
	const readings = Object.entries((status === "failed" && action.readings) || {});
	const isOnTheList = isListed(action) || skipped?.some((part) => part.refusedId);
	return (
		<Card tone={state.tone}>
			<Txt bold>{label}</Txt>
			<Stack row>
				<Pill {...state} />
				<Txt size="small" tone="soft">
					{momentText(at)}
				</Txt>
			</Stack>
			{Boolean(lastError) &&
				(isStuck(action) || keepsFailing(action) ? (
					<Txt tone="rose">{lastError}</Txt>
				) : (
					<Txt tone="soft">{WILL_RESEND}</Txt>
				))}
			{skipped?.map(({ id, message }) => (
				<SkippedPart key={id} action={action} id={id} message={message} />
			))}
			{Boolean(isOnTheList) && <Txt tone="soft">{ON_THE_LIST}</Txt>}
			{skipped && <Button title="Seen" onPress={() => sync.acknowledge(key)} />}
			{keepsFailing(action) && <Button title="Set aside" onPress={() => sync.setAside(key)} />}
			{readings.map(([reading, title]) => (
				<Button
					key={reading}
					title={title}
					fill="amber"
					onPress={() => sync.retry([key], reading)}
				/>
			))}
			{isStuck(action) && (
				<Stack row>
					<Button
						grow
						title="Discard"
						icon="trash-outline"
						tone="rose"
						onPress={() => onDiscard([action])}
					/>
					{readings.length === 0 && (
						<Button
							grow
							title="Retry"
							icon="refresh"
							fill="amber"
							onPress={() => sync.retry([key])}
						/>
					)}
				</Stack>
			)}
		</Card>
	);
}
