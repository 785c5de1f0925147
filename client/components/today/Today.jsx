// The morning meeting: what needs attention now, and how some days went.
import { useState } from "react";
import { dotted } from "../../../rules/wording";
import { useOutlook, useReport } from "../../hooks/today/useFigures";
import { useReportChoice } from "../../hooks/today/useReportChoice";
import { useIsTablet } from "../../hooks/ui/useLook";
import { periodText } from "../../services/today/words";
import LoadFailure from "../admin/LoadFailure";
import { Button, Section } from "../ui";
import Breakdowns from "./Breakdowns";
import DayChart from "./DayChart";
import OrdersBehind from "./OrdersBehind";
import Outlook from "./Outlook";
import { DayChips, WorkCenterChips } from "./ReportChips";
import ResultTiles from "./ResultTiles";

export default function Today() {
	const choice = useReportChoice();
	const { period, workCenterId } = choice;
	const { report, error, retry } = useReport({ ...period, workCenterId });
	const outlook = useOutlook(workCenterId);
	const [opened, setOpened] = useState(null);
	// On a phone, Admin's menu lies below.
	const [isUnfolded, setUnfolded] = useState(false);
	const isWide = useIsTablet();

	/** `filters` are those of `GET /reports/production/orders`, and `about` names them. */
	const open = (filters, about) =>
		setOpened({ about, params: { ...period, workCenterId, ...filters } });

	return (
		<>
			<WorkCenterChips choice={choice} />
			<Outlook outlook={outlook} />
			<Section title={dotted("Results", periodText(period))}>
				<DayChips choice={choice} />
				{error && <LoadFailure error={error} onRetry={retry} />}
				<ResultTiles total={report?.total} onOpen={open} />
				{!isWide && (
					<Button
						icon={isUnfolded ? "chevron-up" : "bar-chart-outline"}
						title={isUnfolded ? "Hide the charts" : "Show the charts"}
						onPress={() => setUnfolded(!isUnfolded)}
					/>
				)}
			</Section>
			{report && (isWide || isUnfolded) && (
				<>
					<DayChart report={report} onOpen={open} />
					<Breakdowns report={report} onOpen={open} />
				</>
			)}
			{opened && <OrdersBehind {...opened} onClose={() => setOpened(null)} />}
		</>
	);
}
