// How many actions have not reached the server, and whether it is in reach.
import { useNavigation } from "@react-navigation/native";
import { RADIUS, SPACE, TOUCH } from "../../constants/theme";
import { themedStyles, useLook } from "../../hooks/ui/useLook";
import { isOpen, isStuck } from "../../services/queue/decisions";
import { useWorkStore } from "../../src/stores/workStore";
import { Icon, Touchable, Txt } from "../ui";

const summaries = new WeakMap();

/** Each screen in the stack has a badge, and all ask many times a scan, so a queue is read once. */
function summaryOf(actions) {
	if (!summaries.has(actions)) {
		summaries.set(actions, {
			count: actions.filter(isOpen).length,
			needsAttention: actions.some((action) => isStuck(action) || action.skipped),
		});
	}
	return summaries.get(actions);
}

function appearance(count, needsAttention, online) {
	if (needsAttention) return { tone: "rose", icon: "alert-circle" };
	if (!online) return { tone: "amber", icon: "cloud-offline-outline" };
	return count > 0
		? { tone: "sky", icon: "cloud-upload-outline" }
		: { tone: "slate", icon: "cloud-done-outline" };
}

export default function SyncBadge() {
	const styles = useStyles();
	const navigation = useNavigation();
	const { colors } = useLook();
	const count = useWorkStore(({ actions }) => summaryOf(actions).count);
	const needsAttention = useWorkStore(({ actions }) => summaryOf(actions).needsAttention);
	const online = useWorkStore((work) => work.online);
	const { tone, icon } = appearance(count, needsAttention, online);
	const tinted = tone !== "slate" && { backgroundColor: colors.tones[tone].tint };
	return (
		<Touchable
			label={`Unsynced actions: ${count}${online ? "" : ", offline"}`}
			onPress={() => navigation.navigate("Unsynced")}
			style={[styles.badge, tinted]}
		>
			<Icon name={icon} size={20} tone={tone} />
			<Txt bold tone={tone}>
				{count}
			</Txt>
		</Touchable>
	);
}

const useStyles = themedStyles(() => ({
	badge: {
		minHeight: TOUCH.least,
		minWidth: TOUCH.least,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACE.xs,
		paddingHorizontal: SPACE.sm,
		borderRadius: RADIUS.lg,
	},
}));
