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
	const goods = ({ productId, lot, serial, seenQty }) => ({
		productId,
		lot,
		serial,
		qty: qtyOf({ serial }),
		seenQty,
	});

	return {
		pick: onPickLine(partOf),
		pickParts: onPickLine((line) =>
			given(partOf(line), (part) => ({
				parts: [part, partOf(line)].map((one) => ({ ...one, qty: 1 })),
			})),
		),
		closeShort: onPickLine(() => chance(0.3) && {}),
		store: onReceipt(({ id }, line) => [
			{ id, lineId: line.id },
			{ locationId: line.targetLocationId },
		]),
		bulkStore: onReceipt(({ id, lines }, { targetLocationId: locationId }) => [
			{ id },
			{
				lineIds: lines
					.filter((line) => line.targetLocationId === locationId && isPending(line))
					.map((line) => line.id),
				locationId,
			},
		]),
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
		moveContainer: () => [
			{ id: any("containers").id },
			chance(0.3) ? { parentId: any("containers").id } : { locationId: any("locations").id },
		],
	};
}
