// How a use reads, on screen and on paper.
import { total } from "../quantities.js";
import { isKeptByWeight, kgIn } from "../units/table.js";
import { figureIn, spokenWeightUnit } from "../units/spoken.js";
import { amountText, spokenText } from "../wording.js";
import { asEntered } from "./targets.js";

/** How much a use took or gave back. For a product that is kept by weight, that is what was weighed. */
export function takenText(product, use) {
	const { qtyBase, weightKg, returnOf } = asEntered(use);
	const isWeighed = weightKg && isKeptByWeight(product);
	const qty = isWeighed ? weightKg / kgIn(product.baseUnit) : qtyBase;
	// A quantity that was keyed beside its weight is further off than rounding explains.
	const shown = Math.abs(qty - qtyBase) < 0.002 ? qty : qtyBase;
	return amountText(product, returnOf ? -shown : shown);
}

/** "25 kg, lot L1", or "Returned 2 kg, lot L1". */
export function usedText(product, use) {
	const { qtyBase, weightKg, lot, serial, returnOf, closesShort } = asEntered(use);
	const amount = `${returnOf ? "Returned " : ""}${takenText(product, use)}`;
	const what = qtyBase || weightKg ? amount : closesShort ? "Stopped short" : "Bin was empty";
	const which = serial ? `serial ${serial}` : lot && `lot ${lot}`;
	return which ? `${what}, ${which}` : what;
}

/** "26.2 − 1.2 = 25 kg", or null for an entry that was not weighed. */
export function weightsOf(entry) {
	const { grossKg, tareKg, weightKg, typed } = asEntered(entry);
	if (weightKg == null) return null;
	const unit = spokenWeightUnit(Math.abs(weightKg));
	const sum = `${figureIn(unit, grossKg)} − ${figureIn(unit, tareKg)} = ${spokenText(unit, Math.abs(weightKg))}`;
	return typed ? `${sum}, typed` : sum;
}

const APPROVED = {
	over: "outside the tolerance",
	under: "under the tolerance",
	typed: "typed",
	unlisted: "not in the recipe",
	shortfall: "more than the books had",
};
const SCALE_DOUBTS = {
	overloaded: "was overloaded",
	overdue: "was overdue for its check",
	coarse: "is too coarse for the tolerance",
};

/** All that sets a use apart from an ordinary one, as sentences without full stops. */
export function remarksOn(use, product, people) {
	const approvedFor = use.approvedFor?.map((name) => APPROVED[name]).join(", ");
	const approver = use.approvedBy && `Approved by ${people.get(use.approvedBy)?.name}`;
	return [
		use.referred && !use.reversed && "Waits for a supervisor, and is not booked yet",
		approver && (approvedFor ? `${approver}: ${approvedFor}` : approver),
		use.expired && `The lot had expired on ${use.expiry}`,
		...(use.scaleDoubts ?? []).map((name) => `Scale ${use.scaleId} ${SCALE_DOUBTS[name]}`),
		use.writeOffs && `Bin empty: ${amountText(product, total(use.writeOffs))} written off`,
		use.assumed && "Booked as planned, and not measured",
		use.replaces && "Corrects an earlier entry",
		use.late && "Entered after the order was finished",
		use.reason && `Reason: ${use.reason}`,
	].filter(Boolean);
}
