// The top of an order: its state, progress and times, and why the other steps are not open.
import { stepRefusal, timesAt } from "../../../rules/production/lifecycle";
import { isFinished, isUnderWay } from "../../../rules/production/order";
import { isoTime } from "../../../rules/time";
import { ORDER_STATES, STEP_ICONS, STEP_LABELS } from "../../constants/orderStates";
import { SPACE } from "../../constants/theme";
import { useNow } from "../../hooks/ui/useNow";
import { spanText } from "../../services/ui/times";
import { Button, Card, Stack, Txt } from "../ui";
import { DueFact, Fact, ProducedMeter, progressText, StatePill } from "./OrderFacts";

const GROW = { flexGrow: 1, flexShrink: 1 };
const NARROW = { paddingHorizontal: SPACE.xs };
const IN_BRIEF = { accept_first: "Accept first", start_first: "Start first" };

function Clocks({ order }) {
	const { runMs, pausedMs } = timesAt(order, isoTime(useNow(isUnderWay(order))));
	return (
		<>
			<Fact icon="play-outline" text={`Run time ${spanText(runMs)}`} />
			<Fact icon="pause-outline" text={`Paused time ${spanText(pausedMs)}`} />
		</>
	);
}

function ClosedSteps({ order }) {
	const buttons = Object.keys(STEP_ICONS).map((step) => {
		const code = stepRefusal(order, step)?.code;
		return (
			code && (
				<Button
					key={step}
					grow
					title={STEP_LABELS[step]}
					why={IN_BRIEF[code] ?? `Already ${order.status}`}
					style={NARROW}
				/>
			)
		);
	});
	return (
		<Stack row align="stretch">
			{buttons}
		</Stack>
	);
}

export default function OrderSummary({ order, product }) {
	const reason = order.events.findLast(({ step }) => step !== "set")?.reason;
	return (
		<Card tone={ORDER_STATES[order.status].tone}>
			<Stack row wrap>
				<Txt bold size="heading" style={GROW}>
					{progressText(order, product)}
				</Txt>
				<StatePill order={order} />
			</Stack>
			<ProducedMeter order={order} />
			{Boolean(reason) && (
				<Txt bold tone={ORDER_STATES[order.status].tone}>{`Reason: ${reason}`}</Txt>
			)}
			<Stack row wrap>
				{order.events.some(({ step }) => step === "start") && <Clocks order={order} />}
				<DueFact order={order} />
				<Fact
					icon="pricetags-outline"
					text={product.tracking === "batch" && order.lot && `Lot ${order.lot}`}
				/>
			</Stack>
			{!isFinished(order) && <ClosedSteps order={order} />}
		</Card>
	);
}
