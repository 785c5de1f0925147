// The screens of picking, containers and put-away.
import ContainerScreen from "../../components/screens/ContainerScreen";
import MoveStockScreen from "../../components/screens/MoveStockScreen";
import PickOrdersScreen from "../../components/screens/PickOrdersScreen";
import PickScreen from "../../components/screens/PickScreen";
import ReceiptScreen from "../../components/screens/ReceiptScreen";
import ReceiptsScreen from "../../components/screens/ReceiptsScreen";

export const WAREHOUSE_ROUTES = [
	{
		name: "PickOrders",
		path: "picking",
		component: PickOrdersScreen,
		role: "picker",
		tile: { title: "Picking", icon: "cart-outline", tone: "sky", hint: "Pick along a route" },
	},
	{ name: "Pick", path: "picking/:id", component: PickScreen, role: "picker" },
	{
		name: "Container",
		path: "containers/:id?",
		component: ContainerScreen,
		role: "handler",
		tile: {
			title: "Containers",
			icon: "cube-outline",
			tone: "violet",
			hint: "See and change contents",
		},
	},
	{
		name: "Receipts",
		path: "put-away",
		component: ReceiptsScreen,
		role: "handler",
		tile: { title: "Put-away", icon: "download-outline", tone: "emerald", hint: "Store receipts" },
	},
	{ name: "Receipt", path: "put-away/:id", component: ReceiptScreen, role: "handler" },
	{
		name: "MoveStock",
		path: "move-stock",
		component: MoveStockScreen,
		role: "handler",
		tile: {
			title: "Move stock",
			icon: "swap-horizontal-outline",
			tone: "sky",
			hint: "From shelf to shelf",
		},
	},
];
