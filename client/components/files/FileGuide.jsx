// What a kind of file holds, with its export and its template.
import { IMPORT_COLUMNS } from "../../../rules/files/columns";
import { dayAt } from "../../../rules/time";
import { FILE_KINDS } from "../../constants/fileKinds";
import { csvFiles } from "../../services/files/csvFiles";
import { useWorkStore } from "../../src/stores/workStore";
import { Card, Pill, Row, Section, Stack, Txt } from "../ui";
import DatedExport from "./DatedExport";
import DownloadButton from "./DownloadButton";

const SHARE_ROW = { flexGrow: 1 };

const download = (...file) => csvFiles.download(useWorkStore.getState().http, ...file);
const saveTemplate = (kind) => download(`/imports/${kind}/template`, `${kind}-template.csv`);

function saveExport(kind, days = {}) {
	const range = Object.entries(days).flatMap((end) => (end[1] ? end : []));
	const name = [kind, ...(range.length > 0 ? range : [dayAt(Date.now())])].join("-");
	return download(`/exports/${kind}`, `${name}.csv`, days);
}

export default function FileGuide({ kind }) {
	const { label, about, hints, dated } = FILE_KINDS[kind];
	const columns = IMPORT_COLUMNS[kind];
	const title = `Export ${label.toLowerCase()}`;
	return (
		<>
			<Txt tone="soft">{about}</Txt>
			{dated && (
				<Section title="Export">
					<DatedExport title={title} hint={dated} save={(days) => saveExport(kind, days)} />
				</Section>
			)}
			{columns && (
				<>
					<Stack row wrap>
						{!dated && (
							<DownloadButton title={title} save={() => saveExport(kind)} style={SHARE_ROW} />
						)}
						<DownloadButton
							title="Download template"
							icon="document-outline"
							save={() => saveTemplate(kind)}
							style={SHARE_ROW}
						/>
					</Stack>
					<Section title="Columns">
						<Card flush>
							{columns.map(({ name, required }) => (
								<Row key={name} title={name} detail={hints[name]}>
									{required && <Pill plain text="Required" />}
								</Row>
							))}
						</Card>
					</Section>
				</>
			)}
		</>
	);
}
