// One refused action: what was entered, why it was refused, by whom and when, and what became of it.
import { authorText, dotted } from "../../../rules/wording";
import { useView } from "../../hooks/queue/useWork";
import { momentText } from "../../services/ui/times";
import { Row } from "../ui";

const OUTCOMES = {
	booked: { icon: "checkmark-circle-outline", tone: "emerald", verb: "Booked" },
	dismissed: { icon: "close-circle-outline", tone: "slate", verb: "Dismissed" },
};

/** An open one is a checkbox. */
export default function RefusedRow({ item, checked, onToggle }) {
	const people = useView((view) => view.people);
	const { verb, ...look } = OUTCOMES[item.status] ?? { checked, onPress: onToggle };
	const settler = people.get(item.settledBy)?.name;
	const detail = [
		item.message,
		dotted(
			authorText(people, item),
			momentText(item.at),
			item.discardedAt && "discarded on the device",
		),
		verb && dotted(settler ? `${verb} by ${settler}` : verb, item.note),
	];
	return (
		<Row
			{...look}
			label={item.action}
			title={item.action}
			detail={detail.filter(Boolean).join("\n")}
		/>
	);
}
