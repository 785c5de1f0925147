// Asks once before a lot is opened while an older one is at hand.
import { placeText } from "../../../rules/facts/stock";
import { amountText, dotted } from "../../../rules/wording";
import { useView } from "../../hooks/queue/useWork";
import DoubtDialog from "./DoubtDialog";

export default function OlderLotQuestion({ weighing, scan }) {
	const view = useView();
	const { source, olderLot } = weighing.task;
	const amount = amountText(view.products.get(olderLot.productId), olderLot.qtyBase);
	const text = dotted(
		`${amount} in ${placeText(view, olderLot)}`,
		olderLot.expiry && `expires ${olderLot.expiry}`,
	);
	return (
		<DoubtDialog
			doubts={[{ title: `Lot ${olderLot.lot} is older`, text }]}
			choices={[{ title: `Use ${source.lot} anyway`, onPress: weighing.keepLot }]}
			decline={`Fetch ${olderLot.lot}`}
			scan={{ ...scan, prompt: "Scan the older lot" }}
			onClose={weighing.dropSource}
		/>
	);
}
