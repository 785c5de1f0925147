// Weighs produced items, one vessel after another.
import { output } from "../../../rules/actions/output";
import { kgPerUnit } from "../../../rules/weights";
import { kgText } from "../../../rules/wording";
import { useView } from "../../hooks/queue/useWork";
import { perform } from "../../src/stores/workStore";
import { Txt } from "../ui";
import AmountDialog from "./AmountDialog";

/** Producing more than planned is legal, so only a weight that looks like the wrong unit asks. */
const ASKS_WHEN = ["implausible"];
const TOLERANCE_PCT = 2;

export default function WeighOutputDialog({ order, weighing: { scale, on, close } }) {
	const product = useView((view) => view.products.get(order.productId));
	const adds = kgPerUnit(product) !== null;

	async function record(weight) {
		await perform(output, { id: order.id }, weight, scale.clear);
		return `Weighed ${kgText(scale.weighing.weightKg)} of output`;
	}

	return (
		<AmountDialog
			title={`Output: ${product.name}`}
			product={product}
			target={adds ? { qtyBase: order.plannedQty, tolerancePct: TOLERANCE_PCT } : null}
			booked={order.producedQty}
			by="scaleOnly"
			asksWhen={ASKS_WHEN}
			scale={scale}
			on={on}
			onBook={record}
			onClose={close}
		>
			{!adds && (
				<Txt tone="soft">
					This product has no unit weight. The weight counts for the yield, and the produced
					quantity stays.
				</Txt>
			)}
		</AmountDialog>
	);
}
