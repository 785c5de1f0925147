// Creates the first company and its supervisor, from the link that the server printed.
import { companySchema } from "../../../rules/schemas/access";
import { useSchemaForm } from "../../hooks/ui/useSchemaForm";
import { access } from "../../services/server/access";
import { serverAddress } from "../../src/stores/accountStore";
import { beginSession } from "../../src/session";
import { EntryCard } from "../layout";
import { Button, Field } from "../ui";

const BLANK = { name: "", serverName: "", supervisorName: "", email: "", password: "" };

export default function SetUpScreen({ navigation, route }) {
	const form = useSchemaForm({
		schema: companySchema,
		initialValues: { ...BLANK, timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone },
		async submit(details) {
			await access.setUp(serverAddress(), { ...details, token: route.params?.token ?? "none" });
			await beginSession(await access.signIn(serverAddress(), details));
			navigation.reset({ routes: [{ name: "Hub" }] });
		},
	});
	const buttons = (
		<Button main title="Create company" busy={form.isSubmitting} onPress={form.submitForm} />
	);
	return (
		<EntryCard
			title="Set up your company"
			subtitle="You will be its first supervisor."
			error={form.status}
			buttons={buttons}
		>
			<Field
				form={form}
				name="name"
				label="Company name"
				icon="business-outline"
				autoCapitalize="words"
			/>
			<Field
				form={form}
				name="serverName"
				label="Server name"
				icon="server-outline"
				hint="People type this before they sign in, such as north-mill."
			/>
			<Field
				form={form}
				name="timeZone"
				label="Time zone"
				icon="time-outline"
				hint="Lots expire by this calendar."
			/>
			<Field
				form={form}
				name="supervisorName"
				label="Your name"
				icon="person-outline"
				autoCapitalize="words"
			/>
			<Field
				form={form}
				name="email"
				label="E-mail"
				icon="mail-outline"
				inputMode="email"
				autoComplete="username"
			/>
			<Field
				form={form}
				name="password"
				label="Password"
				icon="lock-closed-outline"
				secureTextEntry
				autoComplete="new-password"
				hint="8 characters or more."
			/>
		</EntryCard>
	);
}
