// What a simulated worker may try, by kind of action. Each gives the action's input from what the
// device shows, or nothing when there is no such work. Many are refused, as real tries are.
import { isFinished, isUnderWay } from "../../rules/production/order.js";
import { placeOf } from "../../rules/stock/lines.js";
import { locationIdOf } from "../../rules/facts/stock.js";

const STEPS = ["accept", "start", "start", "pause", "complete"];

export const ORDER_KINDS = [
	"register",
	"step",
	"bulkStep",
	"output",
	"undoOutput",
	"scrap",
	"undoScrap",
];

export function movesOn(view, { pick, between, chance }) {
	const any = (table, test = () => true) => pick(view[table].all().filter(test));
	const given = (thing, describe) => thing && describe(thing);
	const openOrder = () => any("orders", (order) => !isFinished(order));
	const onOrder = (describe) => () =>
		given(any("orders", isUnderWay), (order) =>
			given(describe(order), (body) => ({ orderId: order.id, ...body })),
		);
	const undoing = (list) =>
		onOrder((order) => given(pick(order[list]), ({ id }) => ({ entryId: id })));
	const stock = (test) =>
		given(
			any("stockLines", (line) => !line.lot?.startsWith("MO") && (!test || test(line))),
			(line) => ({ ...placeOf(line), locationId: locationIdOf(view, line), seenQty: line.qtyBase }),
		);
	const onCount = (describe) => () =>
		given(
			any("counts", (count) => count.status === "open" && !count.archived),
			(count) => given(describe(count), (body) => ({ countId: count.id, ...body })),
		);
	const qty = between(1, 6);
	const producedQty = between(1, 9);

	return {
		register: () => given(any("workCenters"), ({ id }) => ({ workCenterId: id })),
		step: () => given(openOrder(), ({ id }) => ({ orderId: id, step: pick(STEPS), producedQty })),
		bulkStep: () =>
			given(openOrder(), ({ id }) => ({
				action: pick(STEPS),
				orderIds: [...new Set([id, openOrder().id])],
				outputs: { [id]: { producedQty } },
			})),
		output: onOrder((order) =>
			chance(0.5) ? { addQty: qty } : { producedQty, seenQty: order.producedQty },
		),
		undoOutput: undoing("outputs"),
		scrap: onOrder(() => ({ qty, reason: "Spilled" })),
		undoScrap: undoing("scraps"),
		deduct: onOrder(() =>
			given(stock(), (line) => ({
				...line,
				qty,
				...(chance(0.5) && { scaleCode: `SC:S1;W:${qty};U:kg` }),
			})),
		),
		undoDeduction: undoing("uses"),

		pick: () =>
			given(
				any("pickOrders", ({ status }) => status !== "done"),
				(order) => {
					const line = pick(order.lines);
					const parts = (chance(0.3) ? [1, 2] : [qty]).map((share) =>
						given(
							stock(({ productId }) => productId === line.productId),
							(part) => ({ ...part, qty: share }),
						),
					);
					return parts[0] && { orderId: order.id, lineId: line.id, parts };
				},
			),
		closeShort: () =>
			given(
				any("pickOrders", ({ status }) => status !== "done"),
				({ id, lines }) => ({ orderId: id, lineId: pick(lines).id }),
			),
		store: () =>
			given(
				any("receipts", ({ lines }) => lines.some(({ status }) => status === "pending")),
				({ id, lines }) => {
					const line = pick(lines);
					return {
						receiptId: id,
						lineIds: (chance(0.5) ? [line] : lines).map((one) => one.id),
						locationId: line.targetLocationId,
					};
				},
			),
		addToContainer: () =>
			given(any("containers"), ({ id, locationId }) =>
				given(
					stock((line) => line.locationId === locationId),
					(line) => ({ ...line, containerId: id, qty }),
				),
			),
		removeFromContainer: () =>
			given(
				stock((line) => line.containerId),
				(line) => ({ ...line, qty }),
			),
		moveContainer: () =>
			given(any("containers"), ({ id }) => ({
				containerId: id,
				...(chance(0.3) ? { parentId: any("containers").id } : { locationId: any("locations").id }),
			})),

		countEntry: onCount(() =>
			given(stock(), (line) => ({ ...line, mode: "set", qty: line.seenQty + between(0, 1) })),
		),
		countMissing: onCount(() => chance(0.2) && given(stock(), (line) => ({ lines: [line] }))),
		countRemove: onCount(({ id }) =>
			given(pick(view.countLines.by("count", id)), (line) =>
				given(pick(line.entries), (entry) => ({ lineId: line.id, entryIds: [entry.id] })),
			),
		),
		countNote: onCount(() => ({ locationId: any("locations").id, note: "A drum with no label" })),
		countFinish: onCount(() => ({ locationId: any("locations").id })),
	};
}
