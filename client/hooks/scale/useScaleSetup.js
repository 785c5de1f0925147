// How this computer is connected to its scale. It stays the same whoever signs in.
import { SCALE_FORMATS } from "../../../rules/scaleLines";
import { usePrefsStore } from "../../src/stores/prefsStore";

const { baudRate, frame } = SCALE_FORMATS.aAndD;
const AT_FIRST = { connection: "keypad", scaleId: "S1", format: "aAndD", baudRate, frame };

/** Gives the setup, and a function that changes some of it. */
export function useScaleSetup() {
	const setup = usePrefsStore((prefs) => prefs.scale) ?? AT_FIRST;
	return [setup, (changes) => usePrefsStore.setState({ scale: { ...setup, ...changes } })];
}
