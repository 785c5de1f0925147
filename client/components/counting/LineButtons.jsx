// The ways to end an entry, which depend on what the line already holds.
import { plus } from "../../../rules/quantities";
import { hasTally } from "../../services/counting/scans";
import { Button, Stack } from "../ui";

function buttonsFor(entry, prefersReplace, onDone) {
	const { product, line, qtyBase, why } = entry;
	const nothingToMiss = !line || line.expectedQty === 0;
	const missing = !nothingToMiss &&
		!line.missing && { title: "Mark missing", tone: "rose", onPress: entry.markMissing };
	const save = { main: true, title: "Save", why, onPress: entry.add };

	if (product.tracking === "serial")
		return [missing, { ...save, title: "It is here", onPress: entry.replace }];
	if (entry.mustChoose) {
		const total = (qty) => (why ? "" : ` = ${qty}`);
		return [
			{
				main: prefersReplace,
				label: "Replace",
				title: `Replace${total(qtyBase)}`,
				why,
				onPress: entry.replace,
			},
			{
				main: !prefersReplace,
				label: "Add",
				title: `Add${total(plus(line.countedQty, qtyBase))}`,
				why,
				onPress: entry.add,
			},
		];
	}
	const more = { title: "Add more", why, onPress: entry.addAndStay };
	if (entry.isUnsaved || !why) return [more, save];
	return line && hasTally(line)
		? [more, { main: true, title: "Done", onPress: onDone }]
		: [missing || more, save];
}

/** `entry` comes from `useLineEntry`. */
export default function LineButtons({ entry, prefersReplace, onDone }) {
	return (
		<Stack row align="stretch">
			{buttonsFor(entry, prefersReplace, onDone).map(
				(button, index) => button && <Button key={index} grow {...button} />,
			)}
		</Stack>
	);
}
