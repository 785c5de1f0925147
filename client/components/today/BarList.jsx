// A card of figures, each over its bar, and each a button to its orders.
import { useState } from "react";
import { SPACE, TOUCH } from "../../constants/theme";
import { themedStyles } from "../../hooks/ui/useLook";
import { Card, Meter, Row, Section, Stack, Touchable, Txt } from "../ui";

const AT_FIRST = 8;
const AT_A_TIME = 50;

/** `bars` are `{title, detail?, text, value, of, filters}`. */
export default function BarList({ title, tone, bars, onOpen }) {
	const styles = useStyles();
	const [shown, setShown] = useState(AT_FIRST);
	return (
		<Section title={title}>
			<Card flush>
				{bars.slice(0, shown).map((bar) => (
					<Touchable
						key={JSON.stringify(bar.filters)}
						label={[`${bar.title}: ${bar.text}`, bar.detail].filter(Boolean).join(", ")}
						onPress={() => onOpen(bar.filters, bar.title)}
						style={styles.bar}
					>
						<Stack row wrap gap="xs" style={styles.words}>
							<Txt style={styles.title}>{bar.title}</Txt>
							<Txt bold>{bar.text}</Txt>
						</Stack>
						<Meter label={bar.title} value={bar.value} of={bar.of} tone={tone} />
						{Boolean(bar.detail) && (
							<Txt size="small" tone="soft">
								{bar.detail}
							</Txt>
						)}
					</Touchable>
				))}
				{bars.length === 0 && (
					<Stack style={styles.bar}>
						<Txt tone="soft">Nothing on these days</Txt>
					</Stack>
				)}
				{bars.length > shown && (
					<Row title={`${bars.length - shown} more`} onPress={() => setShown(shown + AT_A_TIME)} />
				)}
			</Card>
		</Section>
	);
}

const useStyles = themedStyles(() => ({
	bar: {
		minHeight: TOUCH.main,
		justifyContent: "center",
		gap: SPACE.xs,
		paddingHorizontal: SPACE.lg,
		paddingVertical: SPACE.md,
	},
	words: { justifyContent: "space-between" },
	title: { flexShrink: 1 },
}));
