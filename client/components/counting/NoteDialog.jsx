// Tells the supervisor of something that nobody can identify.
import { useState } from "react";
import { countNote } from "../../../rules/actions/counts";
import { countNoteSchema } from "../../../rules/schemas/counts";
import { useOnce } from "../../hooks/ui/useOnce";
import { useSchemaForm } from "../../hooks/ui/useSchemaForm";
import { perform } from "../../src/stores/workStore";
import { Dialog } from "../layout";
import { Button, NoteField } from "../ui";
import DiscardQuestion from "./DiscardQuestion";

export default function NoteDialog({ shelf: { count, locationId }, actions: { close } }) {
	const once = useOnce();
	const [discarding, setDiscarding] = useState(false);
	const send = ({ note }) =>
		perform(countNote, { id: count.id }, { locationId, note }).then(
			() => "Noted for the supervisor",
		);
	const form = useSchemaForm({
		schema: countNoteSchema,
		initialValues: { note: "" },
		submit: async (values) => (await once(() => send(values))) && close(),
	});
	return (
		<Dialog
			title="Not identified"
			subtitle="The supervisor gets your note. Stock does not change."
			footer={<Button main title="Save note" onPress={form.submitForm} />}
			onClose={() => (form.dirty ? setDiscarding(true) : close())}
		>
			<NoteField
				tall
				autoFocus
				form={form}
				hint="What does it look like, how many, and where exactly?"
			/>
			{discarding && <DiscardQuestion onDiscard={close} onKeep={() => setDiscarding(false)} />}
		</Dialog>
	);
}
