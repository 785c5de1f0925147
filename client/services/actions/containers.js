// Adding to a container, removing from it, and moving it.
import {
	checkNesting,
	familyOf,
	planTransfer,
	transferEnds,
} from "../../../rules/stock/containers.js";
import { total } from "../../../rules/quantities.js";
import { placeKey } from "../../../rules/stock/lines.js";
import { amountText, itemText } from "../../../rules/wording.js";
import { childrenIn, linesAt, moveStock } from "../../../rules/facts/stock.js";
import { need } from "../../../rules/facts/view.js";

const containerIn = (view, id) => need(view.containers, id, "Container");

/** `words(goods, code)` gives the action's label. */
function transferAction(type, words) {
	function movesFor(view, containerId, body) {
		const product = need(view.products, body.productId, "Product");
		const ends = transferEnds(type, containerIn(view, containerId));
		const { moves, shortfall } = planTransfer(product, linesAt(view, ends.from), ends, body);
		if (shortfall) throw shortfall();
		return moves;
	}

	return {
		role: "handler",
		create(view, { containerId, ...body }) {
			const moves = movesFor(view, containerId, body);
			const [{ product, to }] = moves;
			const goods = `${amountText(product, total(moves))} ${itemText(product, to)}`;
			return {
				path: `/containers/${containerId}/${type}`,
				body,
				params: { containerId },
				label: words(goods, containerIn(view, containerId).code),
				touches: [containerId, placeKey(to), ...moves.map(({ from }) => placeKey(from))],
			};
		},
		apply(draft, { params, body }, { at }) {
			for (const move of movesFor(draft, params.containerId, body))
				moveStock(draft, { ...move, at });
		},
	};
}

export const containerActions = {
	addToContainer: transferAction("add", (goods, code) => `Add ${goods} to ${code}`),
	removeFromContainer: transferAction("remove", (goods, code) => `Remove ${goods} from ${code}`),

	moveContainer: {
		role: "handler",
		create(view, { containerId, ...body }) {
			const container = containerIn(view, containerId);
			const parent = body.parentId && containerIn(view, body.parentId);
			const target = parent ?? need(view.locations, body.locationId, "Location");
			const involved = [...familyOf(container, childrenIn(view)), ...(parent ? [parent] : [])];
			return {
				path: `/containers/${containerId}/move`,
				body,
				params: { containerId },
				label: `Move ${container.code} to ${target.code}`,
				touches: involved.map(({ id }) => id),
			};
		},
		apply(draft, { params, body: { parentId = null, ...body } }) {
			const container = containerIn(draft, params.containerId);
			const parents = [];
			for (let id = parentId; id; id = parents.at(-1).parentId)
				parents.push(containerIn(draft, id));
			checkNesting(container.id, parents, childrenIn(draft));
			const { locationId } = parents[0] ?? body;
			for (const member of familyOf({ ...container, parentId }, childrenIn(draft))) {
				draft.put("containers", { ...member, locationId });
			}
		},
	},
};
