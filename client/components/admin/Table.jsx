// Records as a table at a desk: a head that sorts, and rows that open. kinds.js says what a column is.
import { View } from "react-native";
import { SPACE, TOUCH } from "../../constants/theme";
import { themedStyles } from "../../hooks/ui/useLook";
import { Icon, Pill, Touchable, Txt } from "../ui";

/** `order` is `{sort, descending}`. A second press on a column turns it round. */
export function TableHead({ columns, order, onChange }) {
	const styles = useStyles();
	return (
		<View role="group" aria-label="Sort" style={[styles.row, styles.head]}>
			{columns.map(({ sort, title, share, isFigure }) => {
				const isOn = sort === order.sort;
				const direction = order.descending ? "descending" : "ascending";
				return (
					<Touchable
						key={sort}
						label={isOn ? `Sorted by ${title}, ${direction}` : `Sort by ${title}`}
						onPress={() =>
							onChange({ sort, descending: isOn ? !order.descending : Boolean(isFigure) })
						}
						style={[styles.cell, isFigure && styles.figure, { flex: share }]}
					>
						<Txt bold size="small" tone={isOn ? "accent" : "soft"} style={styles.text}>
							{title}
						</Txt>
						{isOn && (
							<Icon name={order.descending ? "arrow-down" : "arrow-up"} size={14} tone="accent" />
						)}
					</Touchable>
				);
			})}
		</View>
	);
}

/** `cells` are what the `columns` make of one record. */
export function TableRow({ columns, cells, onPress }) {
	const styles = useStyles();
	const spoken = cells.flatMap(({ state, text = state?.label }, index) =>
		text ? `${columns[index].title} ${text}` : [],
	);
	return (
		<Touchable label={spoken.join(", ")} onPress={onPress} style={styles.row}>
			{cells.map(({ text, state, ...look }, index) => {
				const { sort, share, isFigure } = columns[index];
				return (
					<View key={sort} style={[styles.cell, isFigure && styles.figure, { flex: share }]}>
						{state && <Pill text={state.label} tone={state.tone} />}
						{Boolean(text) && (
							<Txt {...look} style={styles.text}>
								{text}
							</Txt>
						)}
					</View>
				);
			})}
		</Touchable>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	row: {
		flexDirection: "row",
		paddingHorizontal: SPACE.sm,
		borderBottomWidth: 1,
		borderColor: colors.line,
	},
	head: { backgroundColor: colors.card, borderTopWidth: 1 },
	cell: {
		minWidth: 0,
		minHeight: TOUCH.least,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACE.xs,
		paddingHorizontal: SPACE.sm,
		paddingVertical: SPACE.xs,
	},
	figure: { justifyContent: "flex-end", paddingLeft: 0, paddingRight: SPACE.xl },
	text: { flexShrink: 1 },
}));
