// Corrects the balance of one stock line, and prints its label.
import { useStockForm } from "../../../hooks/admin/useStockForm";
import { useView } from "../../../hooks/queue/useWork";
import { correctionFields } from "../../../services/admin/adjustment";
import { historyLink } from "../../../services/admin/balances";
import { productLabel } from "../../../services/printing/labels";
import { placeText } from "../../../../rules/facts/stock";
import { FormFrame, RecordSummary } from "../../admin";

export default function CorrectionScreen({ route: { params: place = {} } }) {
	const view = useView();
	const { productId, lot } = place;
	const product = view.products.get(productId);
	// The quantity starts blank: saving an old balance again would undo the work done since.
	const editor = useStockForm({
		fields: correctionFields(place),
		finish: (input) => ({ ...input, ...place }),
	});
	const summary = product && (
		<RecordSummary
			label={productLabel(product, place)}
			links={[historyLink({ productId, ...(lot && { lot }) })]}
		/>
	);
	return (
		<FormFrame
			editor={editor}
			section="Balances"
			title="Correct stock"
			subtitle={placeText(view, place)}
			above={summary}
		/>
	);
}
