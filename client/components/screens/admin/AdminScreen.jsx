// The supervisor's home: first steps or else the morning meeting, and on a phone the menu.
import { SECTION_GROUPS } from "../../../constants/adminSections";
import { useRecordScan } from "../../../hooks/admin/useRecordScan";
import { useServerData } from "../../../hooks/admin/useServer";
import { useIsTablet } from "../../../hooks/ui/useLook";
import { useHasData, useLiveTopics, useView } from "../../../hooks/queue/useWork";
import { openCount } from "../../../services/admin/kinds";
import { useAccountStore } from "../../../src/stores/accountStore";
import { useWorkStore } from "../../../src/stores/workStore";
import { AdminFrame, BlockedMembers, ConnectCard, FirstSteps, LastBackup } from "../../admin";
import { RefusedBanner } from "../../refused";
import { Today } from "../../today";
import { Banner, Card, Row, Section } from "../../ui";

/** Whether the company has ever had an order. Undefined until that is known. */
function useHasOrders() {
	const hasData = useHasData();
	const holdsOne = useView((view) => view.orders.all().length > 0);
	const inUse = useServerData("/production-orders", { limit: 1 }).data;
	const archived = useServerData("/production-orders", { limit: 1, archived: true }).data;
	if (holdsOne) return true;
	if (!hasData || !inUse || !archived) return undefined;
	return inUse.items.length + archived.items.length > 0;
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
	const hasOrders = useHasOrders();
	const starting = hasOrders === false;
	const scan = useRecordScan();
	const hasSidebar = useIsTablet();
	useLiveTopics("refused", "orders", "stock");
	const groups = hasSidebar ? [] : SECTION_GROUPS;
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
			<BlockedMembers />
			{hasOrders && <Today />}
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
			<LastBackup />
		</AdminFrame>
	);
}
