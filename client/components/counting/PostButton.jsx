// Posts a count after one question, or says why it cannot be posted yet.
import { useState } from "react";
import { plural } from "../../../rules/text";
import { useOnce } from "../../hooks/ui/useOnce";
import { useServerWrite } from "../../hooks/admin/useServer";
import { useView } from "../../hooks/queue/useWork";
import { deviceText } from "../../services/counting/words";
import { Confirm } from "../layout";
import { Button } from "../ui";

function whyNot({ review, isLocal, unsent }) {
	const recounts = review.lines.filter(({ recount }) => recount).length;
	if (isLocal) return "Posting needs a connection";
	if (unsent > 0) return `Waiting for ${plural(unsent, "unsynced action")}`;
	if (review.progress.done === 0 && review.progress.of > 0) return "Count something first";
	return recounts > 0 && `Recount or clear ${plural(recounts, "line")} first`;
}

function consequences({ lines, progress }) {
	const blank = progress.of - progress.done;
	const changes = lines.filter(({ differenceQty }) => differenceQty).length;
	const untouched = blank > 0 ? `, and leaves ${plural(blank, "uncounted line")} unchanged` : "";
	return `This books ${plural(changes, "difference")}${untouched}. The count becomes read-only.`;
}

function devicesText(view, devices = []) {
	if (devices.length === 0) return "";
	const names = devices.map((device) => deviceText(view, device)).join("\n");
	return `Still counting, or not synced since:\n${names}\nWhat they send later goes to a supervisor.\n\n`;
}

/** `state` comes from `useCountReview`. */
export default function PostButton({ state }) {
	const write = useServerWrite();
	const view = useView();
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
				why={whyNot(state)}
				busy={step === "posting"}
				onPress={ask}
			/>
			{step === "asking" && (
				<Confirm
					title={`Post ${count.code}?`}
					text={devicesText(view, count.unsyncedDevices) + consequences(state.review)}
					action="Post"
					onConfirm={post}
					onClose={() => setStep(null)}
				/>
			)}
		</>
	);
}
