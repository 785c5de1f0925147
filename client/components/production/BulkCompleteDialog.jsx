// One table of quantities and locations for the orders that are completed together.
import { useState } from "react";
import { isUnderWay } from "../../../rules/production/order";
import { toBaseQty } from "../../../rules/quantities";
import { plural } from "../../../rules/text";
import { amountText } from "../../../rules/wording";
import { SPACE } from "../../constants/theme";
import { themedStyles } from "../../hooks/ui/useLook";
import { useOnce } from "../../hooks/ui/useOnce";
import { useView } from "../../hooks/queue/useWork";
import { draftBody, draftWith } from "../../services/production/completionDraft";
import { bulkTitle } from "../../services/production/orderList";
import { Dialog, LocationChooser, QuantityDialog } from "../layout";
import { Button, List, Stack, Txt } from "../ui";

function OutputRow({ order, product, producedQty, location, onEdit }) {
	const styles = useStyles();
	const quantity = producedQty > 0 ? amountText(product, producedQty) : "No quantity";
	const place = location?.code ?? "No location";
	return (
		<Stack gap="xs" style={styles.row}>
			<Txt bold>
				{order.number}
				<Txt tone="soft">{` ${product.name}, planned ${amountText(product, order.plannedQty)}`}</Txt>
			</Txt>
			{product.tracking === "serial" ? (
				<Txt tone="amber">It needs serials, so complete it on its own.</Txt>
			) : (
				<Stack row align="stretch">
					<Button
						grow
						title={quantity}
						label={`Quantity of ${order.number}: ${quantity}`}
						tone={producedQty > 0 ? "amber" : "rose"}
						onPress={() => onEdit("quantity")}
					/>
					<Button
						grow
						icon="location-outline"
						title={place}
						label={`Location of ${order.number}: ${place}`}
						tone={location ? "text" : "rose"}
						onPress={() => onEdit("location")}
					/>
				</Stack>
			)}
		</Stack>
	);
}

export default function BulkCompleteDialog({ selection, onClose }) {
	const styles = useStyles();
	const view = useView();
	const [drafts, setDrafts] = useState({});
	const [editing, setEditing] = useState(null);
	const once = useOnce();

	const rows = selection.orders.filter(isUnderWay).map((order) => {
		const { producedQty, outputLocationId } = { ...order, ...draftBody(order, drafts[order.id]) };
		const usual = view.workCenters.get(order.workCenterId).outputLocationId;
		const location = view.locations.get(outputLocationId ?? usual);
		return {
			id: order.id,
			order,
			product: view.products.get(order.productId),
			producedQty,
			outputLocationId,
			location,
		};
	});
	const ready = rows.filter(
		(row) => row.producedQty > 0 && row.location && row.product.tracking !== "serial",
	);
	const unplaced = rows.filter((row) => !row.outputLocationId);
	const uncounted = rows.filter((row) => row.producedQty === 0);

	function fill(filled, outputOf) {
		const changes = filled.map(({ id, order }) => [
			id,
			draftWith(order, drafts[id], outputOf(order)),
		]);
		setDrafts({ ...drafts, ...Object.fromEntries(changes) });
	}

	function place(placed, { id, code }) {
		fill(placed, () => ({ outputLocationId: id }));
		return placed.length > 0
			? `${code} for ${plural(placed.length, "order")}`
			: "Each order has its location. Tap one to change it";
	}

	async function complete() {
		const outputs = Object.fromEntries(
			rows.map(({ id, order }) => [id, draftBody(order, drafts[id])]),
		);
		if (await once((fresh) => selection.act(fresh, "complete", { outputs }))) onClose();
	}

	const footer = (
		<Button
			main
			title={bulkTitle("complete", ready.length, selection.orders.length)}
			why={ready.length === 0 && "Each needs a quantity and a location"}
			onPress={complete}
		/>
	);
	const scan = {
		prompt: "Scan a location for those without",
		on: { location: ({ location }) => place(unplaced, location) },
	};
	return (
		<Dialog list wide title="Complete orders" scan={scan} footer={footer} onClose={onClose}>
			<Stack row align="stretch" style={styles.shortcuts}>
				<Button
					grow
					title="As planned"
					why={uncounted.length === 0 && "All have a quantity"}
					onPress={() => fill(uncounted, (order) => ({ producedQty: order.plannedQty }))}
				/>
				<Button
					grow
					title="One location"
					why={unplaced.length === 0 && "All have one"}
					onPress={() => setEditing({ what: "location", rows: unplaced })}
				/>
			</Stack>
			<List
				rows
				data={rows}
				renderItem={({ item }) => (
					<OutputRow {...item} onEdit={(what) => setEditing({ what, rows: [item], ...item })} />
				)}
			/>
			{editing?.what === "quantity" && (
				<QuantityDialog
					title={`Produced for ${editing.order.number}`}
					subtitle={`Planned ${amountText(editing.product, editing.order.plannedQty)}`}
					product={editing.product}
					offered={editing.producedQty || null}
					onConfirm={({ qty, unitCode }) =>
						fill(editing.rows, () => ({ producedQty: toBaseQty(editing.product, qty, unitCode) }))
					}
					onClose={() => setEditing(null)}
				/>
			)}
			{editing?.what === "location" && (
				<LocationChooser
					title="Output location"
					onChoose={(location) => place(editing.rows, location)}
					onClose={() => setEditing(null)}
				/>
			)}
		</Dialog>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	shortcuts: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
	row: {
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.sm,
		borderTopWidth: 1,
		borderColor: colors.line,
	},
}));
