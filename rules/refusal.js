// The one error that a user is meant to read: a code, the facts to word it with, and an HTTP status.

export class Refusal extends Error {
	/**
	 * `stale` marks a refusal that fresher data could lift, so a device asks the server first.
	 * Among the details, `moot` says that nothing is left to do, as when a colleague did it first,
	 * and `readings` words the ways in which the action could be meant, for someone to choose.
	 */
	constructor({ status, code, message, facts, stale = false, ...details }) {
		super(message);
		this.name = "Refusal";
		this.status = status;
		this.code = code;
		this.facts = facts;
		this.stale = stale;
		this.details = details;
	}

	toJSON() {
		return { code: this.code, message: this.message, ...this.details };
	}
}

const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

const refusalsByCode = new Map();

/**
 * Turns `{situation: {status, stale, text, readings}}` into functions that build each refusal from
 * its facts. The status defaults to 422, and the code is the situation's name in snake case.
 */
export function catalogue(situations) {
	function builderOf([name, { status = 422, stale, text, readings }]) {
		const code = snakeCase(name);
		if (refusalsByCode.has(code)) throw new Error(`Two refusals have the code ${code}`);
		const build = (facts, details) =>
			new Refusal({
				status,
				stale,
				code,
				facts,
				message: typeof text === "function" ? text(facts) : text,
				...(readings && { readings: readings(facts) }),
				...details,
			});
		refusalsByCode.set(code, build);
		return [name, build];
	}
	return Object.fromEntries(Object.entries(situations).map(builderOf));
}

/** A refusal names a record, and has no use for its lists, which can be long. */
function withoutLists(_key, value) {
	if (!value?.id) return value;
	return Object.fromEntries(Object.entries(value).filter(([, part]) => typeof part !== "object"));
}

/** A refusal as it is stored: with no words, so that it can be shown in any language. */
export const keptRefusal = ({ code, facts }) => JSON.stringify({ code, facts }, withoutLists);

/** Words a kept refusal as `{code, message, readings?}`. One from 0.1.0 has its words already. */
export function wordedRefusal(text) {
	const { code, facts, message } = JSON.parse(text);
	return message ? { code, message } : refusalsByCode.get(code)(facts).toJSON();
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
