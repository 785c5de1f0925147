// One state's column of the Kanban board, each card with the code that operators scan.
import { memo } from "react";
import { StyleSheet } from "react-native";
import { ORDER_STATES } from "../../constants/orderStates";
import { SPACE } from "../../constants/theme";
import { useView } from "../../hooks/queue/useWork";
import { Card, Icon, IconButton, List, Pill, QrCode, Stack, Touchable, Txt } from "../ui";
import { DueFact, Fact, ProducedMeter, progressText } from "./OrderFacts";

/** Four pixels a module, which a handheld reads from a monitor. */
const QR_SIZE = 116;

const KanbanCard = memo(function KanbanCard({ order, onOpen, onPrint }) {
	const product = useView((view) => view.products.get(order.productId));
	const operator = useView((view) => view.people.get(order.operatorId)?.name);
	const workCenter = useView((view) => view.workCenters.get(order.workCenterId)?.name);
	return (
		<Card tone={ORDER_STATES[order.status].tone} style={styles.card}>
			<Stack row gap="none">
				<Touchable
					label={`Open ${order.number}`}
					onPress={() => onOpen(order.id)}
					style={styles.title}
				>
					<Txt bold>{order.number}</Txt>
					<Txt size="small" lines={2}>
						{product.name}
					</Txt>
				</Touchable>
				<IconButton
					icon="print-outline"
					tone="soft"
					label={`Print ${order.number}`}
					onPress={() => onPrint([order])}
				/>
			</Stack>
			<Stack align="center">
				<QrCode code={order.kanbanCode} size={QR_SIZE} />
			</Stack>
			<Txt bold size="small" tone="amber">
				{progressText(order, product)}
			</Txt>
			<ProducedMeter order={order} />
			<Stack gap="none">
				<Fact icon="pause-outline" tone="violet" text={order.pauseReason} />
				<Fact icon="construct-outline" text={workCenter} />
				<Fact icon="person-outline" text={operator} />
				<DueFact order={order} />
			</Stack>
		</Card>
	);
});

export default function BoardColumn({ status, orders, onOpen, onPrint }) {
	const { label, tone, icon } = ORDER_STATES[status];
	return (
		<Stack role="region" aria-label={label} style={styles.column}>
			<Stack row>
				<Icon name={icon} tone={tone} />
				<Txt bold>{label}</Txt>
				<Pill plain tone={tone} text={String(orders.length)} />
			</Stack>
			<List
				data={orders}
				initialNumToRender={3}
				windowSize={3}
				contentContainerStyle={styles.cards}
				renderItem={({ item }) => <KanbanCard order={item} onOpen={onOpen} onPrint={onPrint} />}
			/>
		</Stack>
	);
}

const styles = StyleSheet.create({
	column: { flexGrow: 1, width: 188 },
	cards: { padding: 0, gap: SPACE.sm },
	card: { padding: SPACE.md, paddingTop: SPACE.sm },
	title: { flex: 1, alignSelf: "stretch", justifyContent: "center" },
});
