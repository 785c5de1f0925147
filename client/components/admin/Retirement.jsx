// Archives or deactivates a record after a question, or brings it back.
import { useState } from "react";
import { useOnce } from "../../hooks/ui/useOnce";
import { useServerWrite } from "../../hooks/admin/useServer";
import { Confirm } from "../layout";
import { Button } from "../ui";

export default function Retirement({ kind, record, editor }) {
	const [asking, setAsking] = useState(false);
	const write = useServerWrite();
	const once = useOnce();
	const { action, done, change, question } = kind.retirement(record);
	const name = record[kind.keyField];
	async function retire() {
		if (!(await once(() => write(`${kind.path}/${record.id}`, change, "PATCH")))) return;
		setAsking(false);
		editor.close(`${done} ${name}`);
	}
	return (
		<>
			<Button
				icon={question ? "archive-outline" : "arrow-undo-outline"}
				tone={question ? "rose" : "accent"}
				title={action}
				why={kind.whyKept(record) || (editor.form.dirty && "Save your changes first")}
				onPress={question ? () => setAsking(true) : retire}
			/>
			{asking && question && (
				<Confirm
					danger
					title={`${action} ${name}?`}
					text={question}
					action={action}
					onConfirm={retire}
					onClose={() => setAsking(false)}
				/>
			)}
		</>
	);
}
