// The entry that a counter is making on one line: typed or weighed, and how it joins the tally.
import { useState } from "react";
import { unitWeightOf } from "../../../rules/counts/sample";
import { amountOf } from "../../../rules/counts/entry";
import { outcomeOf } from "../../../rules/refusal";
import { countEntrySchema } from "../../../rules/schemas/counts";
import { sameText } from "../../../rules/text";
import { kgPerUnit } from "../../../rules/weights";
import { countLineAt } from "../../services/counting/lines";
import {
	carrierOf,
	hasMovedSince,
	hasTally,
	linesMeant,
	needsDecision,
	onTopOf,
	seenAt,
} from "../../services/counting/scans";
import { useOnce } from "../ui/useOnce";
import { useScaleReading } from "../weighing/useScaleReading";
import { useSchemaForm } from "../ui/useSchemaForm";
import { enterCount, markMissing } from "./useShelfActions";
import { useTypedQty } from "../ui/useTypedQty";
import { useView } from "../queue/useWork";

const schema = countEntrySchema.pick({ lot: true, serial: true, note: true });

/** What is still to be given before an amount is known, or null. */
function whatIsLacking({ product, byWeight, typed, scale, unitWeightKg }) {
	if (product.tracking === "serial") return null;
	if (!byWeight) return typed.qty === null ? "Type a quantity" : null;
	if (kgPerUnit(product, unitWeightKg) === null) return "Weigh a sample";
	return scale.reading ? null : "Scan the scale";
}

/**
 * `task` is `{place, unmarked?, offered?, expiry?, containers?}`, the last as `useShelf` gives them.
 * With `lines`, the entry goes onto one of them that fits, until the counter says where it lies.
 * `onDone` follows an entry that ends the task.
 */
export function useLineEntry(count, task, onDone) {
	const { place, expiry, containers } = task;
	const view = useView();
	const once = useOnce();
	const product = view.products.get(place.productId);
	const trackedBy = { batch: "lot", serial: "serial" }[product.tracking];
	const typed = useTypedQty(product.baseUnit, task.offered);
	const scale = useScaleReading();
	const [sample, setSample] = useState(null);
	const [options, setOptions] = useState(task.unmarked ? ["unmarked"] : []);
	const [isTallying, setTallying] = useState(false);
	const [holder, setHolder] = useState(null);
	const form = useSchemaForm({ schema, initialValues: { ...place, note: "" }, submit() {} });

	const { data: fields } = schema.safeParse(form.values);
	const [expected] = linesMeant(task.lines ?? [], { product, ...fields }, place.containerId);
	const { containerId } = holder ?? expected ?? place;
	const named = seenAt({ ...place, ...fields, containerId }, place.locationId);
	const line = fields && outcomeOf(() => countLineAt(view, count, product, named)).value;
	const byWeight = options.includes("weigh");
	const unitWeightKg = sample ? unitWeightOf(sample) : product.unitWeightKg;
	const body = line && {
		...seenAt(line, place.locationId),
		...(byWeight ? { ...scale.body, unitWeightKg } : { qty: typed.qty, unitCode: typed.unitCode }),
		expiry: sameText(line.lot, place.lot) ? expiry : null,
		carrierId: carrierOf(line, containers),
		unmarked: options.includes("unmarked"),
		note: options.includes("note") ? fields.note : null,
	};
	const lacking = line
		? whatIsLacking({ product, byWeight, typed, scale, unitWeightKg })
		: `Name the ${trackedBy}`;
	const { value: entry, refusal } = lacking ? {} : outcomeOf(() => amountOf(product, body));

	const finishing = (job) => async () => (await once(job)) && onDone();
	const add = () => enterCount(count, product, { ...body, ...onTopOf(line) });

	/** The dialog stays, and shows the new tally in place of a notice that would shift the keypad. */
	async function addAndStay() {
		if (!(await once(() => add().then(() => null)))) return;
		setTallying(true);
		typed.setTyped("");
		typed.setUnitCode(product.baseUnit);
		scale.clear();
		form.setFieldValue("note", "");
	}

	return {
		product,
		trackedBy,
		line,
		named,
		setHolder,
		form,
		typed,
		scale,
		sample,
		setSample,
		options,
		setOptions,
		byWeight,
		unitWeightKg,
		qtyBase: entry?.qtyBase ?? null,
		why: lacking ?? refusal?.message,
		isUnsaved: Boolean(typed.shown || scale.reading || form.values.note),
		hasMoved: Boolean(line) && hasMovedSince(view, line),
		isFoundHere: Boolean(body?.carrierId),
		/** There is a tally from before, which this entry can be added to or replace. */
		mustChoose: Boolean(line) && (isTallying ? needsDecision(view, line) : hasTally(line)),
		addAndStay,
		add: finishing(add),
		replace: finishing(() => enterCount(count, product, { ...body, mode: "set" })),
		markMissing: finishing(() => markMissing(count, place.locationId, [line], containers)),
	};
}
