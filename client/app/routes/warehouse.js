// The screens of picking, containers and put-away.
import ContainerScreen from "../../components/screens/ContainerScreen";
import PickOrdersScreen from "../../components/screens/PickOrdersScreen";
import PickScreen from "../../components/screens/PickScreen";
import ReceiptScreen from "../../components/screens/ReceiptScreen";
import ReceiptsScreen from "../../components/screens/ReceiptsScreen";

export const WAREHOUSE_ROUTES = [
	{ name: "PickOrders", path: "picking", component: PickOrdersScreen, role: "picker" },
	{ name: "Pick", path: "picking/:id", component: PickScreen, role: "picker" },
	{ name: "Container", path: "containers/:id?", component: ContainerScreen, role: "handler" },
	{ name: "Receipts", path: "put-away", component: ReceiptsScreen, role: "handler" },
	{ name: "Receipt", path: "put-away/:id", component: ReceiptScreen, role: "handler" },
];
