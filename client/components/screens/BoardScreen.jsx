// The Kanban board: the desktop page that operators scan their orders from.
import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { isFinished, OPEN_STATUSES } from "../../../rules/production/order";
import { amountText } from "../../../rules/wording";
import { SPACE } from "../../constants/theme";
import { useOpenOrder, useProductionScans } from "../../hooks/production/useProductionScans";
import { useLiveTopics, useView } from "../../hooks/queue/useWork";
import { sortOrders, workCentersInUse } from "../../services/production/orderList";
import { momentText } from "../../services/ui/times";
import { useWorkStore } from "../../src/stores/workStore";
import { LabelDialog, Screen } from "../layout";
import { BoardColumn } from "../production";
import { Banner, Chips, IconButton, Pill, Scroll, Stack } from "../ui";

const STATUSES = [...OPEN_STATUSES, "completed"];

function ConnectionLost() {
	const fetchedAt = useWorkStore(({ snapshot }) => snapshot?.fetchedAt);
	return (
		<Banner
			tone="bad"
			text="Connection lost"
			detail={fetchedAt && `This is the board as of ${momentText(fetchedAt)}.`}
		/>
	);
}

export default function BoardScreen({ navigation, route }) {
	const workCenterId = route.params?.workCenterId;
	const table = useView((view) => view.orders);
	const products = useView((view) => view.products);
	const workCenters = useView((view) => view.workCenters);
	const online = useWorkStore((work) => work.online);
	const live = useWorkStore((work) => work.live);
	const [printing, setPrinting] = useState(null);
	const open = useOpenOrder();
	const scan = { prompt: "Scan a Kanban card", on: useProductionScans() };
	useLiveTopics(workCenterId ? `workCenter:${workCenterId}` : "orders");

	const orders = useMemo(
		() =>
			sortOrders(
				(workCenterId ? table.by("workCenter", workCenterId) : table.all()).filter(
					({ archived }) => !archived,
				),
				products,
			),
		[table, products, workCenterId],
	);
	const filters = [
		{ value: undefined, label: "All work centers" },
		...workCentersInUse(workCenters).map(({ id, name }) => ({ value: id, label: name })),
	];
	function cardOf({ kanbanCode, number, productId, plannedQty }) {
		const product = products.get(productId);
		return {
			code: kanbanCode,
			title: number,
			detail: `${amountText(product, plannedQty)} ${product.name}`,
		};
	}

	const actions = (
		<>
			{online && <Pill tone={live ? "emerald" : "amber"} text={live ? "Live" : "Delayed"} />}
			<IconButton
				icon="print-outline"
				label="Print cards"
				onPress={() => setPrinting(orders.filter((order) => !isFinished(order)))}
			/>
		</>
	);
	return (
		<Screen list icon="albums-outline" title="Kanban board" actions={actions} scan={scan}>
			<Stack style={styles.top}>
				{!online && <ConnectionLost />}
				<Chips
					tabs
					label="Work center"
					options={filters}
					value={workCenterId}
					onChange={(id) => navigation.setParams({ workCenterId: id })}
				/>
			</Stack>
			<Scroll horizontal contentContainerStyle={styles.columns}>
				{STATUSES.map((status) => (
					<BoardColumn
						key={status}
						status={status}
						orders={orders.filter((order) => order.status === status)}
						onOpen={open}
						onPrint={setPrinting}
					/>
				))}
			</Scroll>
			{printing && <LabelDialog labels={printing.map(cardOf)} onClose={() => setPrinting(null)} />}
		</Screen>
	);
}

const styles = StyleSheet.create({
	top: { padding: SPACE.md },
	columns: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.md },
});
