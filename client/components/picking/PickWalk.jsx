// Picking one order: the line in hand, the rest of the route, and what to scan next.
import { useNavigation } from "@react-navigation/native";
import { plural } from "../../../rules/text";
import { dotted } from "../../../rules/wording";
import { usePickActions } from "../../hooks/picking/usePickActions";
import { usePickWalk } from "../../hooks/picking/usePickWalk";
import { attempt } from "../../hooks/queue/attempt";
import { Screen } from "../layout";
import { Button } from "../ui";
import PickQuestion from "./PickQuestion";
import RouteLines from "./RouteLines";

export default function PickWalk({ view, order }) {
	const navigation = useNavigation();
	const walk = usePickWalk(view, order);
	const { line, route, linesLeft, settings } = walk;
	const product = line && view.products.get(line.productId);
	const actions = usePickActions(order, walk, product);
	const location = line && view.locations.get(line.locationId);

	/** What to scan, and the button that does the same without a label. */
	function nextStep() {
		if (!line) {
			return {
				prompt: "Scan the next picking order",
				title: "Back to picking orders",
				onPress: () => navigation.popTo("PickOrders"),
			};
		}
		if (walk.locationId) {
			return {
				prompt: "Scan the item or its container",
				title: "Pick without scanning",
				onPress: () => attempt(actions.chooseItem),
			};
		}
		return {
			prompt: location ? `Scan location ${location.code}` : "Scan a location",
			title: location && `I am at ${location.code}`,
			onPress: () => attempt((fresh) => actions.on.location({ location }, fresh)),
		};
	}

	const { prompt, ...button } = nextStep();
	const pickOrder = (match) => navigation.setParams({ id: match.pickOrder.id });
	return (
		<Screen
			list
			icon="cart-outline"
			title={order.number}
			subtitle={dotted(
				`${linesLeft} of ${plural(route.length, "line")} left`,
				settings.zone,
				order.partner,
			)}
			scan={{ prompt, on: { ...actions.on, pickOrder } }}
			footer={button.title && <Button main {...button} />}
		>
			<RouteLines view={view} order={order} walk={walk} onCloseShort={actions.askToClose} />
			<PickQuestion view={view} actions={actions} />
		</Screen>
	);
}
