// The web client's addresses.
import { getStateFromPath } from "@react-navigation/native";
import { Platform } from "react-native";
import { ENTRY_ROUTES, SET_UP_ROUTE, WORK_ROUTES } from "./routes";

const ROUTES = [SET_UP_ROUTE, ...ENTRY_ROUTES, ...WORK_ROUTES];

/** A route, after the screens that lead to it. Each takes the parameters that its path names. */
function wayTo(route) {
	const { parent: parentName } = ROUTES.find(({ name }) => name === route.name);
	const parent = ROUTES.find(({ name }) => name === parentName);
	if (!parent) return [route];
	const named = Object.entries(route.params ?? {}).filter(([key]) =>
		parent.path.split("/").includes(`:${key}`),
	);
	const params = named.length > 0 ? Object.fromEntries(named) : undefined;
	return [...wayTo({ name: parent.name, params }), route];
}

export const LINKING = {
	enabled: Platform.OS === "web",
	prefixes: [],
	config: { screens: Object.fromEntries(ROUTES.map(({ name, path }) => [name, `app/${path}`])) },
	/** After a reload, Back and Save still lead to the list that a record was opened from. */
	getStateFromPath(path, config) {
		const state = getStateFromPath(path, config);
		return state && { routes: wayTo(state.routes.at(-1)) };
	},
};
