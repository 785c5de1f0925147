// Prints QR labels on sheets or a roll.
import { plural } from "../../../rules/text";
import { useLabelRun } from "../../hooks/printing/useLabelRun";
import { PAPERS } from "../../services/printing/labels";
import { Banner, Button, Chips, Field, Labelled, Stack } from "../ui";
import LabelPreview from "../ui/LabelPreview";
import ListField from "../ui/ListField";
import Dialog from "./Dialog";

const PAPER_OPTIONS = Object.entries(PAPERS).map(([value, { name }]) => ({ value, label: name }));

/**
 * `labels` are `{code, title, detail}`. A single one that also has its `product` can be given a
 * lot or serials here.
 */
export default function LabelDialog({ labels: given, onClose }) {
	const { form, labels, tracking, paperId, setPaperId } = useLabelRun(given);
	const footer = (
		<Stack>
			{Boolean(form.status) && <Banner tone="bad" text={form.status} />}
			<Button
				main
				title="Print"
				icon="print-outline"
				why={labels.length === 0 && "There is nothing to print"}
				busy={form.isSubmitting}
				onPress={form.submitForm}
			/>
		</Stack>
	);
	return (
		<Dialog title={plural(labels.length, "label")} footer={footer} onClose={onClose}>
			{labels.length > 0 && <LabelPreview label={labels[0]} />}
			{tracking === "batch" && (
				<Field form={form} name="lot" label="Lot" hint="Leave blank for the product alone." />
			)}
			{tracking === "serial" && (
				<ListField form={form} name="serials" label="Serials" hint="One a line, a label each." />
			)}
			<Labelled label="Paper" hint={PAPERS[paperId].note}>
				<Chips label="Paper" options={PAPER_OPTIONS} value={paperId} onChange={setPaperId} />
			</Labelled>
			<Field form={form} name="copies" label="Copies" inputMode="numeric" />
		</Dialog>
	);
}
