// Weighs produced items, one vessel after another.
import { output } from "../../../rules/actions/output";
import { scaleDoubts, scaleNamed } from "../../../rules/production/guards";
import { standing } from "../../../rules/production/targets";
import { plus } from "../../../rules/quantities";
import { outcomeOf } from "../../../rules/refusal";
import { kgPerUnit, qtyFromWeight } from "../../../rules/weights";
import { kgText } from "../../../rules/wording";
import { useToday, useView } from "../../hooks/queue/useWork";
import { useOnce } from "../../hooks/ui/useOnce";
import { useAmount } from "../../hooks/weighing/useAmount";
import { useQuestion } from "../../hooks/weighing/useQuestion";
import { isFarFromPlan } from "../../services/production/nextWork";
import { doubtsAbout, targetDoubts } from "../../services/weighing/doubts";
import { perform } from "../../src/stores/workStore";
import { Txt } from "../ui";
import AmountDialog from "./AmountDialog";
import DoubtDialog from "./DoubtDialog";

const TOLERANCE_PCT = 2;

export default function WeighOutputDialog({ order, weighing: { scale, on, onRefused, close } }) {
	const view = useView();
	const today = useToday();
	const once = useOnce();
	const product = view.products.get(order.productId);
	const amount = useAmount({ product, scale, by: "scaleOnly" });
	const question = useQuestion(amount.body);
	const { weighing } = scale;
	const adds = kgPerUnit(product) !== null;
	const added = weighing && outcomeOf(() => qtyFromWeight(product, weighing.weightKg)).value;
	const target = { qtyBase: order.plannedQty, tolerancePct: TOLERANCE_PCT };
	const sum = plus(order.producedQty, added ?? 0);

	// Producing more than planned is legal, so only a total that is far from the plan asks.
	const farStanding = adds && isFarFromPlan(order, sum) && standing(target, sum);
	const used = scaleNamed(view, weighing?.scaleId);
	const doubts = [
		...targetDoubts(product, { target, used: sum, standing: farStanding }, true),
		...doubtsAbout(used, scaleDoubts(used, weighing ?? {}, { today })),
	];

	function record() {
		question.close();
		once(async () => {
			await perform(output, { id: order.id }, amount.body, scale.clear);
			return `Weighed ${kgText(weighing.weightKg, product)} of output`;
		});
	}

	return (
		<AmountDialog
			title={`Output: ${product.name}`}
			{...{ product, amount, scale }}
			scan={{ on, onRefused }}
			gauge={adds && { product, target, booked: order.producedQty, sum }}
			onConfirm={doubts.length > 0 ? () => question.ask() : record}
			onClose={close}
		>
			{!adds && (
				<Txt tone="soft">
					This product has no unit weight. The weight counts for the yield, and the produced
					quantity stays.
				</Txt>
			)}
			{question.open && doubts.length > 0 && (
				<DoubtDialog
					doubts={doubts}
					choices={[{ title: `Book ${kgText(weighing.weightKg, product)}`, onPress: record }]}
					decline="Weigh again"
					scan={{ on, onRefused, prompt: "Or scan the scale again" }}
					onClose={scale.clear}
				/>
			)}
		</AmountDialog>
	);
}
