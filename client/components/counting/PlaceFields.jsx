// Where on the shelf an added item lies, and its lot or serial.
import { ascending, sortable } from "../../../rules/text";
import LotField from "../layout/LotField";
import { Select } from "../ui";

const LOOSE = { value: "", label: "Loose on the shelf" };

export default function PlaceFields({ entry, containers }) {
	const { product, form, trackedBy: name } = entry;
	const holders = [...containers.values()]
		.filter(({ archived }) => !archived)
		.map(({ id, code }) => ({ value: id, label: `In ${code}` }))
		.sort((a, b) => ascending(sortable(a.label), sortable(b.label)));
	return (
		<>
			{holders.length > 0 && (
				<Select
					label="Where"
					options={[LOOSE, ...holders]}
					value={entry.named.containerId ?? ""}
					onChange={(containerId) => entry.setHolder({ containerId })}
				/>
			)}
			<LotField
				product={product}
				value={form.values[name] ?? ""}
				error={form.errors[name] && `A ${name} cannot contain ; or control characters`}
				onChange={(value) => form.setFieldValue(name, value)}
			/>
		</>
	);
}
