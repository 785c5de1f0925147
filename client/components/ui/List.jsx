// A virtualized list in a readable column. It takes FlatList's props.
import { FlatList } from "react-native";
import { COLUMN_WIDTH, SPACE } from "../../constants/theme";
import { themedStyles } from "../../hooks/ui/useLook";
import { TAPS_GO_THROUGH } from "./Scroll";

/** Its items are spaced cards or, with `rows`, Rows that follow each other without a gap. */
export default function List({ rows, contentContainerStyle, ...list }) {
	const styles = useStyles();
	return (
		<FlatList
			{...TAPS_GO_THROUGH}
			windowSize={5}
			contentContainerStyle={[styles.column, !rows && styles.cards, contentContainerStyle]}
			{...list}
		/>
	);
}

const useStyles = themedStyles(() => ({
	column: { width: "100%", maxWidth: COLUMN_WIDTH, alignSelf: "center" },
	cards: { padding: SPACE.md, gap: SPACE.md },
}));
