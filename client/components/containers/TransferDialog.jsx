// Asks which lot goes into or out of a container, and how much of it.
import { useState } from "react";
import { LOT_ORDERS } from "../../../rules/stock/lotChoice";
import { warehouseRefusals } from "../../../rules/refusals/warehouse";
import { matchingLines, placeKey } from "../../../rules/stock/lines";
import { amountText, dotted } from "../../../rules/wording";
import { lineAt } from "../../../rules/facts/stock";
import { LotField, QuantityDialog } from "../layout";
import { Labelled, Select } from "../ui";
import { insideText } from "../warehouse";

/** What tells two stock lines of a product apart. */
const CHOICES = { batch: "Lot", serial: "Serial", none: "Package" };

/** `source` is the place to take from, once that is chosen. `onLabel` gets the line that a scan names. */
function Amount({ actions, source, onLabel, ...dialog }) {
	const { product, packQty } = actions.question;
	const choice = CHOICES[product.tracking].toLowerCase();
	const scan = product.tracking !== "none" && {
		// Once one is chosen, the quantity needs the room.
		prompt: source ? undefined : `Scan the ${choice}, or choose it`,
		on: { product: (label, view) => onLabel(actions.lineOfLabel(view, label)) },
	};
	function confirm(entry, view) {
		if (!source) throw warehouseRefusals.chooseFirst(choice);
		return actions.transfer(view, source, entry);
	}
	return (
		<QuantityDialog
			{...dialog}
			title={`${dialog.action} ${product.name}`}
			product={product}
			offered={product.tracking === "serial" ? 1 : packQty}
			scan={scan || undefined}
			onConfirm={confirm}
			onClose={actions.dismiss}
		/>
	);
}

function Adding({ view, location, actions }) {
	const { product, lines, line } = actions.question;
	const name = product.tracking === "serial" ? "serial" : "lot";
	const [value, setValue] = useState(line?.[name] ?? "");
	const wanted = { productId: product.id, locationId: location.id, [name]: value.trim() };
	const source =
		(wanted[name] || product.tracking === "none") && (matchingLines(lines, wanted)[0] ?? wanted);
	const there = source ? amountText(product, lineAt(view, source).qtyBase) : "From what lies";
	return (
		<Amount
			action="Add"
			subtitle={`${there} loose at ${location.code}`}
			actions={actions}
			source={source}
			onLabel={(stock) => setValue(stock[name])}
		>
			<LotField product={product} lines={lines} value={value} onChange={setValue} />
		</Amount>
	);
}

function Removing({ view, location, actions }) {
	const { product, lines, line } = actions.question;
	const [key, setKey] = useState(line ? placeKey(line) : "");
	const label = CHOICES[product.tracking];
	const spread = lines.some(({ containerId }) => containerId !== lines[0].containerId);
	const options = [...lines].sort(LOT_ORDERS.fefo).map((stock) => ({
		value: placeKey(stock),
		label: dotted(
			stock.serial ?? stock.lot,
			amountText(product, stock.qtyBase),
			spread && insideText(view, stock),
			stock.hold && "on hold",
		),
	}));
	if (!key) options.unshift({ value: "", label: `Choose a ${label.toLowerCase()}` });
	const source = lines.find((stock) => placeKey(stock) === key);
	const inside = source && `${amountText(product, source.qtyBase)} ${insideText(view, source)}`;
	return (
		<Amount
			action="Remove"
			subtitle={dotted(inside, `Goes loose to ${location.code}`)}
			actions={actions}
			source={source}
			onLabel={(stock) => setKey(placeKey(stock))}
		>
			{(lines.length > 1 || product.tracking !== "none") && (
				<Labelled icon="pricetags-outline" label={label}>
					<Select label={label} options={options} value={key} onChange={setKey} />
				</Labelled>
			)}
		</Amount>
	);
}

/** `actions` come from `useContainerActions`, and `location` is the container's. */
export default function TransferDialog(props) {
	return props.actions.question.type === "add" ? <Adding {...props} /> : <Removing {...props} />;
}
