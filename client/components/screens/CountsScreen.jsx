// The open counts, and those that were posted in this shift.
import { ascending, sortable } from "../../../rules/text";
import { useLiveTopics, useView } from "../../hooks/queue/useWork";
import { CountCard } from "../counting";
import { Screen } from "../layout";
import { Empty, List } from "../ui";

const openFirst = (a, b) =>
	ascending(a.status, b.status) || ascending(sortable(a.code), sortable(b.code));

export default function CountsScreen({ navigation }) {
	const counts = useView((view) => view.counts)
		.all()
		.filter(({ archived }) => !archived)
		.sort(openFirst);
	useLiveTopics("counts");
	const open = ({ count }) => navigation.navigate("Count", { id: count.id });
	return (
		<Screen
			list
			icon="clipboard-outline"
			title="Inventory"
			scan={{ prompt: "Scan a count, or tap one", on: { count: open } }}
		>
			<List
				data={counts}
				renderItem={({ item: count }) => (
					<CountCard count={count} onPress={() => open({ count })} />
				)}
				ListEmptyComponent={
					<Empty
						icon="clipboard-outline"
						title="No open counts"
						hint="A supervisor starts one in Admin."
					/>
				}
			/>
		</Screen>
	);
}
