// Takes the quantity, lot and expiry that really came for a line, typed or from its label.
import { useState } from "react";
import { isOneCase, labelledGoods, withAnotherCase } from "../../../rules/putaway/labels";
import { checkGoods, goodsOf } from "../../../rules/putaway/receipt";
import { toBaseQty } from "../../../rules/quantities";
import { outcomeOf } from "../../../rules/refusal";
import { warehouseRefusals } from "../../../rules/refusals/warehouse";
import { sameText } from "../../../rules/text";
import { readTypedDay } from "../../../rules/typed";
import { amountText } from "../../../rules/wording";
import { attempt } from "../../hooks/queue/attempt";
import { goodsText } from "../../services/putaway/lines";
import { LotField, QuantityDialog } from "../layout";
import { Button, Input, Labelled } from "../ui";

const NO_LINES = [];

/** `goods` are those to start from, as a `label` may have stated them. `onConfirm(goods)` runs inside `attempt`. */
export default function WhatCameDialog({
	product,
	line,
	goods: first,
	label: firstLabel,
	onConfirm,
	onClose,
}) {
	const [goods, setGoods] = useState(first);
	const [byCase, setByCase] = useState(Boolean(firstLabel) && isOneCase(firstLabel));
	const [scans, setScans] = useState(0);
	const [tried, setTried] = useState(false);
	const name = product.tracking === "serial" ? "serial" : "lot";
	const expiry = outcomeOf(() => readTypedDay(goods.expiry ?? ""));

	function scanLabel(label) {
		if (label.product.id !== product.id) {
			throw warehouseRefusals.otherProduct({ given: label.product.name, wanted: product.name });
		}
		const isCase = isOneCase(label);
		const labelled = (byCase && isCase ? withAnotherCase : labelledGoods)(goods, label);
		setGoods(labelled);
		if (labelled.qtyBase === goods.qtyBase && !isCase) return;
		setByCase(isCase);
		// A typed quantity gives way only to a label that states the whole.
		if (!isCase) setScans(scans + 1);
	}

	/** The line's date is that of the line's lot. */
	function changeLot(text) {
		const keepsDate = goods.expiry !== line.expiry || sameText(text, line.lot);
		setGoods({ ...goods, [name]: text, expiry: keepsDate ? goods.expiry : null });
	}

	function confirm({ qty, unitCode }) {
		setTried(true);
		if (expiry.refusal) throw expiry.refusal;
		const qtyBase = toBaseQty(product, qty, unitCode);
		onConfirm(
			checkGoods({ ...goods, [name]: goods[name]?.trim(), qtyBase, expiry: expiry.value }, product),
		);
	}

	return (
		<QuantityDialog
			key={scans}
			title="What came?"
			subtitle={`${product.name} · Expected ${goodsText(product, line)}`}
			action="Use this"
			product={product}
			offered={goods.qtyBase}
			scan={{
				prompt: byCase ? "Scan the next case, or type" : "Scan its label, or enter it",
				on: { product: scanLabel },
			}}
			onConfirm={confirm}
			onClose={onClose}
		>
			{byCase && (
				<Button
					tone="accent"
					title={`All ${amountText(product, line.qtyBase)} came`}
					onPress={() => attempt(() => confirm({ qty: line.qtyBase }))}
				/>
			)}
			<LotField product={product} lines={NO_LINES} value={goods[name] ?? ""} onChange={changeLot} />
			{product.tracking === "batch" && (
				<Labelled icon="calendar-outline" label="Expiry" error={tried && expiry.refusal?.message}>
					<Input
						label="Expiry"
						placeholder="YYYY-MM-DD"
						scans="own"
						value={goods.expiry ?? ""}
						onChangeText={(text) => setGoods({ ...goods, expiry: text })}
					/>
				</Labelled>
			)}
			{!byCase && <Button title="It came as expected" onPress={() => onConfirm(goodsOf(line))} />}
		</QuantityDialog>
	);
}
