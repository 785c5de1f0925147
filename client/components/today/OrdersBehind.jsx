// The orders behind one figure of the report.
import { dotted } from "../../../rules/wording";
import { useServerData } from "../../hooks/admin/useServer";
import { useView } from "../../hooks/queue/useWork";
import { periodText } from "../../services/today/words";
import LoadFailure from "../admin/LoadFailure";
import { Dialog } from "../layout";
import { Skeletons } from "../ui";
import { FIGURES } from "./figures";
import OrderChooser from "./OrderChooser";

export default function OrdersBehind({ about, params, onClose }) {
	const { data, error, refetch } = useServerData("/reports/production/orders", params);
	const workCenter = useView((view) => view.workCenters.get(params.workCenterId));
	const { name, value, detail } = FIGURES[params.figure];
	const isCut = data?.count > data?.items.length;
	const dialog = {
		title: about ? `${name}: ${about}` : name,
		subtitle: dotted(
			isCut && `The worst ${data.items.length} of ${data.count}`,
			periodText(params),
			workCenter?.name,
		),
		onClose,
	};
	if (!data) {
		return (
			<Dialog {...dialog}>
				{error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeletons />}
			</Dialog>
		);
	}
	return (
		<OrderChooser
			{...dialog}
			orders={data.items}
			value={value}
			detail={detail}
			empty="No orders on these days"
		/>
	);
}
