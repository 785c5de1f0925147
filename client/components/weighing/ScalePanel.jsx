// A weight as gross − tare = net. A tap on the gross types it, and one on the tare changes it.
import { useState } from "react";
import { toKg } from "../../../rules/weights";
import { spokenWeightUnit } from "../../../rules/units/spoken";
import { spokenText } from "../../../rules/wording";
import { RADIUS, SPACE, TOUCH } from "../../constants/theme";
import { themedStyles } from "../../hooks/ui/useLook";
import { readingOf } from "../../hooks/weighing/useScaleReading";
import { QuantityDialog } from "../layout";
import { Banner, Button, Stack, Touchable, Txt } from "../ui";

export const WEIGHT_UNITS = { baseUnit: "kg", units: [{ code: "g", factor: 0.001 }] };

function Figure({ name, kg, unit, hint, tone, onPress }) {
	const styles = useStyles();
	const Frame = onPress ? Touchable : Stack;
	const figure = kg == null ? "–" : spokenText(unit, kg);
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

function TareDialog({ title, scale, onRefused, onClose }) {
	function closing(message) {
		onClose();
		return message;
	}
	const on = {
		scale: (match) => closing(scale.setTare(match.weightKg, readingOf(match))),
		container: (match, view) => closing(scale.takeVessel(match, view)),
	};
	return (
		<QuantityDialog
			title={title}
			action="Set tare"
			product={WEIGHT_UNITS}
			scan={{ prompt: "Scan the scale or the empty vessel", on, onRefused }}
			onConfirm={({ qty, unitCode }) => scale.setTare(toKg(qty, unitCode))}
			onClose={onClose}
		>
			{scale.tareKg !== 0 && <Button title="No tare" onPress={() => closing(scale.setTare(0))} />}
		</QuantityDialog>
	);
}

const NAMES = { gross: "Gross", tare: "Tare", net: "Net" };
const TAKING_NAMES = { gross: "Before", tare: "After", net: "Taken" };

/** A scan in the middle of typing is the weight after all. */
function GrossDialog({ scale, onRefused, onClose }) {
	function take(match) {
		onClose();
		scale.setReading(readingOf(match));
	}
	return (
		<QuantityDialog
			title="Gross weight"
			subtitle="It is recorded as typed."
			action="Use weight"
			product={WEIGHT_UNITS}
			scan={{ prompt: "Or scan the scale", on: { scale: take }, onRefused }}
			onConfirm={({ qty, unitCode }) => scale.type(toKg(qty, unitCode))}
			onClose={onClose}
		/>
	);
}

/**
 * `scale` comes from `useScaleReading`. With a `product` that is kept in grams, it shows grams.
 * `onRefused(text)` hears of a scan that is refused while a weight is asked for.
 */
export default function ScalePanel({ scale, product, onRefused }) {
	const [asking, setAsking] = useState(null);
	const { reading, tareKg, weighing, problem } = scale;
	const close = () => setAsking(null);
	const asked = { scale, onRefused, onClose: close };
	const names = scale.vessel === "from" ? TAKING_NAMES : NAMES;
	const isNet = reading?.from === "label";
	const unit = spokenWeightUnit(weighing?.weightKg ?? reading?.weightKg ?? tareKg ?? 0, product);
	return (
		<Stack>
			<Stack row gap="xs">
				<Figure
					name={names.gross}
					kg={reading?.weightKg}
					unit={unit}
					hint={reading?.from ?? "type it"}
					onPress={() => setAsking("gross")}
				/>
				<Txt bold>−</Txt>
				<Figure
					name={names.tare}
					kg={tareKg}
					unit={unit}
					hint={isNet ? " " : "change"}
					onPress={isNet ? undefined : () => setAsking("tare")}
				/>
				<Txt bold>=</Txt>
				<Figure name={names.net} kg={weighing?.weightKg} unit={unit} hint=" " tone="amber" />
			</Stack>
			{Boolean(problem) && <Banner tone="bad" text={problem} />}
			{asking === "tare" && <TareDialog title={names.tare} {...asked} />}
			{asking === "gross" && <GrossDialog {...asked} />}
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
