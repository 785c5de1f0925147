// An Ionicon as one bare element. A browser draws it once the font has arrived.
import Ionicons from "@expo/vector-icons/Ionicons";
import { stylesFor, themedStyles } from "../../hooks/ui/useLook";
import { Words } from "./bare";

// This rejects on a slow network, while the browser goes on loading.
Ionicons.loadFont().catch(() => {});

export default function Icon({ name, size = 22, tone = "soft" }) {
	return (
		<Words aria-hidden style={[useStyles()[tone], { fontSize: size }]}>
			{String.fromCodePoint(Ionicons.glyphMap[name])}
		</Words>
	);
}

const useStyles = themedStyles(({ inks }) =>
	stylesFor(inks, (color) => ({ color, fontFamily: Ionicons.getFontFamily(), userSelect: "none" })),
);
