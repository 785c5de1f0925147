// The one form pattern: fields, Save at the foot, and a question before edits are dropped.
import { Confirm } from "../layout";
import { Banner, Button, Stack } from "../ui";
import AdminFrame from "./AdminFrame";
import FormFields from "./FormFields";

/** `editor` comes from `useAdminForm`. `above` goes before the fields, and children after. */
export default function FormFrame({ editor, action = "Save", above, children, ...frame }) {
	const { form, fields, guard, round, saveAndAdd } = editor;
	const faulty = form.submitCount > 0 && Object.keys(form.errors).length > 0;
	const problem = faulty ? "Not saved. Check the marked fields" : form.status;
	const footer = (
		<Stack>
			{Boolean(problem) && <Banner tone="bad" text={problem} />}
			<Stack row align="stretch">
				{saveAndAdd && (
					<Button grow title="Save and add another" busy={form.isSubmitting} onPress={saveAndAdd} />
				)}
				<Button grow main title={action} busy={form.isSubmitting} onPress={form.submitForm} />
			</Stack>
		</Stack>
	);
	// Each further record starts at the top again.
	return (
		<AdminFrame key={round} {...frame} footer={footer}>
			{above}
			<FormFields form={form} fields={fields} />
			{children}
			{guard.asking && (
				<Confirm
					danger
					title="Discard your changes?"
					text="What you entered here is not saved."
					action="Discard"
					decline="Keep editing"
					onConfirm={guard.leave}
					onClose={guard.stay}
				/>
			)}
		</AdminFrame>
	);
}
