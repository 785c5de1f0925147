// One figure under its name, as a button to what lies behind it.
import { SPACE } from "../../constants/theme";
import { themedStyles } from "../../hooks/ui/useLook";
import { Card, Icon, Stack, Txt } from "../ui";

/** Two tiles share a phone's width, and four a desk's. */
const TILE_EMS = 9;

export const Tiles = (props) => <Stack row wrap align="stretch" {...props} />;

/** `values` has a text for each unit. With a `tone`, the figure calls for attention. */
export function Tile({ icon, name, values, note, tone, onPress }) {
	const styles = useStyles();
	const label = `${name}: ${[...values, note].filter(Boolean).join(", ")}`;
	return (
		<Card tone={tone} label={label} onPress={onPress} style={styles.tile}>
			<Stack row gap="xs">
				<Icon name={icon} size={16} tone={tone} />
				<Txt bold size="small" tone="soft" style={styles.name}>
					{name}
				</Txt>
			</Stack>
			{values.map((value) => (
				<Txt key={value} bold size={values.length > 1 ? "strong" : "heading"} tone={tone}>
					{value}
				</Txt>
			))}
			{Boolean(note) && (
				<Txt size="small" tone="soft">
					{note}
				</Txt>
			)}
		</Card>
	);
}

const useStyles = themedStyles(({ type }) => ({
	tile: {
		flexGrow: 1,
		flexBasis: TILE_EMS * type.body,
		padding: SPACE.md,
		gap: SPACE.xs,
	},
	name: { flexShrink: 1 },
}));
