// Shows the QR code that a scale would show for a typed weight, for training and for the demo.
import { outcomeOf } from "../../../../rules/refusal";
import { readScaleCode, scaleCodeFor } from "../../../../rules/weights";
import { useTypedQty } from "../../../hooks/ui/useTypedQty";
import { AdminFrame } from "../../admin";
import { Card, QrCode, QuantityPad, Stack, Txt } from "../../ui";
import { WEIGHT_UNITS } from "../../weighing";

const QR_SIZE = 175;
const CARD = { width: "100%", maxWidth: 480, alignSelf: "center" };
const DISPLAY = { minHeight: QR_SIZE + 60, justifyContent: "center" };

export default function TestScaleScreen() {
	const entry = useTypedQty(WEIGHT_UNITS.baseUnit, 25);
	const code = scaleCodeFor("TEST", entry.shown || "0", entry.unitCode);
	const { refusal } = outcomeOf(() => readScaleCode(code));
	return (
		<AdminFrame>
			<Card style={CARD}>
				<Stack align="center" style={DISPLAY}>
					{!refusal && <QrCode code={code} size={QR_SIZE} />}
					<Txt selectable center tone="soft">
						{refusal?.message ?? code}
					</Txt>
				</Stack>
				<QuantityPad label="Weight" product={WEIGHT_UNITS} entry={entry} />
			</Card>
		</AdminFrame>
	);
}
