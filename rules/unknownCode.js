// Why a scan means nothing on this device.
import { textsOnOtherLayouts } from "./keyboardLayouts.js";
import { LIMITS } from "./limits.js";
import { outcomeOf } from "./refusal.js";
import { codeRefusals } from "./refusals/codes.js";
import { generalRefusals } from "./refusals/general.js";
import { archivedRecordOf, isCertain, resolveScan } from "./resolveScan.js";

const SHOWN_CHARACTERS = 80;

/** The refusal shows the text that arrived, and the code behind it if the layouts differ. */
export function unknownCodeRefusal(view, text) {
	const archived = text.length <= LIMITS.code && archivedRecordOf(view, text);
	if (archived) return generalRefusals.archived(archived.sku ?? archived.code ?? archived.number);
	const arrived = text.slice(0, SHOWN_CHARACTERS);
	const isOurs = (code) => outcomeOf(() => resolveScan(view, code)).value?.some(isCertain);
	const meant = arrived === text && textsOnOtherLayouts(text).find(isOurs);
	const scanned = text.length <= LIMITS.code ? text : null;
	if (!meant) return codeRefusals.codeUnknown({ scanned }, { detail: arrived });
	return codeRefusals.keyboardLayoutsDiffer(null, {
		detail: `${meant} arrived as ${arrived}. Set both to the same layout`,
	});
}
