// A quantity that is being typed on the keypad, in one of a product's units.
import { useState } from "react";

/**
 * `offered` is a base quantity that stands until the first key replaces it. `qty` is null while
 * nothing is entered: blank is never zero.
 */
export function useTypedQty(baseUnit, offered = null) {
	const [typed, setTyped] = useState(null);
	const [unitCode, setUnitCode] = useState(baseUnit);
	const shown = typed ?? (offered !== null && unitCode === baseUnit ? String(offered) : "");
	return {
		shown,
		typed,
		setTyped,
		unitCode,
		setUnitCode,
		qty: shown === "" ? null : Number(shown),
	};
}
