// Work that the server refused, for a supervisor to book or dismiss.
import { useState } from "react";
import { plural } from "../../../../rules/text";
import { useRefusedActions } from "../../../hooks/refused/useRefusedActions";
import { ListFrame } from "../../admin";
import { BookDialog, DismissDialog, RefusedRow } from "../../refused";
import { Button, Row, Stack } from "../../ui";

const TABS = [
	{ value: "open", label: "Open" },
	{ value: "booked", label: "Booked" },
	{ value: "dismissed", label: "Dismissed" },
];
const NOTHING = {
	icon: "checkmark-done-outline",
	title: "Nothing here",
	hint: "Work that a device sent and the server could not book waits under Open.",
};

export default function RefusedScreen() {
	const [status, setStatus] = useState("open");
	const [deciding, setDeciding] = useState(null);
	const { pages, open, ticked, toggle, isTicked, tick, settle } = useRefusedActions(status);
	const close = () => setDeciding(null);

	async function settleAndClose(details) {
		const outcome = await settle(deciding, details);
		close();
		return outcome;
	}

	function row(item) {
		if (!item.items)
			return <RefusedRow item={item} checked={isTicked(item)} onToggle={() => toggle(item.id)} />;
		const isAll = item.items.every(isTicked);
		return (
			<Row
				icon="document-text-outline"
				title={item.name}
				detail={plural(item.items.length, "action")}
			>
				<Button
					title={isAll ? "Clear" : "Select"}
					label={`${isAll ? "Clear" : "Select"} those of ${item.name}`}
					onPress={() => tick(item.items, !isAll)}
				/>
			</Row>
		);
	}

	const footer =
		ticked.length === 0 ? (
			<Button main title={`Select all ${open.length}`} onPress={() => tick(open, true)} />
		) : (
			<Stack row align="stretch">
				<Button
					grow
					title={`Dismiss ${ticked.length}`}
					tone="rose"
					onPress={() => setDeciding("dismiss")}
				/>
				<Button grow main title={`Book ${ticked.length}`} onPress={() => setDeciding("book")} />
			</Stack>
		);
	return (
		<ListFrame
			pages={pages}
			row={row}
			tabs={{ label: "State", options: TABS, value: status, onChange: setStatus }}
			empty={NOTHING}
			footer={open.length > 0 && footer}
		>
			{deciding === "book" && <BookDialog items={ticked} onBook={settleAndClose} onClose={close} />}
			<DismissDialog
				isOpen={deciding === "dismiss"}
				items={ticked}
				onDismiss={settleAndClose}
				onClose={close}
			/>
		</ListFrame>
	);
}
