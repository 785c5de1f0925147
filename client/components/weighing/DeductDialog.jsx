// Deducts one component from the selected stock line, or corrects an earlier deduction.
import { placeText } from "../../../rules/facts/stock";
import { batchCount } from "../../../rules/production/batches";
import { takenText } from "../../../rules/production/componentWording";
import { findUse } from "../../../rules/production/corrections";
import { isToWeigh } from "../../../rules/production/targets";
import { outcomeOf } from "../../../rules/refusal";
import { placeKey } from "../../../rules/stock/lines";
import { amountText, dotted, trackingText } from "../../../rules/wording";
import { attempt } from "../../hooks/queue/attempt";
import { useView } from "../../hooks/queue/useWork";
import { useOnce } from "../../hooks/ui/useOnce";
import { useDeduction } from "../../hooks/weighing/useDeduction";
import { useQuestion } from "../../hooks/weighing/useQuestion";
import { Button, Select, Stack } from "../ui";
import AmountDialog from "./AmountDialog";
import DeductNotes from "./DeductNotes";
import DeductQuestion from "./DeductQuestion";
import OlderLotQuestion from "./OlderLotQuestion";

const VESSELS = [
	{ value: "separate", label: "A vessel for each" },
	{ value: "same", label: "Add to the same vessel" },
	{ value: "from", label: "Take from the vessel" },
];

function headingOf(view, order, { source, replaces }, { product, progress, batch, available }) {
	const replaced = replaces && findUse(order, replaces);
	const stock = source && `${amountText(product, available)} in ${placeText(view, source)}`;
	return {
		title: replaced ? `Correct ${takenText(product, replaced)} ${product.name}` : product.name,
		subtitle: dotted(
			batchCount(order) > 1 && batch && `Batch ${batch} of ${batchCount(order)}`,
			progress.line?.stage,
			source && trackingText(source),
			stock,
		),
	};
}

export default function DeductDialog({ order, weighing }) {
	const view = useView();
	const once = useOnce();
	const { task, scale } = weighing;
	const { source } = task;
	const deduction = useDeduction(order, weighing);
	const { product, progress, amount, judged } = deduction;
	const question = useQuestion([source, amount.body, progress.used, progress.id, deduction.batch]);
	const scan = { on: weighing.on, onRefused: weighing.onRefused };

	function book(more) {
		question.close();
		once(async (fresh) => (await deduction.book(more, fresh)).message);
	}

	/** A shortfall comes before any question, unless a scale in the wrong unit explains it. */
	function confirm(more) {
		const { value } = outcomeOf(() => deduction.judge(more));
		const doubts = value ? deduction.doubtsOf(value) : [];
		const isWrongUnit = amount.weighs && value?.progress.standing === "implausible";
		if (value && (more.refer || !value.shortfall || isWrongUnit)) {
			return doubts.length > 0 ? question.ask({ more, judged: value, doubts }) : book(more);
		}
		return once(async (fresh) => {
			const again = deduction.judge(more, fresh);
			if (again.shortfall) throw again.shortfall();
			const found = deduction.doubtsOf(again);
			if (found.length > 0) return question.ask({ more, judged: again, doubts: found });
			return (await deduction.book(more, fresh)).message;
		});
	}

	function decline() {
		question.close();
		if (amount.weighs && amount.body) scale.weighAgain();
	}

	// A bin that was empty after the mistake is empty after its correction too.
	const replaced = task.replaces && findUse(order, task.replaces);
	const wasEmptied = replaced?.writeOffs && source && placeKey(replaced) === placeKey(source);
	const usual = wasEmptied ? { emptied: true } : {};
	const isHalfEntered = !amount.body && Boolean(scale.reading);
	const mayEmpty = source && !source.serial && deduction.available > 0 && !judged?.shortfall;
	const mayStopShort = source && progress.line?.strict && isToWeigh(judged?.progress ?? progress);
	const gauge = progress.target && {
		product: view.products.get(progress.productId),
		target: progress.target,
		booked: progress.used,
		sum: judged?.progress.used ?? progress.used,
	};

	return (
		<AmountDialog
			{...headingOf(view, order, task, deduction)}
			{...{ product, amount, scale, scan, gauge }}
			why={!source && "Scan the source"}
			notes={
				<DeductNotes {...{ order, weighing, deduction }} onRefer={() => confirm({ refer: true })} />
			}
			onConfirm={() => confirm(usual)}
			onClose={weighing.close}
		>
			{amount.weighs && !task.replaces && (
				<Select
					label="Vessel"
					options={VESSELS}
					value={scale.vessel}
					onChange={scale.chooseVessel}
				/>
			)}
			<Stack row wrap align="stretch">
				{mayEmpty && !isHalfEntered && (
					<Button
						grow
						title={amount.body ? "Confirm, bin is empty" : "Bin is empty"}
						onPress={() => confirm({ emptied: true })}
					/>
				)}
				{mayStopShort && !isHalfEntered && (
					<Button grow title="Stop short" onPress={() => confirm({ closesShort: true })} />
				)}
				{progress.line && !task.replaces && (
					<Button grow title="Another product" onPress={() => attempt(weighing.offerAnother)} />
				)}
			</Stack>
			{task.olderLot && <OlderLotQuestion weighing={weighing} scan={scan} />}
			{question.open && (
				<DeductQuestion
					{...{ order, deduction }}
					asked={question.open}
					scan={{ ...scan, prompt: amount.weighs ? "Or scan the scale again" : undefined }}
					onBook={book}
					onClose={decline}
				/>
			)}
		</AmountDialog>
	);
}
