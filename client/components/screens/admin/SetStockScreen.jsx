// Opening stock: sets the balance of any product in any place.
import { useStockForm } from "../../../hooks/admin/useStockForm";
import { OPENING_FIELDS } from "../../../services/admin/adjustment";
import { FormFrame } from "../../admin";

/** The next entry is for the same shelf, and after a serial for the same product too. */
const startAgain = ({ locationId, containerId, productId, serial }) => ({
	locationId,
	containerId,
	...(serial && { productId, qtyBase: 1 }),
});

export default function SetStockScreen({ route }) {
	const editor = useStockForm({ fields: OPENING_FIELDS, start: () => route.params, startAgain });
	return <FormFrame editor={editor} section="Balances" title="Set stock" />;
}
