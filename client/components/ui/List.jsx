// A virtualized list in a readable column. It takes FlatList's props.
import { FlatList } from "react-native";
import { COLUMN_WIDTH, SPACE } from "../../constants/theme";
import { themedStyles } from "../../hooks/ui/useLook";

/** Its items are spaced cards or, with `rows`, Rows that follow each other without a gap. */
export default function List({ rows, contentContainerStyle, ...list }) {
	const styles = useStyles();
	return (
		<FlatList
			keyboardShouldPersistTaps="handled"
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
