// One order in the list, with the columns that its user chose.
import { memo } from "react";
import { ORDER_STATES } from "../../constants/orderStates";
import { SPACE } from "../../constants/theme";
import { Card, Icon, Stack, Txt } from "../ui";
import MaterialFact from "./MaterialFact";
import { DueFact, Fact, OrderNumber, ProducedMeter, progressText, StatePill } from "./OrderFacts";

const GROW = { flex: 1 };
const PILL_PADDING = 8;
const METER_HEIGHT = 6;

const hasAny = (columns, ...names) => names.some((name) => columns.includes(name));

/** All cards are as high, so the list can place thousands without measuring one. */
export function orderCardHeight(columns, lineHeightOf) {
	const lines = [
		lineHeightOf("small") + PILL_PADDING,
		hasAny(columns, "product", "quantity") && lineHeightOf("body"),
		hasAny(columns, "dueDate", "operator") && lineHeightOf("small"),
		hasAny(columns, "material") && lineHeightOf("small"),
		hasAny(columns, "progress") && METER_HEIGHT,
	].filter(Boolean);
	return lines.reduce((sum, height) => sum + height + SPACE.xs, 2 * SPACE.md);
}

/** `checked` is undefined unless orders are being selected. */
function OrderCard({ order, product, operator, columns, height, checked, isOpen, onOpen, onMark }) {
	const selecting = checked !== undefined;
	const shows = (...names) => hasAny(columns, ...names);
	const toggle = () => onMark([order.id], !checked);
	const state = ORDER_STATES[order.status];
	return (
		<Card
			flush
			tone={state.tone}
			selected={checked}
			current={isOpen && !selecting}
			label={`${order.number}, ${product.name}, ${state.label}`}
			{...(selecting && { role: "checkbox", "aria-checked": checked })}
			onPress={selecting ? toggle : () => onOpen(order.id)}
			onLongPress={toggle}
			style={{
				height,
				flexDirection: "row",
				alignItems: "center",
				gap: SPACE.md,
				paddingHorizontal: SPACE.md,
			}}
		>
			{selecting && (
				<Icon
					name={checked ? "checkmark-circle" : "ellipse-outline"}
					size={28}
					tone={checked ? "emerald" : "soft"}
				/>
			)}
			<Stack grow gap="xs">
				<Stack row>
					<OrderNumber order={order} />
					<StatePill order={order} />
				</Stack>
				{shows("product", "quantity") && (
					<Stack row>
						{shows("product") && (
							<Txt lines={1} style={GROW}>
								{product.name}
							</Txt>
						)}
						{shows("quantity") && (
							<Txt bold tone="amber" lines={1}>
								{progressText(order, product)}
							</Txt>
						)}
					</Stack>
				)}
				{shows("dueDate", "operator") && (
					<Stack row gap="md">
						{shows("dueDate") && <DueFact order={order} />}
						{shows("operator") && <Fact icon="person-outline" text={operator} />}
					</Stack>
				)}
				{shows("material") && <MaterialFact order={order} />}
				{shows("progress") && <ProducedMeter order={order} />}
			</Stack>
		</Card>
	);
}

export default memo(OrderCard);
