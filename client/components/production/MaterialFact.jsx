// Whether the material that an order still needs is in stock.
import { useDeferredValue, useMemo } from "react";
import { useView } from "../../hooks/queue/useWork";
import { productsLacking } from "../../services/production/material";
import { actorNow } from "../../src/stores/workStore";
import { Fact } from "./OrderFacts";

export default function MaterialFact({ order }) {
	const products = useView((view) => view.products);
	// Every deduction changes the stock, and the cards beside it must not slow the scan.
	const stockLines = useDeferredValue(useView((view) => view.stockLines));
	const lacking = useMemo(
		() => productsLacking({ products, stockLines }, order, actorNow()),
		[products, stockLines, order],
	);
	if (!lacking) return null;
	if (lacking.length === 0)
		return <Fact icon="cube-outline" tone="emerald" text="Material in stock" />;
	const names = lacking.map(({ name }) => name).join(", ");
	return <Fact icon="alert-circle-outline" tone="rose" text={`Short of ${names}`} />;
}
