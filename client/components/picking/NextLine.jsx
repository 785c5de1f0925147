// The line in hand: where to go, what to take and how much.
import { leftToPick } from "../../../rules/picking/order";
import { amountText, dotted, trackingText } from "../../../rules/wording";
import { attempt } from "../../hooks/queue/attempt";
import { Banner, Button, Card, Icon, Pill, Stack, Txt } from "../ui";
import { expiryText, insideText } from "../warehouse";

export default function NextLine({ view, walk, onCloseShort }) {
	const { line, locationId } = walk;
	const product = view.products.get(line.productId);
	const location = view.locations.get(locationId ?? line.locationId);
	const elsewhere = location?.id !== line.locationId && view.locations.get(line.locationId);
	const suggestion = dotted(
		trackingText({ lot: line.suggestedLot, serial: line.suggestedSerial }),
		insideText(view, line),
		elsewhere && `suggested at ${elsewhere.code}`,
	);
	const tone = locationId ? "emerald" : "amber";
	return (
		<Card role="region" aria-label="Next line" tone={tone}>
			<Stack row>
				<Icon name="location" size={28} tone={tone} />
				<Stack grow>
					<Txt bold size="figure">
						{location?.code ?? "No location"}
					</Txt>
				</Stack>
				{location && <Pill tone={tone} text={locationId ? "Here" : "Go to"} />}
			</Stack>
			<Stack gap="none">
				<Txt bold size="title">
					{product.name}
				</Txt>
				{Boolean(suggestion) && <Txt size="strong">{suggestion}</Txt>}
				<Txt size="small" tone="soft">
					{dotted(product.sku, expiryText(line))}
				</Txt>
			</Stack>
			<Stack row wrap align="baseline">
				<Txt bold size="figure" tone="amber">
					{amountText(product, leftToPick(line))}
				</Txt>
				<Txt tone="soft">{line.pickedQty > 0 ? `left of ${line.qtyBase}` : "to pick"}</Txt>
			</Stack>
			{!line.inStock && (
				<Banner
					tone="warn"
					text={`${amountText(product, leftToPick(line))} left, no stock`}
					detail="None that can be picked is in the books. Skip the line, or close it short."
				/>
			)}
			<Stack row align="stretch">
				{/* A button of its own for each line, so that a double tap does not skip the next one too. */}
				<Button
					key={line.id}
					grow
					title="Skip"
					why={walk.linesLeft === 1 && "Last line"}
					onPress={() => attempt(walk.skip)}
				/>
				<Button grow title="Close short" onPress={onCloseShort} />
			</Stack>
		</Card>
	);
}
