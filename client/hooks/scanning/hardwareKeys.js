// Where the keys go that no text field gets: a scanner's to the scans, a person's to the keypad.
import { useContext, useEffect } from "react";
import { keyReader } from "../../services/scanning/keyReader";
import { deliverScan, frontLayer } from "../../src/stores/scanStore";
import { useLatest } from "../ui/useLatest";
import { LayerContext } from "./useScanLayer";

const keypadsByLayer = new Map();

/** One for the app, so that a scan survives a change of screen halfway through. */
export const hardwareKeys = keyReader({
	onScan: deliverScan,
	onTyped: deliverScan,
	toKeypad: (chars) => keypadsByLayer.get(frontLayer()?.id)?.(chars),
});

/** While its screen or dialog is in front, `type(chars)` gets typed digits, and gives their undo. */
export function useTypedDigits(type) {
	const { id } = useContext(LayerContext);
	const latest = useLatest(type);
	useEffect(() => {
		keypadsByLayer.set(id, latest);
		return () => void keypadsByLayer.delete(id);
	}, [id, latest]);
}
