// Changes the signed-in member's own password.
import * as z from "zod";
import { passwordChangeSchema } from "../../../../rules/schemas/access";
import { useAdminForm } from "../../../hooks/admin/useAdminForm";
import { useServerWrite } from "../../../hooks/admin/useServer";
import { FormFrame } from "../../admin";

const FIELDS = [
	{
		name: "currentPassword",
		label: "Current password",
		input: { autoComplete: "current-password" },
	},
	{ name: "newPassword", label: "New password", hint: "8 characters or more." },
	{ name: "again", label: "New password again" },
].map((field) => ({ ...field, type: "password", wide: true }));

const schema = passwordChangeSchema
	.extend({ again: z.string().optional() })
	.refine(({ newPassword, again }) => again === newPassword, {
		path: ["again"],
		error: "The two new passwords differ",
	});

export default function PasswordScreen() {
	const write = useServerWrite();
	async function save({ again, ...passwords }) {
		await write("/auth/password", passwords);
		return "Password changed";
	}
	const editor = useAdminForm({ schema, fields: FIELDS, save });
	return <FormFrame editor={editor} icon="key-outline" title="Change password" />;
}
