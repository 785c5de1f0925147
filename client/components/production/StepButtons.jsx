// The foot of an order: the next thing to do, and the step that goes with it.
import { isFinished } from "../../../rules/production/order";
import { acceptAndStart, stepOrder } from "../../hooks/production/orderSteps";
import { attempt } from "../../hooks/queue/attempt";
import { useView } from "../../hooks/queue/useWork";
import { useOnce } from "../../hooks/ui/useOnce";
import { nextWork, outputTaskFor } from "../../services/production/nextWork";
import { Button, Stack } from "../ui";

const LONGEST_NAME = 24;

const shortened = (name) =>
	name.length > LONGEST_NAME ? `${name.slice(0, LONGEST_NAME - 1)}…` : name;

function NextButton({ order, controls, open }) {
	const products = useView((view) => view.products);
	const { kind, line, batch } = nextWork(products, order, controls.batch);
	const buttons = {
		component: () => ({
			title: `${batch > controls.batch ? `Batch ${batch}` : "Next"}: ${shortened(products.get(line.productId).name)}`,
			onPress: () => attempt((view) => controls.chooseComponent(view, { line }, batch)),
		}),
		output: () => ({
			title: "Record output",
			onPress: () => open(outputTaskFor(order, products.get(order.productId))),
		}),
		complete: () => ({
			title: "Complete",
			icon: "checkmark-done",
			onPress: () => open("complete"),
		}),
	};
	return <Button main grow {...buttons[kind]()} />;
}

/** `controls` come from `useWeighing`, and `open` from `useOrderTask`. A finished order offers `leave`. */
export default function StepButtons({ order, controls, open, leave }) {
	const once = useOnce();
	if (isFinished(order)) return <Button main {...leave} />;
	if (order.status === "running") {
		return (
			<Stack row align="stretch">
				<Button title="Pause" icon="pause" onPress={() => open("pause")} />
				<NextButton {...{ order, controls, open }} />
			</Stack>
		);
	}
	const title = { released: "Accept and start", accepted: "Start", paused: "Resume" }[order.status];
	return (
		<Stack row align="stretch">
			{order.status === "released" && (
				<Button
					title="Accept"
					icon="hand-left"
					onPress={() => once(() => stepOrder(order, "accept"))}
				/>
			)}
			<Button
				main
				grow
				icon="play"
				title={title}
				onPress={() => once((view) => acceptAndStart(view.orders.get(order.id)))}
			/>
		</Stack>
	);
}
