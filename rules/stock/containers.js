// Containers and packages: their nesting, and stock that goes into or out of one.
import { planDraws } from "./draws.js";
import { LIMITS } from "../limits.js";
import { checkAboveZero, toBaseQty } from "../quantities.js";
import { generalRefusals } from "../refusals/general.js";
import { stockRefusals } from "../refusals/stock.js";
import { warehouseRefusals } from "../refusals/warehouse.js";
import { holderKey, placeOf } from "./lines.js";

/** A container and all that it holds, outermost first. `childrenOf(id)` gives one level. */
export function familyOf(container, childrenOf) {
	const family = [container];
	for (const member of family) family.push(...childrenOf(member.id));
	return family;
}

function heightOf(id, childrenOf) {
	return (
		1 + childrenOf(id).reduce((most, child) => Math.max(most, heightOf(child.id, childrenOf)), 0)
	);
}

/** Refuses to put a container under `parents`: its new parent, that one's parent, and so on. */
export function checkNesting(containerId, parents, childrenOf) {
	if (parents.some(({ id }) => id === containerId)) throw stockRefusals.containerCycle();
	if (parents.length + heightOf(containerId, childrenOf) > LIMITS.containerDepth) {
		throw stockRefusals.containerTooDeep();
	}
}

/** The holders that an "add" or a "remove" moves stock between: the container, and its location. */
export function transferEnds(type, { id, code, locationId, archived }) {
	if (!locationId) throw warehouseRefusals.containerNowhere(code);
	if (archived && type === "add") throw generalRefusals.archived(code);
	const inside = { containerId: id };
	const loose = { locationId };
	return type === "add" ? { from: loose, to: inside } : { from: inside, to: loose };
}

/**
 * Judges a transfer between any two holders, where `lines` are the stock at `from`.
 * Gives `moves` as `{product, qtyBase, from, to}`, and the `shortfall` for the ledger.
 */
export function planTransfer(product, lines, { from, to }, body) {
	if (holderKey(from) === holderKey(to)) throw warehouseRefusals.alreadyLiesThere();
	const qtyBase = checkAboveZero(toBaseQty(product, body.qty, body.unitCode));
	const { draws, shortfall } = planDraws(product, lines, { ...body, ...from }, qtyBase);
	const moves = draws.map(({ line, ...draw }) => ({
		...draw,
		product,
		from: placeOf(line),
		to: placeOf({ productId: product.id, lot: line.lot, serial: line.serial, ...to }),
	}));
	return { moves, shortfall };
}
