// The picking orders or receipts that wait, as cards.
import { ascending, plural, sortable } from "../../../rules/text";
import { useView } from "../../hooks/queue/useWork";
import { Card, Empty, List, Meter, Pill, Stack, Txt } from "../ui";

const NAMED_PRODUCTS = 6;

function DocumentCard({ number, partner, lines, open, state, onPress }) {
	const products = useView((view) => view.products);
	const productIds = [...new Set(open.map(({ productId }) => productId))];
	const names = productIds.slice(0, NAMED_PRODUCTS).map((id) => products.get(id).name);
	if (productIds.length > NAMED_PRODUCTS) names.push("…");
	return (
		<Card tone={state.tone} onPress={onPress}>
			<Stack row>
				<Stack grow>
					<Txt bold size="strong">
						{number}
					</Txt>
				</Stack>
				<Pill tone={state.tone} text={state.label} />
			</Stack>
			{Boolean(partner) && <Txt lines={1}>{partner}</Txt>}
			<Txt tone="soft" lines={2}>
				{names.join(" · ")}
			</Txt>
			<Meter
				label="Lines done"
				tone="emerald"
				value={lines.length - open.length}
				of={lines.length}
			/>
			<Txt bold size="small">{`${open.length} of ${plural(lines.length, "line")} left`}</Txt>
		</Card>
	);
}

/** Shows the `documents` that have a line for which `isOpen` holds. `empty` are Empty's props. */
export default function DocumentList({ documents, isOpen, states, empty, header, onOpen }) {
	const waiting = documents
		.map((document) => ({ ...document, open: document.lines.filter(isOpen) }))
		.filter(({ archived, open }) => !archived && open.length > 0)
		.sort((a, b) => ascending(sortable(a.number), sortable(b.number)));
	return (
		<List
			data={waiting}
			ListHeaderComponent={header}
			ListEmptyComponent={<Empty {...empty} />}
			renderItem={({ item }) => (
				<DocumentCard {...item} state={states[item.status]} onPress={() => onOpen(item)} />
			)}
		/>
	);
}
