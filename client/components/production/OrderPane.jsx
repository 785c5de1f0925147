// All the sections of one order.
import { memo, useDeferredValue, useState } from "react";
import { StyleSheet } from "react-native";
import { isFinished, isUnderWay } from "../../../rules/production/order";
import { COLUMN_WIDTH, SPACE } from "../../constants/theme";
import { useHasRole, useView } from "../../hooks/queue/useWork";
import { printPage } from "../../services/device/paper";
import { batchRecordPage } from "../../services/printing/batchRecord";
import { placeOutput, stepOrder } from "../../hooks/production/orderSteps";
import { reject } from "../../src/stores/noticeStore";
import { useWorkStore } from "../../src/stores/workStore";
import { AfterPaint, Button, Card, Scroll, Section, Txt } from "../ui";
import { ComponentsSection, WeightSection } from "../weighing";
import OrderSummary from "./OrderSummary";
import OutputLocationRow from "./OutputLocationRow";
import QuantitySection from "./QuantitySection";
import ReasonDialog from "./ReasonDialog";
import Timeline from "./Timeline";

/** The characters that a phone's header shows in the largest text. */
const FITS_HEADER = { number: 16, name: 26 };

const printRecord = (order) =>
	printPage(batchRecordPage(useWorkStore.getState(), order)).catch((error) =>
		reject("Not printed", error.message),
	);

function CancelButton({ order }) {
	const [asking, setAsking] = useState(false);
	const why = !useHasRole("supervisor") && "Only a supervisor can";
	return (
		<>
			<Button
				title="Cancel order"
				icon="close-circle-outline"
				tone="rose"
				why={why}
				onPress={() => setAsking(true)}
			/>
			{asking && (
				<ReasonDialog
					step="cancel"
					title={`Cancel ${order.number}?`}
					subtitle="This is final. What it consumed stays consumed."
					onTake={(reason) => stepOrder(order, "cancel", { reason })}
					onClose={() => setAsking(false)}
				/>
			)}
		</>
	);
}

const Sections = memo(function Sections({ order, titled, controls }) {
	const product = useView((view) => view.products.get(order.productId));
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
			<OrderSummary order={order} product={product} />
			<ComponentsSection order={order} controls={controls} />
			<AfterPaint>
				<WeightSection order={order} product={product} onWeigh={controls.weighOutput} />
				<QuantitySection order={order} product={product} />
				<Section title="Output location">
					<Card flush>
						<OutputLocationRow
							order={order}
							onChoose={isUnderWay(order) ? (location) => placeOutput(order, location) : undefined}
						/>
					</Card>
				</Section>
				<Timeline order={order} />
				<Button
					title="Print batch record"
					icon="print-outline"
					onPress={() => printRecord(order)}
				/>
				{!isFinished(order) && <CancelButton order={order} />}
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
