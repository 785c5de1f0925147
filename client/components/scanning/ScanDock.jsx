// The foot of a screen or a dialog: the last result, what to scan next, and the main actions.
import { useContext, useState } from "react";
import { View } from "react-native";
import { SPACE } from "../../constants/theme";
import { useCameraIsOpen } from "../../hooks/scanning/useCameraIsOpen";
import { LayerContext, useIsInFront } from "../../hooks/scanning/useScanLayer";
import { themedStyles } from "../../hooks/ui/useLook";
import { useRoom } from "../../hooks/ui/useRoom";
import { outdatedNotice, useNoticeStore } from "../../src/stores/noticeStore";
import { Banner, Button, Scroll } from "../ui";
import ScanBar from "./ScanBar";
import Viewfinder from "./Viewfinder";

/** Of the screen's height, where the work stands above the camera. */
const CAMERA_SHARE = 0.28;
const LEAST_CAMERA = 112;

/**
 * Its children, the buttons, always show. What stands above them scrolls if it must. `isBeside`
 * makes it a column next to the content.
 */
export default function ScanDock({ prompt, keypad, isBeside, children }) {
	const styles = useStyles();
	const { height, isLow } = useRoom();
	const inFront = useIsInFront(useContext(LayerContext).id);
	const showsCamera = useCameraIsOpen() && inFront && Boolean(prompt);
	const [outdated] = useState(outdatedNotice);
	const notice = useNoticeStore(({ notice }) => (inFront && notice !== outdated ? notice : null));
	const hasTop = Boolean(notice || prompt || keypad);
	if (!hasTop && !children) return null;

	const gap = { gap: isLow ? SPACE.xs : SPACE.sm };
	const share = { height: Math.max(LEAST_CAMERA, Math.round(height * CAMERA_SHARE)) };
	return (
		<View style={[styles.dock, isLow && styles.low, isBeside ? styles.beside : styles.below, gap]}>
			{hasTop && (
				<Scroll contentContainerStyle={[styles.top, gap]}>
					{notice && (
						<Banner tone={notice.tone} text={notice.text} detail={notice.detail}>
							{notice.link && <Button title={notice.link.title} onPress={notice.link.open} />}
						</Banner>
					)}
					{showsCamera && (
						<View style={isBeside ? styles.cameraBeside : share}>
							<Viewfinder />
						</View>
					)}
					{keypad}
					{Boolean(prompt) && <ScanBar prompt={prompt} />}
				</Scroll>
			)}
			{children}
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	dock: {
		justifyContent: "flex-end",
		paddingHorizontal: SPACE.md,
		paddingVertical: SPACE.sm,
		borderColor: colors.line,
		backgroundColor: colors.card,
	},
	low: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs },
	below: { flexShrink: 1, borderTopWidth: 1 },
	beside: { width: "50%", borderLeftWidth: 1 },
	top: { flexGrow: 1, justifyContent: "flex-end" },
	cameraBeside: { height: LEAST_CAMERA, flexGrow: 1 },
}));
