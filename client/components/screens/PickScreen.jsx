// One picking order.
import { useLiveTopics, useView } from "../../hooks/queue/useWork";
import { PickWalk } from "../picking";
import { NotOnDevice } from "../warehouse";

export default function PickScreen({ route }) {
	const view = useView();
	const order = view.pickOrders.get(route.params.id);
	useLiveTopics("pickOrders", "stock");
	if (order && !order.archived) return <PickWalk key={order.id} view={view} order={order} />;
	return (
		<NotOnDevice noun="Picking order" hint="It is finished or withdrawn. Go back for another." />
	);
}
