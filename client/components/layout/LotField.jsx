// A product's lot or serial: chosen among the known ones, or typed.
import { useMemo, useState } from "react";
import { LIMITS } from "../../../rules/limits";
import { LOT_ORDERS } from "../../../rules/stock/lotChoice";
import { fold } from "../../../rules/text";
import { dotted } from "../../../rules/wording";
import { useView } from "../../hooks/queue/useWork";
import { Input, Labelled, Select } from "../ui";

const KINDS = {
	batch: { name: "lot", label: "Lot" },
	serial: { name: "serial", label: "Serial" },
};

/** No lot or serial can hold a semicolon. */
const TYPE_ONE = ";";

function optionsOf(lines, name) {
	const options = new Map();
	for (const { [name]: value, expiry, hold } of [...lines].sort(LOT_ORDERS.fefo)) {
		if (!value || options.has(fold(value))) continue;
		options.set(fold(value), {
			value,
			label: dotted(value, hold && "on hold", expiry && `expires ${expiry}`),
		});
	}
	return options;
}

/**
 * `value` is the lot, or for a serial product the serial, and "" for none yet. The choices come
 * from `lines`, by default all of the product's stock. An untracked product shows nothing.
 */
export default function LotField({ product, lines, value, onChange, error }) {
	const stock = useView((view) => view.stockLines);
	const [typing, setTyping] = useState(false);
	const { name, label } = KINDS[product.tracking] ?? {};
	const known = useMemo(
		() => optionsOf(lines ?? stock.by("product", product.id), name),
		[lines, stock, product.id, name],
	);
	if (!name) return null;

	const chosen = known.get(fold(value));
	const typed = typing || known.size === 0 || Boolean(value && !chosen);
	function choose(option) {
		setTyping(option === TYPE_ONE);
		onChange(option === TYPE_ONE ? "" : option);
	}
	function type(text) {
		setTyping(true);
		onChange(text);
	}
	return (
		<Labelled icon="pricetags-outline" label={label} error={error}>
			{known.size > 0 && (
				<Select
					label={label}
					options={[
						{ value: "", label: `Choose a ${name}` },
						...known.values(),
						{ value: TYPE_ONE, label: `Type another ${name}` },
					]}
					value={typed ? TYPE_ONE : (chosen?.value ?? "")}
					onChange={choose}
				/>
			)}
			{typed && (
				<Input
					label={label}
					placeholder={`Type the ${name}`}
					scans="own"
					autoFocus={typing}
					maxLength={LIMITS.name}
					invalid={Boolean(error)}
					value={value ?? ""}
					onChangeText={type}
				/>
			)}
		</Labelled>
	);
}
