// The supervisor's screens, and the password screen that every member has.
import AdminScreen from "../../components/screens/admin/AdminScreen";
import BalancesScreen from "../../components/screens/admin/BalancesScreen";
import CorrectionScreen from "../../components/screens/admin/CorrectionScreen";
import HoldsScreen from "../../components/screens/admin/HoldsScreen";
import MovementsScreen from "../../components/screens/admin/MovementsScreen";
import PasswordScreen from "../../components/screens/admin/PasswordScreen";
import RecallScreen from "../../components/screens/admin/RecallScreen";
import RecordScreen from "../../components/screens/admin/RecordScreen";
import RecordsScreen from "../../components/screens/admin/RecordsScreen";
import RefusedScreen from "../../components/screens/admin/RefusedScreen";
import SetStockScreen from "../../components/screens/admin/SetStockScreen";
import FilesScreen from "../../components/screens/admin/FilesScreen";

const role = "supervisor";

export const ADMIN_ROUTES = [
	{
		name: "Admin",
		path: "admin",
		parent: "Hub",
		component: AdminScreen,
		role,
		tile: {
			title: "Admin",
			icon: "briefcase-outline",
			tone: "slate",
			hint: "Records, labels, board",
		},
	},
	{ name: "Records", path: "admin/records/:kind", parent: "Admin", component: RecordsScreen, role },
	{
		name: "Record",
		path: "admin/records/:kind/:id",
		parent: "Records",
		component: RecordScreen,
		role,
	},
	{ name: "Balances", path: "admin/stock", parent: "Admin", component: BalancesScreen, role },
	{
		name: "SetStock",
		path: "admin/stock/set",
		parent: "Balances",
		component: SetStockScreen,
		role,
	},
	{
		name: "Correction",
		path: "admin/stock/correct",
		parent: "Balances",
		component: CorrectionScreen,
		role,
	},
	{ name: "Movements", path: "admin/movements", parent: "Admin", component: MovementsScreen, role },
	{ name: "Refused", path: "admin/refused", parent: "Admin", component: RefusedScreen, role },
	{ name: "Holds", path: "admin/holds", parent: "Admin", component: HoldsScreen, role },
	{ name: "Recall", path: "admin/recall", parent: "Admin", component: RecallScreen, role },
	{ name: "Files", path: "admin/files", parent: "Admin", component: FilesScreen, role },
	{ name: "Password", path: "password", parent: "Settings", component: PasswordScreen },
];
