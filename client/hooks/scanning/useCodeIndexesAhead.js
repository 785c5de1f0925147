// Tables build their indexes on first use, which among 20,000 products would hold up the first scan.
import { useEffect } from "react";
import { resolveScan } from "../../../rules/resolveScan";
import { useWorkStore } from "../../src/stores/workStore";

const AFTER_FIRST_PAINT_MS = 200;
/** A bare code that nothing has is looked up in every index that a scan needs. */
const NO_RECORDS_CODE = ";";

export function useCodeIndexesAhead() {
	const view = useWorkStore(({ snapshot }) => snapshot?.view);
	useEffect(() => {
		const timer = view && setTimeout(resolveScan, AFTER_FIRST_PAINT_MS, view, NO_RECORDS_CODE);
		return () => clearTimeout(timer);
	}, [view]);
}
