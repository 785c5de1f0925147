// The form of any kind of record: a new one, a copy, or a saved one.
import { useAdminForm } from "../../../hooks/admin/useAdminForm";
import { useRecordEditor } from "../../../hooks/admin/useRecordEditor";
import { useServerData, useServerWrite } from "../../../hooks/admin/useServer";
import { useHasData, useView } from "../../../hooks/queue/useWork";
import { stockLinks } from "../../../services/admin/balances";
import { keyAfter, nextNumber } from "../../../services/admin/kinds";
import { currentView, serverNow } from "../../../src/stores/workStore";
import {
	AdminFrame,
	FormFrame,
	LoadFailure,
	Progress,
	RecordSummary,
	Retirement,
	screenOfKind,
} from "../../admin";
import { Banner, Skeletons } from "../../ui";

const ARCHIVED = { label: "Archived", tone: "slate" };
/** A form starts from what the server has now, never from an earlier visit. */
const FRESH = { gcTime: 0 };

function NewRecord({ kind, original, navigation }) {
	const write = useServerWrite();
	const following = (record, pick) => ({
		...pick(record, currentView()),
		...keyAfter(kind, record, currentView()),
	});
	const editor = useAdminForm({
		...kind,
		start: () => (original ? following(original, kind.copy) : nextNumber(kind, currentView())),
		startAgain: (input) => following(input, kind.carried),
		exit: original && (() => navigation.popTo("Records", { kind: kind.id })),
		save: async (input) => `Created ${(await write(kind.path, input))[kind.keyField]}`,
	});
	const subtitle = original && `A copy of ${original[kind.keyField]}`;
	return <FormFrame editor={editor} title={`New ${kind.noun}`} subtitle={subtitle} />;
}

function SavedRecord({ kind, loaded, session }) {
	const view = useView();
	const { editor, record, clashes } = useRecordEditor(kind, loaded, session);
	const copy = ["Record", { kind: kind.id, id: "new", copyOf: record.id }];
	const links = [
		...kind.links(record, session, view),
		...(kind.copy ? [{ title: "Duplicate", icon: "copy-outline", to: copy }] : []),
		...(kind.stockFilter ? stockLinks({ [kind.stockFilter]: record.id }) : []),
	];
	const summary = (
		<>
			{clashes && (
				<Banner
					tone="warn"
					text="The form has their changes and yours"
					detail={
						clashes.length > 0 &&
						`Where you both changed something, it has yours: ${clashes.join(", ")}`
					}
				/>
			)}
			<RecordSummary
				label={kind.label(record, view, session)}
				noun={kind.labelNoun}
				state={record.archived ? ARCHIVED : kind.describe(record, view, serverNow()).state}
				links={links}
			/>
			<Progress rows={kind.progress(view[kind.table].get(record.id) ?? record, view)} />
		</>
	);
	return (
		<FormFrame editor={editor} title={record[kind.keyField]} above={summary}>
			<Retirement kind={kind} record={record} editor={editor} />
		</FormFrame>
	);
}

function RecordScreen({ kind, session, route, navigation }) {
	const { id, copyOf } = route.params;
	const wanted = id === "new" ? copyOf : id;
	const path = wanted && `${kind.path}/${encodeURIComponent(wanted)}`;
	const { data, error, refetch } = useServerData(path, kind.readParams, FRESH);
	// Which fields apply depends on the catalogue, so a form waits for it.
	const ready = useHasData() && (data || !wanted);
	if (ready && id === "new")
		return <NewRecord kind={kind} original={data} navigation={navigation} />;
	if (ready) return <SavedRecord kind={kind} loaded={data} session={session} />;
	return (
		<AdminFrame>
			{error ? <LoadFailure error={error} onRetry={refetch} /> : <Skeletons />}
		</AdminFrame>
	);
}

export default screenOfKind(RecordScreen);
