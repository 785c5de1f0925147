// Holds a recalled lot and all that was made from it, in one action.
import { useState } from "react";
import { plural } from "../../../rules/text";
import { useServerWrite } from "../../hooks/admin/useServer";
import { isTraceable, nameOf, ordersUnderWay } from "../../services/recall/events";
import { Banner, Button } from "../ui";
import WhyDialog from "./WhyDialog";

export default function HoldAllButton({ view, recall }) {
	const write = useServerWrite();
	const [asking, setAsking] = useState(false);
	const [{ productId, lot, serial, onHand }] = recall.lots;
	const free = recall.lots.filter(({ hold }) => !hold);
	const underWay = ordersUnderWay(recall);
	const outputs = recall.lots.flatMap(({ usedBy }) => usedBy.flatMap((order) => order.outputs));
	const untracked = [
		...new Set(outputs.filter((one) => !isTraceable(one)).map((one) => nameOf(view, one))),
	];

	async function holdAll(reason) {
		const { holds } = await write("/recall/hold", { productId, lot, serial, reason });
		return `${plural(holds.length, "lot")} put on hold`;
	}
	const why = onHand === null ? "It has no lot" : free.length === 0 && "All are on hold";
	return (
		<>
			<Button
				main
				fill="rose"
				title="Hold all downstream"
				why={why}
				onPress={() => setAsking(true)}
			/>
			{asking && (
				<WhyDialog
					danger
					title={`Hold ${plural(free.length, "lot")}?`}
					text={`${nameOf(view, recall.lots[0])}, and all that was made from it.`}
					action="Hold"
					onConfirm={holdAll}
					onClose={() => setAsking(false)}
				>
					{underWay.length > 0 && (
						<Banner
							tone="warn"
							text={`Still under way: ${underWay.join(", ")}`}
							detail="A new lot that is stored later is not held. Hold again then."
						/>
					)}
					{untracked.length > 0 && (
						<Banner tone="warn" text={`Without a lot, and so not held: ${untracked.join(", ")}`} />
					)}
				</WhyDialog>
			)}
		</>
	);
}
