// Imports and exports files.
import { IMPORT_COLUMNS } from "../../../../rules/files/columns";
import { FILE_KINDS } from "../../../constants/fileKinds";
import { useImport } from "../../../hooks/admin/useImport";
import { AdminFrame } from "../../admin";
import { ChosenFile, FileGuide, ImportActions, ImportErrors, ImportPreview } from "../../files";
import { Banner, Chips } from "../../ui";

const KIND_CHOICES = Object.entries(FILE_KINDS).map(([value, { label }]) => ({ value, label }));

export default function FilesScreen({ navigation, route }) {
	const kind = KIND_CHOICES.find(({ value }) => value === route.params?.kind)?.value ?? "products";
	const job = useImport(kind);
	const { step, file, preview, result, error } = job;

	function chooseKind(chosen) {
		job.reset();
		navigation.setParams({ kind: chosen });
	}

	return (
		<AdminFrame footer={(file || IMPORT_COLUMNS[kind]) && <ImportActions job={job} />}>
			{file ? (
				<ChosenFile job={job} />
			) : (
				<Chips label="Kind of file" options={KIND_CHOICES} value={kind} onChange={chooseKind} />
			)}
			{step === "done" && (
				<Banner
					tone="good"
					text="Imported"
					detail={`${result.created} created, ${result.updated} updated`}
				/>
			)}
			{error?.details?.errors ? (
				<ImportErrors {...error.details} onAnswer={job.checkAgain} />
			) : (
				error && <Banner tone="bad" text={error.message} />
			)}
			{(step === "checked" || step === "importing") && <ImportPreview preview={preview} />}
			{!file && <FileGuide key={kind} kind={kind} />}
		</AdminFrame>
	);
}
