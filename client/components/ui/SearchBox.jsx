// A search box. A code that a scanner types into it is taken as a scan.
import IconButton from "./IconButton";
import Input from "./Input";
import Stack from "./Stack";

const GROW = { flex: 1 };

/** `scans={false}` keeps Enter for searching, where no screen or dialog takes scans. */
export default function SearchBox({
	label = "Search",
	value,
	onChange,
	autoFocus,
	scans = true,
	style,
}) {
	const clear = (
		<IconButton icon="close-circle" label="Clear search" onPress={() => onChange("")} />
	);
	return (
		<Stack row gap="xs" style={style}>
			<Input
				role="searchbox"
				label={label}
				placeholder={label}
				value={value}
				onChangeText={onChange}
				scans={scans && "bare"}
				autoFocus={autoFocus}
				enterKeyHint="search"
				style={GROW}
			/>
			{value !== "" && clear}
		</Stack>
	);
}
