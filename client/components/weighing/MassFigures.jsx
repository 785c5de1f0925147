// An order's mass in, mass out and yield.
import { massBalance } from "../../../rules/production/massBalance";
import { massFigures } from "../../../rules/production/wording";
import { useView } from "../../hooks/queue/useWork";
import { Figures, Txt } from "../ui";

export default function MassFigures({ order }) {
	const products = useView((view) => view.products);
	const { figures, note } = massFigures(massBalance(order, (id) => products.get(id)));
	return (
		<>
			<Figures figures={figures} />
			{note && (
				<Txt size="small" tone="soft">
					{note}
				</Txt>
			)}
		</>
	);
}
