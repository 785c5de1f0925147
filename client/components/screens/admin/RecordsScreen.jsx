// The list of any kind of record: search, open, create, and select for printing.
import { useState } from "react";
import { generalRefusals } from "../../../../rules/refusals/general";
import { plural } from "../../../../rules/text";
import { sectionOf } from "../../../constants/adminSections";
import { useAddressState } from "../../../hooks/admin/useAddressState";
import { useLabelSelection } from "../../../hooks/admin/useLabelSelection";
import { useServerPages } from "../../../hooks/admin/useServer";
import { useDebounced } from "../../../hooks/ui/useDebounced";
import { useLiveTopics, useView } from "../../../hooks/queue/useWork";
import { ListFrame, screenOfKind } from "../../admin";
import { LabelDialog } from "../../layout";
import { Button, IconButton, Pill, Row, Stack } from "../../ui";

function RecordsScreen({ kind, session, navigation }) {
	const view = useView();
	const [tabLabel, setTabLabel] = useAddressState("show", kind.tabs[0].label);
	const [query, setQuery] = useAddressState("q", "");
	const tab = kind.tabs.find(({ label }) => label === tabLabel) ?? kind.tabs[0];
	const [labels, setLabels] = useState(null);
	const params = { ...tab.params, q: useDebounced(query.trim()) || undefined };
	useLiveTopics(kind.table);
	const pages = useServerPages(kind.path, params, view[kind.table]);
	const { chosen, ...selection } = useLabelSelection(kind.path, params);
	const open = ({ id }) => navigation.navigate("Record", { kind: kind.id, id });
	const section = sectionOf(kind.id);

	function row(record) {
		const { state, ...words } = kind.describe(record, view);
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
	function openScanned(match) {
		if (!match[kind.scanned]) throw generalRefusals.notFound("Open order");
		open(match[kind.scanned]);
	}
	const scan = kind.scanned && {
		prompt: `Scan a ${kind.noun} to open it`,
		on: { [kind.scanned]: openScanned },
	};

	return (
		<ListFrame
			pages={pages}
			row={row}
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
