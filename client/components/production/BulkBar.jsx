// The bulk actions, each saying beforehand how many of the selected orders it will change.
import { useState } from "react";
import { LIMITS } from "../../../rules/limits";
import { STEPS } from "../../../rules/production/lifecycle";
import { plural } from "../../../rules/text";
import { STEP_ICONS, STEP_LABELS } from "../../constants/orderStates";
import { useIsTablet } from "../../hooks/ui/useLook";
import { useOnce } from "../../hooks/ui/useOnce";
import { bulkTitle, countByStatus } from "../../services/production/orderList";
import { Banner, Button, Stack } from "../ui";
import BulkCompleteDialog from "./BulkCompleteDialog";
import ReasonDialog from "./ReasonDialog";

const WHOLE_ROW = { width: "100%" };
const FILLS = { accept: "sky", start: "emerald", pause: null, complete: "amber" };

function whyNot(count, selected) {
	if (selected === 0) return "Select orders";
	if (count === 0) return "None of these can";
	return count > LIMITS.bulkRecords && `At most ${LIMITS.bulkRecords} at once`;
}

/** A search or a tab can hide orders that a step would still change. */
function HiddenOrders({ selection, shown }) {
	const shownIds = new Set(shown.map(({ id }) => id));
	const hidden = [...selection.ids].filter((id) => !shownIds.has(id));
	return (
		hidden.length > 0 && (
			<Stack style={WHOLE_ROW}>
				<Banner tone="warn" text={`${hidden.length} of these ${selection.ids.size} not shown`}>
					<Button
						title="Unselect"
						label="Unselect the hidden"
						onPress={() => selection.mark(hidden, false)}
					/>
				</Banner>
			</Stack>
		)
	);
}

/** `shown` are the orders that the list shows. */
export default function BulkBar({ selection, shown }) {
	const [asking, setAsking] = useState(null);
	const once = useOnce();
	const share = { flexBasis: useIsTablet() ? "20%" : "45%", flexGrow: 1 };
	const selected = selection.orders.length;
	const counts = countByStatus(selection.orders);
	const countFor = (step) => STEPS[step].from.reduce((sum, status) => sum + counts[status], 0);
	const close = () => setAsking(null);

	function take(step) {
		if (step === "pause" || step === "complete") setAsking(step);
		else once((view) => selection.act(view, step));
	}

	return (
		<Stack row wrap align="stretch">
			<HiddenOrders selection={selection} shown={shown} />
			{Object.keys(STEP_ICONS).map((step) => (
				<Button
					key={step}
					main
					fill={FILLS[step]}
					title={countFor(step) > 0 ? bulkTitle(step, countFor(step), selected) : STEP_LABELS[step]}
					why={whyNot(countFor(step), selected)}
					onPress={() => take(step)}
					style={share}
				/>
			))}
			{asking === "pause" && (
				<ReasonDialog
					step="pause"
					title={`Pause ${plural(countFor("pause"), "order")}`}
					onTake={(reason, view) => selection.act(view, "pause", { reason })}
					onClose={close}
				/>
			)}
			{asking === "complete" && <BulkCompleteDialog selection={selection} onClose={close} />}
		</Stack>
	);
}
