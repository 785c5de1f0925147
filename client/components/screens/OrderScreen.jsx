// One production order.
import { useState } from "react";
import { stepRefusal } from "../../../rules/production/lifecycle";
import { amountText } from "../../../rules/wording";
import { ORDER_STATES } from "../../constants/orderStates";
import { useProductionScans } from "../../hooks/useProductionScans";
import { useWeighing } from "../../hooks/useWeighing";
import { useLiveTopics, useView } from "../../hooks/useWork";
import { attempt } from "../../src/stores/attempt";
import { perform } from "../../src/stores/workStore";
import { LocationChooser, QuantityDialog, Screen } from "../layout";
import { Button, Card, Empty, Pill, Row, Section, Stack } from "../ui";
import { WeighingSections } from "../weighing";

const STEPS = { accept: "Accept", start: "Start", pause: "Pause", complete: "Complete" };

function Order({ order }) {
	const view = useView();
	const [asking, setAsking] = useState(null);
	const weighing = useWeighing(order);
	useLiveTopics(`workCenter:${order.workCenterId}`);
	const product = view.products.get(order.productId);
	const output = (body) => perform("output", { orderId: order.id, ...body });
	const steps = Object.entries(STEPS).map(([step, title]) => (
		<Button
			key={step}
			grow
			title={title}
			why={stepRefusal(order, step)?.message}
			onPress={() => attempt(() => perform("step", { orderId: order.id, step }))}
		/>
	));
	return (
		<Screen
			title={order.number}
			subtitle={product.name}
			footer={<Stack row>{steps}</Stack>}
			scan={{ prompt: weighing.prompt, on: { ...weighing.on, ...useProductionScans() } }}
		>
			<Pill tone={ORDER_STATES[order.status].tone} text={ORDER_STATES[order.status].label} />
			<WeighingSections order={order} weighing={weighing} />
			<Section title="Quantity">
				<Card flush>
					<Row
						title="Produced"
						value={amountText(product, order.producedQty)}
						onPress={() => setAsking("quantity")}
					/>
					<Row
						title="Output location"
						value={view.locations.get(order.outputLocationId)?.code}
						onPress={() => setAsking("location")}
					/>
				</Card>
			</Section>
			{asking === "quantity" && (
				<QuantityDialog
					title="Produced"
					product={product}
					onConfirm={({ qty, unitCode }) => output({ producedQty: qty, unitCode })}
					onClose={() => setAsking(null)}
				/>
			)}
			{asking === "location" && (
				<LocationChooser
					onChoose={({ id }) => output({ outputLocationId: id })}
					onClose={() => setAsking(null)}
				/>
			)}
		</Screen>
	);
}

export default function OrderScreen({ route }) {
	const order = useView((view) => view.orders.get(route.params.id));
	if (order) return <Order key={order.id} order={order} />;
	return (
		<Screen title="Order">
			<Empty icon="help-circle-outline" title="Order not at this work center" />
		</Screen>
	);
}
