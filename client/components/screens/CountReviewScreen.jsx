// The review of a count, once it has loaded.
import { useCountReview } from "../../hooks/counting/useCountReview";
import { useLiveTopics } from "../../hooks/queue/useWork";
import { Review } from "../counting";
import { Screen } from "../layout";
import { Button, Empty, Skeletons } from "../ui";

export default function CountReviewScreen({ route }) {
	const state = useCountReview(route.params.id);
	useLiveTopics("counts", "stock");
	if (state.review) return <Review state={state} />;
	return (
		<Screen icon="clipboard-outline" title="Review">
			{state.error ? (
				<Empty icon="cloud-offline-outline" title="Not loaded" hint={state.error.message}>
					<Button title="Try again" onPress={state.retry} />
				</Empty>
			) : (
				<Skeletons />
			)}
		</Screen>
	);
}
