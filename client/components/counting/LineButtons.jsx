// The ways to end an entry, which depend on what the line already holds.
import { plus } from "../../../rules/quantities";
import { hasTally } from "../../services/counting/scans";
import { Button, Stack } from "../ui";

function addOrReplace({ line, qtyBase, why, add, replace }, prefersReplace) {
	const button = (label, qty, main, onPress) => ({
		label,
		title: why ? label : `${label} = ${qty}`,
		main,
		why,
		onPress,
	});
	return [
		button("Replace", qtyBase, prefersReplace, replace),
		button("Add", plus(line.countedQty, qtyBase), !prefersReplace, add),
	];
}

function buttonsFor(entry, prefersReplace) {
	const { product, line, why, hasAmount, hasRemark } = entry;
	const nothingToMiss = !line || line.expectedQty === 0;
	const missing = !nothingToMiss &&
		!line.missing && { title: "Mark missing", tone: "rose", onPress: entry.markMissing };
	const save = { main: true, title: "Save", why, onPress: entry.add };
	const done = { main: true, title: "Done", onPress: entry.finish };
	const more = { title: "Add more", why, onPress: entry.addAndStay };

	if (product.tracking === "serial")
		return [missing, { ...save, title: "It is here", onPress: entry.replace }];
	if (entry.mustChoose)
		return hasRemark && !hasAmount ? [done] : addOrReplace(entry, prefersReplace);
	if (hasAmount) return [more, save];
	if (line && hasTally(line)) return [more, done];
	return [missing || more, hasRemark ? done : save];
}

/** `entry` comes from `useLineEntry`. */
export default function LineButtons({ entry, prefersReplace }) {
	return (
		<Stack row align="stretch">
			{buttonsFor(entry, prefersReplace).map(
				(button, index) => button && <Button key={index} grow {...button} />,
			)}
		</Stack>
	);
}
