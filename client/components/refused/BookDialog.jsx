// Says what booking some refused actions will do to stock, and books them.
import { useState } from "react";
import { placeText } from "../../../rules/facts/stock";
import { plural } from "../../../rules/text";
import { amountText, dotted, itemText } from "../../../rules/wording";
import { useView } from "../../hooks/queue/useWork";
import { useDryRun } from "../../hooks/refused/useRefusedActions";
import { useOnce } from "../../hooks/ui/useOnce";
import { LoadFailure } from "../admin";
import { Dialog } from "../layout";
import { Button, Card, Chips, Row, Section, Skeletons, Stack, Txt } from "../ui";

const MOST_SHOWN = 30;

function Some({ title, items, row }) {
	if (items.length === 0) return null;
	return (
		<Section title={title}>
			<Card flush>{items.slice(0, MOST_SHOWN).map(row)}</Card>
			{items.length > MOST_SHOWN && (
				<Txt tone="soft">{`and ${items.length - MOST_SHOWN} more`}</Txt>
			)}
		</Section>
	);
}

function StockChange({ line }) {
	const view = useView();
	const product = view.products.get(line.productId);
	const found =
		line.foundQty > 0 && `${amountText(product, line.foundQty)} is first booked as found`;
	return (
		<Row
			title={itemText(product, line)}
			detail={dotted(placeText(view, line), found)}
			value={`${amountText(product, line.beforeQty)} → ${amountText(product, line.afterQty)}`}
			valueTone={found ? "amber" : "text"}
		/>
	);
}

export default function BookDialog({ items, onBook, onClose }) {
	// By id: the `readings` that an action offered, and the one that was chosen.
	const [answers, setAnswers] = useState({});
	const readings = Object.fromEntries(
		Object.entries(answers).map(([id, { chosen }]) => [id, chosen]),
	);
	const { data, error, isFetching, refetch } = useDryRun(items, readings);
	const once = useOnce();
	const { done = [], skipped = [], stock = [] } = data ?? {};
	const offeredBy = ({ id }) =>
		answers[id]?.offered ?? skipped.find((one) => one.id === id)?.readings;
	const actionOf = (id) => items.find((item) => item.id === id)?.action;

	const why =
		!data || isFetching ? "Working it out" : done.length === 0 && "Nothing can be booked yet";
	const footer = (
		<Button
			main
			title={`Book ${plural(done.length, "action")}`}
			why={why}
			onPress={() => once(() => onBook({ readings }))}
		/>
	);
	return (
		<Dialog
			title="Book refused work"
			subtitle="In the worker's name, as of when it was done"
			footer={footer}
			onClose={onClose}
		>
			{error ? <LoadFailure error={error} onRetry={refetch} /> : !data && <Skeletons />}
			{items.filter(offeredBy).map((item) => (
				<Stack key={item.id}>
					<Txt bold>{`${item.action}: how was it meant?`}</Txt>
					<Chips
						label={item.action}
						options={Object.entries(offeredBy(item)).map(([value, label]) => ({ value, label }))}
						value={readings[item.id]}
						onChange={(chosen) =>
							setAnswers({ ...answers, [item.id]: { offered: offeredBy(item), chosen } })
						}
					/>
				</Stack>
			))}
			<Some
				title="Stock"
				items={stock}
				row={(line, index) => <StockChange key={index} line={line} />}
			/>
			{done.length > 0 && stock.length === 0 && <Txt tone="soft">No balance changes.</Txt>}
			<Some
				title="Stays open"
				items={skipped.filter((one) => !one.readings)}
				row={({ id, message }) => (
					<Row
						key={id}
						icon="remove-circle-outline"
						tone="amber"
						title={actionOf(id)}
						detail={message}
					/>
				)}
			/>
		</Dialog>
	);
}
