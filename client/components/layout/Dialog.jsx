// A centred card on a dark scrim. Render it only while it is open.
import { KeyboardAvoidingView, Modal, ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE } from "../../constants/theme";
import { themedStyles } from "../../hooks/useLook";
import { LayerDepth, useScanLayer } from "../../hooks/useScanLayer";
import { clearError } from "../../src/stores/noticeStore";
import { ScanDock } from "../scanning";
import { Box, IconButton, Stack, Txt } from "../ui";

/**
 * `scan`, `footer` and `list` are as on a Screen. A dialog on top of this one goes among its
 * children, since iOS shows only one of two siblings.
 */
export default function Dialog({ title, subtitle, onClose, scan, footer, list, wide, children }) {
	const styles = useStyles();
	const insets = useSafeAreaInsets();
	const { depth, id } = useScanLayer(scan);
	const margins = { marginTop: insets.top + SPACE.sm, marginBottom: insets.bottom + SPACE.sm };
	function close() {
		clearError();
		onClose();
	}
	return (
		<Modal
			transparent
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={title}
			onRequestClose={close}
			supportedOrientations={["portrait", "landscape"]}
		>
			<LayerDepth value={depth}>
				<KeyboardAvoidingView behavior="padding" style={styles.scrim}>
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
							<ScrollView
								keyboardShouldPersistTaps="handled"
								style={styles.scroll}
								contentContainerStyle={styles.body}
							>
								{children}
							</ScrollView>
						)}
						<ScanDock scan={scan} layerId={id} style={styles.foot}>
							{footer}
						</ScanDock>
					</Box>
				</KeyboardAvoidingView>
			</LayerDepth>
		</Modal>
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
