// What was used for one line, newest first.
import { memo } from "react";
import { holdTextOn } from "../../../rules/facts/stock";
import { remarksOn, usedText, weightsOf } from "../../../rules/production/componentWording";
import { isReturnable } from "../../../rules/production/corrections";
import { inEffect } from "../../../rules/production/order";
import { authorText, dotted } from "../../../rules/wording";
import { attempt } from "../../hooks/queue/attempt";
import { useView } from "../../hooks/queue/useWork";
import { momentText } from "../../services/ui/times";
import { FirstFew, IconButton, Row } from "../ui";

const UseRow = memo(function UseRow({ use, lineProductId, onChange }) {
	const product = useView((view) => view.products.get(use.productId));
	const people = useView((view) => view.people);
	const held = useView((view) => holdTextOn(view, use));
	const text = usedText(product, use);
	const facts = dotted(weightsOf(use), authorText(people, use), momentText(use.at));
	const button = (kind, icon, verb) => (
		<IconButton
			icon={icon}
			label={`${verb} ${text}`}
			onPress={() => attempt(() => onChange(kind, use))}
		/>
	);
	return (
		<Row
			icon={use.referred && "hourglass-outline"}
			tone="amber"
			title={use.productId === lineProductId ? text : `${product.name}: ${text}`}
			detail={[...remarksOn(use, product, people), facts].join("\n")}
			warning={held}
		>
			{onChange && isReturnable(use) && button("change", "create-outline", "Change")}
			{onChange && button("undo", "arrow-undo", "Undo")}
		</Row>
	);
});

/** `onChange(kind, use)` is `useWeighing`'s `changeUse`. Without it, the uses only show. */
export default function UseList({ uses, lineProductId, onChange }) {
	return (
		<FirstFew
			items={inEffect(uses).reverse()}
			renderItem={(use) => <UseRow key={use.id} {...{ use, lineProductId, onChange }} />}
		/>
	);
}
