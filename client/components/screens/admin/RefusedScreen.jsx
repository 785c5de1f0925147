// Work that the server refused, newest first.
import { useServerPages } from "../../../hooks/admin/useServer";
import { useWorkStore } from "../../../src/stores/workStore";
import { ListFrame, RefusedRow } from "../../admin";
import { Txt } from "../../ui";

const NOTHING_REFUSED = {
	icon: "checkmark-done-outline",
	title: "Nothing was refused",
	hint: "Work that a device sent and the server could not book shows here.",
};

export default function RefusedScreen() {
	const pages = useServerPages(
		"/refused-actions",
		{},
		useWorkStore((work) => work.snapshot?.cursor),
	);
	return (
		<ListFrame
			pages={pages}
			row={(refused) => <RefusedRow refused={refused} />}
			empty={NOTHING_REFUSED}
			tools={
				pages.items?.length > 0 && (
					<Txt tone="soft">
						The material may have moved all the same. Check it, and correct its balance.
					</Txt>
				)
			}
		/>
	);
}
