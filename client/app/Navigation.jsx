// The navigator: entry screens without a session, and with one the screens of the user's roles.
import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { hasRole } from "../../rules/roles";
import { DialogHost } from "../components/layout";
import { useLook } from "../hooks/ui/useLook";
import { meIn } from "../../rules/facts/view";
import { useAccountStore } from "../src/stores/accountStore";
import { clearError } from "../src/stores/noticeStore";
import { useWorkStore } from "../src/stores/workStore";
import { LINKING } from "./linking";
import { ENTRY_ROUTES, SET_UP_ROUTE, WORK_ROUTES } from "./routes";

const Stack = createNativeStackNavigator();
const RESTARTED = { routes: [{ name: "Hub" }] };
const TITLE = { formatter: () => "Warehouse Scanning" };

export default function Navigation({ restarted }) {
	const { dark, colors } = useLook();
	const signedIn = useAccountStore(({ session }) => Boolean(session));
	const knowsCompany = useAccountStore(({ companyName }) => Boolean(companyName));
	const roles = useWorkStore(({ view }) => meIn(view)?.roles) ?? [];
	const base = dark ? DarkTheme : DefaultTheme;

	// A shared handheld that knows its company starts at Sign-in.
	const entry = knowsCompany ? [...ENTRY_ROUTES].reverse() : ENTRY_ROUTES;
	const routes = signedIn ? WORK_ROUTES.filter(({ role }) => !role || hasRole(roles, role)) : entry;
	return (
		<NavigationContainer
			linking={LINKING}
			initialState={restarted ? RESTARTED : undefined}
			documentTitle={TITLE}
			theme={{ ...base, colors: { ...base.colors, background: colors.page } }}
		>
			<DialogHost>
				<Stack.Navigator
					screenOptions={{ headerShown: false }}
					screenListeners={signedIn ? { blur: clearError } : undefined}
				>
					{[...routes, SET_UP_ROUTE].map(({ name, component }) => (
						<Stack.Screen key={name} name={name} component={component} />
					))}
				</Stack.Navigator>
			</DialogHost>
		</NavigationContainer>
	);
}
