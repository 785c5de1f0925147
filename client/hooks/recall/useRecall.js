// The recall that a screen's address names, and looking up another by a typed or scanned code.
import { useNavigation, useRoute } from "@react-navigation/native";
import { useState } from "react";
import { outcomeOf } from "../../../rules/refusal";
import { stockRefusals } from "../../../rules/refusals/stock";
import { resolveScan } from "../../../rules/resolveScan";
import { isTraceable } from "../../services/recall/events";
import { currentView } from "../../src/stores/workStore";
import { useServerData } from "../admin/useServer";

export function useRecall() {
	const navigation = useNavigation();
	const { productId, lot, serial } = useRoute().params ?? {};
	const asked = serial ?? lot;
	const [typed, setTyped] = useState(asked ?? "");
	const query = useServerData(asked && "/recall", { productId, lot, serial }, { staleTime: 0 });

	function lookUp(goods) {
		const name = (goods.serial || goods.lot).trim();
		setTyped(name);
		const named = { [goods.serial ? "serial" : "lot"]: name || undefined };
		navigation.setParams({
			productId: goods.productId,
			lot: undefined,
			serial: undefined,
			...named,
		});
		if (name === asked) query.refetch();
	}

	const lookUpLabel = (label) => lookUp({ ...label, productId: label.product.id });

	/** A whole label may have been pasted, or typed by a scanner. */
	function lookUpText(text) {
		const label = outcomeOf(() => resolveScan(currentView(), text)).value?.find(isTraceable);
		if (label) lookUpLabel(label);
		else lookUp({ lot: text });
	}

	return {
		asked,
		typed,
		setTyped,
		query,
		lookUp,
		lookUpText,
		on: {
			product(label) {
				if (!isTraceable(label)) throw stockRefusals.labelWithoutLot();
				lookUpLabel(label);
			},
			text: (text) => lookUp({ lot: text }),
		},
	};
}
