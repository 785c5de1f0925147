// Asks which company to sign in to.
import { useState } from "react";
import * as z from "zod";
import { codeRefusals } from "../../../rules/refusals/codes";
import * as field from "../../../rules/schemas/fields";
import { useSchemaForm } from "../../hooks/ui/useSchemaForm";
import { access, normalAddress, readConnectCode } from "../../services/server/access";
import { FIXED_ADDRESS, useAccountStore } from "../../src/stores/accountStore";
import { beginSession } from "../../src/session";
import { EntryCard } from "../layout";
import { Button, Field } from "../ui";

const schema = z.object({
	address: field.name.transform(normalAddress),
	serverName: field.serverName,
});

export default function ServerEntryScreen({ navigation, route }) {
	const [demoBusy, setDemoBusy] = useState(false);
	const remembered = useAccountStore.getState();

	async function enter({ address, serverName, email }) {
		const { name } = await access.findCompany(address, serverName);
		useAccountStore.setState({ address, serverName, companyName: name });
		navigation.navigate("SignIn", email && { email });
	}

	const form = useSchemaForm({
		schema,
		initialValues: {
			address: FIXED_ADDRESS ?? remembered.address,
			serverName: route.params?.company ?? remembered.serverName,
		},
		submit: enter,
	});
	const address = normalAddress(form.values.address);

	async function tryDemo() {
		if (!form.values.address.trim()) return form.setStatus("Enter the server's address first");
		setDemoBusy(true);
		try {
			const demo = await access.requestDemo(address);
			useAccountStore.setState({ demo: { ...demo, address } });
			await beginSession(await access.signIn(address, demo));
		} catch (error) {
			form.setStatus(error.message);
			setDemoBusy(false);
		}
	}

	async function connect(text) {
		const code = readConnectCode(text);
		if (!code) throw codeRefusals.codeUnknown(null, { detail: text });
		const values = { ...code, address: FIXED_ADDRESS ?? code.address };
		await form.setValues(values);
		await enter(values);
	}

	const on = { badge: (badge) => enter({ ...badge, address }), text: connect };
	const buttons = (
		<>
			<Button main title="Continue" busy={form.isSubmitting} onPress={form.submitForm} />
			<Button title="Try the demo" icon="flask-outline" busy={demoBusy} onPress={tryDemo} />
		</>
	);
	return (
		<EntryCard
			title="Warehouse Scanning"
			subtitle="Your supervisor knows the server name."
			error={form.status}
			buttons={buttons}
			scan={{ prompt: "Or scan a connect code or your badge", on }}
		>
			{!FIXED_ADDRESS && (
				<Field
					form={form}
					name="address"
					label="Server address"
					icon="globe-outline"
					inputMode="url"
					placeholder="scan.example.com"
				/>
			)}
			<Field
				form={form}
				scans="own"
				name="serverName"
				label="Server name"
				icon="business-outline"
				enterKeyHint="go"
			/>
		</EntryCard>
	);
}
