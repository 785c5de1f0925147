// Picking one order: the line in hand, the rest of the route, and what to scan next.
import { useNavigation } from "@react-navigation/native";
import { isOpenLine } from "../../../rules/picking/order";
import { plural } from "../../../rules/text";
import { usePickActions } from "../../hooks/usePickActions";
import { usePickWalk } from "../../hooks/usePickWalk";
import { attempt } from "../../src/stores/attempt";
import { Screen } from "../layout";
import { Button, Empty } from "../ui";
import { dotted } from "../warehouse";
import NextLine from "./NextLine";
import PickQuestion from "./PickQuestion";
import RouteLines from "./RouteLines";

function endOfRoute({ lines }, zone) {
	const elsewhere = lines.filter(isOpenLine).length;
	if (elsewhere > 0) {
		return {
			title: `Nothing left in ${zone}`,
			hint: `${plural(elsewhere, "line")} left outside this zone. Route settings has the others.`,
		};
	}
	const short = lines.filter((line) => line.pickedQty < line.qtyBase).length;
	return { title: "Picking finished", hint: short > 0 && `${plural(short, "line")} closed short.` };
}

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
			subtitle={dotted(`${linesLeft} of ${plural(route.length, "line")} left`, settings.zone)}
			scan={{ prompt, on: { ...(line && actions.on), pickOrder } }}
			footer={button.title && <Button main {...button} />}
		>
			<RouteLines view={view} walk={walk}>
				{line ? (
					<NextLine
						view={view}
						walk={walk}
						product={product}
						onSkip={() => attempt(walk.skip)}
						onCloseShort={actions.askToClose}
					/>
				) : (
					<Empty icon="checkmark-done-outline" {...endOfRoute(order, settings.zone)} />
				)}
			</RouteLines>
			<PickQuestion view={view} actions={actions} />
		</Screen>
	);
}
