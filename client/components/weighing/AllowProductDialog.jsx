// Chooses a product that the recipe does not list, for a supervisor to allow.
import { attempt } from "../../hooks/queue/attempt";
import { ProductChooser } from "../layout";

export default function AllowProductDialog({ weighing: { allow, close } }) {
	const product = (match, view) => allow(view, match.product.id);
	return (
		<ProductChooser
			title="Another product"
			subtitle="A supervisor has to allow it."
			scan={{ prompt: "Scan its label, or tap it", on: { product } }}
			onChoose={({ id }) => attempt((view) => allow(view, id))}
			onClose={close}
		/>
	);
}
