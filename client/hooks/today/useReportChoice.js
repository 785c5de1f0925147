// The days and the work center that Today shows. They stand in the page's address.
import { recentDays } from "../../../rules/files/days";
import { periodSchema } from "../../../rules/reports/period";
import { sortedBy } from "../../../rules/text";
import { useAddressState } from "../admin/useAddressState";
import { useToday, useView } from "../queue/useWork";

const USUAL_DAYS = "Last 7 days";
const BETWEEN = "_";

/** `daysName` is one of `daysNames`, which follow midnight, or null for days that were typed. */
export function useReportChoice() {
	const [days, setDays] = useAddressState("days", USUAL_DAYS);
	const [chosenId, chooseWorkCenter] = useAddressState("workCenter", "");
	const table = useView((view) => view.workCenters);
	const recent = recentDays(useToday());
	const daysNames = Object.keys(recent);
	const [from, to] = days.split(BETWEEN);
	const typed = periodSchema.safeParse({ from, to }).data;
	const daysName = daysNames.includes(days) ? days : USUAL_DAYS;
	const inUse = table.all().filter(({ id, archived }) => !archived || id === chosenId);
	return {
		period: typed ?? recent[daysName],
		daysName: typed ? null : daysName,
		daysNames,
		chooseDaysName: setDays,
		choosePeriod: (period) => setDays(period.from + BETWEEN + period.to),
		workCenters: sortedBy(inUse, ({ name }) => name),
		workCenterId: table.get(chosenId)?.id,
		chooseWorkCenter,
	};
}
