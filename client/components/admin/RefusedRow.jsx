// One refused action: what was tried, why it failed, by whom and when.
import { useNavigation } from "@react-navigation/native";
import { dotted } from "../../../rules/wording";
import { momentText } from "../../services/ui/times";
import { Row } from "../ui";

/** It opens its product's stock, which is what a supervisor checks next. */
export default function RefusedRow({
	refused: { action, message, userName, at, productId, bookedLater },
}) {
	const navigation = useNavigation();
	const outcome = bookedLater ? "booked on a retry" : "not booked";
	return (
		<Row
			icon={bookedLater ? "checkmark-circle-outline" : "alert-circle-outline"}
			tone={bookedLater ? "slate" : "rose"}
			title={action}
			detail={`${message}\n${dotted(userName, momentText(at), outcome)}`}
			onPress={productId ? () => navigation.push("Balances", { productId }) : undefined}
		/>
	);
}
