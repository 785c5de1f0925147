// One receipt to put away.
import { useLiveTopics, useView } from "../../hooks/queue/useWork";
import { ReceiptWork } from "../putaway";
import { NotOnDevice } from "../warehouse";

export default function ReceiptScreen({ route }) {
	const view = useView();
	const receipt = view.receipts.get(route.params.id);
	useLiveTopics("receipts");
	if (receipt && !receipt.archived)
		return <ReceiptWork key={receipt.id} view={view} receipt={receipt} />;
	return <NotOnDevice noun="Receipt" hint="It is stored or withdrawn. Go back for another." />;
}
