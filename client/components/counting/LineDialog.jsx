// Counts one line: by the keypad in any unit, part by part, or by weight.
import { useState } from "react";
import { isCounted, isTouched } from "../../../rules/counts/tally";
import { holdTextOn } from "../../../rules/facts/stock";
import { deviceRefusals } from "../../../rules/refusals/device";
import { amountText, dotted, itemText } from "../../../rules/wording";
import { useLineEntry } from "../../hooks/counting/useLineEntry";
import { useMe, useView } from "../../hooks/queue/useWork";
import { isBlind } from "../../services/counting/lines";
import {
	countersText,
	firstCounterOf,
	strayText,
	tallyText,
	whereText,
} from "../../services/counting/words";
import { productLabel } from "../../services/printing/labels";
import { Dialog, LabelDialog } from "../layout";
import { Banner, Button, Card, Chips, NoteField, QuantityPad, Row } from "../ui";
import DiscardQuestion from "./DiscardQuestion";
import LineButtons from "./LineButtons";
import MovedQuestion from "./MovedQuestion";
import PlaceFields from "./PlaceFields";
import TallyDialog from "./TallyDialog";
import WeightCount from "./WeightCount";

const WEIGH = { value: "weigh", label: "Weigh" };
const MARKS = [
	{ value: "unmarked", label: "Unmarked" },
	{ value: "note", label: "Note" },
];
const MOVED = "Stock has moved since. Count it all again";
const OWN_RECOUNT = "You counted this before. Leave the recount to someone else if you can";

/** While nothing is entered, the next product or shelf can be scanned straight away. */
function scanFor(entry, { isNew }, nextScans) {
	const { scale, byWeight, options, setOptions, product } = entry;
	function keepEntry() {
		throw deviceRefusals.noScanHere();
	}
	const on = Object.fromEntries(
		Object.entries(nextScans).map(([kind, handle]) => [kind, entry.isUnsaved ? keepEntry : handle]),
	);
	if (isNew && entry.trackedBy) on.text = (text) => entry.form.setFieldValue(entry.trackedBy, text);
	if (product.tracking === "serial") return { prompt: "Scan its serial", on };
	on.scale = (match) => {
		scale.take(match);
		if (!byWeight) setOptions([...options, "weigh"]);
	};
	return byWeight
		? {
				prompt: scale.reading ? "Save, or weigh again" : "Put it all on the scale, then scan",
				on: { ...on, container: scale.takeVessel },
			}
		: { prompt: "Type, or scan a scale", on };
}

/**
 * `task` is as for `useLineEntry`. With `isNew` its lot and container can still be chosen.
 * With `isRecount` the entry is meant to replace the tally, and a `warning` may say why.
 */
export default function LineDialog({ count, task, nextScans = {}, onClose }) {
	const view = useView();
	const me = useMe();
	const entry = useLineEntry(count, task, onClose);
	const [asking, setAsking] = useState(null);
	const { product, line, options } = entry;
	const bySerial = product.tracking === "serial";
	const close = () => setAsking(null);
	const taken = !entry.isFoundHere && strayText(view, entry.named);
	const warning = taken || (entry.mustChoose && (task.warning || (entry.hasMoved && MOVED)));
	const showsBooks = line && line.expectedQty !== null && !isBlind(view, count);
	const expected = showsBooks && `Expected ${amountText(product, line.expectedQty)}`;

	return (
		<Dialog
			title={task.isNew ? product.name : itemText(product, task.place)}
			subtitle={dotted(
				product.sku,
				whereText(view, entry.named),
				expected,
				line && holdTextOn(view, line),
			)}
			scan={scanFor(entry, task, nextScans)}
			keypad={!entry.byWeight && !bySerial && <QuantityPad product={product} entry={entry.typed} />}
			footer={<LineButtons entry={entry} prefersReplace={Boolean(warning || task.isRecount)} />}
			onClose={() => (entry.isUnsaved ? setAsking("discard") : onClose())}
		>
			{Boolean(warning) && <Banner tone="warn" text={warning} />}
			{line && firstCounterOf(line) === me.userId && <Banner tone="warn" text={OWN_RECOUNT} />}
			{task.isNew && <PlaceFields entry={entry} containers={task.containers} />}
			{line && isTouched(line) && (
				<Card flush>
					<Row
						title={tallyText(product, line)}
						detail={dotted(isCounted(line) && `By ${countersText(view, line.entries)}`, line.note)}
						onPress={() => setAsking("tally")}
					/>
				</Card>
			)}
			{entry.byWeight && <WeightCount count={count} entry={entry} />}

			<Chips
				label="Options"
				options={bySerial ? MARKS : [WEIGH, ...MARKS]}
				value={options}
				onChange={entry.setOptions}
			/>
			{options.includes("note") && <NoteField autoFocus={!task.note} form={entry.form} />}
			{line && options.includes("unmarked") && (
				<Button title="Print label" icon="print-outline" onPress={() => setAsking("label")} />
			)}
			{asking === "label" && <LabelDialog labels={[productLabel(product, line)]} onClose={close} />}
			{asking === "tally" && (
				<TallyDialog count={count} line={line} locationId={task.place.locationId} onClose={close} />
			)}
			{asking === "discard" && <DiscardQuestion onDiscard={onClose} onKeep={close} />}
			{entry.doubt && (
				<MovedQuestion quantity={amountText(product, entry.qtyBase ?? 0)} {...entry.doubt} />
			)}
		</Dialog>
	);
}
