// A formik field for a note in words. Whatever a scanner sends while it has the focus is a scan.
import { LIMITS } from "../../../rules/limits";
import { SPACE, TOUCH } from "../../constants/theme";
import Field from "./Field";

const TALL = { minHeight: 2 * TOUCH.least, paddingVertical: SPACE.sm, textAlignVertical: "top" };

/** A `tall` one wraps its text. Enter ends the typing in both, so that it can end a scan too. */
export default function NoteField({ tall, ...field }) {
	return (
		<Field
			name="note"
			label="Note"
			scans="all"
			autoCapitalize="sentences"
			maxLength={LIMITS.note}
			{...(tall && { multiline: true, blurOnSubmit: true, onSubmitEditing: null, style: TALL })}
			{...field}
		/>
	);
}
