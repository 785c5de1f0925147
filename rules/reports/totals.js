// Adds up what orders planned, made and lost.
//
// A share is what one order adds to one figure on one day: `{figure, order, day}`, and by figure
// - output: `plannedQty` or `madeQty`;
// - scrap: `qty` and `reason`;
// - paused: `ms` and `reason`;
// - yield: `inKg` and `outKg`;
// - completed: `daysLate`.
import { percentOf } from "../production/targets.js";
import { total } from "../quantities.js";
import { fold } from "../text.js";
import { knownUnit } from "../units/table.js";
import { sumKg } from "../weights.js";

export const FIGURES = ["output", "scrap", "paused", "yield", "completed"];

/** One name for all spellings of a unit. Only quantities with the same name are added up. */
export function unitName(code) {
	const unit = knownUnit(code);
	return unit?.kind === "pieces" ? "pcs" : (unit?.symbol ?? fold(code));
}

function byUnit(shares, names) {
	const units = [...new Set(shares.map(({ order }) => order.unit))].sort();
	return units.map((unit) => {
		const own = shares.filter(({ order }) => order.unit === unit);
		const sums = names.map((name) => [name, total(own, (share) => share[name] ?? 0)]);
		return { unit, ...Object.fromEntries(sums) };
	});
}

export function totalsOf(shares) {
	const of = (figure) => shares.filter((share) => share.figure === figure);
	const inKg = sumKg(of("yield").map((share) => share.inKg));
	const outKg = sumKg(of("yield").map((share) => share.outKg));
	return {
		output: byUnit(of("output"), ["plannedQty", "madeQty"]),
		scrap: byUnit(of("scrap"), ["qty"]),
		pausedMs: of("paused").reduce((sum, { ms }) => sum + ms, 0),
		inKg,
		outKg,
		yieldPct: percentOf(outKg, inKg),
		completed: of("completed").length,
		completedLate: of("completed").filter(({ daysLate }) => daysLate > 0).length,
	};
}
