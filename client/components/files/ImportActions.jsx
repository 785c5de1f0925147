// The next step of an import.
import { plural } from "../../../rules/text";
import { FILE_KINDS } from "../../constants/fileKinds";
import { isRefusedForGood } from "../../services/queue/decisions";
import { Button } from "../ui";

export default function ImportActions({ job }) {
	const { step, preview, error } = job;
	if (step === "checking") return <Button main busy title="Checking" />;
	if (step === "importing") return <Button main busy title="Importing" />;
	if (step === "refused" && !isRefusedForGood(error)) {
		return <Button main title="Check again" icon="refresh" onPress={job.checkAgain} />;
	}
	const count = step === "checked" ? preview.created + preview.updated : 0;
	if (count > 0) {
		const title = `Import ${plural(count, FILE_KINDS[job.file.kind].noun ?? "row")}`;
		return <Button main fill="emerald" title={title} icon="checkmark" onPress={job.confirm} />;
	}
	const title = job.file ? "Choose file again" : "Choose CSV or Excel file";
	return <Button main title={title} icon="folder-open-outline" onPress={job.choose} />;
}
