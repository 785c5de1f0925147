// Children in a column or a row, with a gap from the spacing scale.
import { View } from "react-native";
import { SPACE } from "../../constants/theme";

export default function Stack({
	row,
	wrap,
	grow,
	gap = "sm",
	align = row ? "center" : undefined,
	style,
	...rest
}) {
	const own = {
		gap: SPACE[gap] ?? 0,
		alignItems: align,
		...(row && { flexDirection: "row" }),
		...(wrap && { flexWrap: "wrap" }),
		...(grow && { flex: 1, minWidth: 0 }),
	};
	return <View style={[own, style]} {...rest} />;
}
