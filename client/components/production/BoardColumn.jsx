// One state's column of the Kanban board. An open order's card has the code that operators scan.
import { memo } from "react";
import { StyleSheet } from "react-native";
import { isFinished } from "../../../rules/production/order";
import { dotted } from "../../../rules/wording";
import { ORDER_STATES } from "../../constants/orderStates";
import { RADIUS, SPACE, TOUCH } from "../../constants/theme";
import { useView } from "../../hooks/queue/useWork";
import { Card, Icon, List, Pill, QrCode, Stack, Touchable, Txt } from "../ui";
import MaterialFact from "./MaterialFact";
import { DueFact, Fact, progressText } from "./OrderFacts";

/** Three pixels a module, which is 0.8 mm on a monitor. */
const QR_SIZE = 87;

const KanbanCard = memo(function KanbanCard({ order, onOpen, onPrint }) {
	const product = useView((view) => view.products.get(order.productId));
	const operator = useView((view) => view.people.get(order.operatorId)?.name);
	const workCenter = useView((view) => view.workCenters.get(order.workCenterId)?.code);
	return (
		<Card flush tone={ORDER_STATES[order.status].tone} style={styles.card}>
			<Touchable
				label={`Open ${order.number}`}
				onPress={() => onOpen(order.id)}
				style={styles.facts}
			>
				<Stack row gap="xs">
					<Txt bold size="small" lines={1} style={styles.number}>
						{order.number}
					</Txt>
					<Txt size="small" tone="soft" lines={1} style={styles.who}>
						{dotted(workCenter, operator)}
					</Txt>
				</Stack>
				<Txt size="small" lines={1}>
					{product.name}
				</Txt>
				<Txt bold size="small" tone="amber" lines={1}>
					{progressText(order, product)}
				</Txt>
				{order.pauseReason ? (
					<Fact icon="pause-outline" tone="violet" text={order.pauseReason} />
				) : (
					<DueFact order={order} />
				)}
				<MaterialFact order={order} />
			</Touchable>
			{!isFinished(order) && (
				<Touchable label={`Print ${order.number}`} onPress={() => onPrint([order])}>
					<QrCode code={order.kanbanCode} size={QR_SIZE} margin={SPACE.xs + 2} />
				</Touchable>
			)}
		</Card>
	);
});

export default function BoardColumn({ status, orders, onOpen, onPrint }) {
	const { label, tone, icon } = ORDER_STATES[status];
	return (
		<Stack
			role="region"
			aria-label={label}
			gap="xs"
			style={isFinished({ status }) ? styles.narrow : styles.column}
		>
			<Stack row>
				<Icon name={icon} tone={tone} />
				<Txt bold>{label}</Txt>
				<Pill plain tone={tone} text={String(orders.length)} />
			</Stack>
			<List
				data={orders}
				initialNumToRender={6}
				windowSize={3}
				contentContainerStyle={styles.cards}
				renderItem={({ item }) => <KanbanCard order={item} onOpen={onOpen} onPrint={onPrint} />}
			/>
		</Stack>
	);
}

const styles = StyleSheet.create({
	column: { flexGrow: 1, width: 264 },
	narrow: { flexGrow: 1, width: 180 },
	cards: { padding: 0, gap: SPACE.xs },
	// A rounder corner would cut into the white that a scanner needs around the code.
	card: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS.sm },
	number: { flexShrink: 1 },
	who: { flex: 1 },
	facts: {
		flex: 1,
		minWidth: 0,
		minHeight: TOUCH.least,
		paddingVertical: SPACE.xs,
		paddingLeft: SPACE.md,
		paddingRight: SPACE.xs,
	},
});
