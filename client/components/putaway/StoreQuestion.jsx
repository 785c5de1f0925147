// The dialogs of put-away: which line, which location, the warning off target, and what was skipped.
import { plural } from "../../../rules/text";
import { itemText } from "../../../rules/wording";
import { useOnce } from "../../hooks/ui/useOnce";
import { Chooser, Confirm, LocationChooser, SkippedDialog } from "../layout";
import { Banner } from "../ui";
import { receiptRow } from "./receiptRow";

function offTargetText(view, [line, ...others]) {
	if (others.length > 0) return `${plural(others.length + 1, "line")} have another target`;
	const item = itemText(view.products.get(line.productId), line);
	return `The target of ${item} is ${view.locations.get(line.targetLocationId).code}`;
}

/** `work` comes from `usePutAway`. */
export default function StoreQuestion({ view, work }) {
	const once = useOnce();
	const { ask, lines, location, stored, skipped } = work.question;
	const onClose = () => work.dismiss(ask);
	switch (ask) {
		case "line":
			return (
				<Chooser
					title="Which one?"
					items={lines}
					describe={(line) => receiptRow(view, line)}
					scan={{ prompt: "Scan its lot or serial, or tap it", on: { product: work.on.product } }}
					onChoose={work.takeUp}
					onClose={onClose}
				/>
			);
		case "location":
			return <LocationChooser title="Store at" onChoose={work.storeAt} onClose={onClose} />;
		case "override":
			return (
				<Confirm
					title={`Store at ${location.code} instead?`}
					action="Override and store"
					onConfirm={() => once((fresh) => work.storeAt(location, fresh, { overriding: true }))}
					onClose={onClose}
				>
					<Banner tone="warn" text={offTargetText(view, lines)} />
				</Confirm>
			);
		default:
			return (
				<SkippedDialog
					title={`${stored.length} stored, ${skipped.length} skipped`}
					skipped={skipped}
					onClose={onClose}
				/>
			);
	}
}
