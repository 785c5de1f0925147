// The scans that say where output goes, and which serials it has.
import { parseCode } from "../../../rules/codes";
import { checkSerialsAreNew } from "../../../rules/production/storing";
import { orderRefusals } from "../../../rules/refusals/orders";
import { stockRefusals } from "../../../rules/refusals/stock";
import { isCertain } from "../../../rules/resolveScan";
import { checkTracking } from "../../../rules/stock/lines";
import { generalRefusals } from "../../../rules/refusals/general";
import { sameText } from "../../../rules/text";

/** `onPlace` gets `{outputLocationId, containerId}`, one of them null. */
export const placeScans = (onPlace) => ({
	location: ({ location }) => onPlace({ outputLocationId: location.id, containerId: null }),
	container: ({ container }) => onPlace({ outputLocationId: null, containerId: container.id }),
});

/** Any text can be a serial, except one of our labels or the code of a record. */
export function serialScans(product, serials, onChange) {
	function add(serial, view) {
		checkTracking(product, { serial }, 1);
		checkSerialsAreNew(view, product.id, [serial]);
		if (serials.some((other) => sameText(other, serial))) {
			throw generalRefusals.listedTwice(`Serial ${serial}`);
		}
		return onChange([...serials, serial]);
	}
	return {
		product(match, view) {
			if (match.product.id !== product.id) throw stockRefusals.serialNeeded(product);
			return add(match.serial, view);
		},
		text(text, view, matches) {
			const isLabel = parseCode(text).kind !== "bare" || matches.some(isCertain);
			if (isLabel) throw orderRefusals.notASerial(text);
			return add(text, view);
		},
	};
}
