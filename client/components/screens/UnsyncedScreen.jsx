// The actions that have not reached the server, with Retry and Discard for those that it refused.
import { useState } from "react";
import { heldBack, isOpen } from "../../services/queue/decisions";
import { momentText } from "../../services/times";
import { useWorkStore } from "../../src/stores/workStore";
import { Confirm, Screen } from "../layout";
import { QueuedAction } from "../queue";
import { Button, Empty, List, Txt } from "../ui";

const MOST_NAMED = 10;

export default function UnsyncedScreen() {
	const { actions, online, snapshot, sync } = useWorkStore();
	const [discarding, setDiscarding] = useState(null);
	const held = new Set(heldBack(actions));
	const age = snapshot?.fetchedAt ? `data from ${momentText(snapshot.fetchedAt)}` : "no data yet";
	const dependents = discarding ? heldBack(actions, discarding) : [];

	async function discard() {
		await sync.discard(discarding.key);
		setDiscarding(null);
	}

	return (
		<Screen
			list
			icon="cloud-upload-outline"
			title="Unsynced actions"
			subtitle={`${online ? "Online" : "Offline"}, ${age}`}
			footer={<Button main title="Sync now" icon="sync" onPress={() => sync.wake()} />}
		>
			<List
				data={actions.filter(isOpen)}
				renderItem={({ item }) => (
					<QueuedAction action={item} held={held.has(item)} sync={sync} onDiscard={setDiscarding} />
				)}
				ListEmptyComponent={
					<Empty
						icon="cloud-done-outline"
						title="Everything is sent"
						hint="Work done without Wi-Fi waits here."
					/>
				}
			/>
			{discarding && (
				<Confirm
					danger
					title="Discard this action?"
					text={discarding.label}
					action="Discard"
					decline="Keep"
					onConfirm={discard}
					onClose={() => setDiscarding(null)}
				>
					{dependents.length > 0 && (
						<Txt tone="amber">These wait for it, and will be sent without it:</Txt>
					)}
					{dependents.slice(0, MOST_NAMED).map(({ key, label }) => (
						<Txt key={key} tone="soft">
							{label}
						</Txt>
					))}
					{dependents.length > MOST_NAMED && (
						<Txt tone="soft">{`and ${dependents.length - MOST_NAMED} more`}</Txt>
					)}
				</Confirm>
			)}
		</Screen>
	);
}
