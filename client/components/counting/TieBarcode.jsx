// Ties a barcode that nobody knows to a product, or to one of its units, and counts it.
import { useState } from "react";
import { tieBarcode } from "../../../rules/actions/countLessons";
import { barcodeIn, taughtMatch } from "../../../rules/counts/lessons";
import { unitsOf } from "../../../rules/quantities";
import { amountText } from "../../../rules/wording";
import { useOnce } from "../../hooks/ui/useOnce";
import { currentView, perform } from "../../src/stores/workStore";
import { Chooser } from "../layout";
import ShelfProductChooser from "./ShelfProductChooser";

const unitsFor = (product) =>
	unitsOf(product).filter(
		({ barcode }, index) => index === 0 || (!barcode && product.tracking !== "serial"),
	);

export default function TieBarcode({ shelf, actions, question: { text } }) {
	const once = useOnce();
	const [product, setProduct] = useState(null);
	const barcode = barcodeIn(text);

	const tie = ({ id: productId }, unitCode) =>
		once(async () => {
			await perform(tieBarcode, { id: shelf.count.id }, { productId, barcode, unitCode });
			return actions.on.product(taughtMatch(currentView(), text), currentView());
		});

	if (!product) {
		return (
			<ShelfProductChooser
				shelf={shelf}
				title="Which product is it?"
				subtitle={barcode}
				onChoose={(chosen) => (unitsFor(chosen).length > 1 ? setProduct(chosen) : tie(chosen))}
				onClose={actions.close}
			/>
		);
	}
	return (
		<Chooser
			title="What is the barcode on?"
			items={unitsFor(product)}
			describe={({ code, factor }) => ({
				title: `1 ${code}`,
				detail: factor === 1 ? product.name : amountText(product, factor),
			})}
			onChoose={({ code }) => tie(product, code)}
			onClose={() => setProduct(null)}
		/>
	);
}
