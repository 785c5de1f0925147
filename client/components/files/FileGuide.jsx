// What a kind of file holds, with its export and its template.
import { dayAt } from "../../../rules/time";
import { IMPORT_COLUMNS } from "../../../rules/files/columns";
import { FILE_KINDS } from "../../constants/fileKinds";
import { csvFiles } from "../../services/files/csvFiles";
import { useWorkStore } from "../../src/stores/workStore";
import { Card, Pill, Row, Section, Stack, Txt } from "../ui";
import DownloadButton from "./DownloadButton";

const SHARE_ROW = { flexGrow: 1 };

const download = (path, name) => csvFiles.download(useWorkStore.getState().http, path, name);
const saveExport = (kind) => download(`/exports/${kind}`, `${kind}-${dayAt(Date.now())}.csv`);
const saveTemplate = (kind) => download(`/imports/${kind}/template`, `${kind}-template.csv`);

export default function FileGuide({ kind }) {
	const { label, about, hints } = FILE_KINDS[kind];
	const columns = IMPORT_COLUMNS[kind];
	return (
		<>
			<Txt tone="soft">{about}</Txt>
			<Stack row wrap>
				<DownloadButton
					title={`Export ${label.toLowerCase()}`}
					save={() => saveExport(kind)}
					style={SHARE_ROW}
				/>
				{columns && (
					<DownloadButton
						title="Download template"
						icon="document-outline"
						save={() => saveTemplate(kind)}
						style={SHARE_ROW}
					/>
				)}
			</Stack>
			{columns && (
				<Section title="Columns">
					<Card flush>
						{columns.map(({ name, required }) => (
							<Row key={name} title={name} detail={hints[name]}>
								{required && <Pill plain text="Required" />}
							</Row>
						))}
					</Card>
				</Section>
			)}
		</>
	);
}
