// The one error that a user is meant to read: a code, a message shown as is, and an HTTP status.

export class Refusal extends Error {
	/** `stale` marks a refusal that fresher data could lift, so a device asks the server first. */
	constructor({ status, code, message, stale = false, ...details }) {
		super(message);
		this.name = "Refusal";
		this.status = status;
		this.code = code;
		this.stale = stale;
		this.details = details;
	}

	toJSON() {
		return { code: this.code, message: this.message, ...this.details };
	}
}

const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/**
 * Turns `{situation: {status, stale, text}}` into functions that build each refusal.
 * The status defaults to 422, and the code is the situation's name in snake case.
 */
export function catalogue(situations) {
	return Object.fromEntries(
		Object.entries(situations).map(([name, { status = 422, stale, text }]) => [
			name,
			(facts, details) =>
				new Refusal({
					status,
					stale,
					code: snakeCase(name),
					message: typeof text === "function" ? text(facts) : text,
					...details,
				}),
		]),
	);
}

/** Runs a rule, and gives its `{value, refusal}`, one of them null. Other errors are thrown on. */
export function outcomeOf(rule) {
	try {
		return { value: rule(), refusal: null };
	} catch (error) {
		if (error instanceof Refusal) return { value: null, refusal: error };
		throw error;
	}
}

export const refusalOf = (rule) => outcomeOf(rule).refusal;
