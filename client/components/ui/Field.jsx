// A text field of a formik form.
import { getIn } from "formik";
import Input from "./Input";
import Labelled from "./Labelled";

/** The error to show for a field once the form was submitted. Schemas word it to follow the label. */
export function errorOf(form, name, label) {
	const error = form.submitCount > 0 && getIn(form.errors, name);
	if (typeof error !== "string") return null;
	return /^[a-z]/.test(error) ? `${label} ${error}` : error;
}

export default function Field({ form, name, label, icon, hint, ...input }) {
	const error = errorOf(form, name, label);
	return (
		<Labelled icon={icon} label={label} hint={hint} error={error}>
			<Input
				label={label}
				invalid={Boolean(error)}
				value={getIn(form.values, name) ?? ""}
				onChangeText={(text) => form.setFieldValue(name, text)}
				onSubmitEditing={() => form.isSubmitting || form.submitForm()}
				{...input}
			/>
		</Labelled>
	);
}
