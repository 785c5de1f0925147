// A search box. A code that a scanner types into it is taken as a scan.
import { resolveScan } from "../../../rules/resolveScan";
import { outcomeOf } from "../../../rules/refusal";
import { deliverScan } from "../../src/stores/scanStore";
import { currentView } from "../../src/stores/workStore";
import IconButton from "./IconButton";
import Input from "./Input";
import Stack from "./Stack";

const GROW = { flex: 1 };

function isCode(text) {
	const { value: matches, refusal: malformed } = outcomeOf(() => resolveScan(currentView(), text));
	return Boolean(malformed) || matches.length > 0;
}

/** `scans={false}` keeps Enter for searching, where no screen or dialog takes scans. */
export default function SearchBox({
	label = "Search",
	value,
	onChange,
	autoFocus,
	scans = true,
	style,
}) {
	function submit({ nativeEvent: { text } }) {
		if (!scans || !isCode(text)) return;
		onChange("");
		deliverScan(text);
	}
	return (
		<Stack row gap="xs" style={style}>
			<Input
				role="searchbox"
				label={label}
				placeholder={label}
				value={value}
				onChangeText={onChange}
				onSubmitEditing={submit}
				autoFocus={autoFocus}
				enterKeyHint="search"
				style={GROW}
			/>
			{value !== "" && (
				<IconButton icon="close-circle" label="Clear search" onPress={() => onChange("")} />
			)}
		</Stack>
	);
}
