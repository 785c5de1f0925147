// The supervisor's home: first steps, open work, the latest refusals, and on a phone the menu.
import { SECTION_GROUPS } from "../../../constants/adminSections";
import { useIsTablet } from "../../../hooks/useLook";
import { useServerData, useServerPages } from "../../../hooks/useServer";
import { useHasData, useLiveTopics, useView } from "../../../hooks/useWork";
import { openCount } from "../../../services/admin/kinds";
import { useAccountStore } from "../../../src/stores/accountStore";
import { useWorkStore } from "../../../src/stores/workStore";
import { AdminFrame, ConnectCard, FirstSteps, RefusedRow } from "../../admin";
import { Banner, Card, Row, Section } from "../../ui";

const LATEST = { limit: 3 };

function useHasNoOrderYet() {
	const isEmpty = ({ data }) => data?.items.length === 0;
	const inUse = useServerData("/production-orders", { limit: 1 });
	const archived = useServerData("/production-orders", { limit: 1, archived: true });
	return useHasData() && isEmpty(inUse) && isEmpty(archived);
}

function SectionRow({ section: { id, name, params, title, icon }, navigation }) {
	const open = useView((view) => openCount(id, view));
	return (
		<Row
			icon={icon}
			title={title}
			label={open > 0 ? `${title}: ${open} open` : title}
			value={open > 0 ? `${open} open` : null}
			valueTone="amber"
			onPress={() => navigation.navigate(name, params)}
		/>
	);
}

export default function AdminScreen({ navigation }) {
	const session = useAccountStore((account) => account.session);
	const online = useWorkStore((work) => work.online);
	const [starting, hasSidebar] = [useHasNoOrderYet(), useIsTablet()];
	const refused = useServerPages("/refused-actions", LATEST).items ?? [];
	useLiveTopics();
	// Beside the sidebar, only the work is repeated, for its counts.
	const groups = hasSidebar ? SECTION_GROUPS.slice(0, starting ? 0 : 1) : SECTION_GROUPS;
	return (
		<AdminFrame title="Admin" subtitle={session?.company.name}>
			{!online && (
				<Banner tone="warn" text="Offline" detail="Changes in Admin need a connection." />
			)}
			{starting && <FirstSteps />}
			{groups.map(({ title, sections }) => (
				<Section key={title} title={title}>
					<Card flush>
						{sections.map((section) => (
							<SectionRow key={section.id} section={section} navigation={navigation} />
						))}
					</Card>
				</Section>
			))}
			{refused.length > 0 && (
				<Section title="Last refused">
					<Card flush>
						{refused.map((one) => (
							<RefusedRow key={one.id} refused={one} />
						))}
					</Card>
				</Section>
			)}
			{session && <ConnectCard session={session} />}
		</AdminFrame>
	);
}
