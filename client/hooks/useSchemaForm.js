// A formik form that is checked by the schema which the server uses.
import { setIn, useFormik } from "formik";
import { Refusal } from "../../rules/refusal";

function errorsOf(result) {
	const issues = result.error?.issues ?? [];
	return issues.reduceRight(
		(errors, { path, message }) => setIn(errors, path.join("."), message),
		{},
	);
}

/**
 * `submit` gets the parsed values, and a refusal that it throws becomes `form.status`.
 * `toInput` turns what was typed into what the schema takes.
 */
export function useSchemaForm({ schema, initialValues, submit, toInput = (values) => values }) {
	return useFormik({
		initialValues,
		validateOnBlur: false,
		validate: (values) => errorsOf(schema.safeParse(toInput(values))),
		async onSubmit(values, form) {
			form.setStatus(null);
			try {
				await submit(schema.parse(toInput(values)), form);
			} catch (error) {
				if (!(error instanceof Refusal)) console.error(error);
				form.setStatus(error.message);
			}
		},
	});
}
