// Asks about a doubtful deduction. Where it needs a supervisor, it offers the ways to one.
import { useState } from "react";
import { takenText } from "../../../rules/production/componentWording";
import { isFinished } from "../../../rules/production/order";
import { dotted } from "../../../rules/wording";
import { useHasRole } from "../../hooks/queue/useWork";
import { currentView } from "../../src/stores/workStore";
import ApprovalDialog from "./ApprovalDialog";
import DoubtDialog from "./DoubtDialog";

/** `asked` is `{more, judged, doubts}`: the body's further fields, and what was found with them. */
export default function DeductQuestion({ order, deduction, asked, scan, onBook, onClose }) {
	const isSupervisor = useHasRole("supervisor");
	const [approving, setApproving] = useState(null);
	const { more, judged, doubts } = asked;
	const { product, amount } = deduction;
	const isUnlisted = judged.approvals.includes("unlisted");
	const taken = amount.body ? takenText(product, judged.use) : "";

	const booking = (title, extra) => ({
		title,
		onPress: (reason) => onBook({ ...more, ...extra, reason }),
	});
	function choicesOf() {
		if (more.refer && !isUnlisted) return [booking("Send to supervisor")];
		if (judged.approvals.length === 0) return [booking(taken ? `Book ${taken}` : "Write off")];
		if (isSupervisor) return [booking(`Approve ${taken}`.trim())];
		const here = { title: "Supervisor approves", onPress: (reason) => setApproving({ reason }) };
		// An excess is already on the scale. Another material goes in only once it is allowed.
		return isUnlisted ? [here] : [here, booking("Send to supervisor", { refer: true })];
	}

	async function refer() {
		const { action } = await deduction.book({ ...more, ...approving, refer: true }, currentView());
		return action;
	}

	return (
		<DoubtDialog
			doubts={doubts}
			choices={choicesOf()}
			decline={amount.weighs && amount.body ? "Weigh again" : "Go back"}
			asksReason={isUnlisted || isFinished(order)}
			scan={scan}
			onClose={onClose}
		>
			{approving && (
				<ApprovalDialog
					subtitle={dotted(product.name, taken)}
					about={{
						text: doubts[0].title,
						detail: approving.reason ?? doubts.map(({ text }) => text).join(" "),
					}}
					onRefer={refer}
					onClose={() => setApproving(null)}
				/>
			)}
		</DoubtDialog>
	);
}
