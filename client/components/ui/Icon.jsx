// An Ionicon in a theme colour. It is decoration: its control carries the name.
import Ionicons from "@expo/vector-icons/Ionicons";
import { useLook } from "../../hooks/useLook";
import { inkOf } from "./Txt";

export default function Icon({ name, size = 22, tone = "soft" }) {
	const { colors } = useLook();
	return <Ionicons name={name} size={size} color={inkOf(colors, tone)} aria-hidden />;
}
