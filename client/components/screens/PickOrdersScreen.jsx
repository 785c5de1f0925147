// The picking orders that wait, under the picker's route settings.
import { useMemo } from "react";
import { isOpenLine } from "../../../rules/picking/order";
import { PICK_STATES } from "../../constants/warehouseStates";
import { routeIn, useRouteSettings } from "../../hooks/picking/usePickRoute";
import { useLiveTopics, useView } from "../../hooks/queue/useWork";
import { Screen } from "../layout";
import { RouteSettings } from "../picking";
import { DocumentList } from "../warehouse";

export default function PickOrdersScreen({ navigation }) {
	const view = useView();
	const [settings] = useRouteSettings();
	useLiveTopics("pickOrders");
	const orders = useMemo(() => {
		const inZone = (order) => ({ ...order, lines: routeIn(view, order, settings) });
		return settings.zone ? view.pickOrders.all().map(inZone) : view.pickOrders.all();
	}, [view, settings]);
	const open = ({ id }) => navigation.navigate("Pick", { id });
	const hint = settings.zone
		? `None has lines in ${settings.zone}. Route settings has the other zones.`
		: "A supervisor adds them in Admin.";
	return (
		<Screen
			list
			icon="cart-outline"
			title="Picking"
			scan={{
				prompt: "Scan a picking order, or tap one",
				on: { pickOrder: ({ pickOrder }) => open(pickOrder) },
			}}
		>
			<DocumentList
				documents={orders}
				isOpen={isOpenLine}
				states={PICK_STATES}
				header={<RouteSettings />}
				empty={{ icon: "cart-outline", title: "No picking orders", hint }}
				onOpen={open}
			/>
		</Screen>
	);
}
