// Chooses a product that the recipe does not list, for a supervisor to allow.
import { linesAt, placeText } from "../../../rules/facts/stock";
import { componentRefusals } from "../../../rules/refusals/components";
import { orderRefusals } from "../../../rules/refusals/orders";
import { attempt } from "../../hooks/queue/attempt";
import { ProductChooser } from "../layout";

export default function AllowProductDialog({ weighing: { allow, close } }) {
	const product = ({ product: { id }, lot, serial }, view) =>
		allow(view, { productId: id, lot, serial });

	function container({ container: { id: containerId } }, view) {
		const place = placeText(view, { containerId });
		const held = new Set(linesAt(view, { containerId }).map(({ productId }) => productId));
		if (held.size === 0) throw orderRefusals.placeEmpty(place);
		if (held.size > 1) throw componentRefusals.severalProducts(place);
		return allow(view, { containerId, productId: [...held][0] });
	}
	return (
		<ProductChooser
			title="Another product"
			subtitle="A supervisor has to allow it."
			scan={{ prompt: "Scan its label or container, or tap it", on: { product, container } }}
			onChoose={({ id }) => attempt((view) => allow(view, { productId: id }))}
			onClose={close}
		/>
	);
}
