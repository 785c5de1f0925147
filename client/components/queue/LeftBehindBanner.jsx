// Tells whoever holds this device that others' work is stuck on it.
import { useLeftBehind } from "../../hooks/queue/useLeftBehind";
import { Banner, Button } from "../ui";

export default function LeftBehindBanner({ onReview }) {
	const { queues, mayHandle } = useLeftBehind();
	if (queues.length === 0) return null;
	const leftBy = `Left by ${queues.map(({ userName }) => userName).join(", ")}`;
	return (
		<Banner
			tone="warn"
			text="Unsent work on this device"
			detail={mayHandle ? leftBy : `${leftBy}. They or a supervisor must sign in here`}
		>
			{mayHandle && <Button title="Review" onPress={onReview} />}
		</Banner>
	);
}
