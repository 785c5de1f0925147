// Which lines of a receipt a handler has in hand, and what really came for them.
import { useCallback, useMemo, useState } from "react";
import { goodsOf, isPending } from "../../../rules/putaway/receipt";
import { clearError } from "../../src/stores/noticeStore";
import { useTicks } from "../ui/useTicks";

/** `lines` are the receipt's, as the screen lists them. One is in hand, or in `bulk` several. */
export function useLinesInHand(lines) {
	const [selecting, setSelecting] = useState(false);
	const [entered, setEntered] = useState({});
	const pending = useMemo(() => lines.filter(isPending), [lines]);
	const { ids: chosen, ticked: inHand, toggle: tick, tickOnly } = useTicks(pending);
	const bulk = selecting || inHand.length > 1;

	const toggle = useCallback(
		(id) => {
			clearError();
			tick(id);
		},
		[tick],
	);

	return {
		bulk,
		chosen,
		pending,
		inHand,
		toggle,
		/** What storing the line will book, or has booked. */
		goodsOn: useCallback(
			(line) => (isPending(line) && entered[line.id]) || goodsOf(line),
			[entered],
		),
		/** Some `goods` replace what the line expects. */
		takeUp({ id }, goods) {
			tickOnly([...lines.filter((line) => bulk && chosen.has(line.id)), { id }]);
			if (goods) setEntered({ ...entered, [id]: goods });
		},
		/** What was skipped is still on the cart, so it stays selected. */
		keepOnly(skipped) {
			tickOnly(skipped);
			setSelecting(skipped.length > 0);
		},
		toggleBulk() {
			if (bulk) tickOnly([]);
			setSelecting(!bulk);
		},
		chooseAll: () => tickOnly(pending),
	};
}
