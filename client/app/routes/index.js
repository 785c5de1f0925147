// Every screen as `{name, path, component, role?, parent?, tile?}`. Paths are the web client's,
// under /app. A screen that is opened by its address goes back to its `parent`. With a `tile`,
// `{title, icon, tone, hint}`, it is a module on the hub.
import { createElement } from "react";
import HubScreen from "../../components/screens/HubScreen";
import ServerEntryScreen from "../../components/screens/ServerEntryScreen";
import SettingsScreen from "../../components/screens/SettingsScreen";
import SetUpScreen from "../../components/screens/SetUpScreen";
import SignInScreen from "../../components/screens/SignInScreen";
import UnsyncedScreen from "../../components/screens/UnsyncedScreen";
import { ADMIN_ROUTES } from "./admin";
import { COUNTING_ROUTES } from "./counting";
import { PRODUCTION_ROUTES } from "./production";
import { WAREHOUSE_ROUTES } from "./warehouse";

export const SET_UP_ROUTE = { name: "SetUp", path: "set-up", component: SetUpScreen };

export const ENTRY_ROUTES = [
	{ name: "ServerEntry", path: "server", component: ServerEntryScreen },
	{ name: "SignIn", path: "sign-in", component: SignInScreen },
];

const Hub = (props) => createElement(HubScreen, { ...props, routes: WORK_ROUTES });

export const WORK_ROUTES = [
	{ name: "Hub", path: "", component: Hub },
	{ name: "Settings", path: "settings", component: SettingsScreen },
	{ name: "Unsynced", path: "unsynced", component: UnsyncedScreen },
	...PRODUCTION_ROUTES,
	...WAREHOUSE_ROUTES,
	...COUNTING_ROUTES,
	...ADMIN_ROUTES,
];
