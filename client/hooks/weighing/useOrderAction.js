// Takes an action on an order. One that was finished long ago is not on the device, so it goes online.
import { pathOf } from "../../../rules/actions/define";
import { currentView, perform } from "../../src/stores/workStore";
import { useServerWrite } from "../admin/useServer";

/** Gives `take(definition, params, body, onSaved)`, as `perform` takes them. */
export function useOrderAction() {
	const write = useServerWrite();
	return async (definition, params, body, onSaved) => {
		if (currentView().orders.get(params.id)) return perform(definition, params, body, onSaved);
		await write(pathOf(definition, params), body);
		onSaved?.();
		return null;
	};
}
