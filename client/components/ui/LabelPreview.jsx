// A label's QR code beside its words.
import QrCode from "./QrCode";
import Stack from "./Stack";
import Txt from "./Txt";

export default function LabelPreview({ label: { code, title, detail }, children }) {
	return (
		<Stack row gap="lg">
			<QrCode code={code} size={96} />
			<Stack grow align="flex-start">
				<Stack gap="none" style={{ maxWidth: "100%" }}>
					<Txt bold size="strong" lines={6}>
						{title}
					</Txt>
					{Boolean(detail) && (
						<Txt tone="soft" lines={2}>
							{detail}
						</Txt>
					)}
				</Stack>
				{children}
			</Stack>
		</Stack>
	);
}
