// What an operator does next on a running order.
import { nextComponent } from "../../../rules/production/targets.js";

/** Within this share of the plan, the output counts as made. */
const NEARLY_ALL = 0.98;

/** `{kind: "component", line, batch}`, then `{kind: "output"}`, then `{kind: "complete"}`. */
export function nextWork(products, order, batch) {
	const component = nextComponent(order, (id) => products.get(id), batch);
	if (component) return { kind: "component", ...component };
	return { kind: order.producedQty < order.plannedQty * NEARLY_ALL ? "output" : "complete" };
}

/** Serials are scanned straight into stock. Other output is keyed, and then added or stored. */
export const outputTaskFor = (order, product) => (product.tracking === "serial" ? "store" : "add");

const FAR_ABOVE = 1.5;
const FAR_BELOW = 0.2;

/** A digit too many looks like this. So does one too few, once the quantity `isFinal`. */
export const isFarFromPlan = ({ plannedQty }, totalQty, isFinal) =>
	totalQty > plannedQty * FAR_ABOVE ||
	(isFinal && totalQty > 0 && totalQty < plannedQty * FAR_BELOW);
