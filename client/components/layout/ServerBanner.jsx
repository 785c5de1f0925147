// Why the work is not on this device yet: its first download, or an app that needs an update.
import { View } from "react-native";
import { COLUMN_WIDTH, SPACE } from "../../constants/theme";
import { themedStyles } from "../../hooks/ui/useLook";
import { useWorkStore } from "../../src/stores/workStore";
import { Banner, Meter } from "../ui";

const TOO_OLD = {
	tone: "warn",
	text: "Update the app",
	detail: "It is too old for the server. Your work waits on this device.",
};

function downloadWords({ online, downloaded }) {
	const percent = downloaded === null ? "" : `: ${Math.floor(100 * downloaded)}%`;
	return online
		? { tone: "info", text: `Downloading the plant's data${percent}` }
		: {
				tone: "warn",
				text: `Download paused${percent}`,
				detail: "It goes on by itself when the Wi-Fi is back.",
			};
}

function Reason() {
	const styles = useStyles();
	const work = useWorkStore();
	const hasMeter = !work.isTooOld && work.downloaded !== null;
	return (
		<View style={styles.strip}>
			<Banner {...(work.isTooOld ? TOO_OLD : downloadWords(work))} />
			{hasMeter && <Meter label="Downloaded" value={work.downloaded} of={1} tone="sky" />}
		</View>
	);
}

const hasReason = ({ isTooOld, snapshot }) => isTooOld || Boolean(snapshot && !snapshot.fetchedAt);

export default function ServerBanner() {
	return useWorkStore(hasReason) && <Reason />;
}

const useStyles = themedStyles(() => ({
	strip: {
		width: "100%",
		maxWidth: COLUMN_WIDTH,
		alignSelf: "center",
		padding: SPACE.md,
		gap: SPACE.sm,
	},
}));
