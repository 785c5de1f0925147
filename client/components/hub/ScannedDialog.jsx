// Says what a scanned code is, what can be done with it, and where its stock lies.
import { placeText } from "../../../rules/facts/stock";
import { placeKey } from "../../../rules/stock/lines";
import { amountText, trackingText } from "../../../rules/wording";
import { useView } from "../../hooks/queue/useWork";
import { aboutScan, isCountedBlind } from "../../services/hub/scanned";
import { Dialog } from "../layout";
import { Banner, Card, Row, Section, Txt } from "../ui";
import { stockFacts } from "../warehouse";

const MOST_LINES = 30;

/** A row names what the title does not: the place of a product, and else the product. */
function StockRow({ view, line, byPlace }) {
	const product = view.products.get(line.productId);
	const inside = !byPlace && view.containers.get(line.containerId);
	return (
		<Row
			title={byPlace ? placeText(view, line) : product.name}
			{...stockFacts(line, trackingText(line), inside && `in ${inside.code}`)}
			value={isCountedBlind(view, line) ? "Blind count" : amountText(product, line.qtyBase)}
		/>
	);
}

/** Only the links to routes that the user `mayOpen` are offered. */
export default function ScannedDialog({ match, mayOpen, onOpen, ...dialog }) {
	const view = useView();
	const { title, subtitle, warning, hint, lines, links } = aboutScan(view, match);
	const offered = links.filter(({ to: [route] }) => mayOpen(route));
	return (
		<Dialog title={title} subtitle={subtitle} {...dialog}>
			{Boolean(warning) && <Banner tone="warn" text={warning} />}
			{offered.length > 0 && (
				<Card flush>
					{offered.map(({ to, ...link }) => (
						<Row key={link.title} {...link} onPress={() => onOpen(...to)} />
					))}
				</Card>
			)}
			{lines && (
				<Section title={lines.length > 0 ? "Stock" : "No stock"}>
					{lines.length > 0 && (
						<Card flush>
							{lines.slice(0, MOST_LINES).map((line) => (
								<StockRow
									key={placeKey(line)}
									view={view}
									line={line}
									byPlace={match.kind === "product"}
								/>
							))}
						</Card>
					)}
					{lines.length > MOST_LINES && (
						<Txt tone="soft">{`And ${lines.length - MOST_LINES} more lines`}</Txt>
					)}
				</Section>
			)}
			{Boolean(hint) && <Txt tone="soft">{hint}</Txt>}
		</Dialog>
	);
}
