// A button that hands over a file, and says so when that fails.
import { useState } from "react";
import { clearError, reject } from "../../src/stores/noticeStore";
import { Button } from "../ui";

export default function DownloadButton({ save, ...button }) {
	const [busy, setBusy] = useState(false);
	async function download() {
		clearError();
		setBusy(true);
		await save().catch((error) => reject(error.message));
		setBusy(false);
	}
	return <Button icon="download-outline" busy={busy} onPress={download} {...button} />;
}
