// The receipts that wait to be put away.
import { isPending } from "../../../rules/putaway/receipt";
import { RECEIPT_STATES } from "../../constants/warehouseStates";
import { useLiveTopics, useView } from "../../hooks/queue/useWork";
import { Screen } from "../layout";
import { DocumentList } from "../warehouse";

const NO_RECEIPTS = {
	icon: "download-outline",
	title: "No receipts to put away",
	hint: "A supervisor adds them in Admin.",
};

export default function ReceiptsScreen({ navigation }) {
	const receipts = useView((view) => view.receipts);
	useLiveTopics("receipts");
	const open = ({ id }) => navigation.navigate("Receipt", { id });
	return (
		<Screen
			list
			icon="download-outline"
			title="Put-away"
			scan={{
				prompt: "Scan a receipt, or tap one",
				on: { receipt: ({ receipt }) => open(receipt) },
			}}
		>
			<DocumentList
				documents={receipts.all()}
				isOpen={isPending}
				states={RECEIPT_STATES}
				empty={NO_RECEIPTS}
				onOpen={open}
			/>
		</Screen>
	);
}
