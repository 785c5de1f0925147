// Registers the operator at a work center, by scan or by tap.
import { useProductionScans } from "../../hooks/production/useProductionScans";
import { useMe, useView } from "../../hooks/queue/useWork";
import { workCentersInUse } from "../../services/production/orderList";
import { attempt } from "../../hooks/queue/attempt";
import { Screen } from "../layout";
import { Card, Empty, Pill, Row } from "../ui";

export default function WorkCentersScreen() {
	const centers = workCentersInUse(useView((view) => view.workCenters));
	const current = useMe()?.workCenterId;
	const on = useProductionScans();
	return (
		<Screen
			icon="construct-outline"
			title="Work center"
			scan={{ prompt: "Scan a work center, or pick one", on }}
		>
			{centers.length === 0 ? (
				<Empty
					icon="construct-outline"
					title="No work centers yet"
					hint="A supervisor adds them in Admin."
				/>
			) : (
				<Card flush>
					{centers.map((workCenter) => (
						<Row
							key={workCenter.id}
							icon="construct-outline"
							title={workCenter.name}
							detail={workCenter.code}
							onPress={() => attempt(() => on.workCenter({ workCenter }))}
						>
							{workCenter.id === current && <Pill tone="emerald" text="Here" />}
						</Row>
					))}
				</Card>
			)}
		</Screen>
	);
}
