// Tries at a count. A counter reports what lies on the shelf.
import { isCountOpen } from "../../../rules/counts/scope.js";

export function countTries({ view, any, given, stock, onShelf, pick }) {
	const onCount = (bodyOf) => () =>
		given(any("counts", isCountOpen), ({ id }) => given(bodyOf(), (body) => [{ id }, body]));
	const placeWhere = (test) => given(stock(test), ({ seenQty, ...place }) => place);

	return {
		countEntry: onCount(() =>
			given(placeWhere(), (place) => ({ ...place, mode: "set", qty: onShelf(place) })),
		),
		countMissing: onCount(() =>
			given(
				placeWhere((line) => onShelf(line) === 0),
				(place) => ({ lines: [place] }),
			),
		),
		countRemark: onCount(() => given(placeWhere(), (place) => ({ ...place, unmarked: true }))),
		countSendBack: onCount(() => given(placeWhere(), (place) => ({ lines: [place] }))),
		countRemove: () =>
			given(any("counts", isCountOpen), ({ id }) =>
				given(pick(pick(view.countLines.by("count", id))?.entries ?? []), (entry) => [
					{ id, entryId: entry.id },
					{},
				]),
			),
		countNow: () => given(any("locations"), ({ id }) => [{}, { locationId: id }]),
		countSample: onCount(() => ({ productId: any("products").id, qty: 10, weightKg: 10 })),
		countBarcode: onCount(() => ({ productId: any("products").id, barcode: pick(["X1", "X2"]) })),
		countForget: onCount(() => given(any("countLessons"), ({ id }) => ({ lesson: id }))),
		countNote: onCount(() => ({ locationId: any("locations").id, note: "A drum with no label" })),
		countFinish: onCount(() => ({ locationId: any("locations").id })),
	};
}
