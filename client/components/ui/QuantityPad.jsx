// A quantity in large figures, its unit, and the keypad. `entry` comes from `useTypedQty`.
import { toBaseQty, unitsOf } from "../../../rules/quantities";
import { outcomeOf } from "../../../rules/refusal";
import { amountText } from "../../../rules/wording";
import { RADIUS, SPACE, TOUCH } from "../../constants/theme";
import { useTypedDigits } from "../../hooks/scanning/hardwareKeys";
import { useLatest } from "../../hooks/ui/useLatest";
import { themedStyles } from "../../hooks/ui/useLook";
import { useRoom } from "../../hooks/ui/useRoom";
import { BACKSPACE } from "../../services/scanning/keyReader";
import Keypad, { afterKey } from "./Keypad";
import Select from "./Select";
import Stack from "./Stack";
import Txt from "./Txt";

const LONG_QUANTITY = 5;
/** A keyboard's keys that the keypad names otherwise. */
const KEYPAD_KEYS = { ",": ".", [BACKSPACE]: "<" };

function inBaseUnit(product, { qty, unitCode }) {
	if (qty === null || unitCode === product.baseUnit) return null;
	const { value, refusal } = outcomeOf(() => toBaseQty(product, qty, unitCode));
	return refusal?.message ?? `= ${amountText(product, value)}`;
}

/** `product` needs only `{baseUnit, units}`. */
export default function QuantityPad({ product, entry, label = "Quantity", decimals }) {
	const styles = useStyles();
	const units = unitsOf(product).map(({ code, factor }) => ({
		value: code,
		label: factor === 1 ? code : `${code} × ${factor}`,
	}));
	const converted = inBaseUnit(product, entry);
	const press = useLatest((key) => entry.setTyped((typed) => afterKey(typed ?? "", key, decimals)));
	useTypedDigits((chars) => {
		for (const char of chars) press(KEYPAD_KEYS[char] ?? char);
		return () => entry.setTyped(entry.typed);
	});
	const { isLow } = useRoom();
	const isSmall = entry.shown.length > LONG_QUANTITY || (isLow && Boolean(converted));
	return (
		<Stack gap={isLow ? "xs" : "sm"}>
			<Stack row>
				<Stack grow gap="none" style={styles.display}>
					<Txt
						aria-label={`${label}: ${entry.shown || "none"}`}
						aria-live="polite"
						bold
						size={isSmall ? "title" : isLow ? "heading" : "figure"}
						tone={entry.typed ? "amber" : "text"}
					>
						{entry.shown || "–"}
					</Txt>
					{converted && (
						<Txt size="small" tone="soft">
							{converted}
						</Txt>
					)}
				</Stack>
				{units.length > 1 ? (
					<Select
						label="Unit"
						options={units}
						value={entry.unitCode}
						onChange={entry.setUnitCode}
						style={styles.unit}
					/>
				) : (
					<Txt bold size="title" tone="soft">
						{product.baseUnit}
					</Txt>
				)}
			</Stack>
			<Keypad onKey={press} />
		</Stack>
	);
}

const useStyles = themedStyles(({ colors, type }) => ({
	display: {
		minHeight: TOUCH.least,
		justifyContent: "center",
		paddingHorizontal: SPACE.md,
		borderRadius: RADIUS.lg,
		backgroundColor: colors.page,
	},
	unit: { width: Math.round(8.3 * type.strong), maxWidth: "48%" },
}));
