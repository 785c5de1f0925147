// A container's contents or, until one is scanned, the containers to choose from.
import { useCallback } from "react";
import { useLiveTopics, useView } from "../../hooks/queue/useWork";
import { ContainerFinder, ContainerWork } from "../containers";
import { NotOnDevice } from "../warehouse";

export default function ContainerScreen({ route, navigation }) {
	const view = useView();
	const container = view.containers.get(route.params?.id);
	useLiveTopics("stock");
	const open = useCallback((id) => navigation.push("Container", { id }), [navigation]);
	if (!route.params?.id) return <ContainerFinder view={view} onOpen={open} />;
	if (container) return <ContainerWork view={view} container={container} onOpen={open} />;
	return <NotOnDevice noun="Container" hint="Go back, and scan or choose another." />;
}
