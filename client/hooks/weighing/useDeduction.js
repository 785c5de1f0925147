// The deduction that the open dialog stands for, worked out by the rule that will book it.
import { useMemo } from "react";
import { deduct } from "../../../rules/actions/components";
import { judgeDeduction, lineFor, withoutUse } from "../../../rules/production/components";
import { takenText } from "../../../rules/production/componentWording";
import { findUse } from "../../../rules/production/corrections";
import { scaleNamed } from "../../../rules/production/guards";
import { isFinished } from "../../../rules/production/order";
import { lineIdOf } from "../../../rules/production/recipe";
import { judgedKgPerUnit, lineProgress, remainingOf } from "../../../rules/production/targets";
import { roundQty, total } from "../../../rules/quantities";
import { outcomeOf } from "../../../rules/refusal";
import { placeOf } from "../../../rules/stock/lines";
import { isKeptByWeight, takesWholeNumbers } from "../../../rules/units/table";
import { amountText } from "../../../rules/wording";
import { availableAt } from "../../services/weighing/componentSources";
import {
	approvalDoubts,
	doubtsAbout,
	finishedDoubt,
	targetDoubts,
	writeOffDoubts,
} from "../../services/weighing/doubts";
import { actorNow } from "../../src/stores/workStore";
import { useView } from "../queue/useWork";
import { useAmount } from "./useAmount";
import { useOrderAction } from "./useOrderAction";

/** A correction is shown against the stock and the line as they were without the mistake. */
function asBefore(view, order, replaces) {
	const undone = replaces && outcomeOf(() => withoutUse(view, order, replaces, {}, actorNow()));
	return undone?.value ?? { facts: view, order };
}

function offeredOf(product, source, { target, used }, available) {
	if (source?.serial) return 1;
	const remaining = target ? remainingOf(target, used) : 0;
	const wanted = takesWholeNumbers(product) ? Math.ceil(remaining) : roundQty(remaining);
	return Math.min(wanted, available) || null;
}

export function useDeduction(order, weighing) {
	const view = useView();
	const take = useOrderAction();
	const { task, scale } = weighing;
	const { source, label, replaces } = task;
	const productOf = (id) => view.products.get(id);
	const product = productOf(task.productId);
	const before = useMemo(() => asBefore(view, order, replaces), [view, order, replaces]);
	const batch = replaces ? findUse(order, replaces)?.batch : weighing.batch;
	// A supervisor may take the line off the order while its dialog is open.
	const named = order.components.find((one) => lineIdOf(one) === task.lineId);
	const line = named ?? lineFor(order, product.id, productOf, batch);
	const lineId = line ? lineIdOf(line) : product.id;
	const progress = lineProgress(before.order, lineId, productOf, batch);
	const available = source ? availableAt(before.facts, source) : 0;

	const isByScale = isKeptByWeight(product) || (progress.line?.strict && judgedKgPerUnit(product));
	const isOwn = progress.productId === product.id;
	const amount = useAmount({
		product,
		scale,
		by: isByScale && (line?.strict || !label?.count) ? "scale" : "keypad",
		offered: isOwn && !replaces ? offeredOf(product, source, progress, available) : null,
		counted: source?.serial ? null : label?.count,
	});

	const isLaterStage = ({ id, productId }) => id && productId === product.id;
	const factsBefore = (facts) => (facts === view ? before : asBefore(facts, order, replaces)).facts;
	const bodyWith = (more, facts) => ({
		...placeOf(source),
		...amount.body,
		seenQty: availableAt(factsBefore(facts), source),
		...(line && (lineId !== product.id || order.components.some(isLaterStage)) && { lineId }),
		...(batch && { batch }),
		...(label?.expiry && { expiry: label.expiry }),
		...(replaces && { replaces }),
		...more,
	});
	const judgeAnew = (more, facts) =>
		judgeDeduction(facts, order, bodyWith(more, facts), actorNow());
	const judged = source && amount.body ? outcomeOf(() => judgeAnew({}, view)).value : null;
	const isAsShown = (more, facts) => judged && facts === view && Object.keys(more).length === 0;
	const judge = (more, facts = view) => (isAsShown(more, facts) ? judged : judgeAnew(more, facts));

	function doubtsOf({ use, approvals, progress: after }) {
		const hasAmount = use.qtyBase > 0 || use.weightKg > 0;
		return [
			...(hasAmount ? targetDoubts(productOf(after.productId), after, amount.weighs) : []),
			...approvalDoubts(product, approvals),
			...doubtsAbout(scaleNamed(view, use.scaleId), use.scaleDoubts),
			...writeOffDoubts(product, use, after.target),
			...(isFinished(order) ? [finishedDoubt(order)] : []),
		];
	}

	/** Gives the queued `action`, and the `message` for the worker. */
	async function book(more, fresh) {
		const { use, progress: after } = judge(more, fresh);
		const goesOn =
			!replaces &&
			!more.closesShort &&
			after.standing === "under" &&
			(amount.weighs || more.emptied);
		const action = await take(deduct, { id: order.id }, bodyWith(more, fresh), () => {
			scale.booked();
			if (!goesOn) weighing.close();
			else if (more.emptied) weighing.dropSource();
		});
		const taken = `${takenText(product, use)} ${product.name}`;
		const lost = total(use.writeOffs ?? []);
		const parts = [
			more.refer && `Sent ${amount.body ? taken : product.name} to a supervisor`,
			!more.refer && amount.body && `Deducted ${taken}`,
			more.emptied && !more.refer && `Wrote off ${amountText(product, lost)}`,
		];
		return { action, message: parts.filter(Boolean).join(". ") };
	}

	return { product, batch, progress, available, amount, judged, judge, doubtsOf, book };
}
