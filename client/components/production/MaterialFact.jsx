// Whether the material that an order still needs is in stock.
import { useDeferredValue, useMemo } from "react";
import { useView } from "../../hooks/queue/useWork";
import { materialOf } from "../../services/production/material";
import { actorNow } from "../../src/stores/workStore";
import { Fact } from "./OrderFacts";

const namesOf = (products) => products.map(({ name }) => name).join(", ");

export default function MaterialFact({ order }) {
	const products = useView((view) => view.products);
	// Every deduction changes the stock and an order, and the cards beside it must not slow the scan.
	const stockLines = useDeferredValue(useView((view) => view.stockLines));
	const orders = useDeferredValue(useView((view) => view.orders));
	const material = useMemo(
		() => materialOf({ products, stockLines, orders }, order, actorNow()),
		[products, stockLines, orders, order],
	);
	if (!material) return null;
	const { short, promised } = material;
	if (short.length > 0) {
		return <Fact icon="alert-circle-outline" tone="rose" text={`Short of ${namesOf(short)}`} />;
	}
	if (promised.length > 0) {
		return <Fact icon="people-outline" tone="amber" text={`Others need ${namesOf(promised)}`} />;
	}
	return <Fact icon="cube-outline" tone="emerald" text="Material in stock" />;
}
