// Posts a count after one question, or says why it cannot be posted yet.
import { useState } from "react";
import { plural } from "../../../rules/text";
import { useOnce } from "../../hooks/ui/useOnce";
import { useServerWrite } from "../../hooks/admin/useServer";
import { useHasRole, useView } from "../../hooks/queue/useWork";
import { deviceText } from "../../services/counting/words";
import { Confirm } from "../layout";
import { Banner, Button, Txt } from "../ui";

function whyNot({ review, isLocal, unsent }, isSupervisor) {
	const recounts = review.lines.filter(({ recount }) => recount).length;
	if (isLocal) return "Posting needs a connection";
	if (unsent > 0) return `Waiting for ${plural(unsent, "unsynced action")}`;
	const isUntouched = review.progress.done === 0 && review.count.finishedLocationIds.length === 0;
	if (recounts > 0) return `Recount or clear ${plural(recounts, "line")} first`;
	if (isUntouched && review.progress.of > 0) return "Count something first";
	return review.count.needsApproval && !isSupervisor && "A supervisor has to post this count";
}

function consequences({ lines, progress, isBlind }) {
	const blank = progress.of - progress.done;
	const changes = lines.filter(({ differenceQty }) => differenceQty).length;
	const untouched = blank > 0 ? `, and leaves ${plural(blank, "uncounted line")} unchanged` : "";
	return `This books ${isBlind ? "the differences" : plural(changes, "difference")}${untouched}. The count becomes read-only.`;
}

function UnsyncedDevices({ devices = [] }) {
	const view = useView();
	if (devices.length === 0) return null;
	const names = devices.map((device) => deviceText(view, device)).join("\n");
	return (
		<Banner
			tone="warn"
			text="Still counting, or not synced since"
			detail={`${names}\nWhat they send after posting goes to a supervisor.`}
		/>
	);
}

/** `state` comes from `useCountReview`. */
export default function PostButton({ state }) {
	const write = useServerWrite();
	const isSupervisor = useHasRole("supervisor");
	const once = useOnce();
	const [step, setStep] = useState(null);
	const { count } = state.review;

	async function ask() {
		setStep("posting");
		await state.retry();
		setStep("asking");
	}

	async function post() {
		setStep("posting");
		const posted = await once(() =>
			write(`/counts/${count.id}/post`).then(() => `${count.code} posted`),
		);
		if (!posted) await state.retry();
		setStep(null);
	}
	return (
		<>
			<Button
				main
				title="Post adjustments"
				why={whyNot(state, isSupervisor)}
				busy={step === "posting"}
				onPress={ask}
			/>
			{step === "asking" && (
				<Confirm
					title={`Post ${count.code}?`}
					action="Post"
					onConfirm={post}
					onClose={() => setStep(null)}
				>
					<UnsyncedDevices devices={count.unsyncedDevices} />
					<Txt>{consequences(state.review)}</Txt>
				</Confirm>
			)}
		</>
	);
}
