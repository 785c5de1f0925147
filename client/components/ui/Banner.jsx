// A message in a tinted strip, with an icon so that colour is not the only sign.
import { RADIUS, SPACE } from "../../constants/theme";
import { useLook } from "../../hooks/ui/useLook";
import Icon from "./Icon";
import Stack from "./Stack";
import Txt from "./Txt";

const KINDS = {
	good: { tone: "emerald", icon: "checkmark-circle", role: "status" },
	bad: { tone: "rose", icon: "close-circle", role: "alert" },
	warn: { tone: "amber", icon: "warning", role: "status" },
	info: { tone: "sky", icon: "information-circle", role: "status" },
};

export default function Banner({ tone: kind, text, detail, children }) {
	const { tone, icon, role } = KINDS[kind];
	const { ink, tint } = useLook().colors.tones[tone];
	const frame = {
		paddingHorizontal: SPACE.md,
		paddingVertical: SPACE.sm,
		borderRadius: RADIUS.lg,
		borderWidth: 1,
		borderColor: ink,
		backgroundColor: tint,
	};
	return (
		<Stack row style={frame}>
			<Icon name={icon} size={24} tone={tone} />
			<Stack
				grow
				gap="none"
				accessible
				role={role}
				aria-live={kind === "bad" ? "assertive" : "polite"}
			>
				<Txt bold>{text}</Txt>
				{Boolean(detail) && <Txt size="small">{detail}</Txt>}
			</Stack>
			{children}
		</Stack>
	);
}
