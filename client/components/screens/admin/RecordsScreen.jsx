// The list of any kind of record: search, open, create, and select for printing.
import { useState } from "react";
import { plural } from "../../../../rules/text";
import { sectionOf } from "../../../constants/adminSections";
import { useAddressState } from "../../../hooks/admin/useAddressState";
import { useIsDesk } from "../../../hooks/admin/useIsDesk";
import { useLabelSelection } from "../../../hooks/admin/useLabelSelection";
import { useRecordScan } from "../../../hooks/admin/useRecordScan";
import { useServerPages } from "../../../hooks/admin/useServer";
import { useDebounced } from "../../../hooks/ui/useDebounced";
import { useLiveTopics, useView } from "../../../hooks/queue/useWork";
import { serverNow } from "../../../src/stores/workStore";
import { ListFrame, screenOfKind, TableHead, TableRow } from "../../admin";
import { LabelDialog } from "../../layout";
import { Button, IconButton, Pill, Row, Stack } from "../../ui";

/** The list's `{sort, descending}`, kept in the address as "dueDate" or "-dueDate". */
function useListOrder({ keyField, columns = [] }) {
	const [text, setText] = useAddressState("sort", keyField);
	const sort = columns.find((column) => column.sort === text.replace("-", ""))?.sort ?? keyField;
	return [
		{ sort, descending: text.startsWith("-") },
		(order) => setText((order.descending ? "-" : "") + order.sort),
	];
}

function RecordsScreen({ kind, session, navigation }) {
	const view = useView();
	const [tabLabel, setTabLabel] = useAddressState("show", kind.tabs[0].label);
	const [query, setQuery] = useAddressState("q", "");
	const tab = kind.tabs.find(({ label }) => label === tabLabel) ?? kind.tabs[0];
	const [labels, setLabels] = useState(null);
	const [order, setOrder] = useListOrder(kind);
	const params = { ...tab.params, ...order, q: useDebounced(query.trim()) || undefined };
	useLiveTopics(kind.table);
	// Sorting years of finished work is too dear to repeat whenever the floor books something.
	const isLive = tab === kind.tabs[0] || order.sort === kind.keyField;
	const pages = useServerPages(kind.path, params, isLive && view[kind.table]);
	const { chosen, ...selection } = useLabelSelection(kind.path, params);
	const open = ({ id }) => navigation.navigate("Record", { kind: kind.id, id });
	const section = sectionOf(kind.id);

	const scan = useRecordScan(kind);
	const columns = useIsDesk() && !chosen && kind.columns;
	const now = serverNow();

	function row(record) {
		if (columns) {
			const cells = columns.map(({ cell }) => cell(record, view, now));
			return <TableRow columns={columns} cells={cells} onPress={() => open(record)} />;
		}
		const { state, ...words } = kind.describe(record, view, now);
		const press = chosen ? selection.toggle : open;
		return (
			<Row {...words} checked={chosen?.has(record.id)} onPress={() => press(record)}>
				{state && <Pill text={state.label} tone={state.tone} />}
			</Row>
		);
	}

	const selecting = chosen && {
		title: `${chosen.size} selected`,
		onBack: selection.stop,
		footer: (
			<Stack row align="stretch">
				<Button title="Select all" onPress={selection.selectAll} />
				<Button
					grow
					main
					icon="print-outline"
					title={`Print ${plural(chosen.size, kind.labelNoun)}`}
					why={chosen.size === 0 && "Select some first"}
					onPress={() =>
						setLabels([...chosen.values()].map((record) => kind.label(record, view, session)))
					}
				/>
			</Stack>
		),
	};

	return (
		<ListFrame
			pages={pages}
			row={row}
			head={columns && <TableHead columns={columns} order={order} onChange={setOrder} />}
			scan={chosen ? undefined : scan}
			search={{
				label: kind.keyField === "number" ? "Search by number" : "Search",
				value: query,
				onChange: setQuery,
			}}
			tabs={
				kind.tabs.length > 1 && {
					label: "Show",
					options: kind.tabs.map(({ label }) => ({ value: label, label })),
					value: tab.label,
					onChange: setTabLabel,
				}
			}
			empty={{
				icon: section.icon,
				title: `No ${kind.noun}s here`,
				hint: tab === kind.tabs[0] ? kind.purpose : `Look under ${kind.tabs[0].label}.`,
			}}
			actions={
				<IconButton
					icon="print-outline"
					label={`Select ${kind.labelNoun}s to print`}
					active={Boolean(chosen)}
					onPress={chosen ? selection.stop : selection.start}
				/>
			}
			footer={
				<Stack row align="stretch">
					{kind.importable && (
						<Button
							icon="document-text-outline"
							title="Files"
							label="Import or export"
							onPress={() => navigation.navigate("Files", { kind: kind.id })}
						/>
					)}
					<Button
						grow
						main
						icon="add"
						title={`New ${kind.noun}`}
						onPress={() => open({ id: "new" })}
					/>
				</Stack>
			}
			{...selecting}
		>
			{labels && <LabelDialog labels={labels} onClose={() => setLabels(null)} />}
		</ListFrame>
	);
}

export default screenOfKind(RecordsScreen);
