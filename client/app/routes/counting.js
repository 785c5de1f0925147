// The screens of inventory counts.
import CountReviewScreen from "../../components/screens/CountReviewScreen";
import CountScreen from "../../components/screens/CountScreen";
import CountsScreen from "../../components/screens/CountsScreen";
import ShelfScreen from "../../components/screens/ShelfScreen";

const role = "counter";

export const COUNTING_ROUTES = [
	{
		name: "Counts",
		path: "counts",
		component: CountsScreen,
		role,
		tile: { title: "Inventory", icon: "clipboard-outline", tone: "rose", hint: "Count stock" },
	},
	{ name: "Count", path: "counts/:id", component: CountScreen, role },
	{ name: "Shelf", path: "counts/:id/locations/:locationId", component: ShelfScreen, role },
	{ name: "CountReview", path: "counts/:id/review", component: CountReviewScreen, role },
];
