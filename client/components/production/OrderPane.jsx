// All the sections of one order.
import { memo, useDeferredValue } from "react";
import { StyleSheet } from "react-native";
import { isFinished, isUnderWay } from "../../../rules/production/order";
import { usualLocationId } from "../../../rules/production/storing";
import { COLUMN_WIDTH, SPACE } from "../../constants/theme";
import { useHasRole, useView } from "../../hooks/queue/useWork";
import { printPage } from "../../services/device/paper";
import { batchRecordPage } from "../../services/printing/batchRecord";
import { placeOutput } from "../../hooks/production/orderSteps";
import { reject } from "../../src/stores/noticeStore";
import { useWorkStore } from "../../src/stores/workStore";
import { AfterPaint, Button, Card, Scroll, Section, Txt } from "../ui";
import { ComponentsSection, WeightSection } from "../weighing";
import { Instructions, LatestNotes } from "./OrderNotes";
import OrderSummary from "./OrderSummary";
import OutputLocationRow from "./OutputLocationRow";
import QuantitySection from "./QuantitySection";
import Timeline from "./Timeline";

/** The characters that a phone's header shows in the largest text. */
const FITS_HEADER = { number: 16, name: 26 };

const printRecord = (order) =>
	printPage(batchRecordPage(useWorkStore.getState(), order)).catch((error) =>
		reject("Not printed", error.message),
	);

function OutputLocation({ order }) {
	const outputLocationId = useView((view) => usualLocationId(view, order));
	return (
		<Section title="Output location">
			<Card flush>
				<OutputLocationRow
					place={{ outputLocationId }}
					onChoose={isUnderWay(order) ? (location) => placeOutput(order, location) : undefined}
				/>
			</Card>
		</Section>
	);
}

const Sections = memo(function Sections({ order, titled, controls, open }) {
	const product = useView((view) => view.products.get(order.productId));
	const isSupervisor = useHasRole("supervisor");
	const hasBegun = isUnderWay(order) || isFinished(order);
	const mayBeCut =
		order.number.length > FITS_HEADER.number || product.name.length > FITS_HEADER.name;
	return (
		<Scroll style={styles.pane} contentContainerStyle={styles.column}>
			{(titled || mayBeCut) && (
				<Txt
					role="heading"
					bold
					size={titled ? "title" : "body"}
				>{`${order.number} · ${product.name}`}</Txt>
			)}
			<LatestNotes order={order} />
			<OrderSummary {...{ order, product, open }} batch={controls.batch} />
			{!hasBegun && <Instructions product={product} />}
			<ComponentsSection order={order} controls={controls} />
			<AfterPaint>
				<QuantitySection {...{ order, product, open }} />
				<WeightSection order={order} onWeigh={controls.weighOutput} />
				<OutputLocation order={order} />
				{hasBegun && <Instructions product={product} />}
				<Button title="Leave a note" icon="chatbox-outline" onPress={() => open("note")} />
				<Timeline order={order} />
				<Button
					title="Print batch record"
					icon="print-outline"
					onPress={() => printRecord(order)}
				/>
				{!isFinished(order) && (
					<Button
						title="Cancel order"
						icon="close-circle-outline"
						tone="rose"
						why={!isSupervisor && "Only a supervisor can"}
						onPress={() => open("cancel")}
					/>
				)}
			</AfterPaint>
		</Scroll>
	);
});

/**
 * `titled` adds the number, where the header does not show it. While `covered` by a dialog, the
 * pane shows a change after the dialog has.
 */
export default function OrderPane({ order, covered, ...rest }) {
	const earlier = useDeferredValue(order);
	return <Sections order={covered ? earlier : order} {...rest} />;
}

const styles = StyleSheet.create({
	pane: { flex: 1 },
	column: {
		width: "100%",
		maxWidth: COLUMN_WIDTH,
		alignSelf: "center",
		padding: SPACE.md,
		gap: SPACE.lg,
	},
});
