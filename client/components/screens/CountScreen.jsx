// One count: its progress, location by location.
import { isCountOpen } from "../../../rules/counts/scope";
import { useCountScans } from "../../hooks/counting/useCountScans";
import { useProductIndexAhead } from "../../hooks/search/useProductSearch";
import { useLiveTopics, useView } from "../../hooks/queue/useWork";
import { CountFacts, CountGone, LocationList } from "../counting";
import { Screen } from "../layout";
import { Button, Card } from "../ui";

export default function CountScreen({ navigation, route }) {
	const { id } = route.params;
	const count = useView((view) => view.counts.get(id));
	const on = useCountScans(count);
	useLiveTopics("counts", "stock", `counting:${id}`);
	useProductIndexAhead();
	if (!count || count.archived) return <CountGone id={id} />;

	const title = isCountOpen(count) ? "Review and post" : "See the result";
	return (
		<Screen
			list
			icon="clipboard-outline"
			title={count.code}
			scan={{ prompt: "Tap or scan a location", on }}
			footer={
				<Button main title={title} onPress={() => navigation.navigate("CountReview", { id })} />
			}
		>
			<LocationList
				count={count}
				header={
					<Card>
						<CountFacts count={count} />
					</Card>
				}
			/>
		</Screen>
	);
}
