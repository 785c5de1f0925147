// What a Kanban card and a work center's label do on every production screen.
import { useNavigation, useRoute } from "@react-navigation/native";
import { useCallback } from "react";
import { register } from "../../../rules/actions/orders";
import { isFinished } from "../../../rules/production/order";
import { orderRefusals } from "../../../rules/refusals/orders";
import { hasRole } from "../../../rules/roles";
import { meIn } from "../../../rules/facts/view";
import { acceptAndStart } from "./orderSteps";
import { perform } from "../../src/stores/workStore";
import { useIsTablet } from "../ui/useLook";

/** A card that is read again sooner than this is a scanner's bounce, not a decision. */
const SECOND_SCAN_MS = 1000;
let lastCard = {};

/** Gives `open(orderId)`. Beside the list, or in place of another order, it opens no new screen. */
export function useOpenOrder() {
	const navigation = useNavigation();
	const { name, params } = useRoute();
	const isTablet = useIsTablet();
	const inPlace = name === "Order" || (name === "Orders" && (isTablet || Boolean(params?.id)));
	return useCallback(
		(id) => {
			lastCard = {};
			if (inPlace) navigation.setParams({ id });
			else navigation.navigate("Order", { id });
		},
		[navigation, inPlace],
	);
}

export function checkIsHere(view, order) {
	const { workCenterId, roles } = meIn(view);
	// A supervisor walks the whole floor, and registers nowhere.
	if (!workCenterId && order && hasRole(roles, "supervisor")) return;
	if (!workCenterId) throw orderRefusals.notRegistered();
	if (order?.workCenterId !== workCenterId) throw orderRefusals.notAtWorkCenter();
}

/** `openId` is the order that the screen shows. */
export function useProductionScans(openId) {
	const navigation = useNavigation();
	const open = useOpenOrder();
	return {
		order({ order, scannedAt }, view) {
			checkIsHere(view, order);
			const isAgain = openId === order.id && lastCard.id === order.id;
			const isDecided = isAgain && scannedAt - lastCard.at >= SECOND_SCAN_MS;
			if (openId !== order.id) open(order.id);
			lastCard = { id: order.id, at: scannedAt };
			if (order.status === "running" || isFinished(order)) return null;
			return isDecided ? acceptAndStart(order) : "Scan the card again to start";
		},
		async workCenter({ workCenter }) {
			await perform(register, {}, { workCenterId: workCenter.id });
			navigation.reset({ routes: [{ name: "Hub" }, { name: "Orders" }] });
			return `Registered at ${workCenter.name}`;
		},
	};
}
