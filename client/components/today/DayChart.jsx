// A column a day: output against plan in one unit, or paused time.
import { useState } from "react";
import Svg, { Rect } from "react-native-svg";
import { RADIUS, SPACE, TOUCH } from "../../constants/theme";
import { themedStyles, useLook } from "../../hooks/ui/useLook";
import { dayText, durationText, outputText, weekdayText } from "../../services/today/words";
import { Card, Chips, Scroll, Section, Stack, Touchable, Txt } from "../ui";

const BAR = { width: 36, height: 120, inset: 5, stroke: 1.5 };
const HOUR_MS = 3_600_000;

const roughly = (number) => (number < 100 ? Number(number.toPrecision(2)) : Math.round(number));

const outputSeries = ({ unit }) => ({
	name: `Output, ${unit}`,
	legend: `Filled: ${unit} made. Dashed: planned.`,
	tone: "emerald",
	filters: { figure: "output", unit },
	columnOf({ output }) {
		const own = output.find((one) => one.unit === unit) ?? { unit, plannedQty: 0, madeQty: 0 };
		return { value: own.madeQty, plan: own.plannedQty, text: outputText(own) };
	},
});

const PAUSED_SERIES = {
	name: "Paused",
	legend: "Hours paused, over all orders.",
	tone: "violet",
	filters: { figure: "paused" },
	columnOf: ({ pausedMs }) => ({
		value: pausedMs / HOUR_MS,
		plan: 0,
		text: durationText(pausedMs),
	}),
};

function Bar({ value, plan, most, tone }) {
	const { inks } = useLook();
	function box(amount, inset) {
		const height = (amount / most) * (BAR.height - 2 * BAR.stroke);
		const y = BAR.height - BAR.stroke - height;
		return { x: inset, y, width: BAR.width - 2 * inset, height, rx: RADIUS.sm / 2 };
	}
	return (
		<Svg width={BAR.width} height={BAR.height}>
			{value > 0 && <Rect {...box(value, BAR.inset)} fill={inks[tone]} />}
			{plan > 0 && (
				<Rect
					{...box(plan, BAR.stroke)}
					fill="none"
					stroke={inks.soft}
					strokeWidth={BAR.stroke}
					strokeDasharray="4 3"
				/>
			)}
		</Svg>
	);
}

export default function DayChart({ report: { total, days }, onOpen }) {
	const styles = useStyles();
	const [chosen, choose] = useState(null);
	const all = [...total.output.map(outputSeries), ...(total.pausedMs > 0 ? [PAUSED_SERIES] : [])];
	const series = all.find(({ name }) => name === chosen) ?? all[0];
	if (!series || days.length === 1) return null;
	const columns = days.map((totals) => ({ day: totals.day, ...series.columnOf(totals) }));
	const most = Math.max(...columns.flatMap(({ value, plan }) => [value, plan]));
	return (
		<Section title="Day by day">
			<Card flush style={styles.card}>
				<Stack style={styles.inset}>
					<Chips
						tabs
						label="Chart"
						options={all.map(({ name }) => ({ value: name, label: name }))}
						value={series.name}
						onChange={choose}
					/>
				</Stack>
				<Scroll horizontal contentContainerStyle={styles.columns}>
					{columns.map(({ day, text, ...column }) => (
						<Touchable
							key={day}
							label={`${dayText(day)}: ${text}`}
							onPress={() => onOpen({ ...series.filters, from: day, to: day })}
							style={styles.column}
						>
							<Bar {...column} most={most} tone={series.tone} />
							<Txt bold size="small">
								{roughly(column.value)}
							</Txt>
							<Txt size="small" tone="soft">
								{days.length > 7 ? dayText(day) : weekdayText(day)}
							</Txt>
						</Touchable>
					))}
				</Scroll>
				<Txt size="small" tone="soft" style={styles.inset}>
					{series.legend}
				</Txt>
			</Card>
		</Section>
	);
}

const useStyles = themedStyles(() => ({
	// The columns take the card's whole width, so that a week fits a phone.
	card: { paddingVertical: SPACE.md, gap: SPACE.md },
	inset: { paddingHorizontal: SPACE.md },
	columns: { flexGrow: 1 },
	column: { flexGrow: 1, minWidth: TOUCH.least, alignItems: "center", paddingHorizontal: SPACE.xs },
}));
