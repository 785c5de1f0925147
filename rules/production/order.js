// The shape of a production order, and the entries that work adds to it.
import Big from "big.js";
import { roundQty } from "../quantities.js";
import { generalRefusals } from "../refusals/general.js";

export const ORDER_STATUSES = [
	"released",
	"accepted",
	"running",
	"paused",
	"completed",
	"cancelled",
];

/** The lists of an order that only grow: lifecycle steps, deductions, output and scrap. */
export const ENTRY_LISTS = ["events", "uses", "outputs", "scraps"];

const DEFAULT_TOLERANCE_PCT = 2;

export const isFinished = ({ status }) => status === "completed" || status === "cancelled";
export const isUnderWay = ({ status }) => status === "running" || status === "paused";

/** The order with one more entry, stamped with who acted and when. */
export function withEntry(order, list, entry, { userId, at }) {
	if (entry.id && order[list].some(({ id }) => id === entry.id)) throw generalRefusals.idTaken();
	return { ...order, [list]: [...order[list], { ...entry, userId, at }] };
}

/** The components that an order lists, or else its product's recipe scaled to the plan. */
export function componentsFor(product, plannedQty, listed) {
	const scaled = ({ qtyBase }) => new Big(qtyBase).times(plannedQty).div(product.recipe.perQty);
	return (listed ?? product.recipe?.components ?? []).map((component) => ({
		productId: component.productId,
		qtyBase: roundQty(listed ? component.qtyBase : scaled(component)),
		tolerancePct: component.tolerancePct ?? DEFAULT_TOLERANCE_PCT,
	}));
}
