// A large on-screen keypad, so that a gloved thumb can type and a scan never lands in a number.
import { RADIUS, TOUCH } from "../../constants/theme";
import { themedStyles } from "../../hooks/ui/useLook";
import { useRoom } from "../../hooks/ui/useRoom";
import Icon from "./Icon";
import Stack from "./Stack";
import Touchable from "./Touchable";
import Txt from "./Txt";

const ROWS = ["123", "456", "789", ".0<"];
const LOW_ROWS = ["123<", "456.", "7890"];
const NAMES = { ".": "Decimal point", "<": "Delete digit" };
const MOST_DIGITS = 10;

/** What is typed after one more key. */
export function afterKey(typed, key, decimals = 3) {
	if (key === "<") return typed.slice(0, -1);
	const next = (typed === "" && key === "." ? "0." : typed + key).replace(/^0(?=\d)/, "");
	const [whole, fraction, extra] = next.split(".");
	const fits =
		whole.length <= MOST_DIGITS && extra === undefined && (fraction?.length ?? 0) <= decimals;
	return fits && (decimals > 0 || fraction === undefined) ? next : typed;
}

export default function Keypad({ onKey }) {
	const styles = useStyles();
	const { isLow } = useRoom();
	const gap = isLow ? "xs" : "sm";
	return (
		<Stack role="group" aria-label="Keypad" gap={gap}>
			{(isLow ? LOW_ROWS : ROWS).map((row) => (
				<Stack row key={row} gap={gap}>
					{[...row].map((key) => (
						<Touchable
							key={key}
							label={NAMES[key] ?? key}
							onPress={() => onKey(key)}
							style={[styles.key, isLow && styles.low]}
						>
							{key === "<" ? (
								<Icon name="backspace-outline" size={26} tone="text" />
							) : (
								<Txt bold size="heading">
									{key}
								</Txt>
							)}
						</Touchable>
					))}
				</Stack>
			))}
		</Stack>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	key: {
		flex: 1,
		minHeight: TOUCH.least + 4,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.lg,
		backgroundColor: colors.raised,
	},
	low: { minHeight: TOUCH.least },
}));
