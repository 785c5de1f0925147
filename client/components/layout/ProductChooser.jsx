// Finds a product by its name or SKU.
import { useMemo } from "react";
import { useView } from "../../hooks/useWork";
import Chooser from "./Chooser";

const describe = ({ name, sku }) => ({ icon: "pricetag-outline", title: name, detail: sku });

/** `onChoose(product)` is called on a tap. The other props are a Dialog's, `scan` among them. */
export default function ProductChooser({ title = "Product", ...chooser }) {
	const table = useView((view) => view.products);
	const items = useMemo(() => table.all().filter(({ archived }) => !archived), [table]);
	return <Chooser title={title} items={items} describe={describe} {...chooser} />;
}
