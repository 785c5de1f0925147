// A form that sets the balance of one stock line.
import { stockAdjustmentSchema } from "../../../rules/schemas/records";
import { amountText, itemText } from "../../../rules/wording";
import { currentView } from "../../src/stores/workStore";
import { useAdminForm } from "./useAdminForm";
import { useServerWrite } from "./useServer";

export function useStockForm(options) {
	const write = useServerWrite();
	async function save(input) {
		const line = await write("/stock-adjustments", input);
		const product = currentView().products.get(line.productId);
		return `${itemText(product, line)} set to ${amountText(product, line.qtyBase)}`;
	}
	return useAdminForm({ schema: stockAdjustmentSchema, save, ...options });
}
