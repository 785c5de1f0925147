// The dialogs of a line: which item, how much of it, whether to replace a lot, and closing short.
import { linesAtLocation } from "../../../rules/facts/stock";
import { isSuggested, offeredQty, sharesOf } from "../../../rules/picking/offers";
import { leftToPick } from "../../../rules/picking/order";

import { toBaseQty, total } from "../../../rules/quantities";
import { isExpired } from "../../../rules/stock/lines";
import { amountText, dotted, itemText, trackingText } from "../../../rules/wording";
import { useOnce } from "../../hooks/ui/useOnce";
import { judgedNow } from "../../hooks/picking/usePickRoute";
import { attempt } from "../../hooks/queue/attempt";
import { Chooser, Confirm, QuantityDialog } from "../layout";
import { Banner, Labelled, Txt } from "../ui";
import { insideText, stockFacts } from "../warehouse";

function hasExpired(view, stock) {
	const { at, timeZone } = judgedNow(view);
	return isExpired(stock, at, timeZone);
}

/** A Confirm whose `job(view)` runs once, and which closes when that is accepted. */
function ConfirmOnce({ job, onClose, ...confirm }) {
	const once = useOnce();
	return (
		<Confirm
			{...confirm}
			onClose={onClose}
			onConfirm={async () => (await once(job)) && onClose()}
		/>
	);
}

function WhichItem({ view, question, actions }) {
	const { line, product, offer } = question;
	const describe = (stock) => ({
		title: trackingText(stock) ?? product.name,
		...stockFacts(
			stock,
			hasExpired(view, stock) ? "Expired" : isSuggested(line, stock) && "Suggested",
			insideText(view, stock) ?? "loose",
		),
		value: amountText(product, stock.qtyBase),
	});
	return (
		<Chooser
			title="Which one?"
			subtitle={product.name}
			items={offer}
			describe={describe}
			scan={{ prompt: "Scan its lot, serial or container, or tap it", on: actions.goods }}
			onChoose={(stock) =>
				attempt((fresh) => actions.askQuantity(fresh, { ...question, offer: [stock] }))
			}
			onClose={actions.dismiss}
		/>
	);
}

function HowMuch({ view, question, actions }) {
	const { line, product, offer, locationId } = question;
	const [first] = offer;
	const lyingThere = linesAtLocation(view, locationId);
	const shares = sharesOf({ line, offer, lyingThere }, leftToPick(line));
	const substitutes = shares.filter((share) => share.replaced);
	const replaced = substitutes[0]?.replaced;
	const item = itemText(product, offer.length === 1 ? first : {});
	const dialog = {
		title: replaced ? `Replace ${first.serial ? "serial" : "lot"}?` : item,
		action: replaced ? "Replace and pick" : "Confirm pick",
		onClose: actions.dismiss,
	};
	const warnings = [
		replaced &&
			`${[...new Set(substitutes.map(({ stock }) => trackingText(stock)))].join(", ")} instead of ${replaced}`,
		hasExpired(view, first) && `Lot ${first.lot} expired on ${first.expiry}`,
	].map((text) => text && <Banner key={text} tone="warn" text={text} />);

	if (first.serial && offer.length === 1) {
		return (
			<ConfirmOnce
				{...dialog}
				text={replaced && product.name}
				job={(fresh) => actions.take(fresh, question, 1)}
			>
				{warnings}
			</ConfirmOnce>
		);
	}
	const shareText = ({ stock, qty }) =>
		dotted(trackingText(stock), amountText(product, qty), insideText(view, stock));
	return (
		<QuantityDialog
			{...dialog}
			subtitle={dotted(
				replaced && product.name,
				`${amountText(product, leftToPick(line))} to pick`,
				`${amountText(product, total(offer))} ${(offer.length === 1 && insideText(view, first)) || "here"}`,
			)}
			product={product}
			offered={Math.min(offeredQty(line, offer), question.packQty ?? Infinity)}
			decimals={first.serial ? 0 : undefined}
			onConfirm={({ qty, unitCode }, fresh) =>
				actions.take(fresh, question, toBaseQty(product, qty, unitCode))
			}
		>
			{warnings}
			{offer.length > 1 && (
				<Labelled label="Taken in this order">
					<Txt bold>{shares.map(shareText).join("\n")}</Txt>
				</Labelled>
			)}
		</QuantityDialog>
	);
}

function WhetherToClose({ question, actions }) {
	const { line, product } = question;
	return (
		<ConfirmOnce
			danger
			title="Close this line short?"
			text={`${amountText(product, leftToPick(line))} of ${product.name} will not be picked.`}
			action="Close short"
			job={() => actions.close(question)}
			onClose={actions.dismiss}
		/>
	);
}

const DIALOGS = { item: WhichItem, quantity: HowMuch, close: WhetherToClose };

/** `actions` come from `usePickActions`. */
export default function PickQuestion({ view, actions }) {
	const Asked = DIALOGS[actions.question?.ask];
	return Asked ? <Asked view={view} question={actions.question} actions={actions} /> : null;
}
