// The table of production orders at a desk. kinds.js says what a column is.
import { meIn } from "../../../rules/facts/view.js";
import { daysLate } from "../../../rules/production/lateness.js";
import { isFinished } from "../../../rules/production/order.js";
import { plural } from "../../../rules/text.js";
import { amountText } from "../../../rules/wording.js";
import { ORDER_STATES } from "../../constants/orderStates.js";
import { productOf } from "../forms/fields.js";

/** "2 days", if the order is or was late. */
export function lateText(order, view, now) {
	const days = daysLate(order, now, meIn(view).timeZone);
	return days > 0 ? plural(days, "day") : null;
}

const amountColumn = (sort, title) => ({
	sort,
	title,
	share: 2,
	isFigure: true,
	cell(order, view) {
		const product = productOf(order, view);
		return {
			text: product && amountText(product, order[sort]),
			tone: order[sort] ? "text" : "soft",
		};
	},
});

export const ORDER_COLUMNS = [
	{
		sort: "number",
		title: "Number",
		share: 2.2,
		cell: ({ number }) => ({ text: number, bold: true }),
	},
	{
		sort: "product",
		title: "Product",
		share: 3.4,
		cell: (order, view) => ({ text: productOf(order, view)?.name }),
	},
	{
		sort: "workCenter",
		title: "Work center",
		share: 2.3,
		cell: (order, view) => ({ text: view.workCenters.get(order.workCenterId)?.code }),
	},
	amountColumn("plannedQty", "Planned"),
	amountColumn("producedQty", "Produced"),
	{ sort: "dueDate", title: "Due", share: 2.2, cell: ({ dueDate }) => ({ text: dueDate }) },
	{
		sort: "lateness",
		title: "Late",
		share: 1.7,
		isFigure: true,
		cell(order, view, now) {
			const text = lateText(order, view, now);
			if (text) return { text, tone: "rose", bold: true };
			const isOnTime = isFinished(order) && daysLate(order, now, meIn(view).timeZone) !== null;
			return { text: isOnTime ? "On time" : null, tone: "soft" };
		},
	},
	{
		sort: "status",
		title: "Status",
		share: 2.8,
		cell: ({ status }) => ({ state: ORDER_STATES[status] }),
	},
];
