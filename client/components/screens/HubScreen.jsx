// The modules that this user's roles open.
import { hasRole } from "../../../rules/roles";
import { RADIUS, SPACE } from "../../constants/theme";
import { themedStyles, useIsTablet, useLook } from "../../hooks/ui/useLook";
import { useHubScans } from "../../hooks/hub/useHubScans";
import { useLiveTopics, useMe, useView } from "../../hooks/queue/useWork";
import { useAccountStore } from "../../src/stores/accountStore";
import { usePrefsStore } from "../../src/stores/prefsStore";
import { ScannedDialog } from "../hub";
import { Screen } from "../layout";
import { LeftBehindBanner } from "../queue";
import { RefusedBanner } from "../refused";
import { Card, Chips, Icon, IconButton, Section, Stack, Txt } from "../ui";

const SCANNER_MODES = [
	{ value: "camera", label: "Camera" },
	{ value: "wedge", label: "External scanner" },
];

function Tile({ title, icon, tone, hint, onPress }) {
	const styles = useStyles();
	const { tint } = useLook().colors.tones[tone];
	return (
		<Card label={title} onPress={onPress} style={useIsTablet() ? styles.third : styles.half}>
			<Stack style={[styles.icon, { backgroundColor: tint }]}>
				<Icon name={icon} size={28} tone={tone} />
			</Stack>
			<Stack gap="none">
				<Txt bold size="strong">
					{title}
				</Txt>
				<Txt size="small" tone="soft">
					{hint}
				</Txt>
			</Stack>
		</Card>
	);
}

/** `routes` are all of the app's. Those with a `tile` are its modules. */
export default function HubScreen({ navigation, routes }) {
	const session = useAccountStore((account) => account.session);
	const scannerMode = usePrefsStore((prefs) => prefs.scannerMode);
	const { roles = [], workCenterId } = useMe() ?? {};
	const workCenter = useView((view) => view.workCenters.get(workCenterId));
	const supervises = hasRole(roles, "supervisor");
	const reachable = routes.filter(({ role }) => !role || hasRole(roles, role));
	const mayOpen = (route) => reachable.some(({ name }) => name === route);
	const { on, scanned, follow, close } = useHubScans(mayOpen);
	useLiveTopics(supervises ? "refused" : "", scanned ? "stock" : "");

	const tiles = reachable
		.filter(({ tile }) => tile)
		.map(({ name, tile }) => ({ route: name, ...tile, ...(workCenter && tile.at?.(workCenter)) }));

	return (
		<Screen
			root
			icon="scan"
			title={session?.company.name}
			subtitle={session?.user.name}
			actions={
				<IconButton
					icon="settings-outline"
					label="Settings"
					onPress={() => navigation.navigate("Settings")}
				/>
			}
			scan={{ prompt: "Choose a module, or scan a code", on }}
		>
			<LeftBehindBanner onReview={() => navigation.navigate("Unsynced")} />
			{supervises && <RefusedBanner onReview={() => navigation.navigate("Refused")} />}
			<Stack row wrap gap="md" align="stretch">
				{tiles.map((tile) => (
					<Tile key={tile.title} {...tile} onPress={() => navigation.navigate(tile.route)} />
				))}
			</Stack>
			<Section title="Scanner">
				<Chips
					label="Scanner"
					options={SCANNER_MODES}
					value={scannerMode}
					onChange={(mode) => usePrefsStore.setState({ scannerMode: mode })}
				/>
			</Section>
			{scanned && (
				<ScannedDialog
					match={scanned}
					mayOpen={mayOpen}
					scan={{ prompt: "Scan another code", on }}
					onOpen={follow}
					onClose={close}
				/>
			)}
		</Screen>
	);
}

const useStyles = themedStyles(({ type }) => ({
	// Where two are too narrow for "Production", they stand one below the other.
	half: { flexBasis: "45%", flexGrow: 1, minWidth: 5.8 * type.strong + 2 * SPACE.lg },
	third: { flexBasis: "30%", flexGrow: 1, paddingVertical: SPACE.huge },
	icon: { alignSelf: "flex-start", padding: SPACE.sm, borderRadius: RADIUS.lg },
}));
