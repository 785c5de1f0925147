// What a Kanban card and a work center's label do on every production screen.
import { useNavigation } from "@react-navigation/native";
import { orderRefusals } from "../../rules/refusals/orders";
import { meIn } from "../services/workingSet/view";
import { perform } from "../src/stores/workStore";

export function useProductionScans(allowed = true) {
	const navigation = useNavigation();
	if (!allowed) return {};
	return {
		order({ order }, view) {
			const { workCenterId } = meIn(view);
			if (!workCenterId) throw orderRefusals.notRegistered();
			if (order?.workCenterId !== workCenterId) throw orderRefusals.notAtWorkCenter();
			navigation.navigate("Order", { id: order.id });
		},
		async workCenter({ workCenter }) {
			await perform("register", { workCenterId: workCenter.id });
			navigation.reset({ routes: [{ name: "Hub" }, { name: "Orders" }] });
			return `Registered at ${workCenter.name}`;
		},
	};
}
