// Every entry of a line with who made it: those that count, those that were replaced, and remarks.
import { useState } from "react";
import { isCountOpen } from "../../../rules/counts/scope";
import { dotted, itemText } from "../../../rules/wording";
import { useHasRole, useView } from "../../hooks/queue/useWork";
import { useOnce } from "../../hooks/ui/useOnce";
import { markMissing, removeEntries } from "../../hooks/counting/entering";
import {
	countedText,
	entryText,
	replacedText,
	stampText,
	tallyText,
	workingText,
} from "../../services/counting/words";
import { Confirm, Dialog } from "../layout";
import { Button, Card, IconButton, List, Row, Stack } from "../ui";

const MOST_WITHOUT_LIST = 20;

function EntryRow({ product, entry, isReplaced, onRemove }) {
	const view = useView();
	const working = !isReplaced && workingText(product, entry);
	return (
		<Row
			{...(isReplaced && { icon: "time-outline", tone: "soft" })}
			title={isReplaced ? replacedText(product, entry) : entryText(entry)}
			detail={dotted(working, stampText(view, entry), entry.note)}
		>
			{onRemove && (
				<IconButton
					raised
					icon="trash-outline"
					tone="rose"
					label={`Remove ${entryText(entry)}`}
					onPress={onRemove}
				/>
			)}
		</Row>
	);
}

/** `locationId` is where the counter stands. */
export default function TallyDialog({ count, line, locationId, onClose }) {
	const view = useView();
	const once = useOnce();
	const isSupervisor = useHasRole("supervisor");
	const [clearing, setClearing] = useState(false);
	const product = view.products.get(line.productId);
	const open = isCountOpen(count);
	const { entries, replaced, remarks = [] } = line;
	const rows = [...replaced, ...entries, ...remarks];
	const counts = [...replaced, ...entries].filter(({ id }) => id);

	async function remove(some) {
		const ids = some.map(({ id }) => id);
		const removed = await once(() => removeEntries(count, ids).then(() => null));
		if (removed && (some === counts || rows.length === 1)) onClose();
	}
	const miss = async () =>
		(await once(async () => (await markMissing(count, locationId, [line])).text)) && onClose();

	function rowOf(entry, index) {
		const isReplaced = index < replaced.length;
		const canRemove = open && !isReplaced && (entry.mode !== "recount" || isSupervisor);
		return (
			<EntryRow
				key={entry.id ?? index}
				{...{ product, entry, isReplaced }}
				onRemove={canRemove ? () => remove([entry]) : null}
			/>
		);
	}
	const long = rows.length > MOST_WITHOUT_LIST;
	const footer = (
		<Stack row align="stretch">
			{!line.missing && <Button grow title="Mark missing" tone="rose" onPress={miss} />}
			<Button
				grow
				title="Clear line"
				why={entries.length === 0 && "It is blank"}
				onPress={() => setClearing(true)}
			/>
		</Stack>
	);
	return (
		<Dialog
			list={long}
			title={countedText(product, line) ?? "Not counted"}
			subtitle={itemText(product, line)}
			footer={open && footer}
			onClose={onClose}
		>
			{long ? (
				<List rows data={rows} renderItem={({ item, index }) => rowOf(item, index)} />
			) : (
				<Card flush>{rows.map(rowOf)}</Card>
			)}
			{clearing && entries.length > 0 && (
				<Confirm
					danger
					title="Clear this line?"
					text={`This removes ${tallyText(product, line)}. The line keeps its stock unless it is counted again.`}
					action="Clear"
					decline="Keep it"
					onConfirm={() => remove(counts)}
					onClose={() => setClearing(false)}
				/>
			)}
		</Dialog>
	);
}
