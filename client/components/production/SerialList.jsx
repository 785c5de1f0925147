// The serials that have been scanned for an order's output.
import { Card, IconButton, Row, Section, Txt } from "../ui";

export default function SerialList({ serials, needed, onChange }) {
	return (
		<Section title={`Serials: ${serials.length}${needed ? ` of ${needed}` : ""}`}>
			{serials.length === 0 ? (
				<Txt tone="rose">Scan or type the serial of each unit.</Txt>
			) : (
				<Card flush>
					{[...serials].reverse().map((serial) => (
						<Row key={serial} icon="barcode-outline" title={serial}>
							<IconButton
								icon="close"
								label={`Remove ${serial}`}
								onPress={() => onChange(serials.filter((other) => other !== serial))}
							/>
						</Row>
					))}
				</Card>
			)}
		</Section>
	);
}
