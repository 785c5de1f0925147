// The centred card of the screens that come before a session.
import { RADIUS, SPACE } from "../../constants/theme";
import { themedStyles } from "../../hooks/ui/useLook";
import { Banner, Card, Icon, Stack, Txt } from "../ui";
import Screen from "./Screen";

/** The `error` stands by the `buttons`, where it is in view after a tap on a long form. */
export default function EntryCard({ title, subtitle, error, scan, buttons, children }) {
	const styles = useStyles();
	return (
		<Screen centered scan={scan}>
			<Card style={styles.card}>
				<Stack align="center" gap="xs">
					<Stack align="center" style={styles.mark}>
						<Icon name="scan" size={32} tone="onFill" />
					</Stack>
					<Txt role="heading" bold center size="heading">
						{title}
					</Txt>
					<Txt center tone="soft">
						{subtitle}
					</Txt>
				</Stack>
				{children}
				{Boolean(error) && <Banner tone="bad" text={error} />}
				{buttons}
			</Card>
		</Screen>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	card: {
		width: "100%",
		maxWidth: 400,
		alignSelf: "center",
		padding: SPACE.xxl,
		gap: SPACE.lg,
		borderRadius: RADIUS.xxl,
	},
	mark: {
		padding: SPACE.md,
		marginBottom: SPACE.sm,
		borderRadius: RADIUS.xl,
		backgroundColor: colors.fills.amber[1],
	},
}));
