// Every kind of shop-floor action. A kind's name is stored in queues, so it never changes.
//
// An action is `{role, create, apply}`:
// - `create(view, input, id)` freezes it as `{path, body, params, label, touches}`. `touches` names
//   the documents and stock lines that it needs, which a failed action holds back. One that
//   creates an entry puts `id` in its body.
// - `apply(draft, action, context)` judges it with the rules, and then puts its effect into the
//   draft. It runs again on every newer snapshot, so it reads only the draft and the action.
import { containerActions } from "./containers.js";
import { countActions } from "./counts.js";
import { orderActions } from "./orders.js";
import { outputActions } from "./output.js";
import { pickingActions } from "./picking.js";
import { putawayActions } from "./putaway.js";
import { weighingActions } from "./weighing.js";

export const ACTIONS = {
	...orderActions,
	...outputActions,
	...weighingActions,
	...countActions,
	...pickingActions,
	...containerActions,
	...putawayActions,
};
