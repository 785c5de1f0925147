// Says when a component does not outlast the output that is made of it.
import { firstToExpire } from "../../../rules/production/expiry";
import { itemText } from "../../../rules/wording";
import { useView } from "../../hooks/queue/useWork";
import { firstToExpireAsPlanned } from "../../services/production/material";
import { actorNow } from "../../src/stores/workStore";
import { Banner, Button } from "../ui";

/** `expiry` is the output's. With `onTake(day)`, it offers the component's in its place. */
export default function EarlierComponent({ order, product, expiry, onTake }) {
	const view = useView();
	const first = firstToExpireAsPlanned(view, order, actorNow());
	if (!first || (expiry && expiry < first.expiry)) return null;
	const text = `${itemText(view.products.get(first.productId), first)} expires on ${first.expiry}`;
	if (expiry === first.expiry) return <Banner tone="info" text={text} />;
	if (product.expiryFromComponents) {
		const isUsed = first === firstToExpire(order);
		const detail = isUsed
			? "So does this output."
			: "If it is used as planned, so does this output.";
		return <Banner tone="warn" text={text} detail={detail} />;
	}
	return (
		<>
			<Banner tone="warn" text={text} detail="That is earlier than this output." />
			{onTake && (
				<Button title={`Expire on ${first.expiry}`} onPress={() => onTake(first.expiry)} />
			)}
		</>
	);
}
