// The head of a saved record: its QR code for printing, and the other screens about it.
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { LabelDialog } from "../layout";
import { Button, Card, Pill, Stack } from "../ui";
import LabelPreview from "../ui/LabelPreview";

/** `links` are `{title, icon, to: [route, params]}`, and `state` is `{label, tone}`. */
export default function RecordSummary({ label, noun = "label", state, links }) {
	const navigation = useNavigation();
	const [printing, setPrinting] = useState(false);
	return (
		<Card>
			<LabelPreview label={label}>
				{state && <Pill text={state.label} tone={state.tone} />}
			</LabelPreview>
			<Stack row wrap>
				<Button icon="print-outline" title={`Print ${noun}`} onPress={() => setPrinting(true)} />
				{links.map(({ to, ...link }) => (
					<Button key={link.title} {...link} onPress={() => navigation.push(...to)} />
				))}
			</Stack>
			{printing && <LabelDialog labels={[label]} onClose={() => setPrinting(false)} />}
		</Card>
	);
}
