// The supervisor's home: first steps, open work, the latest refusals, and on a phone the menu.
import { SECTION_GROUPS } from "../../../constants/adminSections";
import { useRecordScan } from "../../../hooks/admin/useRecordScan";
import { useServerData } from "../../../hooks/admin/useServer";
import { useIsTablet } from "../../../hooks/ui/useLook";
import { useHasData, useLiveTopics, useView } from "../../../hooks/queue/useWork";
import { openCount } from "../../../services/admin/kinds";
import { useAccountStore } from "../../../src/stores/accountStore";
import { useWorkStore } from "../../../src/stores/workStore";
import { AdminFrame, ConnectCard, FirstSteps } from "../../admin";
import { RefusedBanner } from "../../refused";
import { Banner, Card, Row, Section } from "../../ui";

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
	const starting = useHasNoOrderYet();
	const scan = useRecordScan();
	const hasSidebar = useIsTablet();
	useLiveTopics("refused");
	// Beside the sidebar, work is repeated for its counts, and tools since they lie below its fold.
	const repeated = starting ? ["Tools"] : ["Work", "Tools"];
	const groups = SECTION_GROUPS.filter(({ title }) => !hasSidebar || repeated.includes(title));
	const connect = session && <ConnectCard session={session} />;
	return (
		<AdminFrame
			title="Admin"
			subtitle={session?.company.name}
			scan={scan}
			onBack={() => navigation.popTo("Hub")}
		>
			{!online && (
				<Banner tone="warn" text="Offline" detail="Changes in Admin need a connection." />
			)}
			<RefusedBanner onReview={() => navigation.navigate("Refused")} />
			{starting && <FirstSteps />}
			{starting && connect}
			{groups.map(({ title, sections }) => (
				<Section key={title} title={title}>
					<Card flush>
						{sections.map((section) => (
							<SectionRow key={section.id} section={section} navigation={navigation} />
						))}
					</Card>
				</Section>
			))}

			{!starting && connect}
		</AdminFrame>
	);
}
