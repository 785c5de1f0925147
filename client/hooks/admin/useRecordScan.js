// In Admin, a scan of any label, card or badge opens its record.
import { useNavigation } from "@react-navigation/native";
import { parseCode } from "../../../rules/codes";
import { codeRefusals } from "../../../rules/refusals/codes";
import { generalRefusals } from "../../../rules/refusals/general";
import { nounOfKind } from "../../../rules/resolveScan";
import { sameText } from "../../../rules/text";
import { unknownCodeRefusal } from "../../../rules/unknownCode";
import { SCANNED_KINDS } from "../../services/admin/kinds";
import { useAccountStore } from "../../src/stores/accountStore";
import { useWorkStore } from "../../src/stores/workStore";

const ask = (path, params) => useWorkStore.getState().http.get(path, { params });

async function memberOf({ serverName, email }) {
	if (!sameText(serverName, useAccountStore.getState().session.company.serverName)) {
		throw codeRefusals.badgeOfOtherCompany(serverName);
	}
	const { items } = await ask("/memberships", { q: email });
	const member = items.find((one) => sameText(one.email, email));
	if (!member) throw generalRefusals.notFound("Member");
	return member;
}

/** The `kind` and the `id` of the record that a scan names. */
async function recordOf({ text, view, matches }, kinds, prompt) {
	if (matches[0]?.kind === "badge") return { kind: "memberships", ...(await memberOf(matches[0])) };
	if (matches[0]?.kind === "scale") {
		throw codeRefusals.codeUnexpected({ noun: nounOfKind("scale"), prompt });
	}
	for (const { id: kind, scanned } of kinds) {
		const record = matches.find((match) => match.kind === scanned)?.[scanned];
		if (record) return { kind, id: record.id };
	}
	// Finished work leaves the device, but its code holds its id.
	const { kind: scanned, value } = parseCode(text);
	const work = kinds.find((kind) => kind.isWork && kind.scanned === scanned);
	if (!work || !value) throw unknownCodeRefusal(view, text);
	return { kind: work.id, id: (await ask(`${work.path}/${encodeURIComponent(value)}`)).id };
}

/** Gives a Screen's `scan`. A code with two meanings opens the one of the kind `preferred`. */
export function useRecordScan(preferred) {
	const navigation = useNavigation();
	const noun = preferred?.scanned ? preferred.noun : (preferred?.labelNoun ?? "label");
	const prompt = `Scan a ${noun} to open it`;
	const kinds = preferred?.scanned ? [preferred, ...SCANNED_KINDS] : SCANNED_KINDS;
	async function open(text, view, matches) {
		const { kind, id } = await recordOf({ text, view, matches }, kinds, prompt);
		navigation.navigate("Record", { kind, id });
	}
	return { prompt, on: { text: open } };
}
