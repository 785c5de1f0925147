// Nesting of containers and packages.
import { LIMITS } from "./limits.js";
import { stockRefusals } from "./refusals/stock.js";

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
