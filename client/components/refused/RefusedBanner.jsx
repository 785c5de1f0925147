// Tells a supervisor how much refused work waits to be booked or dismissed.
import { plural } from "../../../rules/text";
import { useView } from "../../hooks/queue/useWork";
import { Banner, Button } from "../ui";

export default function RefusedBanner({ onReview }) {
	const count = useView((view) => view.refusedActions.by("status", "open").length);
	if (count === 0) return null;
	return (
		<Banner
			tone="warn"
			text={plural(count, "refused action")}
			detail="Done on the floor, and not in the books"
		>
			<Button title="Settle" onPress={onReview} />
		</Banner>
	);
}
