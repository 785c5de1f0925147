// The actions that have not reached the server, with Retry and Discard for those that it refused.
import { useLayoutEffect, useState } from "react";
import { heldBack, isOpen } from "../../services/queue/decisions";
import { momentText } from "../../services/ui/times";
import { clearError, useNoticeStore } from "../../src/stores/noticeStore";
import { SEE_UNSYNCED } from "../../src/session";
import { useWorkStore } from "../../src/stores/workStore";
import { Confirm, Screen } from "../layout";
import { ActionNames, LeftBehind, QueuedAction } from "../queue";
import { Button, Empty, List, Txt } from "../ui";

export default function UnsyncedScreen() {
	const { actions, online, snapshot, sync } = useWorkStore();
	const [discarding, setDiscarding] = useState(null);
	const held = new Set(heldBack(actions));
	const age = snapshot?.fetchedAt ? `data from ${momentText(snapshot.fetchedAt)}` : "no data yet";
	const dependents = discarding ? heldBack(actions, discarding) : [];

	// A notice that only leads here would cover the card that says the same.
	const leadsHere = useNoticeStore(({ notice }) => notice?.detail === SEE_UNSYNCED);
	useLayoutEffect(() => {
		if (leadsHere) clearError();
	}, [leadsHere]);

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
				ListHeaderComponent={LeftBehind}
				ListEmptyComponent={
					<Empty
						icon="cloud-done-outline"
						title="All your work is sent"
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
					<ActionNames actions={dependents} />
				</Confirm>
			)}
		</Screen>
	);
}
