// Deducts one component from the selected stock line.
import { deduct } from "../../../rules/actions/components";
import { usedQty } from "../../../rules/production/components";
import { remainingOf, standing } from "../../../rules/production/targets";
import { minus } from "../../../rules/quantities";
import { isExpiredOn, placeOf } from "../../../rules/stock/lines";
import { isKeptByWeight } from "../../../rules/weights";
import { amountText, dotted, trackingText } from "../../../rules/wording";
import { useToday, useView } from "../../hooks/queue/useWork";
import { availableAt } from "../../services/weighing/componentSources";
import { placeText } from "../../../rules/facts/stock";
import { attempt } from "../../hooks/queue/attempt";
import { perform } from "../../src/stores/workStore";
import { Banner, Button } from "../ui";
import AmountDialog from "./AmountDialog";

const ASKS_WHEN = ["over", "implausible"];

export default function DeductDialog({ order, weighing }) {
	const view = useView();
	const today = useToday();
	const { source } = weighing.task;
	const product = view.products.get(source.productId);
	const target = order.components.find(({ productId }) => productId === product.id);
	const booked = usedQty(order, product.id);
	const available = availableAt(view, source);
	const wanted = source.serial ? 1 : target ? remainingOf(target, booked) : 0;
	const stock = `${amountText(product, available)} in ${placeText(view, source)}`;

	async function confirm(amount, sum, fresh) {
		const seenQty = availableAt(fresh, source);
		const weighsOn = amount.qty == null && target && standing(target, sum) === "under";
		await perform(deduct, { id: order.id }, { ...placeOf(source), ...amount, seenQty }, () => {
			weighing.scale.clear();
			if (!weighsOn) weighing.close();
		});
		return `Deducted ${amountText(product, minus(sum, booked))} ${product.name}`;
	}

	return (
		<AmountDialog
			title={product.name}
			subtitle={dotted(trackingText(source), stock)}
			product={product}
			target={target}
			booked={booked}
			offered={Math.min(wanted, available) || null}
			by={isKeptByWeight(product) ? "scale" : "keypad"}
			asksWhen={ASKS_WHEN}
			scale={weighing.scale}
			on={weighing.on}
			onBook={confirm}
			onClose={weighing.close}
		>
			{isExpiredOn(source, today) && (
				<Banner tone="warn" text={`This lot expired on ${source.expiry}`} />
			)}
			{available === 0 && (
				<Banner tone="info" text="Used up here. Scan the next lot or container">
					<Button
						title="Choose"
						onPress={() => attempt((fresh) => weighing.chooseProduct(fresh, product.id))}
					/>
				</Banner>
			)}
		</AmountDialog>
	);
}
