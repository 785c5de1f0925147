// What is asked before an amount is booked. A doubt is `{title, text, danger?}`.
import { deviationOf, isOver } from "../../../rules/production/targets.js";
import { total } from "../../../rules/quantities.js";
import { amountText, kgText } from "../../../rules/wording.js";

export const WRONG_UNIT_QUESTION = "Is the scale set to g or kg?";

/** `progress` is `{target, used, standing}`, with the amount in it. */
export function targetDoubts(product, { target, used, standing }, isWeighed) {
	if (!isOver(standing)) return [];
	const planned = amountText(product, target.qtyBase);
	const title = `${amountText(product, deviationOf(target, used))} over target`;
	if (standing === "over") {
		const advice = isWeighed ? "Take some off, or book the true weight." : "Check the quantity.";
		return [{ title, text: `The target is ${planned}. ${advice}` }];
	}
	const text = `${amountText(product, used)} is over ten times the target of ${planned}.`;
	return [{ title: isWeighed ? WRONG_UNIT_QUESTION : title, text, danger: true }];
}

const SCALE_DOUBTS = {
	overloaded: ({ code, capacityKg }) => ({
		title: `Scale ${code} is overloaded`,
		text: `It weighs up to ${kgText(capacityKg)}. Weigh in parts, or on a larger scale.`,
	}),
	overdue: ({ code, checkDueOn }) => ({
		title: `Scale ${code} is overdue for its check`,
		text: `It was due on ${checkDueOn}. Use another scale, if there is one.`,
	}),
	coarse: ({ code, readabilityKg }) => ({
		title: `Scale ${code} is too coarse`,
		text: `It shows steps of ${kgText(readabilityKg)}, more than the tolerance. Use a finer scale.`,
	}),
};

export const doubtsAbout = (scale, names = []) => names.map((name) => SCALE_DOUBTS[name](scale));

const APPROVAL_DOUBTS = {
	over: () => ({ title: "This line is strict", text: "An excess needs a supervisor's approval." }),
	under: () => ({
		title: "This line is strict",
		text: "Leaving it under its tolerance needs a supervisor's approval.",
	}),
	typed: () => ({
		title: "This line is strict",
		text: "An amount that was typed needs a supervisor's approval.",
	}),
	unlisted: (product) => ({
		title: `${product.name} is not in the recipe`,
		text: "A supervisor can allow it, with a reason.",
	}),
};

export const approvalDoubts = (product, approvals) =>
	approvals.map((name) => APPROVAL_DOUBTS[name](product));

/** The dregs of a bin go with one tap. More than the line needs looks like the wrong button. */
export function writeOffDoubts(product, use, target) {
	const lost = total(use.writeOffs ?? []);
	if (lost <= Math.max(target?.qtyBase ?? 0, use.qtyBase)) return [];
	const text = "The books still have that much here. Is all of it gone?";
	return [{ title: `Write off ${amountText(product, lost)}?`, text, danger: true }];
}

export const finishedDoubt = ({ number, status }) => ({
	title: `${number} is ${status}`,
	text: "The batch record will show this correction, with its reason.",
});
