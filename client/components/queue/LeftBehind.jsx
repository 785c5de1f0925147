// For a supervisor: the work that others left unsent on this device.
import { useState } from "react";
import { plural } from "../../../rules/text";
import { useLeftBehind } from "../../hooks/queue/useLeftBehind";
import { useOnce } from "../../hooks/ui/useOnce";
import { Confirm } from "../layout";
import { Button, Card, Stack, Txt } from "../ui";
import ActionNames from "./ActionNames";

export default function LeftBehind() {
	const { queues, mayHandle, send, discard } = useLeftBehind();
	const [discarding, setDiscarding] = useState(null);
	const once = useOnce();
	if (!mayHandle || queues.length === 0) return null;

	async function confirmDiscard() {
		await once(() => discard(discarding));
		setDiscarding(null);
	}

	return (
		<Stack gap="md">
			{queues.map((left) => (
				<Card key={left.userId} tone="amber">
					<Txt bold>{`${left.userName} left ${plural(left.actions.length, "action")} unsent`}</Txt>
					<ActionNames actions={left.actions} />
					<Stack row align="stretch">
						<Button title="Discard" tone="rose" onPress={() => setDiscarding(left)} />
						<Button
							grow
							fill="amber"
							title="Send in my name"
							onPress={() => once(() => send(left))}
						/>
					</Stack>
				</Card>
			))}
			{discarding && (
				<Confirm
					danger
					title={`Discard the work of ${discarding.userName}?`}
					text="It will not be booked, though the material may have moved. It stays on record as dismissed."
					action="Discard"
					decline="Keep"
					onConfirm={confirmDiscard}
					onClose={() => setDiscarding(null)}
				/>
			)}
		</Stack>
	);
}
