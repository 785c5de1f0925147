// One container: what it holds, and adding, removing and moving.
import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { SPACE } from "../../constants/theme";
import { useContainerActions } from "../../hooks/useContainerActions";
import { usePersonalPref } from "../../hooks/usePersonalPref";
import { linesAt } from "../../services/workingSet/stock";
import { attempt } from "../../src/stores/attempt";
import { Screen } from "../layout";
import { Button, Chips, Empty, List, Row, Stack } from "../ui";
import ContainerQuestion from "./ContainerQuestion";
import { nestedEntries, productEntries, whereabouts } from "./contentRows";

const VIEWS = [
	{ value: false, label: "All lines" },
	{ value: true, label: "Group by product" },
];
const VIEWS_MARGIN = { padding: SPACE.md };

export default function ContainerWork({ view, container, onOpen }) {
	const navigation = useNavigation();
	const [grouped, setGrouped] = usePersonalPref("groupByProduct", false);
	const actions = useContainerActions(container);
	const entries = useMemo(
		() =>
			grouped
				? productEntries(view, linesAt(view, { containerId: container.id }))
				: nestedEntries(view, container),
		[view, container, grouped],
	);
	const holdsStock = entries.some(({ product }) => product);

	const start = (type) => attempt((fresh) => actions.askProduct(type, fresh));
	const press = (entry) =>
		entry.product
			? attempt((fresh) => actions.askQuantity("remove", fresh, entry))
			: onOpen(entry.key);
	const on = {
		product: (match, fresh) => actions.askQuantity("add", fresh, match),
		container: (match) => navigation.setParams({ id: match.container.id }),
	};
	const views = (
		<Stack style={VIEWS_MARGIN}>
			<Chips label="View" options={VIEWS} value={grouped} onChange={setGrouped} />
		</Stack>
	);
	const footer = (
		<Stack row align="stretch">
			<Button grow title="Move" onPress={actions.askDestination} />
			<Button grow title="Remove" why={!holdsStock && "No stock"} onPress={() => start("remove")} />
			<Button grow main title="Add" onPress={() => start("add")} />
		</Stack>
	);
	return (
		<Screen
			list
			icon="cube-outline"
			title={container.code}
			subtitle={whereabouts(view, container)}
			scan={{ prompt: "Scan a product to add", on }}
			footer={footer}
		>
			<List
				rows
				data={entries}
				ListHeaderComponent={holdsStock || grouped ? views : null}
				ListEmptyComponent={
					<Empty
						icon="cube-outline"
						title="Container is empty"
						hint="Scan a product, or tap Add."
					/>
				}
				renderItem={({ item }) => <Row {...item.row} onPress={() => press(item)} />}
			/>
			{actions.question && (
				<ContainerQuestion view={view} container={container} actions={actions} />
			)}
		</Screen>
	);
}
