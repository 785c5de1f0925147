// A formik form that is checked by the schema which the server uses.
import { getIn, setIn, useFormik } from "formik";
import { Refusal } from "../../../rules/refusal";

function errorsOf(schema, input) {
	const issues = schema.safeParse(input).error?.issues ?? [];
	return issues.reduceRight((errors, { path, message }) => {
		const name = path.join(".");
		const value = getIn(input, name);
		return setIn(errors, name, value instanceof Refusal ? value.message : message);
	}, {});
}

/**
 * `submit` gets the parsed values. A rule that it breaks shows at the field which the refusal
 * names, and any other refusal becomes `form.status`. `toInput` turns what was typed into what the
 * schema takes, with a Refusal in place of a value that cannot be read.
 */
export function useSchemaForm({ schema, initialValues, submit, toInput = (values) => values }) {
	return useFormik({
		initialValues,
		validateOnBlur: false,
		validate: (values) => errorsOf(schema, toInput(values)),
		async onSubmit(values, form) {
			form.setStatus(null);
			try {
				await submit(schema.parse(toInput(values)), form);
			} catch (error) {
				if (!(error instanceof Refusal)) console.error(error);
				const field = error.status !== 400 && error.details?.field;
				if (field && field in values) form.setFieldError(field, error.message);
				else form.setStatus(error.message);
			}
		},
	});
}
