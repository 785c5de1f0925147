// A work center's orders and the open one: side by side on a tablet, one at a time on a phone.
import { StyleSheet } from "react-native";
import { useIsTablet } from "../../hooks/ui/useLook";
import { useOrder } from "../../hooks/production/useOrder";
import { useOrderList } from "../../hooks/production/useOrderList";
import { useOrderScans } from "../../hooks/production/useOrderScans";
import { useOrderSelection } from "../../hooks/production/useOrderSelection";
import { useOrderTask } from "../../hooks/production/useOrderTask";
import { useWeighing } from "../../hooks/weighing/useWeighing";
import { useLiveTopics, useMe, useView } from "../../hooks/queue/useWork";
import { Screen, SkippedDialog } from "../layout";
import {
	BulkBar,
	OrderCards,
	OrderFilterBar,
	OrderPane,
	OrderTask,
	StepButtons,
} from "../production";
import { Button, Empty, IconButton, Skeletons, Stack } from "../ui";
import { WeighingTask } from "../weighing";

function selectingHeader(list, selection) {
	const hasAll = list.rows.length > 0 && list.rows.every(({ id }) => selection.ids.has(id));
	const selectAll = () =>
		selection.mark(
			list.rows.map(({ id }) => id),
			true,
		);
	return {
		title: `${selection.orders.length} selected`,
		onBack: selection.end,
		actions: (
			<Button
				title={hasAll ? "None" : "All shown"}
				onPress={hasAll ? selection.begin : selectAll}
			/>
		),
	};
}

function NoOrder({ id, error }) {
	if (!id)
		return (
			<Empty
				icon="qr-code-outline"
				title="No order is open"
				hint="Tap one, or scan its Kanban card."
			/>
		);
	return error ? <Empty icon="help-circle-outline" title={error.message} /> : <Skeletons />;
}

export default function OrdersScreen({ navigation, route }) {
	const id = route.params?.id;
	const { order, error } = useOrder(id);
	const workCenterId = useMe()?.workCenterId;
	const workCenter = useView((view) => view.workCenters.get(workCenterId));
	const product = useView((view) => view.products.get(order?.productId));
	const isSplit = useIsTablet() && (!order || order.workCenterId === workCenterId);
	const showsList = isSplit || !id;
	const showsOrder = isSplit || Boolean(id);

	const list = useOrderList(showsList ? workCenterId : null);
	const selection = useOrderSelection(list.settle);
	const weighing = useWeighing(order);
	const tasks = useOrderTask(order);
	const scan = useOrderScans({ order, selection, weighing, tasks });
	useLiveTopics(`workCenter:${order?.workCenterId ?? workCenterId}`);

	function toList() {
		list.settle();
		navigation.popTo("Orders", { id: undefined });
	}

	// An order that was opened from the board or from Admin leads back there.
	const cameFrom = navigation.getState().routes.at(-2)?.name;
	const isFromList = !cameFrom || cameFrom === "Orders" || (cameFrom === "Hub" && workCenter);
	const isVisit = route.name === "Order" && !isFromList;
	const leave = isVisit
		? { title: cameFrom === "Board" ? "Back to the board" : "Done", onPress: navigation.goBack }
		: { title: "Back to orders", onPress: toList };

	const listHeader = {
		title: workCenter?.name ?? "Orders",
		actions: (
			<>
				{isSplit && (
					<IconButton
						icon="albums-outline"
						label="Kanban board"
						onPress={() => navigation.navigate("Board", { workCenterId })}
					/>
				)}
				<IconButton icon="checkbox-outline" label="Select orders" onPress={selection.begin} />
			</>
		),
	};
	const orderHeader = {
		title: order?.number ?? "Order",
		subtitle: product?.name,
		onBack: route.name === "Orders" ? toList : undefined,
	};
	const header = selection.isOn
		? selectingHeader(list, selection)
		: showsList
			? listHeader
			: orderHeader;
	const footer = selection.isOn ? (
		<BulkBar selection={selection} shown={list.rows} />
	) : (
		product && (
			<StepButtons key={id} {...{ order, leave }} controls={weighing.controls} open={tasks.open} />
		)
	);

	return (
		<Screen list icon="construct-outline" {...header} scan={scan} footer={footer}>
			<Stack row grow gap="none" align="stretch">
				{showsList && (
					<Stack gap="none" style={isSplit ? styles.beside : styles.whole}>
						<OrderFilterBar
							list={list}
							onChangeWorkCenter={() => navigation.navigate("WorkCenters")}
						/>
						<OrderCards list={list} selection={selection} openId={id} />
					</Stack>
				)}
				{showsOrder && product && (
					<OrderPane
						key={id}
						order={order}
						titled={isSplit}
						covered={Boolean(weighing.task ?? tasks.task)}
						open={tasks.open}
						controls={weighing.controls}
					/>
				)}
				{showsOrder && !product && (
					<Stack grow style={styles.centered}>
						<NoOrder id={id} error={error} />
					</Stack>
				)}
			</Stack>
			<WeighingTask order={order} weighing={weighing} />
			<OrderTask {...{ order, product, tasks }} />
			{selection.report && <SkippedDialog {...selection.report} onClose={selection.closeReport} />}
		</Screen>
	);
}

const styles = StyleSheet.create({
	whole: { flex: 1, minWidth: 0 },
	beside: { width: 400 },
	centered: { justifyContent: "center" },
});
