// Holds one lot or serial of a product.
import { useState } from "react";
import { holdRefusals } from "../../../rules/refusals/holds";
import { itemText } from "../../../rules/wording";
import { useServerWrite } from "../../hooks/admin/useServer";
import { LotField } from "../layout";
import WhyDialog from "./WhyDialog";

/** A scanned label brings its `lot` or `serial`. */
export default function HoldDialog({ product, lot, serial, onClose }) {
	const write = useServerWrite();
	const name = product.tracking === "serial" ? "serial" : "lot";
	const [value, setValue] = useState({ lot, serial }[name] ?? "");
	async function hold(reason) {
		if (!value.trim()) throw holdRefusals.lotOrSerial();
		const held = await write("/lot-holds", { productId: product.id, [name]: value, reason });
		return `${itemText(product, held)} is on hold`;
	}
	return (
		<WhyDialog
			danger
			title={`Hold ${product.name}`}
			text="Nobody can use or pick it until it is released. It can still be moved and counted."
			action="Hold"
			onConfirm={hold}
			onClose={onClose}
		>
			<LotField product={product} value={value} onChange={setValue} />
		</WhyDialog>
	);
}
