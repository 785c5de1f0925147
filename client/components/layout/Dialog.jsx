// A centred card on a dark scrim. Render it only while it is open.
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE } from "../../constants/theme";
import { themedStyles } from "../../hooks/ui/useLook";
import { LayerDepth, useScanLayer } from "../../hooks/scanning/useScanLayer";
import { clearError } from "../../src/stores/noticeStore";
import { ScanDock } from "../scanning";
import { Box, IconButton, Scroll, Stack, Txt } from "../ui";
import Overlay from "./Overlay";

/**
 * `scan`, `footer` and `list` are as on a Screen. A dialog on top of this one goes among its
 * children, since iOS shows only one of two siblings.
 */
export default function Dialog({ title, subtitle, onClose, scan, footer, list, wide, children }) {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const layer = useScanLayer(scan);
	const margins = { marginTop: insets.top + SPACE.sm, marginBottom: insets.bottom + SPACE.sm };
	function close() {
		clearError();
		onClose();
	}
	return (
		<Overlay layer={layer} label={title} onRequestClose={close} style={styles.scrim}>
			<LayerDepth value={layer.depth}>
				<Box style={[styles.card, margins, wide && styles.wide, list && styles.tall]}>
					<Stack row style={styles.head}>
						<Stack grow gap="none">
							<Txt role="heading" bold size="title" lines={2}>
								{title}
							</Txt>
							{Boolean(subtitle) && (
								<Txt size="small" tone="soft">
									{subtitle}
								</Txt>
							)}
						</Stack>
						<IconButton icon="close" label="Close" onPress={close} />
					</Stack>
					{list ? (
						<Box style={styles.list}>{children}</Box>
					) : (
						<Scroll style={styles.scroll} contentContainerStyle={styles.body}>
							{children}
						</Scroll>
					)}
					<ScanDock prompt={scan?.prompt} layerId={layer.id} style={styles.foot}>
						{footer}
					</ScanDock>
				</Box>
			</LayerDepth>
		</Overlay>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	scrim: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: SPACE.sm,
		backgroundColor: colors.scrim,
	},
	card: {
		width: "100%",
		maxWidth: 480,
		flexShrink: 1,
		borderRadius: RADIUS.xxl,
		borderWidth: 1,
		borderColor: colors.line,
		backgroundColor: colors.card,
		overflow: "hidden",
	},
	wide: { maxWidth: 760 },
	tall: { height: 720 },
	head: { paddingLeft: SPACE.lg, padding: SPACE.sm },
	list: { flex: 1, minHeight: 0 },
	scroll: { flexGrow: 0 },
	body: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md, gap: SPACE.md },
	foot: { padding: SPACE.md, borderTopWidth: 1, borderColor: colors.line },
}));
