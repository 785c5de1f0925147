// The actions that have not reached the server, with Retry and Discard for those that it refused.
import { useLayoutEffect, useState } from "react";
import { plural } from "../../../rules/text";
import { isOpen, isStuck } from "../../services/queue/decisions";
import { momentText } from "../../services/ui/times";
import { clearError, useNoticeStore } from "../../src/stores/noticeStore";
import { SEE_UNSYNCED } from "../../src/session";
import { useWorkStore } from "../../src/stores/workStore";
import { Confirm, Screen } from "../layout";
import { ActionNames, LeftBehind, QueuedAction } from "../queue";
import { Button, Empty, List, Stack } from "../ui";

const keysOf = (actions) => actions.map(({ key }) => key);

export default function UnsyncedScreen() {
	const { actions, online, snapshot, downloaded, sync } = useWorkStore();
	const [discarding, setDiscarding] = useState(null);
	const stuck = actions.filter((action) => isOpen(action) && isStuck(action));
	const age = snapshot?.fetchedAt ? `data from ${momentText(snapshot.fetchedAt)}` : "no data yet";
	const connection = online ? "Online" : "Offline";
	const isDownloading = online && downloaded !== null;

	// A notice that only leads here would cover the card that says the same.
	const leadsHere = useNoticeStore(({ notice }) => notice?.detail === SEE_UNSYNCED);
	useLayoutEffect(() => {
		if (leadsHere) clearError();
	}, [leadsHere]);

	async function discard() {
		await sync.discard(keysOf(discarding));
		setDiscarding(null);
	}

	return (
		<Screen
			list
			icon="cloud-upload-outline"
			title="Unsynced actions"
			subtitle={`${isDownloading ? `Downloading ${Math.floor(100 * downloaded)}%` : connection}, ${age}`}
			footer={
				<Stack>
					{stuck.length > 1 && (
						<Stack row align="stretch">
							<Button
								grow
								title={`Discard all ${stuck.length}`}
								tone="rose"
								onPress={() => setDiscarding(stuck)}
							/>
							<Button
								grow
								title={`Retry all ${stuck.length}`}
								onPress={() => sync.retry(keysOf(stuck))}
							/>
						</Stack>
					)}
					<Button main title="Sync now" icon="sync" onPress={() => sync.wake()} />
				</Stack>
			}
		>
			<List
				data={actions.filter(isOpen)}
				renderItem={({ item }) => (
					<QueuedAction action={item} sync={sync} onDiscard={setDiscarding} />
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
					title={
						discarding.length > 1
							? `Discard ${plural(discarding.length, "action")}?`
							: "Discard this action?"
					}
					text="This device forgets it. A supervisor is told of what moved stock."
					action="Discard"
					decline="Keep"
					onConfirm={discard}
					onClose={() => setDiscarding(null)}
				>
					<ActionNames actions={discarding} />
				</Confirm>
			)}
		</Screen>
	);
}
