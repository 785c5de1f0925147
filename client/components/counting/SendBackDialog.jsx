// A supervisor chooses lines to be counted again. Those with a large difference are ticked at first.
import { isLarge, needsApproval } from "../../../rules/counts/review";
import { plural } from "../../../rules/text";
import { useOnce } from "../../hooks/ui/useOnce";
import { useTicks } from "../../hooks/ui/useTicks";
import { sendLinesBack } from "../../hooks/counting/entering";
import { Dialog } from "../layout";
import { Button } from "../ui";
import LineList from "./LineList";

export default function SendBackDialog({ count, lines, onClose }) {
	const once = useOnce();
	const large = lines.filter((line) => line.recount || isLarge(line) || needsApproval(count, line));
	const ticks = useTicks(lines, large);
	const { ticked } = ticks;
	const footer = (
		<Button
			main
			title={`Send back ${plural(ticked.length, "line")}`}
			why={ticked.length === 0 && "Select lines"}
			onPress={async () => (await once(() => sendLinesBack(count, ticked))) && onClose()}
		/>
	);
	return (
		<Dialog
			list
			title="Send back"
			subtitle="They are blank again until someone recounts them."
			footer={footer}
			onClose={onClose}
		>
			<LineList lines={lines} ticks={ticks} />
		</Dialog>
	);
}
