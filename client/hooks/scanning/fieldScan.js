// A wedge scanner types into whichever text field has the focus. This finds its code there.
import { splitsAtCode } from "../../../rules/codes";
import { outcomeOf } from "../../../rules/refusal";
import { isCertain, resolveScan } from "../../../rules/resolveScan";
import { currentView } from "../../src/stores/workStore";

/**
 * Gives `{typed, code}` when the text ends in one of our codes. With `bare`, as in a search box,
 * the whole text may also be any code that has a meaning or a refusal of its own.
 */
export function scanInField(text, { bare } = {}) {
	const read = (code) => outcomeOf(() => resolveScan(currentView(), code));
	if (bare && read(text).value?.length !== 0) return { typed: "", code: text };
	return splitsAtCode(text).find(({ code }) => read(code).value?.some(isCertain));
}
