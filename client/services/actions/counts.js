// Counting lines, marking them missing, and what else a counter does at a shelf.
import { checkCountOpen, checkInScope, withLocationFinished } from "../../../rules/counts/scope.js";
import {
	entryOf,
	missingBodies,
	withCountEntry,
	withoutEntries,
} from "../../../rules/counts/tally.js";
import { placeKey } from "../../../rules/stock/lines.js";
import { plural } from "../../../rules/text.js";
import { amountText, itemText } from "../../../rules/wording.js";
import { countLineAt } from "../counting/lines.js";
import { lineAt } from "../../../rules/facts/stock.js";
import { keyInCount } from "../../../rules/facts/tables.js";
import { need } from "../../../rules/facts/view.js";

const countIn = (view, countId) => checkCountOpen(need(view.counts, countId, "Count"));
const productOf = (view, { productId }) => need(view.products, productId, "Product");
const locationOf = (view, { locationId }) => need(view.locations, locationId, "Location");
const savedLine = (view, { countId, lineId }) =>
	need(view.countLines, keyInCount(countId, lineId), "Entry");

/** The frozen form of an action on one count, taken at the location of `where`. */
function onCount(view, countId, { route, body, params, label, where, places = [] }) {
	return {
		path: `/counts/${countId}/${route}`,
		body,
		params: { countId, ...params },
		label: `${label} at ${locationOf(view, where).code} in ${countIn(view, countId).code}`,
		touches: [countId, ...places.map(placeKey)],
	};
}

function applyEntry(draft, countId, body, context) {
	const [count, product] = [countIn(draft, countId), productOf(draft, body)];
	checkInScope(count, { product, location: locationOf(draft, body) });
	const entry = entryOf(count, product, body, {
		...context,
		entryId: body.id,
		locationId: body.locationId,
	});
	const line = withCountEntry(countLineAt(draft, count, product, body), entry);
	draft.put("countLines", { ...line, expectedQty: lineAt(draft, line).qtyBase });
	return line;
}

export const countActions = {
	/** Reports the line as it now stands. */
	countEntry: {
		role: "counter",
		create(view, { countId, ...body }, id) {
			const product = productOf(view, body);
			const { qtyBase } = entryOf(countIn(view, countId), product, body, {});
			return onCount(view, countId, {
				route: "entries",
				body: { id, ...body },
				label: `Count ${amountText(product, qtyBase)} ${itemText(product, body)}`,
				where: body,
				places: [body],
			});
		},
		apply: (draft, { params, body }, context) => applyEntry(draft, params.countId, body, context),
	},

	countMissing: {
		role: "counter",
		create: (view, { countId, lines }, id) =>
			onCount(view, countId, {
				route: "missing",
				body: { id, lines },
				label: `Mark ${plural(lines.length, "line")} missing`,
				where: lines[0],
				places: lines,
			}),
		apply(draft, { params, body }, context) {
			for (const mark of missingBodies(body.lines, body.id))
				applyEntry(draft, params.countId, mark, context);
		},
	},

	countRemove: {
		role: "counter",
		create(view, { entryIds: [entryId, ...alsoIds], ...params }) {
			const line = savedLine(view, params);
			return onCount(view, params.countId, {
				route: `entries/${entryId}/remove`,
				body: { alsoIds },
				params: { ...params, entryId },
				label: `Remove ${plural(alsoIds.length + 1, "entry", "entries")} of ${itemText(productOf(view, line), line)}`,
				where: line,
				places: [line],
			});
		},
		apply(draft, { params, body }) {
			countIn(draft, params.countId);
			draft.put(
				"countLines",
				withoutEntries(savedLine(draft, params), [params.entryId, ...body.alsoIds]),
			);
		},
	},

	countNote: {
		role: "counter",
		create: (view, { countId, ...body }, id) =>
			onCount(view, countId, { route: "notes", body: { id, ...body }, label: "Note", where: body }),
		apply(draft, { params, body }, { userId, at }) {
			draft.put("countNotes", { ...body, countId: countIn(draft, params.countId).id, userId, at });
		},
	},

	countFinish: {
		role: "counter",
		create: (view, { countId, ...body }) =>
			onCount(view, countId, {
				route: "finish-location",
				body,
				label: "Finish counting",
				where: body,
			}),
		apply: (draft, { params, body }) =>
			draft.put("counts", withLocationFinished(countIn(draft, params.countId), body.locationId)),
	},
};
