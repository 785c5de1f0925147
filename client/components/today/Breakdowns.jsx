// The report by work center, product and reason, as rows with bars.
import { ascending, sortedBy } from "../../../rules/text";
import { useView } from "../../hooks/queue/useWork";
import { useLook } from "../../hooks/ui/useLook";
import {
	durationText,
	lossesText,
	massText,
	outputText,
	scrapText,
	yieldText,
} from "../../services/today/words";
import { Stack } from "../ui";
import BarList from "./BarList";

/** Two lists stand side by side where each has this much room. */
const LIST_EMS = 22;

const reasonText = (reason) => reason || "No reason given";

/** `nameOf(totals)` names a product or a work center, which gets a bar for each unit. */
const outputBars = (items, idName, nameOf) =>
	sortedBy(items, nameOf).flatMap((totals) =>
		totals.output.map((output, index) => ({
			title: nameOf(totals),
			detail: index === 0 && idName === "workCenterId" && lossesText(totals),
			text: outputText(output),
			value: output.madeQty,
			of: output.plannedQty || output.madeQty,
			filters: { figure: "output", unit: output.unit, [idName]: totals[idName] },
		})),
	);

const yieldBars = (products, nameOf) =>
	products
		.filter(({ yieldPct }) => yieldPct !== null)
		.sort((a, b) => a.yieldPct - b.yieldPct)
		.map((totals) => ({
			title: nameOf(totals),
			detail: massText(totals),
			text: yieldText(totals),
			value: totals.yieldPct,
			of: 100,
			filters: { figure: "yield", productId: totals.productId },
		}));

/** A bar shows a reason's share of all scrap in its unit. */
const scrapBars = ({ total, scrapReasons }) =>
	scrapReasons
		.flatMap(({ reason, scrap }) =>
			scrap.map(({ unit, qty }) => ({
				title: reasonText(reason),
				text: scrapText({ unit, qty }),
				value: qty,
				of: total.scrap.find((all) => all.unit === unit).qty,
				filters: { figure: "scrap", reason, unit },
			})),
		)
		.sort((a, b) => ascending(a.filters.unit, b.filters.unit) || b.value - a.value);

const pauseBars = ({ total, pauseReasons }) =>
	pauseReasons
		.map(({ reason, pausedMs }) => ({
			title: reasonText(reason),
			text: durationText(pausedMs),
			value: pausedMs,
			of: total.pausedMs,
			filters: { figure: "paused", reason },
		}))
		.sort((a, b) => b.value - a.value);

const punctualityBars = (workCenters, nameOf) =>
	sortedBy(workCenters, nameOf)
		.filter(({ completed }) => completed > 0)
		.map((totals) => ({
			title: nameOf(totals),
			text: `${totals.completed - totals.completedLate} of ${totals.completed}`,
			value: totals.completed - totals.completedLate,
			of: totals.completed,
			filters: { figure: "completed", workCenterId: totals.workCenterId },
		}));

export default function Breakdowns({ report, onOpen }) {
	const products = useView((view) => view.products);
	const workCenters = useView((view) => view.workCenters);
	const style = { flexGrow: 1, flexShrink: 1, flexBasis: LIST_EMS * useLook().type.body };
	const product = ({ productId }) => products.get(productId)?.name ?? "";
	const center = ({ workCenterId }) => workCenters.get(workCenterId)?.name ?? "";
	const lists = [
		["Output by work center", "emerald", outputBars(report.workCenters, "workCenterId", center)],
		["Output by product", "emerald", outputBars(report.products, "productId", product)],
		["Scrap by reason", "rose", scrapBars(report)],
		["Paused by reason", "violet", pauseBars(report)],
		["Yield by product", "sky", yieldBars(report.products, product)],
		["Completed on time", "sky", punctualityBars(report.workCenters, center)],
	];
	return (
		<Stack row wrap gap="lg" align="flex-start">
			{lists.map(([title, tone, bars]) => (
				<Stack key={title} style={style}>
					<BarList title={title} tone={tone} bars={bars} onOpen={onOpen} />
				</Stack>
			))}
		</Stack>
	);
}
