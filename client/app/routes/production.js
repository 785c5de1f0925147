// The screens of production.
import OrderScreen from "../../components/screens/OrderScreen";
import OrdersScreen from "../../components/screens/OrdersScreen";
import WorkCentersScreen from "../../components/screens/WorkCentersScreen";

const role = "operator";

export const PRODUCTION_ROUTES = [
	{ name: "WorkCenters", path: "work-centers", component: WorkCentersScreen, role },
	{ name: "Orders", path: "orders", component: OrdersScreen, role },
	{ name: "Order", path: "orders/:id", component: OrderScreen, role },
];
