// Asks before refused actions are dismissed, and takes a note. The note outlasts a second look.
import * as z from "zod";
import * as field from "../../../rules/schemas/fields";
import { plural } from "../../../rules/text";
import { useOnce } from "../../hooks/ui/useOnce";
import { useSchemaForm } from "../../hooks/ui/useSchemaForm";
import { Confirm } from "../layout";
import { NoteField } from "../ui";

const schema = z.object({ note: field.note });

export default function DismissDialog({ isOpen, items, onDismiss, onClose }) {
	const once = useOnce();
	const form = useSchemaForm({
		schema,
		initialValues: { note: "" },
		submit: async (values, { resetForm }) => (await once(() => onDismiss(values))) && resetForm(),
	});
	if (!isOpen) return null;
	return (
		<Confirm
			danger
			title={`Dismiss ${plural(items.length, "action")}?`}
			text="Nothing is booked, now or later. Dismiss only what did not happen, or is in the books already."
			action="Dismiss"
			decline="Keep"
			onConfirm={form.submitForm}
			onClose={onClose}
		>
			<NoteField form={form} />
		</Confirm>
	);
}
