// Every action that a worker can take.
import { outcomeOf } from "../refusal.js";
import * as components from "./components.js";
import * as containers from "./containers.js";
import * as countLessons from "./countLessons.js";
import * as countNow from "./countNow.js";
import * as counts from "./counts.js";
import * as orders from "./orders.js";
import * as output from "./output.js";
import * as picking from "./picking.js";
import * as plannedUse from "./plannedUse.js";
import * as putaway from "./putaway.js";

export const ACTIONS = [
	orders,
	output,
	components,
	plannedUse,
	counts,
	countNow,
	countLessons,
	picking,
	containers,
	putaway,
]
	.flatMap(Object.values)
	.filter(({ decide }) => decide);

/** Each type of movement with its label. A count or a supervisor adjusts; actions do the rest. */
export const MOVEMENT_TYPES = Object.assign({}, ...ACTIONS.map((one) => one.movementTypes), {
	adjust: "Adjusted",
});

const byKind = new Map(ACTIONS.map((definition) => [definition.kind, definition]));

export const definitionOf = ({ kind }) => byKind.get(kind);

/** The `{kind, params}` of the action that was stored with this path. */
export function actionAt(path) {
	const { kind, pattern, paramNames } = ACTIONS.find((one) => one.pattern.test(path));
	const ids = pattern.exec(path).slice(1);
	return { kind, params: Object.fromEntries(paramNames.map((name, i) => [name, ids[i]])) };
}

/** An action in words, also where what it was about is gone. */
export function describeAction(facts, definition, action) {
	return outcomeOf(() => definition.describe(facts, action)).value ?? definition.summary;
}
