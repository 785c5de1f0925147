// Takes an e-mail and a password. A badge fills in the e-mail, never the password.
import { useRef } from "react";
import { generalRefusals } from "../../../rules/refusals/general";
import { signInSchema } from "../../../rules/schemas/access";
import { useSchemaForm } from "../../hooks/ui/useSchemaForm";
import { access } from "../../services/server/access";
import { serverAddress, useAccountStore } from "../../src/stores/accountStore";
import { beginSession } from "../../src/session";
import { EntryCard } from "../layout";
import { Button, Field } from "../ui";

export default function SignInScreen({ navigation, route }) {
	const { serverName, companyName, demo } = useAccountStore();
	const ownDemo = demo?.serverName === serverName && demo.address === serverAddress() ? demo : null;
	const password = useRef(null);
	const form = useSchemaForm({
		schema: signInSchema,
		initialValues: route.params?.email
			? { email: route.params.email, password: "" }
			: { email: ownDemo?.email ?? "", password: ownDemo?.password ?? "" },
		toInput: (values) => ({ ...values, serverName }),
		submit: async (credentials) => beginSession(await access.signIn(serverAddress(), credentials)),
	});

	function badge({ serverName: badgeOf, email = "" }) {
		if (badgeOf !== serverName) throw generalRefusals.noAccess();
		form.setFieldValue("email", email);
		password.current.focus();
	}

	const buttons = (
		<>
			<Button main title="Sign in" busy={form.isSubmitting} onPress={form.submitForm} />
			<Button title="Change company" onPress={() => navigation.popTo("ServerEntry")} />
		</>
	);
	return (
		<EntryCard
			title="Sign in"
			subtitle={
				ownDemo ? `${companyName}. Its supervisor's password is ${ownDemo.password}` : companyName
			}
			error={form.status}
			buttons={buttons}
			scan={{ prompt: "Or scan your badge", on: { badge } }}
		>
			<Field
				form={form}
				scans="own"
				blurOnSubmit={false}
				name="email"
				label="E-mail"
				icon="mail-outline"
				inputMode="email"
				autoComplete="username"
				enterKeyHint="next"
				onSubmitEditing={() => password.current.focus()}
			/>
			<Field
				form={form}
				ref={password}
				scans="own"
				blurOnSubmit={false}
				name="password"
				label="Password"
				icon="lock-closed-outline"
				secureTextEntry
				autoComplete="current-password"
				enterKeyHint="go"
			/>
		</EntryCard>
	);
}
