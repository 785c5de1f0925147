// The screens of production.
import BoardScreen from "../../components/screens/BoardScreen";
import OrdersScreen from "../../components/screens/OrdersScreen";
import ScaleScreen from "../../components/screens/ScaleScreen";
import WorkCentersScreen from "../../components/screens/WorkCentersScreen";

const role = "operator";

export const PRODUCTION_ROUTES = [
	{
		name: "WorkCenters",
		path: "work-centers",
		component: WorkCentersScreen,
		role,
		tile: {
			title: "Production",
			icon: "construct-outline",
			tone: "amber",
			hint: "Run orders",
			// An operator who is registered goes straight to the orders.
			at: (workCenter) => ({ route: "Orders", hint: workCenter.name }),
		},
	},
	{ name: "Orders", path: "orders", component: OrdersScreen, role },
	{ name: "Order", path: "orders/:id", component: OrdersScreen, role },
	{ name: "Board", path: "board", component: BoardScreen, role },
	{ name: "Scale", path: "scale", component: ScaleScreen, role },
];
