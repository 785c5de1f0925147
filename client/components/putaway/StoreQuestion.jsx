// The dialogs of put-away: which line, what came, which location, the warnings, and what was skipped.
import { useOnce } from "../../hooks/ui/useOnce";
import { receiptRow } from "../../services/putaway/lines";
import { Chooser, Confirm, LocationChooser, SkippedDialog } from "../layout";
import { Banner } from "../ui";
import WhatCameDialog from "./WhatCameDialog";

/** `work` comes from `usePutAway`. */
export default function StoreQuestion({ view, work }) {
	const once = useOnce();
	const { ask, lines, label, line, goods, location, some, warnings, stored, skipped } =
		work.question;
	const onClose = () => work.dismiss(ask);
	switch (ask) {
		case "line":
			return (
				<Chooser
					title="Which one?"
					items={lines}
					describe={(one) => receiptRow(view, one, work.goodsOn(one))}
					scan={{ prompt: "Scan its lot or serial, or tap it", on: { product: work.on.product } }}
					onChoose={(one) => work.takeUpLabelled(one, label)}
					onClose={onClose}
				/>
			);
		case "came":
			return (
				<WhatCameDialog
					product={view.products.get(line.productId)}
					line={line}
					goods={goods}
					label={label}
					onConfirm={(came) => work.takeUp(line, came)}
					onClose={onClose}
				/>
			);
		case "location":
			return <LocationChooser title="Store at" onChoose={work.storeAt} onClose={onClose} />;
		case "override":
			return (
				<Confirm
					title={warnings.offTarget ? `Store at ${location.code} instead?` : "Store expired goods?"}
					action={warnings.offTarget ? "Override and store" : "Store anyway"}
					onConfirm={() =>
						once((fresh) => work.storeAt(location, fresh, { overriding: true, some }))
					}
					onClose={onClose}
				>
					{Object.values(warnings).map(
						(text) => text && <Banner key={text} tone="warn" text={text} />,
					)}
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
