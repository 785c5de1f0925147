// The open counts, and those that were posted in this shift. A location can be counted without one.
import { useState } from "react";
import { ascending, sortable } from "../../../rules/text";
import { useLiveTopics, useView } from "../../hooks/queue/useWork";
import { countAt } from "../../hooks/counting/entering";
import { CountCard } from "../counting";
import { LocationChooser, Screen } from "../layout";
import { Button, Empty, List } from "../ui";

const openFirst = (a, b) =>
	ascending(a.status, b.status) || ascending(sortable(a.code), sortable(b.code));

export default function CountsScreen({ navigation }) {
	const counts = useView((view) => view.counts)
		.all()
		.filter(({ archived }) => !archived)
		.sort(openFirst);

	const [choosing, setChoosing] = useState(false);
	useLiveTopics("counts");
	const open = ({ count }) => navigation.navigate("Count", { id: count.id });

	async function countHere(location, view) {
		const { id } = await countAt(view, location.id);
		navigation.navigate("Shelf", { id, locationId: location.id });
	}
	return (
		<Screen
			list
			icon="clipboard-outline"
			title="Inventory"
			scan={{
				prompt: "Scan a count or a location",
				on: { count: open, location: ({ location }, view) => countHere(location, view) },
			}}
			footer={
				<Button title="Count now" icon="location-outline" onPress={() => setChoosing(true)} />
			}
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
						hint="Scan a location to count it now."
					/>
				}
			/>
			{choosing && (
				<LocationChooser
					title="Count now"
					onChoose={countHere}
					onClose={() => setChoosing(false)}
				/>
			)}
		</Screen>
	);
}
