// Above the order list: status tabs with counts, the search, and the display settings.
import { useState } from "react";
import { SPACE } from "../../constants/theme";
import { Chips, IconButton, SearchBox, Stack } from "../ui";
import DisplaySettingsDialog from "./DisplaySettingsDialog";

const BAR = { paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm };
const GROW = { flex: 1 };

/** `onChangeWorkCenter` opens the work center registration. */
export default function OrderFilterBar({ list, onChangeWorkCenter }) {
	const [setting, setSetting] = useState(false);
	return (
		<Stack style={BAR}>
			<Stack row>
				<SearchBox label="Search orders" value={list.query} onChange={list.setQuery} style={GROW} />
				<IconButton
					raised
					icon="options-outline"
					label="Display settings"
					onPress={() => setSetting(true)}
				/>
				<IconButton
					raised
					icon="swap-horizontal"
					label="Change work center"
					onPress={onChangeWorkCenter}
				/>
			</Stack>
			<Chips tabs label="Status" options={list.tabs} value={list.tab} onChange={list.setTab} />
			{setting && (
				<DisplaySettingsDialog
					display={list.display}
					onChange={list.setDisplay}
					onClose={() => setSetting(false)}
				/>
			)}
		</Stack>
	);
}
