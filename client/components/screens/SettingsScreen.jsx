// Theme, text size and sign-out.
import { plural } from "../../../rules/text";
import { TEXT_SCALES } from "../../constants/theme";
import { useHasRole } from "../../hooks/queue/useWork";
import { isListed, isOpen, isStuck } from "../../services/queue/decisions";
import { useAccountStore } from "../../src/stores/accountStore";
import { usePrefsStore } from "../../src/stores/prefsStore";
import { signOut } from "../../src/session";
import { useWorkStore } from "../../src/stores/workStore";
import { Screen } from "../layout";
import { Banner, Button, Card, Chips, Row, Section } from "../ui";

const THEMES = [
	{ value: "dark", label: "Dark" },
	{ value: "light", label: "Light" },
];

const SENT_LATER = {
	tone: "info",
	detail: "You can sign out. This device keeps your work and sends it in your name.",
};
const STAYS_BEHIND = {
	tone: "warn",
	detail: "Some will not be sent until you Retry or Discard. Tap the badge before you sign out.",
};

export default function SettingsScreen({ navigation }) {
	const { theme, textScale } = usePrefsStore();
	const session = useAccountStore((account) => account.session);
	const unsynced = useWorkStore(({ actions }) => actions.filter(isOpen).length);
	const isOperator = useHasRole("operator");
	const hasStuck = useWorkStore(({ actions }) =>
		actions.some((action) => isStuck(action) && !isListed(action)),
	);
	return (
		<Screen
			icon="settings-outline"
			title="Settings"
			footer={<Button main title="Sign out" icon="log-out-outline" onPress={signOut} />}
		>
			<Section title="Account">
				<Card flush>
					<Row icon="person-outline" title={session?.user.name} detail={session?.user.email} />
					<Row
						icon="business-outline"
						title={session?.company.name}
						detail={session?.company.serverName}
					/>
					<Row
						icon="key-outline"
						title="Change password"
						onPress={() => navigation.navigate("Password")}
					/>
				</Card>
			</Section>
			{isOperator && (
				<Card flush>
					<Row
						icon="scale-outline"
						title="Scale screen"
						detail="Shows a scale's weight as a code to scan"
						onPress={() => navigation.navigate("Scale")}
					/>
				</Card>
			)}
			<Section title="Theme">
				<Chips
					label="Theme"
					options={THEMES}
					value={theme}
					onChange={(value) => usePrefsStore.setState({ theme: value })}
				/>
			</Section>
			<Section title="Text size">
				<Chips
					label="Text size"
					options={TEXT_SCALES}
					value={textScale}
					onChange={(value) => usePrefsStore.setState({ textScale: value })}
				/>
			</Section>
			{unsynced > 0 && (
				<Banner
					text={`${plural(unsynced, "action")} unsynced`}
					{...(hasStuck ? STAYS_BEHIND : SENT_LATER)}
				/>
			)}
		</Screen>
	);
}
