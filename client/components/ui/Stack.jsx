// Children in a column or a row, with a gap from the spacing scale.
import { StyleSheet, View } from "react-native";
import { SPACE } from "../../constants/theme";
import { stylesFor } from "../../hooks/ui/useLook";

export default function Stack({ row, wrap, grow, gap = "sm", align, style, ...rest }) {
	const own = [
		row && styles.row,
		wrap && styles.wrap,
		grow && styles.grow,
		gaps[gap],
		aligns[align],
	];
	return <View style={[...own, style]} {...rest} />;
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center" },
	wrap: { flexWrap: "wrap" },
	grow: { flex: 1, minWidth: 0 },
});
const gaps = StyleSheet.create(stylesFor(SPACE, (gap) => ({ gap })));
const aligns = StyleSheet.create(
	Object.fromEntries(
		["flex-start", "center", "flex-end", "stretch", "baseline"].map((alignItems) => [
			alignItems,
			{ alignItems },
		]),
	),
);
