// Which orders a list shows, and in what order.
import { OPEN_STATUSES, ORDER_STATUSES } from "../../../rules/production/order.js";
import { ascending, searchable, searchWords, sortable } from "../../../rules/text.js";
import { STEP_LABELS } from "../../constants/orderStates.js";

export const ORDER_COLUMNS = [
	{ value: "product", label: "Product" },
	{ value: "quantity", label: "Quantity" },
	{ value: "dueDate", label: "Due date" },
	{ value: "operator", label: "Operator" },
	{ value: "material", label: "Material" },
	{ value: "progress", label: "Progress" },
];

const NEVER_DUE = "9999";

export const ORDER_SORTS = [
	{ value: "dueDate", label: "Due date", keyOf: (order) => order.dueDate ?? NEVER_DUE },
	{ value: "number", label: "Number", keyOf: () => 0 },
	{ value: "product", label: "Product", keyOf: (_order, product) => sortable(product.name) },
	{ value: "status", label: "Status", keyOf: (order) => ORDER_STATUSES.indexOf(order.status) },
	{ value: "plannedQty", label: "Quantity", keyOf: (order) => order.plannedQty },
];

export const DEFAULT_DISPLAY = {
	columns: ORDER_COLUMNS.map(({ value }) => value),
	sortField: "dueDate",
	sortDir: "asc",
	statusFilter: OPEN_STATUSES,
};

/** Equals go by their numbers. */
export function sortOrders(orders, products, { sortField, sortDir } = DEFAULT_DISPLAY) {
	const { keyOf } = ORDER_SORTS.find(({ value }) => value === sortField);
	const sign = sortDir === "desc" ? -1 : 1;
	return orders
		.map((order) => ({
			order,
			key: keyOf(order, products.get(order.productId)),
			number: sortable(order.number),
		}))
		.sort((a, b) => sign * (ascending(a.key, b.key) || ascending(a.number, b.number)))
		.map(({ order }) => order);
}

/** Those whose number, product name or SKU hold every word of the query. */
export function searchOrders(orders, products, query) {
	const words = searchWords(query);
	if (words.length === 0) return orders;
	return orders.filter((order) => {
		const { name, sku } = products.get(order.productId);
		const text = searchable(`${order.number} ${name} ${sku}`);
		return words.every((word) => text.includes(word));
	});
}

export function countByStatus(orders) {
	const counts = Object.fromEntries(ORDER_STATUSES.map((status) => [status, 0]));
	for (const { status } of orders) counts[status]++;
	return counts;
}

/** "Start 2, skip 1". */
export const bulkTitle = (step, count, selected) =>
	`${STEP_LABELS[step]} ${count}${count < selected ? `, skip ${selected - count}` : ""}`;

export const workCentersInUse = (table) =>
	table
		.all()
		.filter(({ archived }) => !archived)
		.sort((a, b) => ascending(sortable(a.name), sortable(b.name)));
