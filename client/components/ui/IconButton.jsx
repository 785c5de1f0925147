// A square button with only an icon. `label` is its accessible name.
import { RADIUS, TOUCH } from "../../constants/theme";
import { useLatest } from "../../hooks/ui/useLatest";
import { themedStyles } from "../../hooks/ui/useLook";
import Icon from "./Icon";
import Touchable from "./Touchable";

export default function IconButton({ icon, label, onPress, active, raised, tone = "text" }) {
	const styles = useStyles();
	const press = useLatest(() => onPress?.());
	return (
		<Touchable
			label={label}
			onPress={press}
			style={[styles.button, raised && styles.raised, active && styles.active]}
		>
			<Icon name={icon} size={24} tone={active ? "onFill" : tone} />
		</Touchable>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	button: {
		width: TOUCH.least,
		height: TOUCH.least,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: RADIUS.lg,
	},
	raised: { backgroundColor: colors.raised },
	active: { backgroundColor: colors.fills.amber[1] },
}));
