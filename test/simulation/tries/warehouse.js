// Tries at picking, containers and put-away.
import { isPending } from "../../../rules/putaway/receipt.js";

export function warehouseTries({ view, any, given, stock, qtyOf, pick, chance }) {
	const onPickLine = (bodyOf) => () =>
		given(
			any("pickOrders", ({ status }) => status !== "done"),
			({ id, lines }) => {
				const line = pick(lines);
				return given(bodyOf(line), (body) => [{ id, lineId: line.id }, body]);
			},
		);
	const partOf = (line) =>
		given(
			stock(({ productId }) => productId === line.productId),
			({ productId, ...part }) => ({ ...part, qty: qtyOf(part), suggestedLot: part.lot }),
		);
	const onReceipt = (tryOn) => () =>
		given(
			any("receipts", ({ lines }) => lines.some(isPending)),
			(receipt) => tryOn(receipt, pick(receipt.lines)),
		);
	/** Mostly as the line says, and sometimes another quantity or lot. */
	const came = ({ productId, qtyBase, lot, serial, expiry }) => ({
		productId,
		qtyBase: chance(0.3) ? qtyOf({ serial }) : qtyBase,
		lot: lot && chance(0.2) ? pick(["L1", "L2"]) : lot,
		serial,
		expiry,
	});
	const goods = ({ productId, locationId, lot, serial, seenQty }) => ({
		productId,
		locationId,
		lot,
		serial,
		qty: qtyOf({ serial }),
		seenQty,
	});

	return {
		pick: onPickLine((line) =>
			given(partOf(line), (part) => ({ ...part, productId: line.productId })),
		),
		pickParts: onPickLine((line) =>
			given(partOf(line), (part) => ({
				parts: [part, partOf(line)].map((one) => ({ ...one, qty: 1 })),
				productId: line.productId,
			})),
		),
		closeShort: onPickLine(() => chance(0.3) && {}),
		store: onReceipt(({ id }, line) => [
			{ id, lineId: line.id },
			{ locationId: line.targetLocationId, ...came(line) },
		]),
		bulkStore: onReceipt(({ id, lines }, { targetLocationId: locationId }) => {
			const here = lines.filter((line) => line.targetLocationId === locationId && isPending(line));
			const confirmed = Object.fromEntries(here.map((line) => [line.id, came(line)]));
			return [{ id }, { lineIds: Object.keys(confirmed), locationId, confirmed }];
		}),
		addToContainer: () =>
			given(any("containers"), ({ id, locationId }) =>
				given(
					stock((line) => line.locationId === locationId),
					(line) => [{ id }, goods(line)],
				),
			),
		removeFromContainer: () =>
			given(
				stock((line) => view.containers.get(line.containerId)),
				(line) => [{ id: line.containerId }, goods(line)],
			),
		moveStock: () =>
			given(
				stock((line) => line.locationId),
				(line) => [{}, { ...goods(line), toLocationId: any("locations").id }],
			),
		moveContainer: () => [
			{ id: any("containers").id },
			chance(0.3) ? { parentId: any("containers").id } : { locationId: any("locations").id },
		],
	};
}
