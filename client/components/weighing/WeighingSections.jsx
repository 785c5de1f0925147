// The Components and Weight sections of an order, with their dialogs.
import { usedQty } from "../../../rules/production/components";
import { placeOf } from "../../../rules/stock";
import { amountText } from "../../../rules/wording";
import { useView } from "../../hooks/useWork";
import { perform } from "../../src/stores/workStore";
import { QuantityDialog } from "../layout";
import { Card, Row, Section } from "../ui";

export default function WeighingSections({ order, weighing: { line, close } }) {
	const products = useView((view) => view.products);
	const deduct = (amount) =>
		perform("deduct", { orderId: order.id, ...placeOf(line), ...amount, seenQty: line.qtyBase });
	return (
		<Section title="Components">
			<Card flush>
				{order.components.map(({ productId, qtyBase }) => (
					<Row
						key={productId}
						title={products.get(productId).name}
						value={`${usedQty(order, productId)} of ${amountText(products.get(productId), qtyBase)}`}
					/>
				))}
			</Card>
			{line && (
				<QuantityDialog
					title="Deduct"
					product={products.get(line.productId)}
					onConfirm={deduct}
					onClose={close}
				/>
			)}
		</Section>
	);
}
