// One run of labels: the paper, the copies, and a tracked product's lot or serials.
import * as z from "zod";
import { LIMITS } from "../../../rules/limits";
import { generalRefusals } from "../../../rules/refusals/general";
import * as field from "../../../rules/schemas/fields";
import { printPage } from "../../services/device/paper";
import { formInput } from "../../services/forms/values";
import { labelPage, pageSize, PAPERS, productLabel } from "../../services/printing/labels";
import { usePersonalPref } from "../ui/usePersonalPref";
import { useSchemaForm } from "../ui/useSchemaForm";

const RUN_FIELDS = [
	{ name: "copies", type: "number" },
	{ name: "lot" },
	{ name: "serials", type: "texts" },
];

const runSchema = z.object({
	copies: field.whole.min(1, "must be 1 or more"),
	lot: field.optionalLabel,
	serials: field.listOf(field.label),
});

const toInput = ({ lot, ...values }) => formInput(RUN_FIELDS, { ...values, lot: lot.trim() });

export function useLabelRun(given) {
	const [paperId, setPaperId] = usePersonalPref("labelPaper", "a4");
	const paper = PAPERS[paperId];
	const product = given.length === 1 ? given[0].product : undefined;

	function labelsFor({ lot, serials }) {
		if (serials.length > 0)
			return serials.map((serial) => productLabel(product, { serial: serial.trim() }));
		return lot ? [productLabel(product, { lot })] : given;
	}

	const form = useSchemaForm({
		schema: runSchema,
		initialValues: { copies: "1", lot: "", serials: [] },
		toInput,
		async submit({ copies, ...tracked }) {
			const labels = labelsFor(tracked);
			if (labels.length * copies > LIMITS.bulkRecords) {
				throw generalRefusals.tooLarge(`${LIMITS.bulkRecords} labels at a time`);
			}
			const all = labels.flatMap((label) => Array(copies).fill(label));
			await printPage(labelPage(all, paper), pageSize(paper));
		},
	});
	const tracked = runSchema.omit({ copies: true }).safeParse(toInput(form.values)).data;
	const labels = tracked ? labelsFor(tracked) : given;
	return { form, labels, tracking: product?.tracking, paperId, setPaperId };
}
