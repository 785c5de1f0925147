// Asks why, before a hold is placed or released.
import { reasonSchema } from "../../../rules/schemas/warehouse";
import { useSchemaForm } from "../../hooks/ui/useSchemaForm";
import { accept } from "../../src/stores/noticeStore";
import { Confirm } from "../layout";
import { Banner, NoteField } from "../ui";

/** `onConfirm(reason)` writes to the server, and gives the words of its success. */
export default function WhyDialog({ onConfirm, children, ...confirm }) {
	const form = useSchemaForm({
		schema: reasonSchema,
		initialValues: { reason: "" },
		async submit({ reason }) {
			const message = await onConfirm(reason);
			confirm.onClose();
			accept(message);
		},
	});
	return (
		<Confirm {...confirm} onConfirm={() => form.isSubmitting || form.submitForm()}>
			{children}
			<NoteField form={form} name="reason" label="Reason" />
			{Boolean(form.status) && <Banner tone="bad" text={form.status} />}
		</Confirm>
	);
}
