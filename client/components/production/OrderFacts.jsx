// The small parts that say how an order stands, on a card and on its screen.
import { isFinished } from "../../../rules/production/order";
import { partText } from "../../../rules/wording";
import { ORDER_STATES } from "../../constants/orderStates";
import { useToday } from "../../hooks/queue/useWork";
import { dueText } from "../../services/ui/times";
import { Icon, Meter, Pill, Stack, Txt } from "../ui";

const GROW = { flex: 1 };
const SHRINK = { flexShrink: 1 };
const FIXED = { flexShrink: 0 };
const TAIL_LENGTH = 5;

export const progressText = (order, product) =>
	partText(product, order.producedQty, order.plannedQty);

/** On one line. A long number is cut in the middle, since orders differ at the end. */
export function OrderNumber({ order: { number } }) {
	if (number.length <= 2 * TAIL_LENGTH)
		return (
			<Txt bold size="strong" lines={1} style={GROW}>
				{number}
			</Txt>
		);
	return (
		<Stack row grow gap="none">
			<Txt bold size="strong" lines={1} style={SHRINK}>
				{number.slice(0, -TAIL_LENGTH)}
			</Txt>
			<Txt bold size="strong" style={FIXED}>
				{number.slice(-TAIL_LENGTH)}
			</Txt>
		</Stack>
	);
}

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
