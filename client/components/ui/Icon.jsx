// An Ionicon in a theme colour. It is decoration: its control carries the name.
import Ionicons from "@expo/vector-icons/Ionicons";
import { useLook } from "../../hooks/ui/useLook";

// Once asked for, the font counts as there, so icons never wait for it. On a slow network this
// rejects, while the browser goes on loading.
Ionicons.loadFont().catch(() => {});

export default function Icon({ name, size = 22, tone = "soft" }) {
	return <Ionicons name={name} size={size} color={useLook().inks[tone]} aria-hidden />;
}
