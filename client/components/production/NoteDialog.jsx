// Leaves a note on an order.
import { noteOrder } from "../../../rules/actions/orders";
import { useSchemaForm } from "../../hooks/ui/useSchemaForm";
import { useOrderAction } from "../../hooks/weighing/useOrderAction";
import { useDrafts } from "../../hooks/production/useDrafts";
import { accept } from "../../src/stores/noticeStore";
import { Dialog } from "../layout";
import { Banner, Button, NoteField } from "../ui";

export default function NoteDialog({ order, onClose }) {
	const take = useOrderAction();
	const drafts = useDrafts();
	function closeKeeping(note) {
		drafts.change([order], () => ({ note }));
		onClose();
	}
	const form = useSchemaForm({
		schema: noteOrder.body,
		initialValues: { text: drafts.draftOf(order).note ?? "" },
		async submit(body) {
			await take(noteOrder, { id: order.id }, body);
			closeKeeping("");
			accept("Note saved");
		},
	});
	return (
		<Dialog
			title={`Note on ${order.number}`}
			subtitle="Whoever opens the order sees it first."
			footer={<Button main title="Save note" busy={form.isSubmitting} onPress={form.submitForm} />}
			onClose={() => closeKeeping(form.values.text)}
		>
			<NoteField tall autoFocus form={form} name="text" />
			{Boolean(form.status) && <Banner tone="bad" text={form.status} />}
		</Dialog>
	);
}
