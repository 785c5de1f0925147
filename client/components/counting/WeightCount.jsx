// Counting by weight: what one piece weighs, what all of them weigh, and how many that makes.
import { useState } from "react";
import { weighSample } from "../../../rules/actions/countLessons";
import { gramsText, sampleDoubt } from "../../../rules/counts/sample";
import { isKeptByWeight } from "../../../rules/weights";
import { amountText, dotted } from "../../../rules/wording";
import { useScaleReading } from "../../hooks/weighing/useScaleReading";
import { useTypedQty } from "../../hooks/ui/useTypedQty";
import { useOnce } from "../../hooks/ui/useOnce";
import { momentText } from "../../services/ui/times";
import { perform } from "../../src/stores/workStore";
import { Dialog } from "../layout";
import { Banner, Button, Card, Pill, QuantityPad, Row, Stack, Txt } from "../ui";
import { ScalePanel } from "../weighing";

const CENTRED = { justifyContent: "center" };

function SampleDialog({ count, product, onClose }) {
	const once = useOnce();
	const scale = useScaleReading();
	const typed = useTypedQty(product.baseUnit);
	const why = (!scale.weighing && "Scan the scale") || (!typed.qty && "Type how many are on it");
	async function use() {
		const body = { productId: product.id, qty: typed.qty, ...scale.body };
		if (await once(() => perform(weighSample, { id: count.id }, body))) onClose();
	}
	return (
		<Dialog
			title="Sample"
			subtitle="Weigh a handful, and type how many it is."
			scan={{
				prompt: "Scan the scale with the sample on",
				on: { scale: scale.take, container: scale.takeVessel },
			}}
			keypad={
				<QuantityPad
					label="Sample size"
					product={{ baseUnit: product.baseUnit, units: [] }}
					entry={typed}
				/>
			}
			footer={<Button main title="Use sample" why={why} onPress={use} />}
			onClose={onClose}
		>
			<ScalePanel scale={scale} />
		</Dialog>
	);
}

function unitWeightRow({ product, sample, unitWeightKg }) {
	if (!unitWeightKg) return { title: "Weigh a sample", detail: "It tells what one weighs." };
	const source = sample
		? dotted(
				`${amountText(product, sample.qty)} weighed ${gramsText(sample.weightKg)}`,
				momentText(sample.at),
			)
		: "From the product. Tap to weigh a sample";
	return { title: `${gramsText(unitWeightKg)} each`, detail: source };
}

/** `entry` comes from `useLineEntry`. */
export default function WeightCount({ count, entry }) {
	const [sampling, setSampling] = useState(false);
	const { product, sample, knownTare, qtyBase, plusMinus } = entry;
	const estimates = !isKeptByWeight(product);
	const doubt = sample && sampleDoubt(sample);
	return (
		<>
			{estimates && (
				<Card flush>
					<Row icon="scale-outline" {...unitWeightRow(entry)} onPress={() => setSampling(true)} />
				</Card>
			)}
			{doubt && <Banner tone="warn" text={doubt} />}
			<ScalePanel scale={entry.scale} product={product} />
			{knownTare?.tareKg > 0 && (
				<Txt center size="small" tone="soft">{`Tare from ${momentText(knownTare.at)}`}</Txt>
			)}
			<Stack row wrap aria-live="polite" style={CENTRED}>
				<Txt bold size="figure" tone={qtyBase === null ? "soft" : "amber"}>
					{amountText(product, qtyBase ?? "–")}
				</Txt>
				{plusMinus > 0 && <Txt bold size="title" tone="soft">{`± ${plusMinus}`}</Txt>}
				{estimates && qtyBase !== null && <Pill tone="sky" text="Estimated" />}
			</Stack>
			{sampling && (
				<SampleDialog count={count} product={product} onClose={() => setSampling(false)} />
			)}
		</>
	);
}
