// The steps that an order's state allows, the next one large.
import { useState } from "react";
import { isUnderWay } from "../../../rules/production/order";
import { STEP_ICONS, STEP_LABELS } from "../../constants/orderStates";
import { useOnce } from "../../hooks/ui/useOnce";
import { acceptAndStart, stepOrder } from "../../hooks/production/orderSteps";
import { Button, Stack } from "../ui";
import CompleteDialog from "./CompleteDialog";
import ReasonDialog from "./ReasonDialog";

/** The last of each is the next step. */
const OFFERED = {
	released: [{ step: "accept" }, { step: "start", title: "Accept and start" }],
	accepted: [{ step: "start" }],
	running: [{ step: "pause" }, { step: "complete" }],
	paused: [{ step: "complete" }, { step: "start", title: "Start again" }],
};

/** A finished order offers only `onLeave`. */
export default function StepButtons({ order, onLeave }) {
	const [asking, setAsking] = useState(null);
	const once = useOnce();
	const close = () => setAsking(null);
	const presses = {
		accept: () => once(() => stepOrder(order, "accept")),
		start: () => once((view) => acceptAndStart(view.orders.get(order.id))),
		pause: () => setAsking("pause"),
		complete: () => setAsking("complete"),
	};
	const offered = OFFERED[order.status];
	if (!offered) return <Button main title="Back to orders" onPress={onLeave} />;
	return (
		<Stack row align="stretch">
			{offered.map(({ step, title = STEP_LABELS[step] }, index) => (
				<Button
					key={step}
					main={index === offered.length - 1}
					grow={index === offered.length - 1}
					icon={STEP_ICONS[step]}
					title={title}
					onPress={presses[step]}
				/>
			))}
			{asking === "pause" && (
				<ReasonDialog
					step="pause"
					title={`Pause ${order.number}`}
					onTake={(reason) => stepOrder(order, "pause", { reason })}
					onClose={close}
				/>
			)}
			{asking === "complete" && isUnderWay(order) && (
				<CompleteDialog order={order} onClose={close} />
			)}
		</Stack>
	);
}
