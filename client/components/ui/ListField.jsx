// A formik field for a list of texts, one a line. A scanner's Enter starts the next.
import { getIn } from "formik";
import { SPACE } from "../../constants/theme";
import { errorOf } from "./Field";
import Input from "./Input";
import Labelled from "./Labelled";

const TALL = { minHeight: 88, paddingVertical: SPACE.sm, textAlignVertical: "top" };

export default function ListField({ form, name, label, icon, hint }) {
	const errors = getIn(form.errors, name);
	const faulty = Array.isArray(errors) ? `${name}.${errors.findIndex(Boolean)}` : name;
	const error = errorOf(form, faulty, label);
	return (
		<Labelled icon={icon} label={label} hint={hint} error={error}>
			<Input
				multiline
				label={label}
				invalid={Boolean(error)}
				value={getIn(form.values, name).join("\n")}
				onChangeText={(text) => form.setFieldValue(name, text ? text.split("\n") : [])}
				style={TALL}
			/>
		</Labelled>
	);
}
