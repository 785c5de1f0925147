// The frame of a supervisor's screen: a Screen, beside the sidebar where there is room for one.
import { useRoute } from "@react-navigation/native";
import { sectionOf } from "../../constants/adminSections";
import { useIsTablet } from "../../hooks/ui/useLook";
import { useHasRole } from "../../hooks/queue/useWork";
import { Screen } from "../layout";
import { Stack } from "../ui";
import Sidebar from "./Sidebar";

/** Takes Screen's props. Title and icon default to those of the `section`, by default the route's. */
export default function AdminFrame({ section: sectionId, ...screen }) {
	const { name, params } = useRoute();
	const section = sectionOf(sectionId ?? name) ?? sectionOf(params?.kind);
	const roomy = useIsTablet();
	const supervises = useHasRole("supervisor");
	return (
		<Stack row grow gap="none" align="stretch">
			{roomy && supervises && <Sidebar activeId={section?.id} />}
			<Stack grow>
				<Screen icon={section?.icon} title={section?.title} {...screen} />
			</Stack>
		</Stack>
	);
}
