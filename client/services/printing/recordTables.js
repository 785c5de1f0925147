// The tables of a batch record: a row an entry, with who made it and when.
import { meIn } from "../../../rules/facts/view.js";
import { asEntered } from "../../../rules/production/targets.js";
import { zoneNameHere } from "../../../rules/time.js";
import { figureIn, GRAMS, KILOGRAMS, spokenWeightUnit } from "../../../rules/units/spoken.js";
import { authorText, spokenText } from "../../../rules/wording.js";
import { markup } from "./html.js";

export const WEIGHT_COLUMNS = ["Gross", "Tare", "Net", "Scale"];

/** Grams wherever kilograms would round a weight, or make it hard to read. */
function weightTexts(weights) {
	const isExactInKg = weights.every((kg) => figureIn(KILOGRAMS, kg) === kg);
	const unit = isExactInKg ? spokenWeightUnit(weights.at(-1)) : GRAMS;
	return weights.map((kg) => spokenText(unit, kg));
}

export function weightCells(entry) {
	const { grossKg, tareKg, weightKg, scaleId, typed } = asEntered(entry);
	if (weightKg == null) return WEIGHT_COLUMNS.map(() => null);
	return [...weightTexts([grossKg, tareKg, weightKg]), scaleId ?? (typed ? "typed" : "label")];
}

/** Gives `table(columns, entries, cellsOf, remarksOf)`, `when(at)`, `who(id)`, and the times' `zone`. */
export function recordTools(view) {
	const { timeZone } = meIn(view);
	const zoneHere = zoneNameHere(timeZone);
	const clock = new Intl.DateTimeFormat("sv", {
		timeZone: zoneHere,
		dateStyle: "short",
		timeStyle: "medium",
	});
	const when = (at) => clock.format(new Date(at));
	const who = (id) => view.people.get(id)?.name;

	function rowsOf(entry, cells, remarks) {
		const { reversed, reversedBy, reversedAt, reversedReason } = entry;
		const undone = reversed && `Undone by ${who(reversedBy)}, ${when(reversedAt)}`;
		const notes = [...remarks, undone, reversedReason && `Reason: ${reversedReason}`].filter(
			Boolean,
		);
		const all = [...cells, authorText(view.people, entry), when(entry.at)];
		return markup`<tbody><tr class="${reversed && "undone"}">${all.map((cell) => markup`<td>${cell}</td>`)}</tr>${
			notes.length > 0 &&
			markup`<tr><td class="note" colspan="${all.length}">${notes.join(". ")}</td></tr>`
		}</tbody>`;
	}

	function table(columns, entries, cellsOf, remarksOf = () => []) {
		if (entries.length === 0) return markup`<p>No entries.</p>`;
		const cells = entries.map(cellsOf);
		// Where nothing was weighed, the other columns get the room.
		const isFilled = (_cell, column) => cells.some((row) => row[column] != null);
		const head = [...columns.filter(isFilled), "User", "Time"].map(
			(name) => markup`<th>${name}</th>`,
		);
		const rows = entries.map((entry, index) =>
			rowsOf(entry, cells[index].filter(isFilled), remarksOf(entry)),
		);
		return markup`<table><thead><tr>${head}</tr></thead>${rows}</table>`;
	}

	return { table, when, who, zone: zoneHere ? timeZone : clock.resolvedOptions().timeZone };
}
