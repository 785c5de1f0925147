// What a worker must know about the open deduction before Confirm.
import { earliest } from "../../../rules/time";
import { batchCount } from "../../../rules/production/batches";
import { scaleNamed } from "../../../rules/production/guards";
import { nextComponent } from "../../../rules/production/targets";
import { isExpiredOn } from "../../../rules/stock/lines";
import { amountText, holdText } from "../../../rules/wording";
import { attempt } from "../../hooks/queue/attempt";
import { useToday, useView } from "../../hooks/queue/useWork";
import { doubtsAbout } from "../../services/weighing/doubts";
import { Banner, Button, Stack } from "../ui";

/** The button goes below, since beside it the text would have no room on a small handheld. */
const Offer = ({ tone = "warn", text, action, onPress }) => (
	<Stack gap="xs">
		<Banner tone={tone} text={text} />
		<Button tone="accent" title={action} onPress={onPress} />
	</Stack>
);

function BatchDone({ order, batch, onStart }) {
	const products = useView((view) => view.products);
	const next = nextComponent(order, (id) => products.get(id), batch)?.batch;
	if (!(next > batch)) return null;
	return (
		<Offer
			text={`Batch ${batch} of ${batchCount(order)} is all weighed`}
			action={`Start batch ${next}`}
			onPress={() => onStart(next)}
		/>
	);
}

export default function DeductNotes({ order, weighing, deduction, onRefer }) {
	const view = useView();
	const today = useToday();
	const { source, label, replaces } = weighing.task;
	const { product, progress, judged, available, batch } = deduction;
	const expiry = earliest(source?.expiry, label?.expiry);
	const isShort = Boolean(judged?.shortfall);
	const chooseNext = (fresh) =>
		weighing.chooseComponent(fresh, { line: progress.line, productId: product.id });
	return (
		<>
			{batch && !replaces && progress.standing !== "under" && (
				<BatchDone order={order} batch={batch} onStart={weighing.startBatch} />
			)}
			{progress.productId !== product.id && (
				<Banner tone="info" text={`In place of ${view.products.get(progress.productId).name}`} />
			)}
			{isExpiredOn({ expiry }, today) && (
				<Banner tone="warn" text={`This lot expired on ${expiry}`} />
			)}
			{source?.hold && <Banner tone="warn" text={holdText(source)} />}
			{doubtsAbout(scaleNamed(view, judged?.use.scaleId), judged?.use.scaleDoubts).map((doubt) => (
				<Banner key={doubt.title} tone="warn" text={doubt.title} />
			))}
			{isShort && judged.progress.standing !== "implausible" && (
				<Offer
					text={`The books have only ${amountText(product, available)} here`}
					action="Send to supervisor"
					onPress={onRefer}
				/>
			)}
			{!isShort && (!source || available === 0) && (
				<Offer
					tone="info"
					text={source ? "Used up here. Scan the next lot or container" : "Scan the source again"}
					action="Choose a source"
					onPress={() => attempt(chooseNext)}
				/>
			)}
		</>
	);
}
