// The deductions, weighings or scrap of an order, newest first, each of which can be undone.
import { memo, useState } from "react";
import { inEffect, isUnderWay } from "../../../rules/production/order";
import { entryText, weightsText } from "../../../rules/production/wording";
import { authorText, dotted } from "../../../rules/wording";
import { useOnce } from "../../hooks/ui/useOnce";
import { useView } from "../../hooks/queue/useWork";
import { momentText } from "../../services/ui/times";
import { perform } from "../../src/stores/workStore";
import { Confirm } from "../layout";
import { IconButton, Row } from "../ui";

const SHOWN_AT_FIRST = 3;

const Entry = memo(function Entry({ entry, product, onUndo }) {
	const who = useView((view) => authorText(view.people, entry));
	const text = entryText(product, entry);
	const detail = dotted(weightsText(entry), who, momentText(entry.at));
	return (
		<Row icon="return-down-forward" tone="soft" title={text} detail={detail}>
			{onUndo && (
				<IconButton icon="arrow-undo" label={`Undo ${text}`} onPress={() => onUndo(entry)} />
			)}
		</Row>
	);
});

/** `undo` is the action that undoes one of them. */
export default function EntryList({ order, entries, product, undo }) {
	const [showsAll, setShowsAll] = useState(false);
	const [undoing, setUndoing] = useState(null);
	const once = useOnce();
	const all = inEffect(entries).reverse();
	const shown = showsAll ? all : all.slice(0, SHOWN_AT_FIRST);

	async function reverse() {
		await perform(undo, { id: order.id, [undo.paramNames[1]]: undoing.id });
		setUndoing(null);
		return `Undone: ${entryText(product, undoing)}`;
	}

	return (
		<>
			{shown.map((entry) => (
				<Entry
					key={entry.id}
					entry={entry}
					product={product}
					onUndo={isUnderWay(order) && setUndoing}
				/>
			))}
			{shown.length < all.length && (
				<Row
					icon="ellipsis-horizontal"
					tone="soft"
					title={`Show all ${all.length}`}
					onPress={() => setShowsAll(true)}
				/>
			)}
			{undoing && (
				<Confirm
					title="Undo this entry?"
					text={`${product.name}: ${entryText(product, undoing)}`}
					action="Undo"
					decline="Keep"
					onConfirm={() => once(reverse)}
					onClose={() => setUndoing(null)}
				/>
			)}
		</>
	);
}
