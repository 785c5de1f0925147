// Which of an order's batches is being weighed. It moves on only when the worker says so.
import { Button, IconButton, Stack, Txt } from "../ui";

const MIDDLE = { flex: 1 };

export default function BatchStepper({ batch, count, isDone, onChoose }) {
	return (
		<Stack row>
			{batch > 1 && (
				<IconButton
					raised
					icon="chevron-back"
					label="Previous batch"
					onPress={() => onChoose(batch - 1)}
				/>
			)}
			<Txt bold size="strong" aria-live="polite" style={MIDDLE}>{`Batch ${batch} of ${count}`}</Txt>
			{batch < count && isDone && (
				<Button
					fill="amber"
					title={`Start batch ${batch + 1}`}
					onPress={() => onChoose(batch + 1)}
				/>
			)}
			{batch < count && !isDone && (
				<IconButton
					raised
					icon="chevron-forward"
					label="Next batch"
					onPress={() => onChoose(batch + 1)}
				/>
			)}
		</Stack>
	);
}
