// The output or the scrap of an order, newest first, each of which can be undone.
import { memo, useState } from "react";
import { holdTextOn, placeText } from "../../../rules/facts/stock";
import { weightsOf } from "../../../rules/production/componentWording";
import { inEffect, isUnderWay } from "../../../rules/production/order";
import { undoEntry } from "../../../rules/production/storing";
import { entryText } from "../../../rules/production/wording";
import { outcomeOf } from "../../../rules/refusal";
import { authorText, dotted } from "../../../rules/wording";
import { useView } from "../../hooks/queue/useWork";
import { useOnce } from "../../hooks/ui/useOnce";
import { momentText } from "../../services/ui/times";
import { actorNow, currentView, perform } from "../../src/stores/workStore";
import { Confirm } from "../layout";
import { FirstFew, IconButton, Row } from "../ui";

const Entry = memo(function Entry({ entry, product, onUndo, open }) {
	const who = useView((view) => authorText(view.people, entry));
	const place = useView((view) => placeText(view, entry));
	const held = useView((view) => holdTextOn(view, { ...entry, productId: product.id }));
	const text = entryText(product, entry);
	const detail = dotted(place, weightsOf(entry), who, momentText(entry.at));
	return (
		<Row title={text} detail={detail} warning={held}>
			{entry.storedQty > 0 && (
				<IconButton
					icon="print-outline"
					label={`Label for ${text}`}
					onPress={() => open("label", { entry })}
				/>
			)}
			{onUndo && !entry.takesBack && (
				<IconButton icon="arrow-undo" label={`Undo ${text}`} onPress={() => onUndo(entry)} />
			)}
		</Row>
	);
});

/** Later pallets take over the date of the first, so their labels can be wrong once it is undone. */
function redatingText(order, entry) {
	if (!entry.expiry) return null;
	const after = outcomeOf(() => undoEntry(currentView(), order, entry.id, actorNow())).value?.order;
	const redated = after?.outputs.findLast(
		(one, index) => one.expiry !== order.outputs[index].expiry,
	);
	if (!redated) return null;
	const day = redated.expiry ? `expire on ${redated.expiry}` : "have no expiry";
	return `The pallets that took over its date will ${day}, so print their labels again`;
}

/** `undo` is the action that undoes one of them, and `open` comes from `useOrderTask`. */
export default function EntryList({ order, entries, product, undo, open }) {
	const [undoing, setUndoing] = useState(null);
	const once = useOnce();

	async function reverse() {
		await perform(undo, { id: order.id, entryId: undoing.id });
		setUndoing(null);
		return `Undone: ${entryText(product, undoing)}`;
	}

	return (
		<>
			<FirstFew
				items={inEffect(entries).reverse()}
				renderItem={(entry) => (
					<Entry
						key={entry.id}
						{...{ entry, product, open }}
						onUndo={isUnderWay(order) && setUndoing}
					/>
				)}
			/>
			{undoing && (
				<Confirm
					title="Undo this entry?"
					text={[`${product.name}: ${entryText(product, undoing)}`, redatingText(order, undoing)]
						.filter(Boolean)
						.join(". ")}
					action="Undo"
					decline="Keep"
					onConfirm={() => once(reverse)}
					onClose={() => setUndoing(null)}
				/>
			)}
		</>
	);
}
