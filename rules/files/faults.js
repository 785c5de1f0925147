// Gathers what is wrong with a file, by row and column, so that all of it can be mended at once.
import { Refusal } from "../refusal.js";
import { fileRefusals } from "../refusals/files.js";

const MOST_LISTED = 1000;

/** The option that settles each ambiguity. */
const SETTLED_BY = { number_ambiguous: "decimalMark", date_ambiguous: "dateOrder" };

export function gatherFaults() {
	const errors = [];
	const questions = {};

	function add(row, column, { code, message, details }) {
		if (errors.length < MOST_LISTED) errors.push({ row, column, message });
		if (SETTLED_BY[code]) questions[SETTLED_BY[code]] ??= { row, column, ...details };
	}

	return {
		add,

		/** Adds an error that a rule threw. `column` may be a function of it. */
		caught(row, column, error) {
			if (!(error instanceof Refusal)) throw error;
			add(row, typeof column === "function" ? column(error) : column, error);
		},

		isFull: () => errors.length === MOST_LISTED,

		/** Refuses the file if anything is wrong with it. */
		check() {
			if (errors.length === 0) return;
			errors.sort((a, b) => a.row - b.row);
			const facts = { errors, more: errors.length === MOST_LISTED };
			throw fileRefusals.importRefused(facts, { errors, questions });
		},
	};
}
