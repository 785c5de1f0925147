// The target, the sum and what remains, over a bar with the tolerance band.
import { View } from "react-native";
import { deviationOf, standing, toleranceBand } from "../../../rules/production/targets";
import { figureIn, spokenUnit } from "../../../rules/units/spoken";
import { STANDINGS } from "../../constants/standings";
import { RADIUS } from "../../constants/theme";
import { themedStyles, useLook } from "../../hooks/ui/useLook";
import { Figures, Stack, Txt } from "../ui";

/** The bar goes on past the band, so that an excess shows. */
const BAR_REACH = 1.15;

/** `sum` is what is `booked` together with the amount that waits for Confirm. */
export default function TargetGauge({ product, target, booked, sum }) {
	const styles = useStyles();
	const { tones } = useLook().colors;
	const unit = spokenUnit(target.qtyBase, product.baseUnit);
	const figure = (qty) => figureIn(unit, qty);
	const { label, tone } = STANDINGS[standing(target, sum)];
	const { least, most } = toleranceBand(target);
	const share = (qty) => `${Math.min(100, (100 * qty) / (most * BAR_REACH || 1))}%`;
	const fill = (qty, opacity) => ({ width: share(qty), opacity, backgroundColor: tones[tone].ink });
	const off = deviationOf(target, sum);
	const figures = [
		{ name: `Target, ${unit.code}`, text: figure(target.qtyBase) },
		{ name: `${sum === booked ? "So far" : "With this"}, ${unit.code}`, text: figure(sum) },
		{ name: `${off > 0 ? "Over" : "Remaining"}, ${unit.code}`, text: figure(Math.abs(off)), tone },
	];
	return (
		<Stack gap="xs">
			<Figures large figures={figures} />
			<View style={styles.track}>
				<View style={[styles.part, fill(sum, 0.45)]} />
				<View style={[styles.part, fill(booked, 1)]} />
				<View
					style={[styles.part, styles.band, { left: share(least), width: share(most - least) }]}
				/>
			</View>
			<Stack row wrap style={styles.legend}>
				<Txt bold size="small" tone={tone}>
					{label}
				</Txt>
				<Txt
					size="small"
					tone="soft"
				>{`Tolerance ${figure(least)} to ${figure(most)} ${unit.code}`}</Txt>
			</Stack>
		</Stack>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	track: {
		position: "relative",
		height: 28,
		borderRadius: RADIUS.sm,
		backgroundColor: colors.line,
		overflow: "hidden",
	},
	part: { position: "absolute", top: 0, bottom: 0, left: 0 },
	band: { minWidth: 4, borderLeftWidth: 2, borderRightWidth: 2, borderColor: colors.text },
	legend: { justifyContent: "space-between" },
}));
