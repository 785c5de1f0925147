// One table of quantities and locations for the orders that are completed together.
import { useState } from "react";
import { placeText } from "../../../rules/facts/stock";
import { outputExpiry } from "../../../rules/production/expiry";
import { isUnderWay } from "../../../rules/production/order";
import { shortOfPlan } from "../../../rules/production/remainder";
import { plural } from "../../../rules/text";
import { amountText, dotted } from "../../../rules/wording";
import { SPACE } from "../../constants/theme";
import { useDrafts } from "../../hooks/production/useDrafts";
import { useView } from "../../hooks/queue/useWork";
import { themedStyles } from "../../hooks/ui/useLook";
import { useOnce } from "../../hooks/ui/useOnce";
import { completionOf } from "../../services/production/completionDraft";
import {
	firstToExpireAsPlanned,
	unusedMaterial,
	withPlannedUses,
} from "../../services/production/material";
import { bulkTitle } from "../../services/production/orderList";
import { actorNow } from "../../src/stores/workStore";
import { Dialog, LocationChooser } from "../layout";
import { Button, List, Row, Stack, Txt } from "../ui";
import CompleteButtons, { UnusedBanner } from "./CompleteButtons";
import TotalEditor from "./TotalEditor";

const needsSerials = ({ product, hasRest }) => product.tracking === "serial" && hasRest;
const isPlaced = ({ hasRest, body }) =>
	!hasRest || Boolean(body.outputLocationId ?? body.containerId);
const isReady = (row) =>
	row.body.producedQty > 0 && isPlaced(row) && !row.isStale && !needsSerials(row);

function quantityText({ order, product, body, isStale }) {
	if (isStale) return `${body.producedQty} or ${amountText(product, order.producedQty)}?`;
	return body.producedQty > 0 ? amountText(product, body.producedQty) : "No quantity";
}

function Expiry({ row: { shown, product, body, hasRest } }) {
	const view = useView();
	const actor = actorNow();
	const order = withPlannedUses(view, shown, actor);
	const expiry = hasRest ? outputExpiry(order, product, body, actor) : order.expiry;
	const first = firstToExpireAsPlanned(view, order, actor)?.expiry;
	const isOutlived = first && (!expiry || first < expiry);
	const text = dotted(
		expiry && `Expires ${expiry}`,
		isOutlived && `A component expires on ${first}`,
	);
	return (
		Boolean(text) && (
			<Txt size="small" tone={isOutlived ? "amber" : "soft"}>
				{text}
			</Txt>
		)
	);
}

function OutputRow({ row, onEdit, onRemainder }) {
	const styles = useStyles();
	const { order, product, body, shown, hasRest, isStale } = row;
	const quantity = quantityText(row);
	const chosen = useView((view) => placeText(view, { ...body, locationId: body.outputLocationId }));
	const place = hasRest ? chosen || "No location" : "All in stock";
	const shortQty = isReady(row) ? shortOfPlan(shown) : 0;
	return (
		<Stack gap="xs" style={styles.row}>
			<Txt bold>
				{order.number}
				<Txt tone="soft">{` ${product.name}, planned ${amountText(product, order.plannedQty)}`}</Txt>
			</Txt>
			{needsSerials(row) ? (
				<Txt tone="amber">It needs serials, so complete it on its own.</Txt>
			) : (
				<Stack row align="stretch">
					<Button
						grow
						title={quantity}
						label={`Quantity of ${order.number}: ${quantity}`}
						tone={body.producedQty > 0 && !isStale ? "amber" : "rose"}
						onPress={() => onEdit("quantity")}
					/>
					<Button
						grow
						icon="location-outline"
						title={place}
						label={`Location of ${order.number}: ${place}`}
						tone={isPlaced(row) ? "text" : "rose"}
						onPress={() => onEdit("location")}
					/>
				</Stack>
			)}
			{product.tracking !== "none" && <Expiry row={row} />}
			{shortQty > 0 && (
				<Row
					title={`New order for the other ${amountText(product, shortQty)}`}
					checked={Boolean(body.remainder)}
					onPress={onRemainder}
				/>
			)}
		</Stack>
	);
}

export default function BulkCompleteDialog({ selection, onClose }) {
	const styles = useStyles();
	const view = useView();
	const drafts = useDrafts();
	const [editing, setEditing] = useState(null);
	const once = useOnce();

	const rows = selection.orders
		.filter(isUnderWay)
		.map((order) => completionOf(view, order, drafts.draftOf(order)));
	const ready = rows.filter(isReady);
	const unplaced = rows.filter(
		({ order }) => !order.outputLocationId && !drafts.draftOf(order).outputLocationId,
	);
	const uncounted = rows.filter((row) => row.body.producedQty === 0 && !needsSerials(row));
	const unused = unusedMaterial(
		view,
		ready.map(({ shown }) => shown),
	);
	const edited = rows.filter(({ id }) => editing?.ids.includes(id));
	const edit = (what, some) => setEditing({ what, ids: some.map(({ id }) => id) });
	const fill = (some, fieldsOf) =>
		drafts.change(
			some.map(({ order }) => order),
			fieldsOf,
		);

	async function place(placed, { id, code }) {
		await fill(placed, () => ({ outputLocationId: id, containerId: null }));
		return placed.length > 0
			? `${code} for ${plural(placed.length, "order")}`
			: "Each order has its location. Tap one to change it";
	}

	async function complete(useAsPlanned) {
		const bodyOf = ({ id, body }) =>
			useAsPlanned && unused.orderIds.has(id) ? { ...body, useAsPlanned } : body;
		const outputs = Object.fromEntries(rows.map((row) => [row.id, bodyOf(row)]));
		const noteSent = ({ id, orderIds }) =>
			fill(
				rows.filter((row) => orderIds.includes(row.id)),
				() => ({ sentAs: id }),
			);
		if (await once((fresh) => selection.act(fresh, "complete", { outputs }, noteSent))) onClose();
	}

	const footer = (
		<CompleteButtons
			title={bulkTitle("complete", ready.length, selection.orders.length)}
			why={ready.length === 0 && "Each needs a quantity and a location"}
			hasUnused={unused.items.length > 0}
			onComplete={complete}
		/>
	);
	const scan = {
		prompt: "Scan the output location",
		on: { location: ({ location }) => place(unplaced, location) },
	};
	const shortcuts = (
		<Stack style={styles.shortcuts}>
			<Stack row align="stretch">
				<Button
					grow
					title="As planned"
					why={uncounted.length === 0 && "All have a quantity"}
					onPress={() =>
						fill(uncounted, (order) => ({
							producedQty: order.plannedQty,
							seenQty: order.producedQty,
						}))
					}
				/>
				<Button
					grow
					title="One location"
					why={unplaced.length === 0 && "All have one"}
					onPress={() => edit("location", unplaced)}
				/>
			</Stack>
			<UnusedBanner items={unused.items} />
		</Stack>
	);
	return (
		<Dialog list wide title="Complete orders" scan={scan} footer={footer} onClose={onClose}>
			<List
				rows
				data={rows}
				ListHeaderComponent={shortcuts}
				renderItem={({ item }) => (
					<OutputRow
						row={item}
						onEdit={(what) => edit(what, [item])}
						onRemainder={() => fill([item], () => ({ remainder: !item.body.remainder }))}
					/>
				)}
			/>
			{editing?.what === "quantity" && edited.length > 0 && (
				<TotalEditor completion={edited[0]} onClose={() => setEditing(null)} />
			)}
			{editing?.what === "location" && (
				<LocationChooser
					title="Output location"
					onChoose={(location) => place(edited, location)}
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
