// The entries of a line with who made each, and the earlier counts that they replaced.
import { useState } from "react";
import { removeCountEntries } from "../../../rules/actions/counts";
import { isCountOpen } from "../../../rules/counts/scope";
import { dotted, itemText } from "../../../rules/wording";
import { useOnce } from "../../hooks/ui/useOnce";
import { markMissing } from "../../hooks/counting/useShelfActions";
import { useView } from "../../hooks/queue/useWork";
import {
	countedText,
	entryText,
	replacedText,
	stampText,
	tallyText,
	workingText,
} from "../../services/counting/words";
import { perform } from "../../src/stores/workStore";
import { Confirm, Dialog } from "../layout";
import { Button, Card, IconButton, List, Row, Stack } from "../ui";

const MOST_WITHOUT_LIST = 20;

export default function TallyDialog({ count, line, onClose }) {
	const view = useView();
	const once = useOnce();
	const [clearing, setClearing] = useState(false);
	const product = view.products.get(line.productId);
	const open = isCountOpen(count);

	async function remove(entries) {
		const [entryId, ...alsoIds] = entries.map(({ id }) => id);
		const removed = await once(() =>
			perform(removeCountEntries, { id: count.id, entryId }, { alsoIds }),
		);
		if (removed && entries.length >= line.entries.length) onClose();
	}
	const miss = async () =>
		(await once(() => markMissing(count, line.locationId, [line]))) && onClose();

	const rowOf = (entry, index) =>
		line.entries.includes(entry) ? (
			<Row
				key={entry.id}
				title={entryText(entry)}
				detail={dotted(workingText(product, entry), stampText(view, entry), entry.note)}
			>
				{open && (
					<IconButton
						raised
						icon="trash-outline"
						tone="rose"
						label={`Remove ${entryText(entry)}`}
						onPress={() => remove([entry])}
					/>
				)}
			</Row>
		) : (
			<Row
				key={index}
				icon="time-outline"
				tone="soft"
				title={replacedText(product, entry)}
				detail={stampText(view, entry)}
			/>
		);
	const rows = [...line.replaced, ...line.entries];
	const long = rows.length > MOST_WITHOUT_LIST;
	const footer = (
		<Stack row align="stretch">
			{!line.missing && <Button grow title="Mark missing" tone="rose" onPress={miss} />}
			<Button
				grow
				title="Clear line"
				why={line.entries.length === 0 && "It is blank"}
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
			{clearing && line.entries.length > 0 && (
				<Confirm
					danger
					title="Clear this line?"
					text={`This removes ${tallyText(product, line)}. The line keeps its stock unless it is counted again.`}
					action="Clear"
					decline="Keep it"
					onConfirm={() => remove([...line.replaced.filter(({ id }) => id), ...line.entries])}
					onClose={() => setClearing(false)}
				/>
			)}
		</Dialog>
	);
}
