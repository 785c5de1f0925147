// One container: what it holds, and adding, removing and moving.
import { useNavigation } from "@react-navigation/native";
import { useContainerActions } from "../../hooks/containers/useContainerActions";
import { linesAt } from "../../../rules/facts/stock";
import { attempt } from "../../hooks/queue/attempt";
import { Screen } from "../layout";
import { Button, Stack } from "../ui";
import ContainerQuestion from "./ContainerQuestion";
import ContentList from "./ContentList";
import { whereabouts } from "./contentRows";

export default function ContainerWork({ view, container, onOpen }) {
	const navigation = useNavigation();
	const actions = useContainerActions(container);
	const empty = linesAt(view, { containerId: container.id }).length === 0;
	const start = (type) => attempt((fresh) => actions.askProduct(type, fresh));
	const on = {
		product: (match, fresh) => actions.askQuantity("add", fresh, match),
		container: (match) => navigation.setParams({ id: match.container.id }),
	};
	const footer = (
		<Stack row align="stretch">
			<Button grow title="Move" onPress={actions.askDestination} />
			<Button grow title="Remove" why={empty && "No stock"} onPress={() => start("remove")} />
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
			<ContentList view={view} container={container} onRemove={actions.removeRow} onOpen={onOpen} />
			{actions.question && (
				<ContainerQuestion view={view} container={container} actions={actions} />
			)}
		</Screen>
	);
}
