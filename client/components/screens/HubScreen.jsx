// The modules that this user's roles open.
import { hasRole } from "../../../rules/roles";
import { RADIUS, SPACE } from "../../constants/theme";
import { themedStyles, useIsTablet, useLook } from "../../hooks/ui/useLook";
import { useProductionScans } from "../../hooks/production/useProductionScans";
import { useLiveTopics, useMe, useView } from "../../hooks/queue/useWork";
import { useAccountStore } from "../../src/stores/accountStore";
import { usePrefsStore } from "../../src/stores/prefsStore";
import { Screen } from "../layout";
import { LeftBehindBanner } from "../queue";
import { RefusedBanner } from "../refused";
import { Card, Chips, Icon, IconButton, Section, Stack, Txt } from "../ui";

const MODULES = [
	{
		title: "Production",
		role: "operator",
		icon: "construct-outline",
		tone: "amber",
		hint: "Run orders",
	},
	{
		title: "Picking",
		role: "picker",
		icon: "cart-outline",
		tone: "sky",
		hint: "Pick along a route",
		route: "PickOrders",
	},
	{
		title: "Containers",
		role: "handler",
		icon: "cube-outline",
		tone: "violet",
		hint: "See and change contents",
		route: "Container",
	},
	{
		title: "Put-away",
		role: "handler",
		icon: "download-outline",
		tone: "emerald",
		hint: "Store receipts",
		route: "Receipts",
	},
	{
		title: "Inventory",
		role: "counter",
		icon: "clipboard-outline",
		tone: "rose",
		hint: "Count stock",
		route: "Counts",
	},
	{
		title: "Admin",
		role: "supervisor",
		icon: "briefcase-outline",
		tone: "slate",
		hint: "Records, labels, board",
		route: "Admin",
	},
];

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

export default function HubScreen({ navigation }) {
	const session = useAccountStore((account) => account.session);
	const scannerMode = usePrefsStore((prefs) => prefs.scannerMode);
	const { roles = [], workCenterId } = useMe() ?? {};
	const workCenter = useView((view) => view.workCenters.get(workCenterId));
	const productionScans = useProductionScans();
	const supervises = hasRole(roles, "supervisor");
	useLiveTopics(supervises ? "refused" : "");

	const opens = (role, route, name) =>
		hasRole(roles, role) && ((match) => navigation.navigate(route, { id: match[name].id }));
	const on = {
		count: opens("counter", "Count", "count"),
		pickOrder: opens("picker", "Pick", "pickOrder"),
		receipt: opens("handler", "Receipt", "receipt"),
		container: opens("handler", "Container", "container"),
		...(hasRole(roles, "operator") && productionScans),
	};
	const production = {
		route: workCenter ? "Orders" : "WorkCenters",
		...(workCenter && { hint: workCenter.name }),
	};
	const tiles = MODULES.filter(({ role }) => hasRole(roles, role)).map((tile) =>
		tile.route ? tile : { ...tile, ...production },
	);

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
		</Screen>
	);
}

const useStyles = themedStyles(({ type }) => ({
	// Where two are too narrow for "Production", they stand one below the other.
	half: { flexBasis: "45%", flexGrow: 1, minWidth: 5.8 * type.strong + 2 * SPACE.lg },
	third: { flexBasis: "30%", flexGrow: 1, paddingVertical: SPACE.huge },
	icon: { alignSelf: "flex-start", padding: SPACE.sm, borderRadius: RADIUS.lg },
}));
