// The form of a saved record. If a colleague saved first, their changes join what was typed here.
import { useState } from "react";
import { generalRefusals } from "../../../rules/refusals/general";
import { mergeEdits } from "../../services/forms/merge";
import { editedFields, formValues } from "../../services/forms/values";
import { currentView, useWorkStore } from "../../src/stores/workStore";
import { useView } from "../queue/useWork";
import { useAdminForm } from "./useAdminForm";
import { useServerWrite } from "./useServer";

/**
 * Gives the `editor`, as from `useAdminForm`, and the `record` that it edits. Once a colleague's edit
 * has been joined, `clashes` names what both changed.
 */
export function useRecordEditor(kind, loaded, session) {
	const [seen, setSeen] = useState(loaded);
	const [clashes, setClashes] = useState(null);
	// Work goes on while the form is open, also on the screens that it links to.
	const status = useView((view) => (view[kind.table].get(seen.id) ?? seen).status);
	const record = { ...seen, status };
	const path = `${kind.path}/${record.id}`;
	const fields = kind.fieldsOf(record, session);
	const write = useServerWrite();

	async function joinTheirEdit(base, mine) {
		const latest = await useWorkStore.getState().http.get(path, { params: kind.readParams });
		const theirs = formValues(fields, kind.toForm(latest, currentView()));
		const merged = mergeEdits(fields, { base, mine, theirs });
		setSeen(latest);
		setClashes(merged.clashes);
		editor.form.resetForm({ values: theirs });
		await editor.form.setValues(merged.values);
		return generalRefusals.editsJoined(latest[kind.keyField]);
	}

	const editor = useAdminForm({
		...kind,
		schema: kind.schema.partial(),
		fields,
		start: () => kind.toForm(record, currentView()),
		async save(input, before, after) {
			const patch = kind.toPatch(editedFields(input, before, after), input, record, currentView());
			try {
				await write(path, { ...patch, seenVersion: record.version }, "PATCH");
			} catch (error) {
				throw error.code === "edited_meanwhile" ? await joinTheirEdit(before, after) : error;
			}
			return `Saved ${input[kind.keyField]}`;
		},
	});
	return { editor, record, clashes };
}
