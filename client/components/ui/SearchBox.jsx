// A search box. Whatever a scanner sends while it has the focus is a scan.
import { useContext } from "react";
import { LayerContext } from "../../hooks/scanning/useScanLayer";
import IconButton from "./IconButton";
import Input from "./Input";
import Stack from "./Stack";

const GROW = { flex: 1 };

/** Where scans are taken, so is a code typed here and ended by Enter, unless it `onlySearches`. */
export default function SearchBox({
	label = "Search",
	value,
	onChange,
	autoFocus,
	onlySearches,
	style,
}) {
	const { takesScans } = useContext(LayerContext);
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
				scans={takesScans && !onlySearches ? "typed" : "all"}
				autoFocus={autoFocus}
				enterKeyHint="search"
				style={GROW}
			/>
			{value !== "" && clear}
		</Stack>
	);
}
