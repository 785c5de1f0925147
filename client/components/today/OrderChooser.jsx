// A list of orders, each of which opens its record.
import { useNavigation } from "@react-navigation/native";
import { dotted } from "../../../rules/wording";
import { ORDER_STATES } from "../../constants/orderStates";
import { useView } from "../../hooks/queue/useWork";
import { Chooser } from "../layout";

/** `value(order)` stands at the end of an order's row, and `detail(order)` under its number. */
export default function OrderChooser({ orders, value, detail, ...chooser }) {
	const navigation = useNavigation();
	const products = useView((view) => view.products);
	const describe = (order) => ({
		title: order.number,
		detail: dotted(
			products.get(order.productId)?.name,
			ORDER_STATES[order.status].label,
			detail?.(order),
		),
		value: value(order),
	});
	return (
		<Chooser
			items={orders}
			describe={describe}
			onChoose={({ id }) => navigation.navigate("Record", { kind: "production-orders", id })}
			{...chooser}
		/>
	);
}
