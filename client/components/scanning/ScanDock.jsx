// The foot of a screen or a dialog: the last result, what to scan next, and the main actions.
import { useState } from "react";
import { useIsInFront } from "../../hooks/scanning/useScanLayer";
import { outdatedNotice, useNoticeStore } from "../../src/stores/noticeStore";
import { Banner, Button, Stack } from "../ui";
import ScanBar from "./ScanBar";

export default function ScanDock({ prompt, layerId, style, children }) {
	const inFront = useIsInFront(layerId);
	const [outdated] = useState(outdatedNotice);
	const notice = useNoticeStore(({ notice }) => (inFront && notice !== outdated ? notice : null));
	if (!notice && !prompt && !children) return null;
	return (
		<Stack style={style}>
			{notice && (
				<Banner tone={notice.tone} text={notice.text} detail={notice.detail}>
					{notice.link && <Button title={notice.link.title} onPress={notice.link.open} />}
				</Banner>
			)}
			{Boolean(prompt) && <ScanBar prompt={prompt} inFront={inFront} />}
			{children}
		</Stack>
	);
}
