// Counting by weight: what one piece weighs, what all of them weigh, and how many that makes.
import { useState } from "react";
import { gramsText, sampleDoubt } from "../../../rules/counts/sample";
import { isKeptByWeight } from "../../../rules/weights";
import { amountText } from "../../../rules/wording";
import { useScaleReading } from "../../hooks/weighing/useScaleReading";
import { useTypedQty } from "../../hooks/ui/useTypedQty";
import { Dialog } from "../layout";
import { Banner, Button, Card, Pill, QuantityPad, Row, Stack, Txt } from "../ui";
import { ScalePanel } from "../weighing";

const CENTRED = { justifyContent: "center" };

function SampleDialog({ product, onUse, onClose }) {
	const scale = useScaleReading();
	const typed = useTypedQty(product.baseUnit);
	const why = (!scale.weighing && "Scan the scale") || (!typed.qty && "Type how many are on it");
	function use() {
		onUse({ qty: typed.qty, weightKg: scale.weighing.weightKg });
		onClose();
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
		? `${amountText(product, sample.qty)} weighed ${gramsText(sample.weightKg)}`
		: "From the product. Tap to weigh a sample";
	return { title: `${gramsText(unitWeightKg)} each`, detail: source };
}

/** `entry` comes from `useLineEntry`. */
export default function WeightCount({ entry }) {
	const [sampling, setSampling] = useState(false);
	const { product, sample, qtyBase } = entry;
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
			<ScalePanel scale={entry.scale} />
			<Stack row wrap aria-live="polite" style={CENTRED}>
				<Txt bold size="figure" tone={qtyBase === null ? "soft" : "amber"}>
					{amountText(product, qtyBase ?? "–")}
				</Txt>
				{estimates && qtyBase !== null && <Pill tone="sky" text="Estimated" />}
			</Stack>
			{sampling && (
				<SampleDialog
					product={product}
					onUse={entry.setSample}
					onClose={() => setSampling(false)}
				/>
			)}
		</>
	);
}
