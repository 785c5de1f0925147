// The entry that a counter is making on one line: typed or weighed, and how it joins the tally.
import { useState } from "react";
import { amountOf } from "../../../rules/counts/entry";
import { plusMinusOf } from "../../../rules/counts/sample";
import { isCounted } from "../../../rules/counts/tally";
import { lineAt } from "../../../rules/facts/stock";
import { outcomeOf } from "../../../rules/refusal";
import { countEntrySchema } from "../../../rules/schemas/counts";
import { sameText } from "../../../rules/text";
import { kgPerUnit } from "../../../rules/weights";
import { enterCount, markMissing, remarkOn } from "./entering";
import { countLineAt } from "../../services/counting/lines";
import {
	carriedAt,
	hasMovedSince,
	hasTally,
	linesMeant,
	needsDecision,
	onTopOf,
	seenAt,
} from "../../services/counting/scans";
import { currentView } from "../../src/stores/workStore";
import { useView } from "../queue/useWork";
import { useOnce } from "../ui/useOnce";
import { useSchemaForm } from "../ui/useSchemaForm";
import { useTypedQty } from "../ui/useTypedQty";
import { useCountWeight } from "./useCountWeight";

const schema = countEntrySchema.pick({ lot: true, serial: true, note: true });

/** The books as they stood when the counter began on an entry. */
const startNow = () => ({ ms: performance.now(), stockLines: currentView().stockLines });

const msSince = (start) => Math.round(performance.now() - start.ms);

/** What is still to be given before an amount is known, or null. */
function whatIsLacking({ product, byWeight, typed, weight }) {
	if (product.tracking === "serial") return null;
	if (!byWeight) return typed.qty === null ? "Type a quantity" : null;
	if (kgPerUnit(product, weight.unitWeightKg) === null) return "Weigh a sample";
	return weight.scale.reading ? null : "Scan the scale";
}

const firstOptions = ({ unmarked, reading, note }) =>
	[unmarked && "unmarked", reading && "weigh", note && "note"].filter(Boolean);

/**
 * `task` is `{place, unmarked?, offered?, reading?, expiry?, note?, containers?}`, the last as
 * `useShelf` gives them. With `lines`, the entry goes onto one of them that fits, until the counter
 * says where it lies. `onDone` follows an entry that ends the task.
 */
export function useLineEntry(count, task, onDone) {
	const { place, expiry, containers } = task;
	const view = useView();
	const once = useOnce();
	const product = view.products.get(place.productId);
	const trackedBy = { batch: "lot", serial: "serial" }[product.tracking];
	const typed = useTypedQty(product.baseUnit, task.offered);
	const [options, setOptions] = useState(() => firstOptions(task));
	const [tallyingOn, setTallyingOn] = useState(null);
	const [holder, setHolder] = useState(null);
	const [start, setStart] = useState(startNow);
	const [doubted, setDoubted] = useState(null);
	const initialValues = { ...place, note: task.note?.note ?? "" };
	const form = useSchemaForm({ schema, initialValues, submit() {} });

	const { data: fields } = schema.safeParse(form.values);
	const [expected] = linesMeant(task.lines ?? [], { product, ...fields }, place.containerId);
	const { containerId } = holder ?? expected ?? place;
	const named = seenAt({ ...place, ...fields, containerId }, place.locationId);
	const line = fields && outcomeOf(() => countLineAt(view, count, product, named)).value;
	const weight = useCountWeight(view, product, named, task.reading);
	const byWeight = options.includes("weigh");
	const unmarked = options.includes("unmarked");
	const note = (options.includes("note") && fields?.note) || null;
	const where = line && carriedAt(line, place.locationId, containers);
	const body = line && {
		...where,
		...(byWeight ? weight.body : { qty: typed.qty, unitCode: typed.unitCode }),
		expiry: sameText(line.lot, place.lot) ? expiry : null,
		unmarked,
		note,
		noteId: task.note?.id,
	};
	const lacking = line
		? whatIsLacking({ product, byWeight, typed, weight })
		: `Name the ${trackedBy}`;
	const { value: amount, refusal } = lacking ? {} : outcomeOf(() => amountOf(product, body));

	// The chip starts as the line's flag, unless the task came with a flag or another line.
	const unflags = Boolean(line?.unmarked) && !unmarked && !task.isNew && Boolean(task.unmarked);
	const flags = unmarked && Boolean(line) && isCounted(line) && !line.unmarked;
	const hasRemark = Boolean(line) && !task.note && (flags || unflags || Boolean(note));
	const remark = () =>
		remarkOn(count, product, { ...where, note, unmarked: unflags ? false : unmarked || null });

	function startAgain() {
		setStart(startNow());
		setDoubted(null);
		typed.setTyped("");
		typed.setUnitCode(product.baseUnit);
		weight.scale.clear();
	}

	async function enter(how, tookMs) {
		if (unflags) await remarkOn(count, product, { ...where, unmarked: false });
		return enterCount(count, product, { ...body, ...how, tookMs });
	}

	/** With "Add more" the dialog stays, and shows the new tally in place of a notice. */
	async function save({ how, stays }, tookMs) {
		if (!(await once(() => enter(how, tookMs).then((text) => (stays ? null : text))))) return;
		if (!stays) return onDone();
		setTallyingOn(line.id);
		startAgain();
		form.setFieldValue("note", "");
	}

	function saveOrAsk(way) {
		const hasMoved = lineAt(start, line).qtyBase !== lineAt(view, line).qtyBase;
		return hasMoved ? setDoubted(way) : save(way, msSince(start));
	}
	const finishing = (job) => async () => (await once(job)) && onDone();
	const miss = async () => (await markMissing(count, place.locationId, [line], containers)).text;

	return {
		...weight,
		product,
		trackedBy,
		line,
		named,
		setHolder,
		form,
		typed,
		options,
		setOptions,
		byWeight,
		qtyBase: amount?.qtyBase ?? null,
		plusMinus: amount ? plusMinusOf(view, product, amount, body) : 0,
		why: lacking ?? refusal?.message,
		hasAmount: Boolean(typed.shown || weight.scale.reading),
		hasRemark,
		isUnsaved: Boolean(typed.shown || weight.scale.reading || hasRemark),
		hasMoved: Boolean(line) && hasMovedSince(view, line),
		isFoundHere: Boolean(body?.carrierId),
		/** There is a tally from before, which this entry can be added to or replace. */
		mustChoose:
			Boolean(line) && (tallyingOn === line.id ? needsDecision(view, line) : hasTally(line)),
		/** Stock has moved since the counter began, who must say whether the quantity still holds. */
		doubt: doubted && {
			saveAnyway: () => save(doubted),
			startAgain,
			close: () => setDoubted(null),
		},
		addAndStay: () => saveOrAsk({ how: onTopOf(line), stays: true }),
		add: () => saveOrAsk({ how: onTopOf(line) }),
		replace: () => saveOrAsk({ how: { mode: "set" } }),
		finish: hasRemark ? finishing(remark) : onDone,
		markMissing: finishing(miss),
	};
}
