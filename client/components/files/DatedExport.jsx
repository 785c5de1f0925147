// The export of work, for all days or for some.
import { meIn } from "../../../rules/facts/view";
import { daysSchema, recentDays } from "../../../rules/files/days";
import { dayAt } from "../../../rules/time";
import { useView } from "../../hooks/queue/useWork";
import { useSchemaForm } from "../../hooks/ui/useSchemaForm";
import { formInput, formValues } from "../../services/forms/values";
import FormFields from "../admin/FormFields";
import { Banner, Button, Card, Chips, Txt } from "../ui";

const FIELDS = [
	{ name: "from", label: "First day", type: "day", optional: true },
	{ name: "to", label: "Last day", type: "day", optional: true },
];
const ALL_DAYS = formValues(FIELDS);

/** `save({from, to})` hands over the file. */
export default function DatedExport({ title, hint, save }) {
	const today = useView((view) => dayAt(Date.now(), meIn(view)?.timeZone));
	const form = useSchemaForm({
		schema: daysSchema,
		initialValues: ALL_DAYS,
		toInput: (values) => formInput(FIELDS, values),
		submit: save,
	});
	const ranges = { All: ALL_DAYS, ...recentDays(today) };
	const isChosen = (name) =>
		FIELDS.every((end) => ranges[name][end.name] === form.values[end.name]);
	return (
		<Card>
			<Chips
				label="Days"
				options={Object.keys(ranges).map((name) => ({ value: name, label: name }))}
				value={Object.keys(ranges).find(isChosen)}
				onChange={(name) => form.setValues(ranges[name])}
			/>
			<FormFields form={form} fields={FIELDS} />
			<Txt size="small" tone="soft">
				{hint}
			</Txt>
			{Boolean(form.status) && <Banner tone="bad" text={form.status} />}
			<Button
				icon="download-outline"
				title={title}
				busy={form.isSubmitting}
				onPress={form.submitForm}
			/>
		</Card>
	);
}
