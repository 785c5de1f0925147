// A count's differences: the server's word on them, or without a connection this device's own.
import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo } from "react";
import {
	inReviewOrder,
	judgeLine,
	needsReview,
	withoutExpected,
} from "../../../rules/counts/review";
import { isCounted } from "../../../rules/counts/tally";
import { countProgress, isBlind, progressOf, touchedLines } from "../../services/counting/lines";
import { isOpen } from "../../services/queue/decisions";
import { lineAt } from "../../../rules/facts/stock";
import { useWorkStore } from "../../src/stores/workStore";
import { useServerData } from "../admin/useServer";
import { useView } from "../queue/useWork";

function reviewOnDevice(view, count) {
	const judge = (line) =>
		judgeLine(line, { expectedQty: line.expectedQty, balanceNow: lineAt(view, line).qtyBase });
	const lines = touchedLines(view, count).map(judge);
	return {
		lines: isBlind(view, count) ? lines.map(withoutExpected) : lines,
		notes: view.countNotes.by("count", count.id),
		containerMoves: [],
	};
}

/**
 * Gives the `review` as `{count, lines, notes, containerMoves, counted, progress}`, or null while
 * there is none. `unsent` is how many actions on this count have not reached the server.
 */
export function useCountReview(id) {
	const view = useView();
	const focused = useIsFocused();
	const online = useWorkStore((work) => work.online);
	const fetched = useWorkStore((work) => work.snapshot?.view);
	const unsent = useWorkStore(
		({ actions }) => actions.filter((action) => isOpen(action) && action.params.id === id).length,
	);
	const held = view.counts.get(id);

	// A count that was posted long ago is not on the device, so all of its lines are asked for.
	const { data, error, refetch } = useServerData(
		`/counts/${id}`,
		{ lines: held ? "review" : "all" },
		{ gcTime: 0 },
	);
	useEffect(() => {
		if (focused && online) refetch();
	}, [focused, online, fetched, refetch]);

	const isLocal = held?.status === "open" && (!online || Boolean(error));
	const review = useMemo(() => {
		if (!data && !isLocal) return null;
		const counted = (held ? touchedLines(view, held) : data.lines).filter(isCounted);
		const { lines, notes, containerMoves } = isLocal ? reviewOnDevice(view, held) : data;
		// The server's answer can be ahead of the catalogue on this device, which is about to follow.
		if (!lines.every(({ productId }) => view.products.get(productId))) return null;
		const count = isLocal ? held : data;
		const leftIds = lines.filter(({ foundAt }) => foundAt).map(({ id }) => id);
		return {
			count,
			notes,
			containerMoves,
			counted,
			isBlind: isBlind(view, count),
			lines: lines.filter(needsReview).sort(inReviewOrder),
			progress:
				held && count.status === "open" ? countProgress(view, held, leftIds) : progressOf(counted),
		};
	}, [view, held, data, isLocal]);

	return { review, isLocal, unsent, error, retry: refetch };
}
