// Which lines of a receipt a handler has in hand, and what really came for them.
import { useCallback, useMemo, useState } from "react";
import { goodsOf, isPending } from "../../../rules/putaway/receipt";
import { clearError } from "../../src/stores/noticeStore";

const NOTHING = new Set();

/** `lines` are the receipt's, as the screen lists them. One is in hand, or in `bulk` several. */
export function useLinesInHand(lines) {
	const [selecting, setSelecting] = useState(false);
	const [chosen, setChosen] = useState(NOTHING);
	const [entered, setEntered] = useState({});
	const pending = useMemo(() => lines.filter(isPending), [lines]);
	const inHand = pending.filter(({ id }) => chosen.has(id));
	const bulk = selecting || inHand.length > 1;

	const toggle = useCallback((id) => {
		clearError();
		setChosen((before) => {
			const next = new Set(before);
			return next.delete(id) ? next : next.add(id);
		});
	}, []);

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
			setChosen(new Set(bulk ? chosen : []).add(id));
			if (goods) setEntered({ ...entered, [id]: goods });
		},
		/** What was skipped is still on the cart, so it stays selected. */
		keepOnly(ids) {
			setChosen(new Set(ids));
			setSelecting(ids.length > 0);
		},
		toggleBulk() {
			if (bulk) setChosen(NOTHING);
			setSelecting(!bulk);
		},
		chooseAll: () => setChosen(new Set(pending.map(({ id }) => id))),
	};
}
