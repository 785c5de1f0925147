// Choosing the days and the work center of Today.
import { useState } from "react";
import { periodSchema } from "../../../rules/reports/period";
import { useSchemaForm } from "../../hooks/ui/useSchemaForm";
import { formInput } from "../../services/forms/values";
import FormFields from "../admin/FormFields";
import { Dialog } from "../layout";
import { Button, Chips } from "../ui";

const OTHER_DAYS = "Other days";
const FIELDS = [
	{ name: "from", label: "First day", type: "day" },
	{ name: "to", label: "Last day", type: "day" },
];

function DaysDialog({ period, onChoose, onClose }) {
	const form = useSchemaForm({
		schema: periodSchema,
		initialValues: period,
		toInput: (values) => formInput(FIELDS, values),
		submit(chosen) {
			onChoose(chosen);
			onClose();
		},
	});
	const footer = <Button main title="Show" onPress={form.submitForm} />;
	return (
		<Dialog title={OTHER_DAYS} footer={footer} onClose={onClose}>
			<FormFields form={form} fields={FIELDS} />
		</Dialog>
	);
}

export function DayChips({ choice }) {
	const [isTyping, setTyping] = useState(false);
	return (
		<>
			<Chips
				label="Days"
				options={[...choice.daysNames, OTHER_DAYS].map((name) => ({ value: name, label: name }))}
				value={choice.daysName ?? OTHER_DAYS}
				onChange={(name) => (name === OTHER_DAYS ? setTyping(true) : choice.chooseDaysName(name))}
			/>
			{isTyping && (
				<DaysDialog
					period={choice.period}
					onChoose={choice.choosePeriod}
					onClose={() => setTyping(false)}
				/>
			)}
		</>
	);
}

export function WorkCenterChips({ choice: { workCenters, workCenterId, chooseWorkCenter } }) {
	if (workCenters.length < 2) return null;
	const options = workCenters.map(({ id, name }) => ({ value: id, label: name }));
	return (
		<Chips
			tabs
			label="Work center"
			options={[{ value: "", label: "Whole plant" }, ...options]}
			value={workCenterId ?? ""}
			onChange={chooseWorkCenter}
		/>
	);
}
