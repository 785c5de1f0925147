// The top of an order: its state, progress and times.
import { timesAt } from "../../../rules/production/lifecycle";
import { inEffect, isFinished, isUnderWay } from "../../../rules/production/order";
import { isoTime } from "../../../rules/time";
import { amountText } from "../../../rules/wording";
import { ORDER_STATES } from "../../constants/orderStates";
import { SPACE } from "../../constants/theme";
import { useNow } from "../../hooks/ui/useNow";
import { spanText } from "../../services/ui/times";
import { Button, Card, Stack, Txt } from "../ui";
import { DueFact, Fact, ProducedMeter, progressText, StatePill } from "./OrderFacts";
import OtherSteps from "./OtherSteps";

const GROW = { flexGrow: 1, flexShrink: 1 };
const TIGHT = { padding: SPACE.md, gap: SPACE.xs };

function Clocks({ order }) {
	const { runMs, pausedMs } = timesAt(order, isoTime(useNow(isUnderWay(order))));
	const hasPaused = pausedMs > 0 || order.status === "paused";
	return (
		<>
			<Fact icon="play-outline" text={`Run time ${spanText(runMs)}`} />
			<Fact icon="pause-outline" text={hasPaused && `Paused time ${spanText(pausedMs)}`} />
		</>
	);
}

export default function OrderSummary({ order, product, batch, open }) {
	const { tone } = ORDER_STATES[order.status];
	const reason = order.events.findLast(({ step, late }) => step !== "note" && !late)?.reason;
	const lastStored = inEffect(order.outputs).findLast(({ storedQty }) => storedQty > 0);
	const label = lastStored && (
		<Button
			title="Label"
			label="Label for what was stored last"
			onPress={() => open("label", { entry: lastStored })}
		/>
	);
	const isPartStored =
		order.storedQty > 0 && (!isFinished(order) || order.storedQty < order.producedQty);
	return (
		<Card tone={tone} style={TIGHT}>
			<Stack row wrap>
				<Txt bold size="title" style={GROW}>
					{progressText(order, product)}
				</Txt>
				<StatePill order={order} />
			</Stack>
			<ProducedMeter order={order} />
			{Boolean(reason) && <Txt bold tone={tone}>{`Reason: ${reason}`}</Txt>}
			<Stack row wrap>
				{order.events.some(({ step }) => step === "start") && <Clocks order={order} />}
				<DueFact order={order} />
				<Fact
					icon="cube-outline"
					text={isPartStored && `${amountText(product, order.storedQty)} in stock`}
				/>
				<Fact
					icon="pricetags-outline"
					text={order.lot && product.tracking === "batch" && `Lot ${order.lot}`}
				/>
				<Fact icon="hourglass-outline" text={order.expiry && `Expires ${order.expiry}`} />
			</Stack>
			{isFinished(order) ? (
				label
			) : (
				<OtherSteps {...{ order, product, batch, open }}>{label}</OtherSteps>
			)}
		</Card>
	);
}
