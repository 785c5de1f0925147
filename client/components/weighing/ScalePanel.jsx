// A weight as gross − tare = net. A tap on the gross types it, and one on the tare changes it.
import { useState } from "react";
import { toKg } from "../../../rules/weights";
import { kgText } from "../../../rules/wording";
import { RADIUS, SPACE, TOUCH } from "../../constants/theme";
import { themedStyles } from "../../hooks/ui/useLook";
import { QuantityDialog } from "../layout";
import { Banner, Button, Stack, Touchable, Txt } from "../ui";

export const WEIGHT_UNITS = { baseUnit: "kg", units: [{ code: "g", factor: 0.001 }] };

function Figure({ name, kg, hint, tone, onPress }) {
	const styles = useStyles();
	const Frame = onPress ? Touchable : Stack;
	const figure = kg == null ? "–" : kgText(kg);
	const press = onPress ? { onPress, label: `${name}: ${figure}` } : { gap: "none" };
	return (
		<Frame style={[styles.figure, onPress && styles.pressable]} {...press}>
			<Txt size="small" tone="soft">
				{name}
			</Txt>
			<Txt bold center size="strong" tone={tone}>
				{figure}
			</Txt>
			<Txt size="small" tone="accent">
				{hint}
			</Txt>
		</Frame>
	);
}

function TareDialog({ scale, onClose }) {
	function closing(message) {
		onClose();
		return message;
	}
	const on = {
		scale: ({ weightKg }) => closing(scale.setTare(weightKg)),
		container: (match, view) => closing(scale.takeVessel(match, view)),
	};
	return (
		<QuantityDialog
			title="Tare"
			action="Set tare"
			product={WEIGHT_UNITS}
			scan={{ prompt: "Scan the scale or the empty vessel", on }}
			onConfirm={({ qty, unitCode }) => scale.setTare(toKg(qty, unitCode))}
			onClose={onClose}
		>
			{scale.tareKg > 0 && <Button title="No tare" onPress={() => closing(scale.setTare(0))} />}
		</QuantityDialog>
	);
}

const sourceOf = ({ scaleCode, isNet }) => (isNet ? "label" : scaleCode ? "scale" : "typed");

/** `scale` comes from `useScaleReading`. */
export default function ScalePanel({ scale }) {
	const [asking, setAsking] = useState(null);
	const { reading, tareKg, weighing, problem } = scale;
	const close = () => setAsking(null);
	return (
		<Stack>
			<Stack row gap="xs">
				<Figure
					name="Gross"
					kg={reading?.weightKg}
					hint={reading ? sourceOf(reading) : "type it"}
					onPress={() => setAsking("gross")}
				/>
				<Txt bold>−</Txt>
				<Figure
					name="Tare"
					kg={tareKg}
					hint={reading?.isNet ? " " : "change"}
					onPress={reading?.isNet ? undefined : () => setAsking("tare")}
				/>
				<Txt bold>=</Txt>
				<Figure name="Net" kg={weighing?.weightKg} hint=" " tone="amber" />
			</Stack>
			{Boolean(problem) && <Banner tone="bad" text={problem} />}
			{asking === "tare" && <TareDialog scale={scale} onClose={close} />}
			{asking === "gross" && (
				<QuantityDialog
					title="Gross weight"
					subtitle="It is recorded as typed."
					action="Use weight"
					product={WEIGHT_UNITS}
					onConfirm={({ qty, unitCode }) => scale.type(toKg(qty, unitCode))}
					onClose={close}
				/>
			)}
		</Stack>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	figure: {
		flex: 1,
		minHeight: TOUCH.main,
		alignItems: "center",
		paddingVertical: SPACE.xs,
		borderRadius: RADIUS.lg,
	},
	pressable: { backgroundColor: colors.raised },
}));
