// The small parts that say how an order stands, on a card and on its screen.
import { isFinished } from "../../../rules/production/order";
import { amountText } from "../../../rules/wording";
import { ORDER_STATES } from "../../constants/orderStates";
import { useToday } from "../../hooks/useWork";
import { dueText } from "../../services/times";
import { Icon, Meter, Pill, Stack, Txt } from "../ui";

const SHRINK = { flexShrink: 1 };

export const progressText = (order, product) =>
	`${order.producedQty} of ${amountText(product, order.plannedQty)}`;

export function StatePill({ order: { status } }) {
	return <Pill tone={ORDER_STATES[status].tone} text={ORDER_STATES[status].label} />;
}

export function ProducedMeter({ order }) {
	return (
		<Meter
			label="Produced"
			value={order.producedQty}
			of={order.plannedQty}
			tone={ORDER_STATES[order.status].tone}
		/>
	);
}

export function Fact({ icon, text, tone = "soft" }) {
	return (
		Boolean(text) && (
			<Stack row gap="xs" style={SHRINK}>
				<Icon name={icon} size={15} tone={tone} />
				<Txt size="small" tone={tone} lines={1} style={SHRINK}>
					{text}
				</Txt>
			</Stack>
		)
	);
}

export function DueFact({ order }) {
	const today = useToday();
	if (!order.dueDate || isFinished(order)) return null;
	return (
		<Fact
			icon="calendar-outline"
			text={dueText(order.dueDate, today)}
			tone={order.dueDate < today ? "rose" : "soft"}
		/>
	);
}
