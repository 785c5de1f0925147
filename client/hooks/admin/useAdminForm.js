// A form that fills a screen, saves on the server, and then goes back.
import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { formInput, formValues } from "../../services/forms/values";
import { showNotice } from "../../src/stores/noticeStore";
import { currentView } from "../../src/stores/workStore";
import { useLeaveGuard } from "../ui/useLeaveGuard";
import { useSchemaForm } from "../ui/useSchemaForm";

const DOUBLE_CLICK_MS = 500;

/**
 * `start()` gives the record to start from, and `startAgain(input)` the one after "Save and add
 * another". `finish` is a last step from the fields to the schema. `save(input, before, after)` also
 * gets the form's first and last values, and gives the words that confirm it. `exit` replaces going
 * back.
 */
export function useAdminForm({
	schema,
	fields,
	start,
	finish = (input) => input,
	save,
	startAgain,
	exit,
}) {
	const navigation = useNavigation();
	const [initialValues] = useState(() => formValues(fields, start?.()));
	const [round, setRound] = useState(0);
	const another = useRef(false);
	const addedAt = useRef(0);
	const form = useSchemaForm({
		schema,
		initialValues,
		toInput: (values) => finish(formInput(fields, values, currentView())),
		async submit(input, { resetForm }) {
			const text = await save(input, form.initialValues, form.values);
			if (!another.current) return close(text);
			resetForm({ values: formValues(fields, startAgain(input)) });
			setRound(round + 1);
			showNotice({ tone: "good", text });
		},
	});
	const guard = useLeaveGuard(form.dirty);

	function close(text) {
		showNotice({ tone: "good", text });
		if (!navigation.isFocused()) return form.resetForm({ values: form.values });
		const back = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace("Hub"));
		guard.done(exit ?? back);
	}

	async function saveAndAdd() {
		// The next code is filled in between the halves of a double click, and would be saved too.
		if (!form.dirty && Date.now() - addedAt.current < DOUBLE_CLICK_MS) return;
		addedAt.current = Date.now();
		another.current = true;
		await form.submitForm();
		another.current = false;
	}

	return { form, fields, guard, round, close, saveAndAdd: startAgain && saveAndAdd };
}
