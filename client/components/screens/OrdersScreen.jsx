// The orders of the active work center.
import { FlatList } from "react-native";
import { ORDER_STATES } from "../../constants/orderStates";
import { useProductionScans } from "../../hooks/useProductionScans";
import { useLiveTopics, useMe, useView } from "../../hooks/useWork";
import { Screen } from "../layout";
import { Empty, IconButton, Pill, Row } from "../ui";

export default function OrdersScreen({ navigation }) {
	const view = useView();
	const workCenterId = useMe()?.workCenterId;
	useLiveTopics(`workCenter:${workCenterId}`);
	const orders = view.orders
		.by("workCenter", workCenterId)
		.sort((a, b) => (a.number < b.number ? -1 : 1));
	return (
		<Screen
			list
			title={view.workCenters.get(workCenterId)?.name ?? "Orders"}
			actions={
				<IconButton
					icon="swap-horizontal"
					label="Change work center"
					onPress={() => navigation.navigate("WorkCenters")}
				/>
			}
			scan={{ prompt: "Scan a Kanban card", on: useProductionScans() }}
		>
			<FlatList
				data={orders}
				ListEmptyComponent={
					<Empty icon="file-tray-outline" title="No orders at this work center" />
				}
				renderItem={({ item }) => (
					<Row
						title={item.number}
						detail={view.products.get(item.productId).name}
						onPress={() => navigation.navigate("Order", { id: item.id })}
					>
						<Pill tone={ORDER_STATES[item.status].tone} text={ORDER_STATES[item.status].label} />
					</Row>
				)}
			/>
		</Screen>
	);
}
