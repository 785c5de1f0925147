// Takes one action on the server: loads its facts, decides as a device does, and books the decision.
import { needsOfAll } from "../../rules/actions/define.js";
import { TABLES as FACT_TABLES } from "../../rules/facts/tables.js";
import { draftOf, viewOf } from "../../rules/facts/view.js";
import { withCountedOutput } from "../counts/countedOutput.js";
import { bookMovements } from "../stock/ledger.js";
import { LOADERS, TABLES } from "./tables.js";

const NO_FACTS = viewOf();

/** Loads what `needsOf(facts)` names, until it names nothing new. */
export async function loadFacts(scope, needsOf) {
	const facts = draftOf(NO_FACTS);
	const asked = new Set();

	/** Gives whether there was anything new to load. */
	async function load(needs) {
		const before = asked.size;
		let loaded = Promise.resolve(facts);
		for (const [loader, keys] of Object.entries(needs)) {
			const fresh = keys.filter((key) => {
				const name = `${loader} ${typeof key === "object" ? JSON.stringify(key) : key}`;
				return key && !asked.has(name) && asked.add(name);
			});
			if (fresh.length === 0) continue;
			// The loaders run side by side, and their rows are put in one after another.
			loaded = Promise.all([LOADERS[loader](scope, fresh, loaded), loaded]).then(([tables]) => {
				for (const [table, rows] of Object.entries(tables))
					for (const row of rows) facts.put(table, row);
				return facts;
			});
		}
		await loaded;
		return asked.size > before;
	}

	for (;;) {
		// Orders and documents name more products, so one query for all of those comes last.
		const { products = [], ...others } = needsOf(facts);
		if (!(await load(others)) && !(await load({ products }))) return facts;
	}
}

/**
 * `action` is `{definition, params, body}`, and `write` is its actor too. Gives the `decision`, the
 * rows of the `movements` that were booked, and the `record` to answer with.
 */
export async function decideAndBook(write, action) {
	const { definition, params } = action;
	const facts = await loadFacts(write, (loaded) => needsOfAll([action], loaded));
	const decision = definition.decide(facts, action, write);
	const decided = await withCountedOutput(write, facts, decision);
	const movements = await bookMovements(write, decided, facts.stockLines);

	const answersWith = definition.answersWith ?? definition.document;
	let record = facts[answersWith]?.get(params.id);
	for (const [table, rows] of Object.entries(decision.records ?? {})) {
		if (rows.length === 0) continue;
		const pairs = rows.map((row) => [facts[table].get(FACT_TABLES[table].keyOf(row)), row]);
		const saved = (await TABLES[table].save(write, pairs)) ?? rows;
		if (table === answersWith) [record] = saved;
		// A count's lines book stock by its whole history, which no decision is given.
		movements.push(...((await TABLES[table].book?.(write, pairs, facts)) ?? []));
	}
	return { decision, movements, record };
}
