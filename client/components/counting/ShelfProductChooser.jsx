// Finds a product that a count covers. Those of the shelf come first.
import { useMemo } from "react";
import { ProductChooser } from "../layout";

export default function ShelfProductChooser({ shelf: { count, lines }, ...chooser }) {
	const firstIds = useMemo(() => lines.map(({ productId }) => productId), [lines]);
	const onlyIds = count.productIds.length > 0 ? count.productIds : undefined;
	return <ProductChooser firstIds={firstIds} onlyIds={onlyIds} {...chooser} />;
}
