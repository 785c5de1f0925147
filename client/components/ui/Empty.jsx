// An empty list: a large outline icon, a title and the next step. Before any data, skeletons.
import { View } from "react-native";
import { RADIUS, SPACE } from "../../constants/theme";
import { themedStyles } from "../../hooks/ui/useLook";
import { useWorkStore } from "../../src/stores/workStore";
import Icon from "./Icon";
import Stack from "./Stack";
import Txt from "./Txt";

const NOT_LOADED = {
	icon: "cloud-offline-outline",
	title: "Nothing loaded yet",
	hint: "Connect to the Wi-Fi once, and the work stays on this device.",
};

export function Skeletons() {
	const styles = useStyles();
	return (
		<Stack role="progressbar" aria-label="Loading" gap="md">
			{[1, 2, 3].map((key) => (
				<View key={key} style={styles.skeleton} />
			))}
		</Stack>
	);
}

export default function Empty({ children, ...words }) {
	const styles = useStyles();
	const loading = useWorkStore(({ snapshot }) => Boolean(snapshot) && !snapshot.fetchedAt);
	const online = useWorkStore((work) => work.online);
	if (loading && online) return <Skeletons />;
	const { icon, title, hint } = loading ? NOT_LOADED : words;
	return (
		<Stack align="center" gap="md" style={styles.empty}>
			<Icon name={icon} size={64} />
			<Txt bold center size="title">
				{title}
			</Txt>
			{Boolean(hint) && (
				<Txt center tone="soft">
					{hint}
				</Txt>
			)}
			{!loading && children}
		</Stack>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	empty: { padding: SPACE.huge },
	skeleton: { height: 96, borderRadius: RADIUS.xl, backgroundColor: colors.card },
}));
