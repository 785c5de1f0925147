// One quiet row: the steps that do not apply, and those that do but are not next.
import { StyleSheet } from "react-native";
import { stepRefusal } from "../../../rules/production/lifecycle";
import { isUnderWay } from "../../../rules/production/order";
import { STEP_ICONS, STEP_LABELS } from "../../constants/orderStates";
import { SPACE, TOUCH } from "../../constants/theme";
import { useView } from "../../hooks/queue/useWork";
import { nextWork, outputTaskFor } from "../../services/production/nextWork";
import { Button, Stack, Touchable, Txt } from "../ui";

function ClosedStep({ step, why }) {
	return (
		<Touchable disabled label={STEP_LABELS[step]} accessibilityHint={why} style={styles.closed}>
			<Txt size="small" tone="soft">
				{STEP_LABELS[step]}
			</Txt>
		</Touchable>
	);
}

export default function OtherSteps({ order, product, batch, open, children }) {
	const products = useView((view) => view.products);
	const next = order.status === "running" && nextWork(products, order, batch).kind;
	const offers = (kind) => isUnderWay(order) && next !== kind;
	return (
		<Stack row wrap gap="xs">
			{Object.keys(STEP_ICONS).map((step) => {
				const why = stepRefusal(order, step)?.message;
				return why && <ClosedStep key={step} step={step} why={why} />;
			})}
			<Stack grow />
			{children}
			{offers("output") && (
				<Button
					title="Output"
					onPress={() => open(outputTaskFor(order, product))}
					style={styles.open}
				/>
			)}
			{offers("complete") && (
				<Button title="Complete" onPress={() => open("complete")} style={styles.open} />
			)}
		</Stack>
	);
}

const styles = StyleSheet.create({
	closed: { minWidth: TOUCH.least, minHeight: TOUCH.least, justifyContent: "center" },
	open: { paddingHorizontal: SPACE.sm },
});
