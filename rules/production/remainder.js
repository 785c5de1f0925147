// The order for what another was completed short of. A device makes it offline, so it needs no new id.
import { codeFor } from "../codes.js";
import { productsIn } from "../facts/view.js";
import { LIMITS } from "../limits.js";
import { minus } from "../quantities.js";
import { fold } from "../text.js";
import { ENTRY_LISTS, NO_PROGRESS } from "./order.js";
import { scaledLines } from "./recipe.js";

const SUFFIX = /-r(\d+)$/i;
const SUFFIX_ROOM = 8;

export const shortOfPlan = (order) => Math.max(0, minus(order.plannedQty, order.producedQty));

export const isRemainder = ({ id }) => SUFFIX.test(id);

export const remainderIdOf = ({ id }) =>
	`${id.replace(SUFFIX, "")}-r${Number(SUFFIX.exec(id)?.[1] ?? 0) + 1}`;

/** The id of the order that this one is the remainder of, or null. */
export function earlierIdOf({ id }) {
	const count = Number(SUFFIX.exec(id)?.[1] ?? 0);
	return count === 0 ? null : id.replace(SUFFIX, count === 1 ? "" : `-r${count - 1}`);
}

/** MO-7-R1, or the first number after that which no order has. */
export function remainderNumber(facts, { number }) {
	const stem = number.replace(SUFFIX, "").slice(0, LIMITS.name - SUFFIX_ROOM);
	let count = Number(SUFFIX.exec(number)?.[1].slice(0, 5) ?? 0) + 1;
	while (facts.orders.by("code", fold(`${stem}-R${count}`)).length > 0) count++;
	return `${stem}-R${count}`;
}

/** The released order for the rest. Null if nothing is missing, or if there is one already. */
export function remainderOf(facts, order, { at }) {
	const id = remainderIdOf(order);
	const plannedQty = shortOfPlan(order);
	if (plannedQty === 0 || facts.orders.get(id)) return null;
	const productOf = productsIn(facts);
	return {
		...order,
		...NO_PROGRESS,
		...Object.fromEntries(ENTRY_LISTS.map((list) => [list, []])),
		id,
		number: remainderNumber(facts, order),
		kanbanCode: codeFor("order", id),
		plannedQty,
		components: scaledLines(order.components, order.plannedQty, plannedQty, productOf),
		statusAt: at,
		movedRev: null,
		archived: false,
		version: 1,
	};
}
