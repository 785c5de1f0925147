// The weight in large figures, over its QR code or the reason why there is none.
import { useWindowDimensions } from "react-native";
import { Card, Icon, QrCode, Stack, Txt } from "../ui";

const LARGEST_CODE = 280;
const CODE_MARGIN = 28;

/** `note` is `{text, tone, icon}`. The place of the code is kept, so that nothing jumps. */
export default function ScaleDisplay({ figure, code, note }) {
	const { height } = useWindowDimensions();
	const size = Math.min(LARGEST_CODE, Math.round(height / 4));
	return (
		<Card role="group" aria-label="Scale display">
			<Stack align="center">
				<Txt bold center size="giant" tone={code ? "emerald" : "soft"}>
					{figure ?? "–"}
				</Txt>
				<Stack align="center" style={{ height: size + CODE_MARGIN, justifyContent: "center" }}>
					{code ? <QrCode code={code} size={size} /> : <Icon name={note.icon} size={64} />}
				</Stack>
				<Txt bold center aria-live="polite" tone={note.tone}>
					{note.text}
				</Txt>
			</Stack>
		</Card>
	);
}
