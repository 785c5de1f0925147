// A supervisor who is there approves a weighing with their password, and the operator stays signed in.
import { useRef } from "react";
import { signInSchema } from "../../../rules/schemas/access";
import { useSchemaForm } from "../../hooks/ui/useSchemaForm";
import { attempt } from "../../hooks/queue/attempt";
import { device } from "../../services/device";
import { approveHere } from "../../services/weighing/approveHere";
import { useAccountStore } from "../../src/stores/accountStore";
import { useWorkStore } from "../../src/stores/workStore";
import { Dialog } from "../layout";
import { Banner, Button, Field } from "../ui";

const isUnsent = ({ key }) =>
	useWorkStore
		.getState()
		.actions.some((action) => action.key === key && action.status === "pending");

/** `about` says what is approved. `onRefer()` queues the weighing and gives its action, which closes this. */
export default function ApprovalDialog({ subtitle, about, onRefer, onClose }) {
	const session = useAccountStore((account) => account.session);
	const password = useRef(null);
	const form = useSchemaForm({
		schema: signInSchema,
		initialValues: { email: "", password: "" },
		toInput: (values) => ({ ...values, serverName: session.company.serverName }),
		submit(credentials) {
			const work = { session, sync: useWorkStore.getState().sync, newId: device.newId, isUnsent };
			return attempt(async () => `Approved by ${await approveHere(work, credentials, onRefer)}`);
		},
	});

	function badge({ email = "" }) {
		form.setFieldValue("email", email);
		password.current.focus();
	}

	return (
		<Dialog
			title="Supervisor's approval"
			subtitle={subtitle}
			scan={{ prompt: "Or scan the supervisor's badge", on: { badge } }}
			footer={<Button main title="Approve" busy={form.isSubmitting} onPress={form.submitForm} />}
			onClose={onClose}
		>
			<Banner tone="warn" {...about} />
			<Field
				form={form}
				scans="own"
				blurOnSubmit={false}
				name="email"
				label="Supervisor's e-mail"
				inputMode="email"
				autoComplete="off"
				onSubmitEditing={() => password.current.focus()}
			/>
			<Field
				form={form}
				ref={password}
				scans="own"
				name="password"
				label="Password"
				secureTextEntry
				autoComplete="new-password"
			/>
		</Dialog>
	);
}
